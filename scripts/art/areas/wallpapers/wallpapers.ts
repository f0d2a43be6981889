import type { ShopItemId } from '../../../../src/data/shop';
import { drawDot, drawShape, drawStar, drawStroke } from '../../shapes';
import { drawCloud, drawRepeated, drawScenery } from '../../svg';

export interface Wallpaper {
  /** Top and bottom of the wall's gradient. */
  wallColors: [string, string];
  roofColor: string;
  floorColor: string;
  /** Covers x −90 to 450 and y 40 to 190, in room units. */
  mural: string;
}

/** Repeats `draw` over the wall in offset rows, `gap` units apart. */
function drawPattern(gap: number, draw: (x: number, y: number, index: number) => string): string {
  return drawRepeated(Math.ceil(300 / gap), (row) =>
    drawRepeated(Math.ceil(540 / gap) + 1, (column) =>
      draw(-90 + (column + (row % 2) / 2) * gap, 56 + (row * gap) / 2, row * 2 + column),
    ),
  );
}

function drawStripes(color: string): string {
  return drawRepeated(
    15,
    (index) => `<rect x="${index * 36 - 81}" y="30" width="18" height="160" fill="${color}"/>`,
  );
}

function drawHills(y: number, color: string): string {
  return `<path d="M-110 ${y}q45-26 90 0${'t90 0'.repeat(6)}V192H-110z" fill="${color}"/>`;
}

const DOT_COLORS = ['#FF9EC4', '#FFD54A', '#FFFFFF', '#7FD4FF'];
const RAINBOW_COLORS = ['#FF8A8A', '#FFB86B', '#FFE680', '#8FE39A', '#7FC4FF', '#B9A3FF'];

export const PLAIN_WALLPAPER: Wallpaper = {
  wallColors: ['#FFF3D9', '#FFE5BC'],
  roofColor: '#2CC2D6',
  floorColor: '#E8B67C',
  mural: drawStripes('#FFFFFF55'),
};

export const WALLPAPERS: Record<ShopItemId<'wallpaper'>, Wallpaper> = {
  polkaDots: {
    wallColors: ['#CFF7E6', '#A9EBD2'],
    roofColor: '#FF8F7A',
    floorColor: '#F0CB98',
    mural: drawPattern(
      44,
      (x, y, index) => `<circle cx="${x}" cy="${y}" r="7" fill="${DOT_COLORS[index % DOT_COLORS.length]}"/>`,
    ),
  },
  candy: {
    wallColors: ['#FFD3E6', '#FFBBD9'],
    roofColor: '#F767A8',
    floorColor: '#B97D5A',
    mural:
      drawStripes('#FFFFFF99') +
      drawPattern(
        90,
        (x, y, index) =>
          `<g opacity=".75">${drawScenery(index % 2 === 0 ? 'lollipop' : 'candy', x, y + 26, 26)}</g>`,
      ),
  },
  rainbow: {
    wallColors: ['#A8E0FF', '#E6F7FF'],
    roofColor: '#A98BFF',
    floorColor: '#F6D9A8',
    mural:
      RAINBOW_COLORS.map(
        (color, index) =>
          `<circle cx="180" cy="196" r="${122 - index * 10}" fill="none" stroke="${color}" stroke-width="10.5"/>`,
      ).join('') +
      drawCloud(78, 172, 1.1) +
      drawCloud(282, 172, 1.1) +
      drawCloud(-30, 100, 0.7) +
      drawCloud(340, 136, 0.5) +
      drawCloud(410, 90, 0.7),
  },
  jungle: {
    wallColors: ['#DDF7B8', '#A5E39A'],
    roofColor: '#3FAE62',
    floorColor: '#C99559',
    mural:
      drawHills(146, '#8AD68A') +
      drawHills(172, '#66C276') +
      [-50, 140, 400].map((x) => drawScenery('palm-tree', x, 186, 112)).join('') +
      drawRepeated(12, (index) => drawScenery('herb', index * 48 - 80, 190, 34)) +
      drawStroke('M226 40q-10 40 0 84', '#3E9B4F', 3) +
      drawScenery('parrot', 228, 138, 36) +
      drawScenery('monkey', 306, 180, 52) +
      drawScenery('butterfly', 186, 84, 20),
  },
  ocean: {
    wallColors: ['#8FE6F5', '#35A7E0'],
    roofColor: '#2B7FD9',
    floorColor: '#F7DFA5',
    mural:
      drawPattern(
        58,
        (x, y, index) =>
          `<circle cx="${x}" cy="${y}" r="${2 + (index % 3) * 1.5}" fill="#FFFFFF33" stroke="#FFFFFF99"/>`,
      ) +
      drawRepeated(13, (index) =>
        drawStroke(`M${index * 43 - 80} 190q-8-10 0-20t0-${12 + (index % 3) * 9}`, '#2FBF9B', 6),
      ) +
      drawScenery('whale', 182, 106, 56) +
      drawScenery('tropical-fish', 128, 138, 26) +
      drawScenery('tropical-fish', 246, 140, 28) +
      drawScenery('octopus', 310, 168, 44) +
      drawScenery('turtle', -36, 130, 48) +
      drawScenery('blowfish', 404, 120, 36),
  },
  snow: {
    wallColors: ['#9DBDF5', '#DCEBFF'],
    roofColor: '#E8575F',
    floorColor: '#CFE2F5',
    mural:
      drawPattern(36, (x, y, index) => drawDot(x + (index % 3) * 5, y, 1.5 + (index % 2), '#fff')) +
      drawHills(160, '#FFFFFF') +
      [-60, -16, 22, 132, 306, 384, 426]
        .map((x, index) => drawScenery('evergreen-tree', x, 176, 46 + (index % 2) * 16))
        .join('') +
      drawScenery('snowman-without-snow', 232, 178, 60) +
      drawScenery('snowflake', 180, 94, 32),
  },
  castle: {
    wallColors: ['#CFC8E6', '#B3AAD3'],
    roofColor: '#C93F63',
    floorColor: '#A9794F',
    mural:
      drawPattern(
        44,
        (x, y, index) =>
          `<rect x="${x}" y="${y - 14}" width="41" height="19" rx="4" fill="#fff" opacity="${0.2 + (index % 3) * 0.1}"/>`,
      ) +
      [-40, 180, 400]
        .map(
          (x) => drawShape(`M${x - 19} 40h38v56l-19 14l-19-14z`, '#C93F63') + drawScenery('crown', x, 90, 26),
        )
        .join('') +
      drawScenery('shield', 298, 164, 40),
  },
  space: {
    wallColors: ['#262262', '#5A42A8'],
    roofColor: '#6C63D9',
    floorColor: '#A9AFD1',
    mural:
      drawPattern(42, (x, y, index) =>
        drawStar(x + (index % 5) * 4, y + (index % 3) * 4, 1.4 + (index % 3), '#FFF3B8'),
      ) +
      drawScenery('ringed-planet', 182, 102, 48) +
      drawScenery('rocket', 272, 160, 42) +
      drawScenery('flying-saucer', 56, 174, 32) +
      drawScenery('crescent-moon', -40, 120, 44) +
      drawScenery('comet', 404, 130, 44),
  },
};
