import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { palette } from '../../styles/theme';
import { getDrawnLength, listRulerMarks, type RulerScale } from './rulerScale';
import { SceneSvg } from './SceneSvg';
import { SceneText } from './SceneText';

export const RULER_HEIGHT = 50;
const END_PADDING = 12;
const LABEL_WIDTH = 32;
/** Closer marks have no room for numbers. */
const MIN_LABEL_SPACING = 15;

interface RulerProps extends RulerScale {
  unitName: string;
  color: string;
}

/** A measuring tool whose first mark is at its parent's top left corner. */
export function Ruler({ unitName, color, ...scale }: RulerProps): ReactNode {
  const marks = listRulerMarks(scale);
  const hasLabels = scale.spacing >= MIN_LABEL_SPACING;
  const padding = hasLabels ? END_PADDING : 2;
  const width = getDrawnLength(scale) + 2 * padding;
  const bottom = hasLabels ? RULER_HEIGHT - 1 : 16;
  const leftEdge = scale.firstValue > 0 ? 'H12l-9-7l7-6l-9-7l3-8l-3-6l6-7L2 1' : 'H1V1';
  const ticks = marks.map(({ x }) => `M${padding + x} 1v${hasLabels ? 13 : 5}`).join('');
  return (
    <View style={[styles.ruler, { left: -padding, width }]}>
      <SceneSvg width={width} height={RULER_HEIGHT}>
        <Path
          d={`M${width - 1} 1V${bottom}${leftEdge}z`}
          fill={color}
          stroke="#7A5A1E"
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Path d={ticks} stroke={palette.ink} strokeWidth={hasLabels ? 2 : 0.5} />
      </SceneSvg>
      {hasLabels &&
        marks.map(({ x, value }) => (
          <SceneText
            key={value}
            size={scale.spacing < 24 ? 13 : 16}
            style={[styles.label, { left: padding + x - LABEL_WIDTH / 2 }]}
          >
            {value}
          </SceneText>
        ))}
      {hasLabels && (
        <SceneText font="heading" size={13} style={styles.unitName}>
          {unitName}
        </SceneText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { position: 'absolute', top: 0, height: RULER_HEIGHT, pointerEvents: 'none' },
  label: { position: 'absolute', top: 13, width: LABEL_WIDTH, letterSpacing: -1 },
  unitName: { position: 'absolute', left: 20, bottom: 2 },
});
