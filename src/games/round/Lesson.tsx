import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useNarration } from '../../components/useNarration';
import type { PetAppearance } from '../../data/pets';
import { getElement } from '../../engine/arrays';
import { createRandom } from '../../engine/random';
import { useServices } from '../../services/ServicesContext';
import { useIsForeground } from '../../services/useIsForeground';
import { palette, radii, touchSizes } from '../../styles/theme';
import { SceneContext } from '../kit/SceneContext';
import { SceneText } from '../kit/SceneText';
import type { Game } from '../types';
import { createDealer } from './dealer';
import { GameFrame } from './GameFrame';
import { MessageBubble } from './MessageBubble';
import { createMessage } from './roundModel';

export interface LessonProps {
  game: Game;
  title: string;
  level: number;
  pet: PetAppearance;
  onClose(): void;
  onPlay(): void;
}

const INTRO_TEXT = 'Watch how it works. Tap the arrow for each step.';
const OUTRO_TEXT = 'That is it! Now you try.';

function ignoreMove(): void {}

/** Works one generated item on the game's own pieces, a step per tap, and then plays the answer out. */
export function Lesson({
  game: { rules, view },
  title,
  level,
  pet,
  onClose,
  onPlay,
}: LessonProps): ReactNode {
  const { createSeed } = useServices();
  const isForeground = useIsForeground();
  const difficulty = { level, isReview: false, factResults: {} };
  const [dealer] = useState(() => createDealer(rules, createRandom(createSeed())));
  const [{ item, itemIndex }, setExample] = useState(() => ({
    item: dealer.dealItem(difficulty),
    itemIndex: 0,
  }));
  const [shownStepCount, setShownStepCount] = useState(0);

  const isFinished = shownStepCount > item.steps.length;
  const steps = [
    {
      text: INTRO_TEXT,
      spoken: `${item.spoken} ${INTRO_TEXT}`,
      move: rules.createInitialMove(item.data),
      focus: undefined,
    },
    ...item.steps,
    { text: OUTRO_TEXT, move: getElement(item.steps, -1).move, focus: undefined },
  ];
  const step = getElement(steps, shownStepCount);
  const message = createMessage(step);
  const workingPhase = shownStepCount === 0 ? 'presenting' : 'solution';
  const phase = isFinished ? 'right' : workingPhase;
  useNarration(isForeground ? message.spoken : null);

  const showAnotherExample = (): void => {
    setExample({ item: dealer.dealItem(difficulty), itemIndex: itemIndex + 1 });
    setShownStepCount(0);
  };

  const topBar = (
    <>
      <IconButton label="Back" icon="arrow-back" onPress={onClose} />
      <View style={styles.title}>
        <SceneText font="heading" size={20}>
          {title}
        </SceneText>
      </View>
      <IconButton label="New numbers" icon="refresh" onPress={showAnotherExample} />
    </>
  );
  const overlay = (
    <MessageBubble text={message.text}>
      {isFinished ? (
        <IconButton label="Play" icon="play" variant="success" size={touchSizes.main} onPress={onPlay} />
      ) : (
        <IconButton
          label="Next"
          icon="arrow-forward"
          variant="accent"
          size={touchSizes.main}
          onPress={() => setShownStepCount(shownStepCount + 1)}
        />
      )}
    </MessageBubble>
  );

  return (
    <SceneContext value={{ pet, phase, isPaused: !isForeground, timeScale: null, timerProgress: null }}>
      <GameFrame
        view={view}
        question={item.text}
        spokenText={message.spoken}
        isInputOpen={false}
        topBar={topBar}
        overlay={overlay}
      >
        <view.Scene
          item={item}
          itemIndex={itemIndex}
          move={step.move}
          phase={phase}
          focus={step.focus}
          solvedCount={Number(isFinished)}
          onChange={ignoreMove}
          onCommit={ignoreMove}
        />
      </GameFrame>
    </SceneContext>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    height: 40,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.cream,
  },
});
