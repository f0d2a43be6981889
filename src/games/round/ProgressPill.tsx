import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { createRange } from '../../engine/arrays';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { palette, radii, shadows, useTheme } from '../../styles/theme';

function TimerBar({ progress }: { progress: DerivedValue<number> }): ReactNode {
  const theme = useTheme();
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: 1 - progress.get() }] }));
  return (
    <View role="timer" aria-label="Time left" style={styles.timer}>
      <Icon name="stopwatch" color={theme.accentText} size={14} />
      <View style={[styles.track, { backgroundColor: theme.border }]}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
    </View>
  );
}

interface ProgressPillProps {
  label: string;
  results: boolean[];
  /** Null for an untimed item. */
  timerProgress: DerivedValue<number> | null;
}

/** One mark per item: filled when right, hollow when missed, small while still to come. */
export function ProgressPill({ label, results, timerProgress }: ProgressPillProps): ReactNode {
  const theme = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: theme.card }]}>
      <View accessible role="img" aria-label={label} style={styles.dots}>
        {createRange(ROUND_ITEM_COUNT).map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index >= results.length ? styles.pending : results[index] ? styles.right : styles.missed,
            ]}
          />
        ))}
      </View>
      {timerProgress && <TimerBar progress={timerProgress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    height: 40,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    boxShadow: shadows.soft,
  },
  dots: { flexDirection: 'row', justifyContent: 'space-between', alignItems: 'center', gap: 1 },
  dot: { flex: 1, maxWidth: 12, height: 12, borderRadius: radii.pill },
  pending: { backgroundColor: palette.slate, transform: [{ scale: 0.6 }] },
  right: { backgroundColor: palette.right },
  missed: { borderWidth: 2, borderColor: palette.accent },
  timer: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  track: { flex: 1, height: 8, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: palette.accent, transformOrigin: 'left' },
});
