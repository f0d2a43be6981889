import { formatCount } from '../../engine/words';
import { formatMultiples } from '../kit/multiples';
import type { Fact, TimesTablesData } from './model';

export interface Strategy {
  hint: string;
  chart: TimesTablesData['chart'];
  steps: { text: string; litRowCount: number }[];
}

/** A fact is worked with the strategy of whichever factor comes first here. */
const TABLES_BY_EASE = [1, 10, 2, 5, 3, 4, 9, 6, 8, 7];

function formatRows(rowCount: number, columnCount: number): string {
  return `${formatCount(rowCount, 'row')} of ${columnCount}`;
}

function createIdentityStrategy(columnCount: number): Strategy {
  return {
    hint: 'Times one means just one row. How many are in that one row?',
    chart: { rowCount: 1, columnCount },
    steps: [{ text: `There is nothing to add. Times 1 keeps ${columnCount} the same.`, litRowCount: 1 }],
  };
}

function createDoubleStrategy(columnCount: number): Strategy {
  return {
    hint: `Times 2 is a double. What is ${columnCount} + ${columnCount}?`,
    chart: { rowCount: 2, columnCount },
    steps: [
      { text: `2 rows make a double: ${columnCount} + ${columnCount} = ${2 * columnCount}.`, litRowCount: 2 },
    ],
  };
}

function createSkipCountStrategy(step: 5 | 10, rowCount: number): Strategy {
  const stepName = step === 5 ? 'fives' : 'tens';
  return {
    hint: `Count by ${stepName}. Put up a finger each time, and stop at ${rowCount} fingers.`,
    chart: { rowCount, columnCount: step },
    steps: [{ text: `Count by ${stepName}: ${formatMultiples(step, rowCount)}.`, litRowCount: rowCount }],
  };
}

function createNinesStrategy(columnCount: number): Strategy {
  return {
    hint: `Start with 10 rows of ${columnCount}. Then take one row away.`,
    chart: { rowCount: 9, columnCount },
    steps: [
      { text: `Ten rows are easier. 10 rows of ${columnCount} make ${10 * columnCount}.`, litRowCount: 10 },
      {
        text: `Take the extra row away: ${10 * columnCount} − ${columnCount} = ${9 * columnCount}.`,
        litRowCount: 9,
      },
    ],
  };
}

/** Splits the array after `knownRowCount` rows, which form a fact from an easier table. */
function createSplitStrategy(rowCount: number, columnCount: number, knownRowCount: number): Strategy {
  const knownRows = formatRows(knownRowCount, columnCount);
  const extraRows = `${formatCount(rowCount - knownRowCount, 'more row')} of ${columnCount}`;
  const knownProduct = knownRowCount * columnCount;
  const product = rowCount * columnCount;
  return {
    hint: `Start with ${knownRows}. Then add ${extraRows}.`,
    chart: { rowCount, columnCount },
    steps: [
      { text: `Start with an easier fact. ${knownRows} make ${knownProduct}.`, litRowCount: knownRowCount },
      {
        text: `Add ${extraRows}: ${knownProduct} + ${product - knownProduct} = ${product}.`,
        litRowCount: rowCount,
      },
    ],
  };
}

export function selectStrategy([left, right]: Fact): Strategy {
  const isLeftEasier = TABLES_BY_EASE.indexOf(left) <= TABLES_BY_EASE.indexOf(right);
  const [table, otherFactor] = isLeftEasier ? [left, right] : [right, left];
  switch (table) {
    case 1:
      return createIdentityStrategy(otherFactor);
    case 2:
      return createDoubleStrategy(otherFactor);
    case 5:
    case 10:
      return createSkipCountStrategy(table, otherFactor);
    case 9:
      return createNinesStrategy(otherFactor);
    case 3:
    case 4:
      return createSplitStrategy(table, otherFactor, 2);
    case 8:
      return createSplitStrategy(table, otherFactor, 4);
    default:
      return createSplitStrategy(table, otherFactor, 5);
  }
}

/** Introduces `chart`, and names the commutative property when its rows are the second factor. */
export function describeChart([left, right]: Fact, { rowCount, columnCount }: Strategy['chart']): string {
  const rows = formatRows(rowCount, columnCount);
  return rowCount === left
    ? `Think of ${left} × ${right} as ${rows}.`
    : `${left} × ${right} is the same as ${right} × ${left}. Think of ${rows}.`;
}
