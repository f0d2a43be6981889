import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Page } from '../../components/Page';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/selectors';
import { spacing } from '../../styles/theme';
import type { TabScreenProps } from '../routes';
import { SubjectTabs } from './SubjectTabs';
import { getTileArt } from './tileArt';
import { useIsOnline } from './useIsOnline';
import { usePlaylists } from './usePlaylists';
import { OfflineNotice } from './VideoNotice';
import { VideoTile } from './VideoTile';

export default function VideosScreen({ navigation }: TabScreenProps<'Videos'>): ReactNode {
  const playlists = usePlaylists();
  const isOnline = useIsOnline();
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const [chosenSubject, setChosenSubject] = useState<string | null>(null);
  const subjects = [...new Set(playlists.map(({ subject }) => subject))];
  // A refresh can remove the chosen subject.
  const selectedSubject = subjects.find((subject) => subject === chosenSubject) ?? null;

  return (
    <Page title="Videos" isTab>
      {!isOnline && <OfflineNotice />}
      <SubjectTabs subjects={subjects} selectedSubject={selectedSubject} onSelect={setChosenSubject} />
      {playlists
        .filter(({ subject }) => selectedSubject === null || subject === selectedSubject)
        .map((playlist) => (
          <View key={playlist.id} style={styles.playlist}>
            <AppText variant="heading" role="heading">
              {playlist.title}
            </AppText>
            <FlatList
              horizontal
              tabIndex={0}
              data={playlist.videos}
              initialNumToRender={3}
              windowSize={3}
              showsHorizontalScrollIndicator={false}
              style={styles.list}
              contentContainerStyle={styles.listContent}
              renderItem={({ item: video, index }) => (
                <VideoTile
                  video={video}
                  art={getTileArt(playlist.id, index)}
                  isOnline={isOnline}
                  canLoadThumbnail={isSignedIn}
                  onPress={() => navigation.navigate('VideoPlayer', { videoId: video.id })}
                />
              )}
            />
          </View>
        ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  playlist: { gap: spacing.small },
  list: { marginHorizontal: -spacing.medium },
  listContent: { gap: spacing.small, paddingHorizontal: spacing.medium },
});
