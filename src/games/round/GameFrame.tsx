import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stage } from '../kit/Stage';
import type { Game } from '../types';
import { DEFAULT_QUESTION_HEIGHT, EDGE_MARGIN, TOP_BAR_HEIGHT } from './layout';
import { QuestionCard } from './QuestionCard';

interface GameFrameProps {
  view: Game['view'];
  question: string;
  spokenText: string;
  isInputOpen: boolean;
  topBar: ReactNode;
  questionBadge?: ReactNode;
  /** Drawn over the scene, and interactive while input is closed. */
  overlay: ReactNode;
  children: ReactNode;
}

/** The layout that rounds and lessons share: backdrop, top bar, question card and scene. */
export function GameFrame({
  view,
  question,
  spokenText,
  isInputOpen,
  topBar,
  questionBadge,
  overlay,
  children,
}: GameFrameProps): ReactNode {
  const questionHeight = view.questionHeight ?? DEFAULT_QUESTION_HEIGHT;
  return (
    <Stage backdrop={view.backdrop} sceneTop={TOP_BAR_HEIGHT + questionHeight}>
      <View style={styles.topBar}>{topBar}</View>
      <View style={styles.question}>
        <QuestionCard text={question} spokenText={spokenText} height={questionHeight} />
        {questionBadge}
      </View>
      <View style={styles.scene}>
        <View role="group" aria-label="Play area" aria-busy={!isInputOpen} style={styles.scene}>
          {children}
        </View>
        {!isInputOpen && <View collapsable={false} style={styles.inputBlocker} />}
        {overlay}
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({
  topBar: {
    zIndex: 2,
    height: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: EDGE_MARGIN,
  },
  question: { zIndex: 1 },
  scene: { flex: 1, zIndex: 0 },
  // Gesture Handler on Android skips a view group without a background when it hit-tests.
  inputBlocker: { position: 'absolute', inset: 0, backgroundColor: 'rgba(0, 0, 0, 0.004)' },
});
