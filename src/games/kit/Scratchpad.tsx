import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createRange } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { DragArea } from './DragArea';
import { SCENE_WIDTH, type Point } from './geometry';
import { SceneButton } from './SceneButton';
import { useSceneLayout } from './Stage';

const GRID_SPACING = 40;
const GRID_PATH = createRange(18, 1)
  .map((index) => `M0 ${index * GRID_SPACING}H${SCENE_WIDTH}M${index * GRID_SPACING} 0V800`)
  .join('');

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Squared paper for finger drawing. Strokes are kept while it is closed. */
export function Scratchpad({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const [strokes, setStrokes] = useState<string[]>([]);
  if (!isOpen) return null;

  const startStroke = (point: Point): void =>
    setStrokes((current) => [...current, `M${formatPoint(point)}l0 0.1`]);
  const extendStroke = (point: Point): void =>
    setStrokes((current) =>
      current.map((stroke, index) =>
        index === current.length - 1 ? `${stroke}L${formatPoint(point)}` : stroke,
      ),
    );
  const buttonFrame = { y: sceneHeight - 64, width: 108, height: 56 };

  return (
    <View style={styles.paper}>
      <DragArea
        label="Scratchpad paper"
        frame={{ x: 0, y: 0, width: SCENE_WIDTH, height: buttonFrame.y - 4 }}
        onPress={startStroke}
        onMove={extendStroke}
      >
        <Svg width={SCENE_WIDTH} height={buttonFrame.y - 4}>
          <Path d={GRID_PATH} stroke={palette.mist} />
          {strokes.map((stroke, index) => (
            <Path
              key={index}
              d={stroke}
              fill="none"
              stroke={palette.ink}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </DragArea>
      <SceneButton
        label="Undo"
        icon="arrow-undo"
        variant="neutral"
        frame={{ ...buttonFrame, x: 10 }}
        onPress={() => setStrokes(strokes.slice(0, -1))}
      />
      <SceneButton
        label="Clear"
        icon="trash"
        variant="neutral"
        frame={{ ...buttonFrame, x: 126 }}
        onPress={() => setStrokes([])}
      />
      <SceneButton
        label="Done"
        icon="checkmark"
        variant="primary"
        frame={{ ...buttonFrame, x: 242 }}
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: palette.white,
  },
});
