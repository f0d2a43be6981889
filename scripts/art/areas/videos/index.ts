import { createSvg, defineGradient, drawCloud, drawRepeated, drawScenery, type ArtArea } from '../../svg';

interface TileTheme {
  sky: [string, string];
  ground: string;
  /** One tile is drawn per subject, with the next two beside it. */
  subjects: string[];
  isOutdoors?: boolean;
}

const THEMES: Record<string, TileTheme> = {
  counting: {
    sky: ['#63CBF5', '#D5F5FB'],
    ground: '#7FD36B',
    subjects: ['castle', 'monkey', 'abacus'],
    isOutdoors: true,
  },
  adding: {
    sky: ['#FFC46B', '#FFF0C9'],
    ground: '#8FD16B',
    subjects: ['red-apple', 'chipmunk', 'balloon'],
    isOutdoors: true,
  },
  groups: {
    sky: ['#FFA9CC', '#FFE6F0'],
    ground: '#79CF8B',
    subjects: ['sunflower', 'honeybee', 'cherries'],
    isOutdoors: true,
  },
  measuring: {
    sky: ['#6FDCC4', '#DFFAF0'],
    ground: '#F2CE86',
    subjects: ['alarm-clock', 'money-bag', 'straight-ruler'],
    isOutdoors: true,
  },
  shapes: {
    sky: ['#B39BF7', '#EFE8FF'],
    ground: '#FFD98A',
    subjects: ['kite', 'pizza', 'puzzle-piece'],
    isOutdoors: true,
  },
  ocean: { sky: ['#35BCE8', '#14609E'], ground: '#EBCB8B', subjects: ['tropical-fish', 'coral', 'octopus'] },
  space: {
    sky: ['#1B1F5C', '#5A3C9E'],
    ground: '#A6A3C9',
    subjects: ['rocket', 'crescent-moon', 'ringed-planet'],
  },
  earth: {
    sky: ['#58B9F0', '#FFE3B8'],
    ground: '#62B86B',
    subjects: ['rainbow', 'snow-capped-mountain', 'globe-showing-americas'],
    isOutdoors: true,
  },
};

const specks = drawRepeated(
  22,
  (index) =>
    `<circle cx="${(index * 67) % 176}" cy="${(index * 29) % 78}" r="${0.8 + (index % 3) * 0.6}" fill="#fff" opacity=".6"/>`,
);

function drawTile({ sky, ground, subjects, isOutdoors }: TileTheme, index: number): string {
  const getSubject = (offset: number): string => subjects[(index + offset) % subjects.length] ?? '';
  return createSvg(
    176,
    100,
    `${defineGradient('sky', ...sky)}<rect width="176" height="100" fill="url(#sky)"/>
    ${isOutdoors ? drawCloud(30, 24, 0.45) + drawCloud(146, 30, 0.35) : specks}
    <path d="M0 84q44-14 88-4t88-2v22H0z" fill="${ground}"/>${drawScenery(getSubject(1), 28, 92, 34)}${drawScenery(getSubject(0), 88, 88, 74)}`,
    2,
  );
}

export const area: ArtArea = {
  drawings: Object.fromEntries(
    Object.entries(THEMES).flatMap(([name, theme]) =>
      theme.subjects.map((_, index) => [`${name}${index + 1}`, drawTile(theme, index)]),
    ),
  ),
};
