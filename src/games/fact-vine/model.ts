export const SIGNS = ['+', '−'] as const;
/** In reading order. */
export const SLOT_IDS = ['first', 'sign', 'second', 'result'] as const;

export type Sign = (typeof SIGNS)[number];
export type SlotId = (typeof SLOT_IDS)[number];
/** A seed's value, or a sign. */
export type Piece = number | Sign;

/** One number sentence. Null marks an empty slot. */
export interface Leaf {
  first: number | null;
  sign: Sign | null;
  second: number | null;
  result: number | null;
}

export interface SlotAddress {
  leafIndex: number;
  slotId: SlotId;
}

export interface FactVineData {
  /** The two parts and the whole, in pod order. */
  seeds: number[];
  /** The seed that shows "?" until the child keys in its value. */
  hiddenSeed: number | null;
  /** From the ground up. Pieces that are filled in here cannot be removed. */
  leaves: Leaf[];
}

export interface FactVineMove {
  leaves: Leaf[];
  /** The child's value for the hidden seed. */
  digits: string;
}

/** Every status except `true` is also a slip id. */
export type LeafStatus =
  'true' | 'seed-reused' | 'part-minus-whole' | 'whole-as-addend' | 'sentence-repeated';

export const EMPTY_LEAF: Leaf = { first: null, sign: null, second: null, result: null };

export function sortSeeds(seeds: readonly number[]): number[] {
  return [...seeds].sort((a, b) => a - b);
}

export function formatPiece(piece: Piece | null, hiddenSeed: number | null, digits: string): string {
  return piece === hiddenSeed ? digits || '?' : String(piece);
}

export function formatLeaf(leaf: Leaf, hiddenSeed: number | null = null, digits = ''): string {
  const [first, sign, second, result] = SLOT_IDS.map((slotId) =>
    formatPiece(leaf[slotId], hiddenSeed, digits),
  );
  return `${first} ${sign} ${second} = ${result}`;
}

export function listEmptySlots(leaves: Leaf[]): SlotAddress[] {
  return leaves.flatMap((leaf, leafIndex) =>
    SLOT_IDS.filter((slotId) => leaf[slotId] === null).map((slotId) => ({ leafIndex, slotId })),
  );
}

export function canHoldPiece({ slotId }: SlotAddress, piece: Piece): boolean {
  return slotId === 'sign' ? typeof piece === 'string' : typeof piece === 'number';
}

export function setSlot(
  move: FactVineMove,
  { leafIndex, slotId }: SlotAddress,
  piece: Piece | null,
): FactVineMove {
  return {
    ...move,
    leaves: move.leaves.map((leaf, index) => (index === leafIndex ? { ...leaf, [slotId]: piece } : leaf)),
  };
}

/** `leaves` must be full. Of two equal sentences, the higher one is the repeat. */
export function listLeafStatuses(seeds: number[], leaves: Leaf[]): LeafStatus[] {
  const whole = Math.max(...seeds);
  const sentences = leaves.map((leaf) => formatLeaf(leaf));
  return leaves.map((leaf, index) => {
    const usedSeeds = [leaf.first, leaf.second, leaf.result].filter((seed) => seed !== null);
    if (sortSeeds(usedSeeds).join() !== sortSeeds(seeds).join()) return 'seed-reused';
    if (leaf.sign === '−' && leaf.first !== whole) return 'part-minus-whole';
    if (leaf.sign === '+' && leaf.result !== whole) return 'whole-as-addend';
    return sentences.indexOf(formatLeaf(leaf)) < index ? 'sentence-repeated' : 'true';
  });
}

export function isHiddenSeedWrong({ hiddenSeed }: FactVineData, { digits }: FactVineMove): boolean {
  return hiddenSeed !== null && Number(digits) !== hiddenSeed;
}
