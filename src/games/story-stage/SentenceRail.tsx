import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getElement } from '../../engine/arrays';
import { palette, radii } from '../../styles/theme';
import { Box } from '../kit/Box';
import { SCENE_WIDTH } from '../kit/geometry';
import { useSceneState } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { TapTarget } from '../kit/TapTarget';
import { Card, OPERATOR_LABELS } from './Card';
import { CARD_HEIGHT, computeSentenceLayout } from './layout';
import type { Operator, StoryData, StoryMove } from './model';
import { formatSentence, formatTerm, getActiveUnknown, setOperator, setTerm } from './sentence';

interface SentenceRailProps {
  data: StoryData;
  move: StoryMove;
  isFocused: boolean;
  onChange(move: StoryMove): void;
}

/** The number sentence on the front of the stage. Tapping a card takes it back. */
export function SentenceRail({ data, move, isFocused, onChange }: SentenceRailProps): ReactNode {
  const { phase } = useSceneState();
  const { sceneHeight } = useSceneLayout();
  const { termFrames, operatorFrames, equalsFrame } = computeSentenceLayout(
    move.operators.length,
    sceneHeight,
  );
  const activeUnknown = getActiveUnknown(data, move);

  const renderTerm = (quantityIndex: number | null, slotIndex: number): ReactNode => {
    const frame = getElement(termFrames, slotIndex);
    if (quantityIndex === null)
      return (
        <Box
          key={slotIndex}
          frame={frame}
          label={`Empty number space ${slotIndex + 1}`}
          style={styles.slot}
        />
      );
    const { isUnknown } = getElement(data.quantities, quantityIndex);
    const text = formatTerm(data, move, quantityIndex);
    // While the keypad is open, a tap on an unknown means "type here".
    const isEditable = isUnknown && activeUnknown !== undefined;
    return (
      <TapTarget
        key={slotIndex}
        frame={frame}
        label={`${isEditable ? 'Fill in' : 'Take back'} ${isUnknown ? 'the mystery card' : text}`}
        soundEffect={isEditable ? 'tap' : 'undo'}
        onPress={() =>
          onChange(isEditable ? { ...move, selectedUnknown: quantityIndex } : setTerm(move, slotIndex, null))
        }
      >
        <Card
          variant={isUnknown ? 'unknown' : 'number'}
          text={text}
          isActive={phase === 'asking' && quantityIndex === activeUnknown}
        />
      </TapTarget>
    );
  };

  const renderOperator = (operator: Operator | null, slotIndex: number): ReactNode => {
    const frame = getElement(operatorFrames, slotIndex);
    if (operator === null)
      return (
        <Box
          key={slotIndex}
          frame={frame}
          label={`Empty sign space ${slotIndex + 1}`}
          style={[styles.slot, styles.roundSlot]}
        />
      );
    return (
      <TapTarget
        key={slotIndex}
        frame={frame}
        label={`Take back the ${OPERATOR_LABELS[operator].toLowerCase()}`}
        soundEffect="undo"
        onPress={() => onChange(setOperator(move, slotIndex, null))}
      >
        <Card variant="operator" text={operator} />
      </TapTarget>
    );
  };

  return (
    <>
      <Box
        frame={{ x: 3, y: equalsFrame.y - 4, width: SCENE_WIDTH - 6, height: CARD_HEIGHT + 8 }}
        label={`Your sentence: ${formatSentence(data, move)}`}
        style={isFocused && styles.focused}
      />
      {move.terms.map(renderTerm)}
      {move.operators.map(renderOperator)}
      <Box frame={equalsFrame}>
        <SceneText size={32} color={palette.white}>
          =
        </SceneText>
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  slot: {
    borderRadius: 12,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.gold,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
  roundSlot: { borderRadius: radii.pill },
  focused: { borderRadius: radii.medium, boxShadow: `0 0 0 3px ${palette.white}` },
});
