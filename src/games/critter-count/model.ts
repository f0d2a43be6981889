import { getElement, sumValues } from '../../engine/arrays';

export type Species = 'ladybug' | 'bee' | 'snail' | 'ant' | 'turtle' | 'worm';

export interface Column {
  species: Species;
  /** The column's position on a line plot. */
  inches?: number;
  /** The height of the column in the finished graph. */
  count: number;
}

export interface Critter {
  /** The column that the critter belongs in. */
  columnIndex: number;
  /** A worm's exact length. */
  inches?: number;
}

/** The rows from `start` up to `end` of one column. */
export interface Segment {
  columnIndex: number;
  start: number;
  end: number;
}

export interface GraphData {
  /** `sort`: put each critter in a column. `pull`: set the bars. `read`: fling that many berries. */
  task: 'sort' | 'pull' | 'read';
  graphType: 'picture' | 'bar' | 'line-plot';
  columns: Column[];
  rowCount: number;
  /** The critters that roam the meadow. */
  critters: Critter[];
  hasTallyChart: boolean;
  /** When set, this is the only bar that the child pulls; the others are given. */
  missingColumnIndex?: number;
  /** The rows that a `read` task counts. */
  segments: Segment[];
  /** Wrong answers that reveal a named slip. */
  slipValues: { value: number; slipId: string }[];
}

export interface GraphMove {
  /** For each column, indices into `critters`: those placed in it, or tallied under it. */
  caughtCritters: number[][];
  heldCritterIndex: number | null;
  barHeights: number[];
  berryCount: number;
}

export const MAX_BERRY_COUNT = 20;

export function isBarGiven({ task, missingColumnIndex }: GraphData, columnIndex: number): boolean {
  return task === 'read' || (missingColumnIndex !== undefined && missingColumnIndex !== columnIndex);
}

export function createInitialMove(data: GraphData): GraphMove {
  return {
    caughtCritters: data.columns.map(() => []),
    heldCritterIndex: null,
    barHeights: data.columns.map(({ count }, index) => (isBarGiven(data, index) ? count : 0)),
    berryCount: 0,
  };
}

export function listColumnHeights({ task }: GraphData, move: GraphMove): number[] {
  return task === 'sort' ? move.caughtCritters.map(({ length }) => length) : move.barHeights;
}

export function countSegmentRows(segments: Segment[]): number {
  return sumValues(segments.map(({ start, end }) => end - start));
}

/** Unchanged columns keep their arrays, so that they do not re-render. */
export function placeCritter(move: GraphMove, critterIndex: number, columnIndex: number): GraphMove {
  const caughtCritters = move.caughtCritters.map((indices, index) => {
    const others = indices.includes(critterIndex)
      ? indices.filter((other) => other !== critterIndex)
      : indices;
    return index === columnIndex ? [...others, critterIndex] : others;
  });
  return { ...move, caughtCritters, heldCritterIndex: null };
}

export function releaseTopCritter(move: GraphMove, columnIndex: number): GraphMove {
  const caughtCritters = move.caughtCritters.map((indices, index) =>
    index === columnIndex ? indices.slice(0, -1) : indices,
  );
  return { ...move, caughtCritters };
}

export function belongsInColumn({ critters }: GraphData, critterIndex: number, columnIndex: number): boolean {
  return getElement(critters, critterIndex).columnIndex === columnIndex;
}

export function isColumnWrong(data: GraphData, move: GraphMove, columnIndex: number): boolean {
  if (data.task !== 'sort')
    return move.barHeights[columnIndex] !== getElement(data.columns, columnIndex).count;
  return getElement(move.caughtCritters, columnIndex).some(
    (index) => !belongsInColumn(data, index, columnIndex),
  );
}

export function createData(
  fields: Pick<GraphData, 'task' | 'graphType' | 'columns' | 'rowCount'> & Partial<GraphData>,
): GraphData {
  return { critters: [], hasTallyChart: false, segments: [], slipValues: [], ...fields };
}
