import { getElement } from '../../engine/arrays';
import type { AnswerReport } from '../../engine/model';
import type { Random } from '../../engine/random';
import { ROUND_ITEM_COUNT } from '../../engine/sessions';
import { convertToSpeech } from '../../engine/words';
import type { GameRules, Item, Phase, Step, Verdict } from '../types';
import { createDealer, type Difficulty } from './dealer';

export interface Message {
  text: string;
  spoken: string;
}

interface ItemState<Data, Move> {
  item: Item<Data, Move>;
  move: Move;
  phase: Phase;
  missCount: number;
  /** −1 while the hint for a miss precedes the first step; see `GameRules.skipsSecondTry`. */
  stepIndex: number;
  message: Message | null;
  /** A hint or a miss stops the timer for the rest of the item. */
  timerStatus: 'waiting' | 'running' | 'stopped';
}

export interface RoundState<Data, Move> extends ItemState<Data, Move> {
  itemIndex: number;
  solvedCount: number;
  /** Counts the child's changes and commits. */
  inputCount: number;
  /** First-try results of the current block of ROUND_ITEM_COUNT items. */
  results: boolean[];
}

export interface RoundOptions<Data, Move> {
  rules: GameRules<Data, Move>;
  random: Random;
  /** Null for endless practice. */
  itemLimit: number | null;
  getMonotonicTime(): number;
  /** Called before each item, so a level change applies to the next one. */
  getDifficulty(): Difficulty;
  onAnswer(report: AnswerReport): void;
  onComplete(): void;
}

export interface RoundModel<Data, Move> {
  getState(): RoundState<Data, Move>;
  subscribe(listener: () => void): () => void;
  changeMove(move: Move): void;
  commitMove(move: Move): void;
  showHint(): void;
  startTimer(): void;
  expireTimer(): void;
  /** Leaves any phase except `asking`, after its delay or the child's tap. */
  advancePhase(): void;
}

const TIMEOUT_TEXT = 'Time is up, and that is okay. Try this one with no timer.';

export function createMessage({ text, spoken }: Pick<Step<unknown>, 'text' | 'spoken'>): Message {
  return { text, spoken: convertToSpeech(spoken ?? text) };
}

/** The state machine of a round. It updates synchronously, so repeated taps cannot commit twice. */
export function createRoundModel<Data, Move>(options: RoundOptions<Data, Move>): RoundModel<Data, Move> {
  const { rules, getMonotonicTime } = options;
  const dealer = createDealer(rules, options.random);
  const listeners = new Set<() => void>();
  let state: RoundState<Data, Move> = {
    ...dealItemState(),
    itemIndex: 0,
    solvedCount: 0,
    inputCount: 0,
    results: [],
  };
  let inputOpenedAt = 0;
  let isComplete = false;

  function setState(changes: Partial<RoundState<Data, Move>>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  function dealItemState(): ItemState<Data, Move> {
    const item = dealer.dealItem(options.getDifficulty());
    const move = rules.createInitialMove(item.data);
    return {
      item,
      move,
      phase: 'presenting',
      missCount: 0,
      stepIndex: 0,
      message: null,
      timerStatus: 'waiting',
    };
  }

  /** Reports only an item's first try, and returns the updated `results`. */
  function reportFirstTry(correct: boolean, verdict?: Verdict): boolean[] {
    const { item, missCount, results } = state;
    if (missCount > 0) return results;
    const slip =
      verdict?.outcome === 'wrong' && verdict.slipId
        ? {
            slipId: verdict.slipId,
            question: item.summary ?? item.text,
            childAnswer: verdict.childAnswer,
            correctAnswer: item.answer,
          }
        : undefined;
    if (!correct) dealer.recordMiss();
    const responseMs = Math.round(getMonotonicTime() - inputOpenedAt);
    options.onAnswer({ correct, responseMs, level: item.level, slip, factKey: item.factKey });
    return [...results, correct];
  }

  function commitMove(move: Move): void {
    if (state.phase !== 'asking') return;
    const verdict = rules.judgeMove(state.item.data, move);
    if (verdict.outcome === 'incomplete') {
      setState({ move, message: createMessage({ text: verdict.prompt }) });
      return;
    }
    const results = reportFirstTry(verdict.outcome === 'right', verdict);
    const committed = { move, results, timerStatus: 'stopped', inputCount: state.inputCount + 1 } as const;
    if (verdict.outcome === 'right') {
      setState({ ...committed, phase: 'right', solvedCount: state.solvedCount + 1, message: null });
      return;
    }
    const hint = rules.slips[verdict.slipId ?? '']?.hint ?? `Not quite. ${state.item.hint}`;
    const text = state.missCount === 0 ? hint : "That one is tricky. Let's work it out together.";
    setState({
      ...committed,
      phase: 'wrong',
      missCount: state.missCount + 1,
      message: createMessage({ text }),
    });
  }

  function showNextItem(): void {
    const itemIndex = state.itemIndex + 1;
    if (itemIndex === options.itemLimit) {
      isComplete = true;
      options.onComplete();
      return;
    }
    setState({
      ...dealItemState(),
      itemIndex,
      results: itemIndex % ROUND_ITEM_COUNT === 0 ? [] : state.results,
    });
  }

  function showStep(stepIndex: number): void {
    const step = getElement(state.item.steps, stepIndex);
    setState({ phase: 'solution', stepIndex, move: step.move, message: createMessage(step) });
  }

  function startSecondTry(message: Message | null): void {
    const { item, move } = state;
    setState({
      phase: 'asking',
      message,
      move: rules.createRetryMove
        ? rules.createRetryMove(item.data, move)
        : rules.createInitialMove(item.data),
    });
  }

  function advancePhase(): void {
    if (isComplete) return;
    const { phase, missCount, stepIndex, item, message } = state;
    switch (phase) {
      case 'presenting':
        inputOpenedAt = getMonotonicTime();
        return setState({ phase: 'asking' });
      case 'right':
        return showNextItem();
      case 'wrong':
        if (rules.skipsSecondTry) return setState({ phase: 'solution', stepIndex: -1 });
        return missCount === 1 ? startSecondTry(message) : showStep(0);
      case 'timed-out':
        return startSecondTry(createMessage({ text: item.hint }));
      case 'solution':
        return stepIndex + 1 < item.steps.length ? showStep(stepIndex + 1) : showNextItem();
    }
  }

  return {
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    changeMove: (move) => {
      if (state.phase === 'asking') setState({ move, inputCount: state.inputCount + 1 });
    },
    commitMove,
    showHint: () => {
      if (state.phase !== 'asking' && state.phase !== 'presenting') return;
      setState({ message: createMessage({ text: state.item.hint }), timerStatus: 'stopped' });
    },
    startTimer: () => {
      if (state.timerStatus === 'waiting' && state.item.timeLimitSeconds)
        setState({ timerStatus: 'running' });
    },
    expireTimer: () => {
      if (state.phase !== 'asking' || state.timerStatus !== 'running') return;
      if (rules.commitsOnTimeout && rules.judgeMove(state.item.data, state.move).outcome !== 'incomplete') {
        commitMove(state.move);
        return;
      }
      const results = reportFirstTry(false);
      setState({
        phase: 'timed-out',
        results,
        missCount: 1,
        timerStatus: 'stopped',
        message: createMessage({ text: TIMEOUT_TEXT }),
      });
    },
    advancePhase,
  };
}
