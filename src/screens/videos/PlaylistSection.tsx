import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useIsTextLarge } from '../../components/textScale';
import type { Playlist, Video } from '../../engine/playlists';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/theme';
import { getTileArt } from './tileArt';
import { VideoTile, type VideoTileProps } from './VideoTile';

// A row's widths leave part of the next tile in view. A grid's fill the content width in 3 or 2 columns.
const TILE_WIDTHS = { row: { regular: 152, large: 240 }, grid: { regular: 197, large: 299 } };

interface PlaylistSectionProps extends Pick<VideoTileProps, 'isOnline' | 'canLoadThumbnail'> {
  playlist: Playlist;
  onOpenVideo(videoId: string): void;
}

/** A scrolling row on a phone. On a tablet a row would end in the page's margin, so the tiles wrap. */
export function PlaylistSection({ playlist, onOpenVideo, ...tileProps }: PlaylistSectionProps): ReactNode {
  const layout = useWindowDimensions().width > MAX_CONTENT_WIDTH ? 'grid' : 'row';
  const tileWidth = TILE_WIDTHS[layout][useIsTextLarge() ? 'large' : 'regular'];
  const renderTile = (video: Video, index: number): ReactElement => (
    <VideoTile
      key={video.id}
      video={video}
      art={getTileArt(playlist.id, index)}
      width={tileWidth}
      onPress={() => onOpenVideo(video.id)}
      {...tileProps}
    />
  );
  return (
    <View style={styles.section}>
      <AppText variant="heading" role="heading">
        {playlist.title}
      </AppText>
      {layout === 'grid' ? (
        <View style={styles.grid}>{playlist.videos.map(renderTile)}</View>
      ) : (
        <FlatList
          horizontal
          tabIndex={0}
          data={playlist.videos}
          initialNumToRender={3}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.rowContent}
          renderItem={({ item, index }) => renderTile(item, index)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  row: { marginHorizontal: -spacing.medium },
  // Room for a three-line title, so that the page does not shift when a later tile renders.
  rowContent: { minHeight: 196, gap: spacing.small, paddingHorizontal: spacing.medium },
});
