import { CHAPTERS } from '../../../../src/data/chapters';
import { getIslandHeight, getStoneCenter, ISLAND_WIDTH } from '../../../../src/data/islandLayout';
import type { ChapterId } from '../../../../src/data/skills';
import { createSvg, defineGradient, drawCloud, drawRepeated, drawScenery, type ArtArea } from '../../svg';

interface Terrain {
  ground: [string, string];
  cliff: string;
  /** Three large icons on the island's top edge. */
  skyline: [string, string, string];
  /** One icon opposite each skill stone. */
  landmarks: string[];
  plant: string;
  seaLife: string;
}

const TERRAINS: Record<ChapterId, Terrain> = {
  1: {
    ground: ['#A6E87A', '#62C763'],
    cliff: '#3E9E52',
    skyline: ['evergreen-tree', 'castle', 'deciduous-tree'],
    landmarks: ['house-with-garden', 'deciduous-tree', 'ferris-wheel', 'evergreen-tree'],
    plant: 'tulip',
    seaLife: 'sailboat',
  },
  2: {
    ground: ['#FFD08A', '#F5A557'],
    cliff: '#C9722F',
    skyline: ['palm-tree', 'volcano', 'cactus'],
    landmarks: ['camel', 'palm-tree', 'tent', 'cactus', 'sauropod'],
    plant: 'rock',
    seaLife: 'spouting-whale',
  },
  3: {
    ground: ['#FFD3E4', '#FFA3C7'],
    cliff: '#D96A9C',
    skyline: ['sunflower', 'mushroom', 'tulip'],
    landmarks: ['tractor', 'sunflower', 'flamingo'],
    plant: 'blossom',
    seaLife: 'dolphin',
  },
  4: {
    ground: ['#B5F0DA', '#62D0B4'],
    cliff: '#2E9C88',
    skyline: ['house', 'school', 'convenience-store'],
    landmarks: [
      'fountain',
      'locomotive',
      'bank',
      'deciduous-tree',
      'house-with-garden',
      'palm-tree',
      'elephant',
    ],
    plant: 'hibiscus',
    seaLife: 'ship',
  },
  5: {
    ground: ['#E2D6FF', '#B39BF7'],
    cliff: '#7D61CF',
    skyline: ['gem-stone', 'snow-capped-mountain', 'ice'],
    landmarks: ['crystal-ball', 'kite', 'rainbow'],
    plant: 'sparkles',
    seaLife: 'octopus',
  },
};

/** A superellipse with a wavy edge; `phase` gives each island its own coastline. */
function traceCoast(height: number, inset: number, phase: number): string {
  const [radiusX, radiusY] = [ISLAND_WIDTH / 2 - 8 - inset, (height - 84) / 2 - inset];
  const points = drawRepeated(180, (index) => {
    const angle = (index / 180) * 2 * Math.PI;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    const reach = (Math.abs(cos) ** 3.4 + Math.abs(sin) ** 3.4) ** (-1 / 3.4);
    const wave = 5 * Math.sin(angle * 7 + phase) + 3 * Math.sin(angle * 12 + phase * 2);
    return `${(180 + (radiusX + wave) * reach * cos).toFixed(1)},${(height / 2 + 16 + (radiusY + wave) * reach * sin).toFixed(1)} `;
  });
  return `M${points}z`;
}

function traceTrail(skillCount: number): string {
  return drawRepeated(skillCount, (index) => {
    const { x, y } = getStoneCenter(index);
    return index === 0
      ? `M${x} ${y}`
      : `C${x} ${getStoneCenter(index - 1).y} ${180 + (180 - x) * 0.2} ${y} ${x} ${y}`;
  });
}

function drawGrounded(name: string, x: number, y: number, size: number): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${size * 0.42}" ry="${size * 0.1}" fill="#000" opacity=".12"/>${drawScenery(name, x, y, size)}`;
}

function drawIsland(chapterId: ChapterId, skillCount: number): string {
  const { ground, cliff, skyline, landmarks, plant, seaLife } = TERRAINS[chapterId];
  const height = getIslandHeight(skillCount);
  const drawLayer = (inset: number, offsetY: number, fill: string): string =>
    `<path d="${traceCoast(height, inset, chapterId)}" transform="translate(0 ${offsetY})" fill="${fill}"/>`;
  const decorations = landmarks.map((name, index) => {
    const { x, y } = getStoneCenter(index);
    const isStoneOnLeft = x < ISLAND_WIDTH / 2;
    return (
      drawGrounded(name, isStoneOnLeft ? 278 : 82, y + 44, 58) +
      drawGrounded(plant, isStoneOnLeft ? 56 : 304, y + 8, 22)
    );
  });
  return createSvg(
    ISLAND_WIDTH,
    height,
    `${defineGradient('ground', ...ground)}
    ${drawLayer(0, 8, '#FFFFFF44')}${drawLayer(8, 12, '#E3BE7D')}${drawLayer(8, 5, '#FFEBB8')}${drawLayer(20, 4, cliff)}${drawLayer(20, -6, 'url(#ground)')}
    ${drawRepeated(skillCount * 6, (index) => `<path d="M${66 + ((index * 83) % 226)} ${112 + ((index * 131) % (height - 210))}l2 5l3-7l2 7l4-5" fill="none" stroke="${cliff}" stroke-width="1.6" opacity=".4"/>`)}
    <g fill="none"><path d="${traceTrail(skillCount)}" stroke="${cliff}" stroke-width="27" opacity=".35"/><path d="${traceTrail(skillCount)}" stroke="#FFF3D1" stroke-width="22"/>
    <path d="${traceTrail(skillCount)}" stroke="#D9B273" stroke-width="4" stroke-dasharray="1 11"/></g>
    ${drawGrounded(skyline[0], 132, 92, 52)}${drawGrounded(skyline[2], 262, 102, 52)}${drawGrounded(skyline[1], 198, 100, 96)}
    ${decorations.join('')}${drawScenery(seaLife, 30, 66, 46)}`,
    2.2,
  );
}

const mist = createSvg(
  360,
  200,
  drawCloud(70, 160, 1.5, 0.85) +
    drawCloud(290, 156, 1.5, 0.85) +
    drawCloud(180, 170, 1.9, 0.92) +
    drawCloud(62, 92, 0.9, 0.7) +
    drawCloud(306, 70, 0.8, 0.7),
  2,
);

export const area: ArtArea = {
  drawings: {
    ...Object.fromEntries(CHAPTERS.map(({ id, skills }) => [`island${id}`, drawIsland(id, skills.length)])),
    mist,
  },
};
