import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Page } from '../../components/Page';
import { Pet } from '../../components/pet/Pet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { usePetAppearance } from '../../store/hooks';
import { spacing } from '../../styles/theme';
import type { RootScreenProps } from '../routes';
import { Player } from './Player';
import { useIsOnline } from './useIsOnline';
import { usePlaylists } from './usePlaylists';
import { OfflineNotice, VideoNotice } from './VideoNotice';

export default function VideoPlayerScreen({ navigation, route }: RootScreenProps<'VideoPlayer'>): ReactNode {
  const { resolveVideoSource } = useServices();
  const pet = usePetAppearance();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? 'The video stopped. You can try again.' : null);
  const video = usePlaylists()
    .flatMap(({ videos }) => videos)
    .find(({ id }) => id === route.params.videoId);

  return (
    <Page title={video?.title ?? 'Video'} onBack={navigation.goBack} isCentered>
      {hasFailed && (
        <>
          {isOnline ? (
            <VideoNotice
              title="This video got stuck"
              message="Try it again, or go back and pick another one."
            />
          ) : (
            <OfflineNotice />
          )}
          <Button label="Try again" icon="refresh" variant="accent" onPress={() => setHasFailed(false)} />
        </>
      )}
      {video && !hasFailed && (
        <>
          <Player source={resolveVideoSource(video.videoUrl)} onFailure={() => setHasFailed(true)} />
          <Card style={styles.credit}>
            <Pet appearance={pet} width={56} isStill />
            <View style={styles.creditText}>
              <AppText variant="caption">This video was made by</AppText>
              <AppText variant="heading">{video.publisher}</AppText>
            </View>
          </Card>
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  credit: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  creditText: { flex: 1 },
});
