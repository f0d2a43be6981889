import { createRange } from '../../../src/engine/arrays';
import type { ShapesData, ShapesMove } from '../../../src/games/shape-factory/model';
import { parseNumbers, type GameSpec, type SceneDriver } from '../gameSpec';

/** The centre of a bin is on the edge of the shapes inside it. */
const BIN_LABEL_POINT = { x: 0.5, y: 0.8 };
const MAX_PICK_UP_ATTEMPTS = 6;
const SIDES_BY_NAME = { triangle: 3, quadrilateral: 4, pentagon: 5, hexagon: 6 };
/** Each pair of digits is a peg's column and row. */
const BANDS = {
  3: ['00 40 03', '00 20 40 23'],
  4: ['10 40 33 03', '20 44 23 04'],
  5: ['00 40 22 44 04', '20 42 44 04 02'],
  6: ['00 20 22 42 44 04'],
  oblong: ['00 30 32 02', '10 43 34 01'],
  square: ['20 42 24 02', '00 10 11 01'],
};
const SOLID_DESCRIPTIONS = {
  cube: '6 faces, all equal',
  box: '6 faces',
  pyramid: '5 faces: a square',
  wedge: '5 faces',
  tetrahedron: '4 faces',
  cylinder: '2 flat circles',
  cone: 'a point',
  sphere: 'no flat faces',
};
/** The phrase that a shape's description contains when the shape belongs in the bin. */
const PHRASES_BY_BIN = {
  triangles: '3 sides',
  quadrilaterals: '4 (equal )?sides',
  '4 sides': '4 (equal )?sides',
  '4 angles': '4 (equal )?sides',
  pentagons: '5 sides',
  hexagons: '6 sides',
  rectangles: '4 square corners',
  squares: '4 equal sides and 4 square corners',
  cubes: SOLID_DESCRIPTIONS.cube,
  '6 equal faces': SOLID_DESCRIPTIONS.cube,
  pyramids: SOLID_DESCRIPTIONS.pyramid,
  cylinders: SOLID_DESCRIPTIONS.cylinder,
  cones: SOLID_DESCRIPTIONS.cone,
  spheres: SOLID_DESCRIPTIONS.sphere,
};

export function createBandMove(band: string): ShapesMove {
  return { binIndices: [], pegs: band.split(' ').map(([x, y]) => ({ x: Number(x), y: Number(y) })) };
}

/** A quadrilateral is a rectangle when its opposite sides are equal and its diagonals are equal. */
function describeFromGeometry(figure) {
  if (figure.type === 'solid') return SOLID_DESCRIPTIONS[figure.name];
  const { corners } = figure;
  if (corners.length !== 4) return `${corners.length} sides and ${corners.length} angles`;
  const getLength = (from, to) =>
    Math.hypot(corners[from].x - corners[to].x, corners[from].y - corners[to].y).toFixed(4);
  const isRectangle =
    getLength(0, 1) === getLength(2, 3) &&
    getLength(1, 2) === getLength(3, 0) &&
    getLength(0, 2) === getLength(1, 3);
  if (!isRectangle) return '4 sides';
  return `4 ${getLength(0, 1) === getLength(1, 2) ? 'equal sides' : 'sides'} and 4 square corners`;
}

function findBinIndex(description: string, binLabels: string[]) {
  const binIndex = binLabels.findIndex((label) =>
    new RegExp(PHRASES_BY_BIN[label] ?? label).test(description),
  );
  return binIndex >= 0 ? binIndex : binLabels.findIndex((label) => /^(not|other) /.test(label));
}

function listRightBinIndices({ pieces, bins }) {
  return pieces.map(({ figure }) =>
    findBinIndex(
      describeFromGeometry(figure),
      bins.map(({ label }) => label),
    ),
  );
}

function listRightBands(question: string): string[] {
  if (question.includes('not a rectangle')) return BANDS[4];
  if (question.includes('not a square')) return BANDS.oblong;
  if (/rectangle|square corners/.test(question)) return [...BANDS.oblong, ...BANDS.square];
  if (question.includes('square')) return BANDS.square;
  const sideCount = parseNumbers(question)[0] ?? SIDES_BY_NAME[question.match(/(\w+)\.$/)[1]];
  return sideCount === 4 ? [...BANDS[4], ...BANDS.oblong, ...BANDS.square] : BANDS[sideCount];
}

function listWrongBands(question: string) {
  return Object.values(BANDS)
    .flat()
    .filter((band) => !listRightBands(question).includes(band));
}

async function buildBand(driver: SceneDriver, band: string) {
  for (const { x, y } of createBandMove(band).pegs)
    await driver.touchPath(/^Pegboard/, [{ x: (x + 0.5) / 5, y: (y + 0.5) / 5 }]);
}

/** A shape that is inside the machine cannot be tapped until the belt brings it out. */
async function pickUpShape(driver: SceneDriver, label: string) {
  for (let attempt = 0; attempt < MAX_PICK_UP_ATTEMPTS; attempt++) {
    await driver.tapElement(label);
    if ((await driver.listLabels()).includes(`${label}, picked up`)) return;
    await driver.advanceTime(1500);
  }
  throw new Error(`Could not pick up "${label}" in ${MAX_PICK_UP_ATTEMPTS} attempts`);
}

async function sortShapes(driver: SceneDriver, isCorrect: boolean) {
  const labels = await driver.listLabels();
  const binLabels = labels
    .filter((label) => label.startsWith('Bin: '))
    .map((label) => label.replace('Bin: ', ''));
  // The last shape is the nearest to the end of the belt.
  const shapeLabels = labels.filter((label) => label.startsWith('Shape ')).reverse();
  for (const [index, shapeLabel] of shapeLabels.entries()) {
    const error = !isCorrect && index === 0 ? 1 : 0;
    await pickUpShape(driver, shapeLabel);
    await driver.touchPath(
      `Bin: ${binLabels[(findBinIndex(shapeLabel, binLabels) + error) % binLabels.length]}`,
      [BIN_LABEL_POINT],
    );
  }
}

export const spec: GameSpec<ShapesData, ShapesMove> = {
  listRightMoves: ({ text, data }) =>
    data.task === 'build'
      ? listRightBands(text).map(createBandMove)
      : [{ pegs: [], binIndices: listRightBinIndices(data) }],
  listWrongMoves: ({ text, data }) => {
    if (data.task === 'build') return listWrongBands(text).map(createBandMove);
    const binIndices = listRightBinIndices(data);
    return binIndices.map((binIndex, index) => ({
      pegs: [],
      binIndices: binIndices.with(index, (binIndex + 1) % data.bins.length),
    }));
  },
  createRandomMove: ({ data }, random) =>
    data.task === 'build'
      ? createBandMove(random.pickElement(BANDS[random.pickInteger(3, 6)]))
      : { pegs: [], binIndices: createRange(4).map(() => random.pickInteger(0, data.bins.length - 1)) },
  isInRange: ({ sourceLevel, data }) => {
    if (data.task === 'build') return sourceLevel === 2 || sourceLevel === 3;
    return (
      data.pieces.length === 4 &&
      data.pieces.every(
        ({ figure, rotation }) =>
          (figure.type === 'solid') === (sourceLevel === 4) && (sourceLevel >= 3 || rotation === 0),
      )
    );
  },
  playItem: async (driver, isCorrect) => {
    const question = await driver.readQuestion();
    if (question.startsWith('Build'))
      await buildBand(driver, (isCorrect ? listRightBands : listWrongBands)(question)[0]);
    else await sortShapes(driver, isCorrect);
    await driver.tapElement('Ship it!');
  },
};
