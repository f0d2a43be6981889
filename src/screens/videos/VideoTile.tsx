import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Picture } from '../../components/Picture';
import { Touchable } from '../../components/Touchable';
import type { Video } from '../../engine/playlists';
import { palette, radii, spacing, useTheme } from '../../styles/theme';
import { formatDuration } from './formatDuration';

export interface VideoTileProps {
  video: Video;
  art: number;
  width: number;
  isOnline: boolean;
  /** False for guests, whose app contacts nobody until a video is tapped. */
  canLoadThumbnail: boolean;
  onPress(): void;
}

export function VideoTile({
  video,
  art,
  width,
  isOnline,
  canLoadThumbnail,
  onPress,
}: VideoTileProps): ReactNode {
  const theme = useTheme();
  const { title, thumbUrl, durationSec, publisher } = video;
  return (
    <Touchable
      label={title}
      disabled={!isOnline}
      style={[styles.tile, { width, backgroundColor: theme.card, borderColor: theme.border }]}
      onPress={onPress}
    >
      <View style={[styles.thumbnail, !isOnline && styles.faded]}>
        <Picture source={art} contentFit="cover" style={StyleSheet.absoluteFill} />
        {canLoadThumbnail && thumbUrl !== null && (
          <Image accessibilityLabel="" source={thumbUrl} style={StyleSheet.absoluteFill} />
        )}
        {durationSec !== null && (
          <View style={styles.durationBadge}>
            <AppText variant="caption" color={palette.white}>
              {formatDuration(durationSec)}
            </AppText>
          </View>
        )}
        <View style={styles.playBadge}>
          <Icon name={isOnline ? 'play' : 'cloud-offline'} color={palette.ink} size={20} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{publisher}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.medium, borderBottomWidth: 4, overflow: 'hidden' },
  thumbnail: { aspectRatio: 1.6, alignItems: 'flex-end', justifyContent: 'flex-end' },
  faded: { opacity: 0.5 },
  durationBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: 6,
    borderRadius: radii.small,
    backgroundColor: palette.ink,
  },
  playBadge: {
    width: 36,
    height: 36,
    margin: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.white,
  },
  text: { flexGrow: 1, justifyContent: 'space-between', minHeight: 78, padding: spacing.small },
});
