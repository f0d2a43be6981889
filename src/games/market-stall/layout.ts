import type { Frame } from '../kit/geometry';
import { isBill, isCoin, type Denomination } from '../kit/money/denominations';
import { getPieceSize } from '../kit/money/pieceSizes';

/** From the bottom of the scene to the far edge of the counter in the backdrop. */
const COUNTER_HEIGHT = 272;
/** A cell is a piece's touch target on the mat. Its height is a quarter's diameter. */
const CELL_SIZES = { regular: 48, large: 62 };
const MAX_LARGE_CELL_COUNT = 5;
const MAT_PADDING = 6;
const PIECE_GAP = 4;
const BILLS_PER_ROW = 6;
const COINS_PER_ROW = 7;
/** More bills than this overlap in one row. */
const UNCOVERED_BILLS_PER_ROW = 3;

export function getCounterTop(sceneHeight: number): number {
  return sceneHeight - COUNTER_HEIGHT;
}

/** The top of the row that holds the answer sign and the customer's speech bubble. */
export function getSignTop(sceneHeight: number): number {
  return getCounterTop(sceneHeight) - 48 - 98 * getFigureScale(sceneHeight);
}

/** The pet, products and customers grow to use the height of a tall screen. */
export function getFigureScale(sceneHeight: number): number {
  return Math.min(1.25, sceneHeight / 500);
}

export function getMatFrame(sceneHeight: number): Frame {
  return { x: 6, y: getCounterTop(sceneHeight) + 6, width: 348, height: 122 };
}

export function getDrawerFrame(sceneHeight: number): Frame {
  return { x: 6, y: sceneHeight - 130, width: 256, height: 124 };
}

/** The mat has two rows. When the drawer offers both bills and coins, each gets one. */
export function hasRoomOnMat(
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
  if (billCount === 0) return COINS_PER_ROW;
  if (billCount < pieces.length) return billCount;
  return Math.max(UNCOVERED_BILLS_PER_ROW, Math.ceil(billCount / 2));
}

/** Lays out `pieces`, which must be sorted by descending value, in up to two centred rows. */
export function listPieceFrames(pieces: readonly Denomination[], mat: Frame): Frame[] {
  const isSpacious = pieces.length <= MAX_LARGE_CELL_COUNT && pieces.every(isCoin);
  const cellSize = isSpacious ? CELL_SIZES.large : CELL_SIZES.regular;
  const firstRowCount = countFirstRow(pieces);
  const rows = [pieces.slice(0, firstRowCount), pieces.slice(firstRowCount)].filter((row) => row.length > 0);
  const rowHeight = (mat.height - MAT_PADDING) / rows.length;
  return rows.flatMap((row, rowIndex) =>
    row.map((piece, index) => {
      const width = Math.max(cellSize, getPieceSize(piece, cellSize).width);
      const stride = Math.min(
        width + PIECE_GAP,
        (mat.width - 2 * MAT_PADDING - width) / Math.max(1, row.length - 1),
      );
      const rowWidth = width + stride * (row.length - 1);
      return {
        x: mat.x + (mat.width - rowWidth) / 2 + index * stride,
        y: mat.y + (rowIndex + 0.5) * rowHeight - cellSize / 2 + 1,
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
    const width = drawer.width / row.length;
    return row.map((_, index) => ({
      x: drawer.x + index * width,
      y: drawer.y + rowIndex * height,
      width,
      height,
    }));
  });
}
