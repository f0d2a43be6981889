import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawCloud,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';

const waterSlide = `<path d="M318 356v-84M342 356v-84M318 292h24M318 310h24M318 328h24" stroke="#fff" stroke-width="5"/>
  <path d="M322 276c-50-4-34 40-66 44s-22 28-54 30" fill="none" stroke="#D63A6A" stroke-width="17"/><path d="M322 273c-50-4-34 40-66 44s-22 28-54 30" fill="none" stroke="#FF8FB1" stroke-width="10"/>
  <rect x="310" y="266" width="40" height="14" rx="4" fill="#FFD54A"/><path d="M346 266v-26l20 7l-20 7" fill="#F0564F" stroke="#F0564F" stroke-width="3"/>`;

const planks = drawRepeated(19, (index) => {
  const y = 384 + index * 29;
  return `<path d="M0 ${y}h480M${40 + ((index * 170) % 400)} ${y}v29" stroke="#B9783C" stroke-width="2" opacity=".4"/>`;
});

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#3FB2F0', '#8ED8FB', '#E2F7FF')}${defineGradient('sea', '#1E9BD7', '#6FDDE0')}${defineGradient('deck', '#E9B574', '#CF8F4C')}
  <rect width="480" height="330" fill="url(#sky)"/>${drawScenery('sun', 170, 290, 52)}${drawCloud(90, 180, 0.9)}${drawCloud(390, 140, 0.8)}${drawCloud(236, 264, 0.5)}
  <rect y="308" width="480" height="54" fill="url(#sea)"/>${drawScenery('sailboat', 160, 326, 30)}
  ${drawRepeated(9, (index) => `<path d="M${index * 56 + 4} ${330 + (index % 2) * 12}q6-5 12 0t12 0" fill="none" stroke="#fff" stroke-width="2" opacity=".6"/>`)}
  ${waterSlide}${drawScenery('palm-tree', 88, 360, 104)}${drawScenery('palm-tree', 412, 360, 92)}
  <rect y="356" width="480" height="564" fill="url(#deck)"/><rect y="354" width="480" height="6" fill="#F7D29C"/>${planks}
  ${drawScenery('umbrella-on-ground', 28, 520, 62)}${drawScenery('thong-sandal', 30, 760, 36)}${drawScenery('potted-plant', 452, 520, 54)}${drawScenery('ring-buoy', 452, 700, 46)}
`);

const lazyRiver = createSvg(
  560,
  92,
  `${defineGradient('water', '#3DBBEE', '#A5EAF0')}
  ${drawRepeated(20, (index) => `<circle cx="${index * 30}" cy="${26 + (index % 2) * 5}" r="21" fill="${index % 2 === 0 ? '#3FA865' : '#62C47E'}"/>`)}
  ${drawRepeated(9, (index) => drawScenery(index % 2 === 0 ? 'hibiscus' : 'blossom', 34 + index * 62, 29 + (index % 2) * 3, 20))}
  <rect y="36" width="560" height="56" fill="#fff"/><rect y="41" width="560" height="45" fill="url(#water)"/>
  ${drawRepeated(12, (index) => `<path d="M${index * 48} ${52 + (index % 2) * 26}q5-4 10 0t10 0" fill="none" stroke="#fff" stroke-width="2" opacity=".7"/>`)}`,
  2,
);

const swimRing = createSvg(
  48,
  20,
  `<g fill="none"><path d="M7 7q17 12 34 0" stroke="#B3205A" stroke-width="13"/><path d="M7 7q17 12 34 0" stroke="#FF7FAE" stroke-width="10.5"/>
  <path d="M7 7q17 12 34 0" stroke="#fff" stroke-width="10.5" stroke-dasharray="5 10.5" stroke-linecap="butt"/></g>`,
  4,
);

const spareTile = createSvg(
  44,
  28,
  `<g stroke="#147C96" stroke-width="1.5"><path d="M2 11v6l20 9l20-9v-6z" fill="#3FB6C9"/><path d="M22 2l20 9l-20 9l-20-9z" fill="#A5EAF0"/></g>`,
);

function drawRopeIcon(ropePath: string): string {
  return createSvg(
    42,
    42,
    `<rect x="3" y="6" width="32" height="32" rx="5" fill="#A5EAF0" stroke="#147C96" stroke-width="2"/>
    <path d="${ropePath}" stroke="#E0352F" stroke-width="7"/><path d="${ropePath}" stroke="#fff" stroke-width="4.5" stroke-dasharray="5 5" stroke-linecap="butt"/>
    <circle cx="33" cy="9" r="8.5" fill="#0A8A60"/><path d="M29 9h8M33 5v8" stroke="#fff" stroke-width="2.6"/>`,
    3.5,
  );
}

export const area: ArtArea = {
  drawings: {
    backdrop,
    lazyRiver,
    swimRing,
    spareTile,
    rowRope: drawRopeIcon('M4 22h30'),
    columnRope: drawRopeIcon('M19 7v30'),
  },
  emoji: {
    duck: '1f986',
    turtle: '1f422',
    crab: '1f980',
    penguin: '1f427',
    otter: '1f9a6',
    flamingo: '1f9a9',
    octopus: '1f419',
    seal: '1f9ad',
    dolphin: '1f42c',
    whale: '1f433',
  },
};
