import { sumValues } from '../../engine/arrays';
import { clampValue, type Frame } from '../kit/geometry';
import { isBill, isCoin, type Denomination } from '../kit/money/denominations';
import { getPieceSize } from '../kit/money/pieceSizes';

export const CUSTOMER_X = 250;
export const PRODUCT_X = 108;
export const SHELF_SIZE = { width: 206, height: 54 };
/** From the bottom of the scene to the near edge of the counter. */
export const TILL_HEIGHT = 138;
export const MAX_QUARTER_DIAMETER = 70;
/** A cell is a piece's touch target on the counter. Its height is a quarter's diameter. */
const CELL_SIZES = { min: 48, max: MAX_QUARTER_DIAMETER };
const MAX_BILL_HEIGHT = 66;
/** Up to this many coins lie in a single row. */
const SINGLE_ROW_COIN_COUNT = 5;
const COUNTER_PADDING = 6;
const PIECE_GAP = 4;
const BILLS_PER_ROW = 6;
const COINS_PER_ROW = 7;

/** The pet, products, customers and counter grow to use the height of a tall screen. */
export function getFigureScale(sceneHeight: number): number {
  return Math.min(1.28, sceneHeight / 500);
}

export function getCounterTop(sceneHeight: number): number {
  return sceneHeight - TILL_HEIGHT - 136 * getFigureScale(sceneHeight);
}

/** The part of the counter that holds money. */
export function getCounterFrame(sceneHeight: number): Frame {
  const y = getCounterTop(sceneHeight) + 5;
  return { x: 6, y, width: 348, height: sceneHeight - TILL_HEIGHT - 8 - y };
}

export function getDrawerFrame(sceneHeight: number): Frame {
  return { x: 6, y: sceneHeight - 130, width: 256, height: 124 };
}

export function getRegisterFrame(sceneHeight: number): Frame {
  return { x: 266, y: sceneHeight - 133, width: 90, height: 128 };
}

/** The counter has two rows. When the drawer offers both bills and coins, each gets one. */
export function hasRoomOnCounter(
  pieces: readonly Denomination[],
  newPiece: Denomination,
  denominations: readonly Denomination[],
): boolean {
  const rowCount = denominations.some(isBill) && denominations.some(isCoin) ? 1 : 2;
  return isBill(newPiece)
    ? pieces.filter(isBill).length < rowCount * BILLS_PER_ROW
    : pieces.filter(isCoin).length < rowCount * COINS_PER_ROW;
}

function countFirstRow(pieces: readonly Denomination[]): number {
  const billCount = pieces.filter(isBill).length;
  if (billCount > 0 && billCount < pieces.length) return billCount;
  return Math.max(billCount > 0 ? 2 : SINGLE_ROW_COIN_COUNT, Math.ceil(pieces.length / 2));
}

function getCellSize(row: readonly Denomination[], rowWidth: number, rowHeight: number): number {
  const widthPerUnit = sumValues(row.map((piece) => Math.max(1, getPieceSize(piece, 1).width)));
  const maxSize = row.some(isBill) ? MAX_BILL_HEIGHT : CELL_SIZES.max;
  return clampValue(Math.min(rowWidth / widthPerUnit, rowHeight - 2), CELL_SIZES.min, maxSize);
}

/** Lays out `pieces`, which must be sorted by descending value, as large as fits in up to two centred rows. */
export function listPieceFrames(pieces: readonly Denomination[], counter: Frame): Frame[] {
  const firstRowCount = countFirstRow(pieces);
  const rows = [pieces.slice(0, firstRowCount), pieces.slice(firstRowCount)].filter((row) => row.length > 0);
  const rowHeight = (counter.height - COUNTER_PADDING) / rows.length;
  // One size for both rows keeps the coins to scale with each other.
  const cellSize = Math.min(
    ...rows.map((row) => getCellSize(row, counter.width - 2 * COUNTER_PADDING, rowHeight)),
  );
  return rows.flatMap((row, rowIndex) =>
    row.map((piece, index) => {
      const width = Math.max(cellSize, getPieceSize(piece, cellSize).width);
      const stride = Math.min(
        width + PIECE_GAP,
        (counter.width - 2 * COUNTER_PADDING - width) / Math.max(1, row.length - 1),
      );
      const rowWidth = width + stride * (row.length - 1);
      return {
        x: counter.x + (counter.width - rowWidth) / 2 + index * stride,
        y: counter.y + (rowIndex + 0.5) * rowHeight - cellSize / 2 + 1,
        width,
        height: cellSize,
      };
    }),
  );
}

/** The drawer's compartments, in the order of `denominations`: bills two to a row, then one row of coins. */
export function listCompartmentFrames(denominations: readonly Denomination[], drawer: Frame): Frame[] {
  const bills = denominations.filter(isBill);
  const rows = [bills.slice(0, 2), bills.slice(2), denominations.filter(isCoin)].filter(
    (row) => row.length > 0,
  );
  const height = drawer.height / rows.length;
  return rows.flatMap((row, rowIndex) => {
    const weights = row.map((piece) => getPieceSize(piece, 1).width);
    const unitWidth = drawer.width / sumValues(weights);
    return weights.map((weight, index) => ({
      x: drawer.x + sumValues(weights.slice(0, index)) * unitWidth,
      y: drawer.y + rowIndex * height,
      width: weight * unitWidth,
      height,
    }));
  });
}
