import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { backdrop } from '../../assets/art/tricks';
import type { SoundEffect } from '../../assets/sounds';
import type { IconName } from '../../components/Icon';
import { palette, radii } from '../../styles/theme';
import { AnswerSign } from '../kit/AnswerSign';
import { Box } from '../kit/Box';
import { Burst } from '../kit/Burst';
import { getCenter, getFrameStyle, MESSAGE_CLEARANCE, SCENE_WIDTH, type Frame } from '../kit/geometry';
import { GuideHand } from '../kit/GuideHand';
import { SceneButton } from '../kit/SceneButton';
import { SceneContext, useSceneState } from '../kit/SceneContext';
import { SCENE_KEYPAD_HEIGHT, SceneKeypad } from '../kit/SceneKeypad';
import { SceneText } from '../kit/SceneText';
import { useSceneLayout } from '../kit/Stage';
import { LanternString } from './LanternString';
import { getShownPhase, type TrickSceneProps } from './pondModel';

export const POND_VIEW = { backdrop, playOutMs: 1000, questionHeight: 62 };

const BOARD_HEIGHT = 198;
const CONTROL_HEIGHT = 54;
const EXPRESSION_HEIGHT = 32;
const GAP = 5;
/** Shared by a trick's controls, gaps included. */
const CONTROLS_WIDTH = 192;

export interface TrickControl<Action> {
  action: Action;
  label: string;
  caption: string;
  icon?: IconName;
  soundEffect: SoundEffect;
}

interface PondSceneProps<Data, Action> extends TrickSceneProps<Data, Action> {
  /** The guide hand demonstrates the first one. */
  controls: TrickControl<Action>[];
  guideId: string;
  canApplyAction(action: Action): boolean;
  /** The math that the pieces show, or null when it adds nothing to the question. */
  expression: string | null;
  /** The pieces, positioned relative to `useBoardFrame()`. */
  children: ReactNode;
}

/** The open water above the dock, in scene coordinates. */
export function useBoardFrame(): Frame {
  const { sceneHeight } = useSceneLayout();
  const y = sceneHeight - SCENE_KEYPAD_HEIGHT - CONTROL_HEIGHT - BOARD_HEIGHT - 3 * GAP;
  return { x: 0, y, width: SCENE_WIDTH, height: BOARD_HEIGHT };
}

/** What every trick shares: the lanterns, the working, the controls for the pieces, and the keypad. */
export function PondScene<Data, Action>(props: PondSceneProps<Data, Action>): ReactNode {
  const { move, solvedCount, controls, guideId, canApplyAction, expression, children, onChange, onCommit } =
    props;
  const sceneState = useSceneState();
  const board = useBoardFrame();
  const phase = getShownPhase(props);

  const expressionY = board.y - EXPRESSION_HEIGHT - 3;
  const row = { y: board.y + board.height + 2 * GAP, height: CONTROL_HEIGHT };
  const answerFrame = { ...row, x: 253, width: 99 };
  const controlSpacing = CONTROLS_WIDTH / controls.length;
  const getControlFrame = (index: number): Frame => ({
    ...row,
    x: 8 + index * controlSpacing,
    width: controlSpacing - GAP,
  });

  return (
    <SceneContext value={{ ...sceneState, phase }}>
      <LanternString y={6 + 0.6 * (expressionY - MESSAGE_CLEARANCE)} solvedCount={solvedCount} />
      {expression !== null && (
        <Box
          label={`Working: ${expression}`}
          frame={{ x: 0, y: expressionY, width: SCENE_WIDTH, height: EXPRESSION_HEIGHT }}
        >
          <View style={styles.expression}>
            <SceneText size={22}>{expression}</SceneText>
          </View>
        </Box>
      )}
      <View style={getFrameStyle(board)}>{children}</View>
      {controls.map(({ action, caption, ...control }, index) => (
        <SceneButton
          key={index}
          {...control}
          variant="primary"
          isLabelHidden
          disabled={!canApplyAction(action)}
          frame={getControlFrame(index)}
          onPress={() => onChange({ ...move, actions: [...move.actions, action] })}
        >
          <SceneText size={20}>{caption}</SceneText>
        </SceneButton>
      ))}
      <SceneButton
        label="Undo"
        icon="arrow-undo"
        variant="neutral"
        isLabelHidden
        soundEffect="undo"
        disabled={move.actions.length === 0}
        frame={{ ...row, x: 8 + CONTROLS_WIDTH, width: 48 }}
        onPress={() => onChange({ ...move, actions: move.actions.slice(0, -1) })}
      />
      <AnswerSign frame={answerFrame} text={move.digits} />
      <SceneKeypad
        value={move.digits}
        maxLength={3}
        onChange={(digits) => onChange({ ...move, digits })}
        onSubmit={() => onCommit(move)}
      />
      <Burst center={getCenter(answerFrame)} isActive={phase === 'right'} />
      <GuideHand controlId={guideId} from={getCenter(getControlFrame(0))} />
    </SceneContext>
  );
}

const styles = StyleSheet.create({
  expression: {
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: palette.goldEdge,
    backgroundColor: palette.cream,
  },
});
