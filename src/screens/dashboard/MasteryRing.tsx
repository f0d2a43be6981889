import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const SIZE = 96;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Decorative. Plain SVG keeps the chart library out of the dashboard's first frame. `fraction` is from 0 to 1. */
export function MasteryRing({ fraction, children }: { fraction: number; children: ReactNode }): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.startAtTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={theme.border} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={theme.primary}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  startAtTop: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
