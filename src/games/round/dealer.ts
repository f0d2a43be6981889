import { MAX_LEVEL } from '../../data/skills';
import { getElement } from '../../engine/arrays';
import type { FactResults } from '../../engine/model';
import type { Random } from '../../engine/random';
import { convertToSpeech } from '../../engine/words';
import type { GameRules, Item, ItemContent, ItemKind, ItemRequest } from '../types';

export interface Difficulty {
  level: number;
  isReview: boolean;
  factResults: FactResults;
}

export interface Dealer<Data, Move> {
  dealItem(difficulty: Difficulty): Item<Data, Move>;
  /** Reports that the last dealt item was missed. */
  recordMiss(): void;
}

interface DeckEntry<Data, Move> {
  kind: ItemKind<Data, Move>;
  sourceLevel: number;
}

const MAX_GENERATION_ATTEMPTS = 40;
const RECENT_KEY_COUNT = 12;

/** Deals each kind of a level before repeating one, and avoids the math of recent items. */
export function createDealer<Data, Move>(rules: GameRules<Data, Move>, random: Random): Dealer<Data, Move> {
  const allEntries = rules.levels.flatMap(({ kinds }, index) =>
    kinds.map((kind) => ({ kind, sourceLevel: index + 1 })),
  );
  let deck: DeckEntry<Data, Move>[] = [];
  let deckLevel = 0;
  let recentKeys: string[] = [];
  let lastEntry: DeckEntry<Data, Move> | null = null;
  let missedEntry: DeckEntry<Data, Move> | null = null;

  function drawEntry(level: number, requeuedEntry: DeckEntry<Data, Move> | null): DeckEntry<Data, Move> {
    const levelEntries = allEntries.filter(({ sourceLevel }) => level === MAX_LEVEL || sourceLevel === level);
    if (level !== deckLevel || deck.length === 0) deck = random.shuffleElements(levelEntries);
    deckLevel = level;
    const entry = getElement(deck, 0);
    deck = deck.slice(1);
    if (requeuedEntry && requeuedEntry !== entry && levelEntries.includes(requeuedEntry)) {
      deck = deck.filter((other) => other !== requeuedEntry);
      deck.splice(1, 0, requeuedEntry);
    }
    return entry;
  }

  /** When the kind has no unseen math left, returns the candidate that was seen longest ago. */
  function generateContent(kind: ItemKind<Data, Move>, request: ItemRequest): ItemContent<Data, Move> {
    const getRecency = ({ mathKey }: ItemContent<Data, Move>): number => recentKeys.lastIndexOf(mathKey);
    let best = kind.generate(request);
    for (let attempt = 1; attempt < MAX_GENERATION_ATTEMPTS && getRecency(best) >= 0; attempt++) {
      const candidate = kind.generate(request);
      if (getRecency(candidate) < getRecency(best)) best = candidate;
    }
    recentKeys = [...recentKeys, best.mathKey].slice(-RECENT_KEY_COUNT);
    return best;
  }

  return {
    dealItem: ({ level, isReview, factResults }) => {
      const isEasy = missedEntry !== null && !isReview;
      lastEntry = drawEntry(level, isEasy ? missedEntry : null);
      missedEntry = null;
      const { kind, sourceLevel } = lastEntry;
      const content = generateContent(kind, { random, level, isEasy, factResults });
      return {
        ...content,
        spoken: convertToSpeech(content.spoken ?? content.text),
        kind: kind.id,
        standards: kind.standards,
        level,
        sourceLevel,
        hasSupport: level === 1 || isEasy,
      };
    },
    recordMiss: () => {
      missedEntry = lastEntry;
    },
  };
}
