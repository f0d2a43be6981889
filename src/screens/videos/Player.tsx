import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useIsForeground } from '../../services/useIsForeground';
import { palette, radii, spacing, touchSizes, useTheme } from '../../styles/theme';
import { BreakNudge } from '../breaks/BreakNudge';
import { usePlayTime } from '../breaks/usePlayTime';
import { formatDuration } from './formatDuration';

const SEEK_SECONDS = 10;
const STALL_TIMEOUT_MS = 20_000;

const MAIN_BUTTONS = {
  playing: { label: 'Pause', icon: 'pause' },
  paused: { label: 'Play', icon: 'play' },
  ended: { label: 'Watch again', icon: 'refresh' },
} as const;

interface PlayerProps {
  source: string | number;
  /** Called when the video reports an error or stalls for STALL_TIMEOUT_MS. */
  onFailure(): void;
}

export function Player({ source, onFailure }: PlayerProps): ReactNode {
  const theme = useTheme();
  const isForeground = useIsForeground();
  const player = useVideoPlayer(source, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = 0.5;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [playback, setPlayback] = useState<keyof typeof MAIN_BUTTONS>('playing');
  const [{ position, duration }, setTimes] = useState({ position: 0, duration: 0 });
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    setTimes({ position: currentTime, duration: player.duration || 0 }),
  );
  useEventListener(player, 'playToEnd', () => setPlayback('ended'));

  const isReady = status === 'readyToPlay';
  const { nudgeMinutes, dismissNudge } = usePlayTime(playback === 'playing' && isReady);
  const shouldPlay = playback === 'playing' && isForeground && nudgeMinutes === null;
  const isBuffering = shouldPlay && !isReady;

  useEffect(() => {
    if (!shouldPlay) player.pause();
    else if (isReady) player.play();
  }, [player, shouldPlay, isReady]);

  const reportFailure = useEffectEvent(onFailure);
  useEffect(() => {
    if (!isBuffering) return undefined;
    const timer = setTimeout(() => reportFailure(), status === 'error' ? 0 : STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isBuffering, status]);

  const seekBy = (seconds: number): void => {
    player.seekBy(seconds);
    if (playback === 'ended' && seconds < 0) setPlayback('playing');
  };
  const togglePlayback = (): void => {
    if (playback === 'ended') seekBy(-player.currentTime);
    else setPlayback(playback === 'playing' ? 'paused' : 'playing');
  };

  return (
    <>
      <View style={styles.screen}>
        {/* Android pauses JavaScript in native fullscreen, which would stop the play clock. */}
        <VideoView
          player={player}
          nativeControls={false}
          fullscreenOptions={{ enable: false }}
          allowsPictureInPicture={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          style={styles.video}
        />
        {isBuffering && (
          <ActivityIndicator
            accessible
            accessibilityLabel="Loading"
            size="large"
            color={palette.white}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.timeline}>
        <AppText variant="caption">{formatDuration(position)}</AppText>
        <View style={[styles.track, { backgroundColor: theme.border }]}>
          <View style={[styles.trackFill, { width: `${duration > 0 ? (100 * position) / duration : 0}%` }]} />
        </View>
        <AppText variant="caption">{formatDuration(duration)}</AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          label={`Go back ${SEEK_SECONDS} seconds`}
          icon="play-back"
          size={touchSizes.main}
          soundEffect={null}
          onPress={() => seekBy(-SEEK_SECONDS)}
        />
        <IconButton
          {...MAIN_BUTTONS[playback]}
          variant="accent"
          size={96}
          soundEffect={null}
          onPress={togglePlayback}
        />
        <IconButton
          label={`Skip ${SEEK_SECONDS} seconds`}
          icon="play-forward"
          size={touchSizes.main}
          soundEffect={null}
          onPress={() => seekBy(SEEK_SECONDS)}
        />
      </View>
      {nudgeMinutes !== null && <BreakNudge minutes={nudgeMinutes} onDismiss={dismissNudge} />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { aspectRatio: 16 / 9, marginHorizontal: -spacing.medium, backgroundColor: 'black' },
  video: { width: '100%', height: '100%' },
  timeline: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  track: { flex: 1, height: 12, borderRadius: radii.pill, overflow: 'hidden' },
  trackFill: { height: '100%', backgroundColor: palette.accent },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.large },
});
