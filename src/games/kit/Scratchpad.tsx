import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AnimatedView } from '../../components/AnimatedView';
import { Icon } from '../../components/Icon';
import { createRange } from '../../engine/arrays';
import { lightTheme, palette, radii, shadows } from '../../styles/theme';
import { Box } from './Box';
import { DragArea } from './DragArea';
import { MESSAGE_CLEARANCE, SCENE_WIDTH, type Frame, type Point } from './geometry';
import { SceneButton } from './SceneButton';
import { SceneText } from './SceneText';
import {
  extendLastStroke,
  formatStrokePath,
  listVisibleStrokes,
  type ScratchpadAction,
  type Stroke,
} from './scratchpadModel';
import { useSceneLayout } from './Stage';
import { TapTarget } from './TapTarget';

const GRID_SPACING = 40;
const GRID_PATH = createRange(18, 1)
  .map((index) => `M0 ${index * GRID_SPACING}H${SCENE_WIDTH}M${index * GRID_SPACING} 0V800`)
  .join('');
const TOOLBAR_HEIGHT = 68;
const PENS = [
  { label: 'Black pen', color: palette.ink },
  { label: 'Blue pen', color: '#1565B8' },
  { label: 'Red pen', color: '#D12F4F' },
];

function StrokePath({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      d={formatStrokePath(stroke)}
      fill="none"
      stroke={stroke.color}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Squared paper for finger drawing. It leaves the question and hints in view, and keeps its strokes while closed. */
export function Scratchpad({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
  const { sceneHeight } = useSceneLayout();
  const [history, setHistory] = useState<ScratchpadAction[]>([]);
  const [penColor, setPenColor] = useState<string>(palette.ink);
  if (!isOpen) return null;

  const strokes = listVisibleStrokes(history);
  const paperFrame = {
    x: 0,
    y: 0,
    width: SCENE_WIDTH,
    height: sceneHeight - MESSAGE_CLEARANCE - TOOLBAR_HEIGHT,
  };
  const getToolFrame = (index: number, width = 48): Frame => ({
    x: 8 + index * 52,
    y: paperFrame.height + 9,
    width,
    height: 50,
  });
  const startStroke = (point: Point): void =>
    setHistory((current) => [...current, { color: penColor, points: [point] }]);
  const extendStroke = (point: Point): void => setHistory((current) => extendLastStroke(current, point));

  return (
    <AnimatedView animation="fadeIn" style={styles.pad}>
      <Box frame={paperFrame} style={styles.paper}>
        {history.length === 0 && (
          <>
            <Icon name="pencil" color={palette.slate} size={56} />
            <SceneText font="heading" size={20} color={lightTheme.mutedText}>
              Draw with your finger
            </SceneText>
          </>
        )}
      </Box>
      <DragArea
        label="Scratchpad paper"
        frame={paperFrame}
        onPress={startStroke}
        onMove={extendStroke}
        onRelease={extendStroke}
      >
        {/* Strokes are in scene coordinates, so the view box starts where the paper does. */}
        <Svg
          width={SCENE_WIDTH}
          height={paperFrame.height}
          viewBox={`0 ${MESSAGE_CLEARANCE} ${SCENE_WIDTH} ${paperFrame.height}`}
        >
          <Path d={GRID_PATH} stroke={palette.mist} opacity={0.6} />
          {strokes.map((stroke, index) => (
            <StrokePath key={index} stroke={stroke} />
          ))}
        </Svg>
      </DragArea>
      {PENS.map(({ label, color }, index) => (
        <TapTarget
          key={label}
          label={color === penColor ? `${label}, selected` : label}
          frame={getToolFrame(index)}
          style={[styles.pen, { backgroundColor: color }, color === penColor && styles.selectedPen]}
          onPress={() => setPenColor(color)}
        >
          {color === penColor && <Icon name="pencil" color={palette.white} />}
        </TapTarget>
      ))}
      <SceneButton
        label="Undo"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        disabled={history.length === 0}
        frame={getToolFrame(3)}
        onPress={() => setHistory(history.slice(0, -1))}
      />
      <SceneButton
        label="Clear"
        icon="trash"
        variant="neutral"
        isLabelHidden
        soundEffect="whoosh"
        disabled={strokes.length === 0}
        frame={getToolFrame(4)}
        onPress={() => setHistory([...history, 'clear'])}
      />
      <SceneButton
        label="Done"
        icon="checkmark"
        variant="primary"
        frame={getToolFrame(5, 84)}
        onPress={onClose}
      />
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  pad: {
    position: 'absolute',
    top: MESSAGE_CLEARANCE,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    borderRadius: radii.large,
    backgroundColor: palette.cream,
    boxShadow: shadows.raised,
  },
  paper: { borderBottomWidth: 2, borderColor: palette.mist, backgroundColor: palette.white },
  pen: { borderRadius: radii.pill, borderWidth: 7, borderColor: palette.cream },
  selectedPen: { borderWidth: 3, borderColor: palette.gold },
});
