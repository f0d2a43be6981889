import { createSvg, defineGradient, drawMirrored, drawRepeated, drawScenery } from '../../svg';

const FEATHER_GRADIENT = defineGradient('feathers', '#FFF27A', '#FFC820');
const WOOD_GRADIENT = defineGradient('wood', '#F0C487', '#CE9352');

/** Draws a duck that faces right, in a square of `size` whose top left corner is (x, y). */
function drawDuck(x: number, y: number, size: number): string {
  return `<g transform="translate(${x} ${y}) scale(${size / 64})" stroke="#C27C00" stroke-width="1.8">
    <path d="M3 27q9 8 20 6H48q9 4 9 13q0 15-25 15Q3 61 3 27z" fill="url(#feathers)"/>
    <path d="M36 6q-4-4-1-4.5q3 0 4 4q1-5 4-3.5q1 1-1 4" fill="#FFF27A"/><circle cx="39" cy="20" r="14.5" fill="url(#feathers)"/>
    <path d="M49 19q7-2 13 0q-1 9-13 7q-3-3 0-7z" fill="#FF8A2B" stroke="#C4500A"/>
    <path d="M15 41q9 1 16-1q8 0 7 6q-2 8-11 7q-9-2-12-12z" fill="#FFD93B"/>
    <g stroke="none"><ellipse cx="42" cy="16.5" rx="2.8" ry="3.5" fill="#33261A"/><circle cx="43" cy="15" r="1.1" fill="#fff"/>
    <ellipse cx="37" cy="24" rx="3.6" ry="2.4" fill="#FF9B7A" opacity=".8"/></g></g>`;
}

/** Fills a square of 64 units. */
function drawPartyDuck(hatColor: string): string {
  return `${drawDuck(5, 11, 53)}<path d="M28 20L32 3L43 16z" fill="${hatColor}" stroke="#fff" stroke-width="1.4"/><circle cx="32" cy="3.5" r="3" fill="#fff"/>`;
}

function createGuest(propName: string, hatColor: string): string {
  return createSvg(
    64,
    64,
    `${FEATHER_GRADIENT}<g transform="translate(12 10) scale(.82)">${drawPartyDuck(hatColor)}</g>${drawScenery(propName, 17, 44, 34)}`,
    2,
  );
}

const startledDuck = createSvg(
  64,
  64,
  `${FEATHER_GRADIENT}<g stroke="#C27C00" stroke-width="1.8" fill="url(#feathers)">
  ${drawMirrored(32, '<path d="M20 46Q2 44 2 22q5 1 7 6q1-4 3-4q2 9 10 12z"/>')}<ellipse cx="32" cy="46" rx="17" ry="15"/>
  <path d="M28 9l-4-6l6 3l2-5l2 5l6-3l-4 6"/><circle cx="32" cy="22" r="15.5"/></g>
  ${drawMirrored(32, '<ellipse cx="21" cy="58" rx="7" ry="4.5" fill="#FF8A2B" stroke="#C4500A" stroke-width="1.4"/><circle cx="25.5" cy="18" r="6.4" fill="#fff" stroke="#33261A" stroke-width="1.2"/><circle cx="27" cy="18" r="2.2" fill="#33261A"/><path d="M14 13Q5 12 6 7Q11 3 14 13z" fill="#BDF1FF" stroke="#fff"/>')}
  <ellipse cx="32" cy="31" rx="8" ry="7.5" fill="#FF8A2B" stroke="#C4500A" stroke-width="1.4"/><ellipse cx="32" cy="32" rx="4.5" ry="4.4" fill="#7A1F1F"/>`,
);

/** The sign pictures the dock's parity for children who cannot read: two pairs, or a pair and one alone. */
function createDock(duckCount: number, signColor: string, edgeColor: string): string {
  return createSvg(
    132,
    66,
    `${FEATHER_GRADIENT}${WOOD_GRADIENT}${drawMirrored(66, '<ellipse cx="20" cy="62" rx="12" ry="3.5" fill="#fff"/><rect x="14" y="44" width="12" height="19" rx="4" fill="#8A5426"/>')}
    <rect x="1" y="1" width="130" height="56" rx="12" fill="url(#wood)" stroke="#8A5426" stroke-width="2"/>
    <rect x="6" y="5" width="120" height="47" rx="9" fill="${signColor}" stroke="${edgeColor}" stroke-width="2"/>
    ${drawRepeated(2, (row) => `<rect x="10" y="${8 + row * 21}" width="42" height="20" rx="9" fill="#fff" opacity=".3"/>`)}
    ${drawRepeated(duckCount, (index) => drawDuck(12 + (index % 2) * 19, 8 + Math.floor(index / 2) * 21, 19.5))}`,
    2,
  );
}

export const duckDrawings = {
  duck: createSvg(64, 64, `${FEATHER_GRADIENT}${drawDuck(0, 0, 64)}`),
  partyDuck: createSvg(64, 64, `${FEATHER_GRADIENT}${drawPartyDuck('#B65CF0')}`, 2),
  startledDuck,
  racingDuck: createSvg(
    128,
    128,
    `${FEATHER_GRADIENT}${drawDuck(0, 0, 128)}
    <rect x="22" y="63" width="76" height="51" rx="18" fill="#fff" stroke="#C27C00" stroke-width="3"/>`,
    2,
  ),
  oddDock: createDock(3, '#7443D6', '#46218F'),
  evenDock: createDock(4, '#0B7D62', '#06503F'),
  balloonGuest: createGuest('balloon', '#2F74EE'),
  cakeGuest: createGuest('birthday-cake', '#FF5468'),
  giftGuest: createGuest('wrapped-gift', '#2F74EE'),
  iceCreamGuest: createGuest('soft-ice-cream', '#FF5468'),
};
