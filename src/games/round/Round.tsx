import { useEffect, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { LoopPauseContext } from '../../components/LoopPauseContext';
import { useNarration } from '../../components/useNarration';
import type { PetAppearance } from '../../data/pets';
import type { Settings } from '../../engine/model';
import { createRandom } from '../../engine/random';
import { useServices } from '../../services/ServicesContext';
import { touchSizes } from '../../styles/theme';
import { GuideContext } from '../kit/GuideHand';
import { SceneContext } from '../kit/SceneContext';
import { Scratchpad } from '../kit/Scratchpad';
import type { Game } from '../types';
import { GameFrame } from './GameFrame';
import { MessageBubble } from './MessageBubble';
import { ProgressPill } from './ProgressPill';
import { Purse } from './Purse';
import { createRoundModel, type RoundOptions } from './roundModel';
import { useRoundState } from './useRoundState';
import { useRoundTimers } from './useRoundTimers';
import { VerdictStamp } from './VerdictStamp';

const TIME_SCALES: Record<Settings['timers'], number | null> = { standard: 1, relaxed: 2, off: null };

/** `game` and the RoundOptions are read once, on mount. */
export interface RoundProps extends Pick<
  RoundOptions<unknown, unknown>,
  'itemLimit' | 'getDifficulty' | 'onAnswer' | 'onComplete'
> {
  game: Game;
  pet: PetAppearance;
  coins: number;
  timers: Settings['timers'];
  isPaused: boolean;
  seenControlIds: readonly string[];
  onControlSeen(controlId: string): void;
  onPause(): void;
}

export function Round({
  game,
  pet,
  coins,
  timers,
  isPaused,
  seenControlIds,
  onControlSeen,
  onPause,
  ...options
}: RoundProps): ReactNode {
  const { clock, createSeed, sound, haptics } = useServices();
  const { rules, view } = game;
  const [model] = useState(() =>
    createRoundModel({
      ...options,
      rules,
      random: createRandom(createSeed()),
      getMonotonicTime: clock.getMonotonicTime,
    }),
  );
  const state = useRoundState(model);
  const { item, itemIndex, phase, message, inputCount } = state;
  const [scratchpadItemIndex, setScratchpadItemIndex] = useState<number | null>(null);
  const isScratchpadOpen = scratchpadItemIndex === itemIndex;

  const timeScale = TIME_SCALES[timers];
  const timerProgress = useRoundTimers(model, state, { isPaused, timeScale, playOutMs: view.playOutMs });

  const narration = message ?? item;
  useNarration(isPaused || phase === 'right' ? null : narration.spoken, {
    restartKey: narration,
    onEnd: model.startTimer,
  });

  useEffect(() => {
    if (phase === 'wrong' || phase === 'timed-out') sound.playEffect('miss');
    if (phase !== 'right') return;
    sound.playEffect('right');
    haptics.playTick();
  }, [phase, sound, haptics]);

  const topBar = (
    <>
      <IconButton label="Pause" icon="pause" onPress={onPause} />
      <ProgressPill
        label={`Question ${itemIndex + 1}${options.itemLimit ? ` of ${options.itemLimit}` : ''}`}
        results={state.results}
        timerProgress={timerProgress}
      />
      <Purse coins={coins} itemIndex={itemIndex} />
      {view.hasScratchpad && (
        <IconButton
          label="Scratchpad"
          icon="pencil"
          onPress={() => setScratchpadItemIndex(isScratchpadOpen ? null : itemIndex)}
        />
      )}
      <IconButton label="Hint" icon="bulb" variant="accent" onPress={model.showHint} />
    </>
  );
  const overlay = (
    <>
      {message && (
        <MessageBubble text={message.text}>
          {(phase === 'solution' || phase === 'timed-out') && (
            <IconButton
              label="Next"
              icon="arrow-forward"
              variant="accent"
              size={touchSizes.main}
              onPress={model.advancePhase}
            />
          )}
        </MessageBubble>
      )}
      {view.hasScratchpad && (
        <Scratchpad key={itemIndex} isOpen={isScratchpadOpen} onClose={() => setScratchpadItemIndex(null)} />
      )}
    </>
  );

  return (
    <SceneContext value={{ pet, phase, isPaused, timeScale, timerProgress }}>
      <GuideContext value={{ seenControlIds, onControlSeen, inputCount }}>
        <GameFrame
          view={view}
          question={item.text}
          spokenText={phase === 'solution' ? narration.spoken : item.spoken}
          isInputOpen={phase === 'asking' && !isPaused}
          topBar={topBar}
          questionBadge={
            <>
              <VerdictStamp verdict="right" model={model} phase={phase} />
              <VerdictStamp verdict="wrong" model={model} phase={phase} />
            </>
          }
          overlay={overlay}
        >
          <LoopPauseContext value={isPaused}>
            <view.Scene
              item={item}
              itemIndex={itemIndex}
              move={state.move}
              phase={phase}
              focus={phase === 'solution' ? item.steps[state.stepIndex]?.focus : undefined}
              solvedCount={state.solvedCount}
              onChange={model.changeMove}
              onCommit={model.commitMove}
            />
          </LoopPauseContext>
        </GameFrame>
      </GuideContext>
    </SceneContext>
  );
}
