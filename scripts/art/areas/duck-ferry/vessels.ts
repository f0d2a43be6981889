import { FERRY_SIZE, getDeckPlan, listBenchPivots } from '../../../../src/games/duck-ferry/ferryLayout';
import { LARGE_CAPACITY, SMALL_CAPACITY } from '../../../../src/games/duck-ferry/model';
import { createSvg, defineGradient, drawMirrored, drawRepeated } from '../../svg';

const HULL_GRADIENT = defineGradient('hull', '#FF7663', '#D63342');
const PORTHOLE_STYLE = 'r="6" fill="#BDECFC" stroke="#FFD54A" stroke-width="3"';

/** Each bench below the top deck has a cabin of its own, which sets its pair apart from the next. */
function createFerry(capacity: number): string {
  const plan = getDeckPlan(capacity);
  const decks = plan.decks.map(({ floorY, benchXs }, deckIndex) => {
    const floor = `<rect x="2" y="${floorY}" width="348" height="6" rx="3" fill="#fff" stroke="#8A9BB5" stroke-width="1.2"/>`;
    const deckAbove = plan.decks[deckIndex - 1];
    if (!deckAbove) {
      return `<path d="M8 ${floorY - 22}H344v22H8z" fill="#234B8F" stroke="#fff" stroke-width="2.5"/>
        ${drawMirrored(176, `<path d="M5 ${floorY}v-38h16v38z" fill="#FFD54A" stroke="#B07A00" stroke-width="1.5"/><rect x="3" y="${floorY - 42}" width="20" height="9" rx="3" fill="#39404F"/>`)}${floor}`;
    }
    const top = deckAbove.floorY + 6;
    const cabins = benchXs.map(
      (x) =>
        `<path d="M${x - plan.benchWidth / 2 + 1} ${floorY}V${top + 14}q0-12 12-12h${plan.benchWidth - 26}q12 0 12 12V${floorY}z" fill="#234B8F"/>`,
    );
    return `<rect x="6" y="${top}" width="340" height="${floorY - top}" fill="#FFF1D6" stroke="#B98A4E" stroke-width="1.2"/>${cabins.join('')}${floor}`;
  });
  const pivots = listBenchPivots(plan).map(
    ({ x, y }) => `<path d="M${x} ${y}l7 ${plan.benchWidth / 10}h-14z" fill="#FFD54A"/>`,
  );
  return createSvg(
    FERRY_SIZE.width,
    FERRY_SIZE.height,
    `${HULL_GRADIENT}<path d="M2 172H350Q344 208 312 208H40Q8 208 2 172z" fill="url(#hull)" stroke="#9E2238" stroke-width="2"/>
    ${decks.join('')}${pivots.join('')}${drawRepeated(7, (index) => `<circle cx="${50 + index * 42}" cy="189" ${PORTHOLE_STYLE}/>`)}
    <path d="M16 206${'q10 8 20 0'.repeat(16)}" fill="none" stroke="#fff" stroke-width="5"/>`,
    2,
  );
}

const tug = createSvg(
  122,
  90,
  `${HULL_GRADIENT}<path d="M4 28L32 60L4 78" fill="none" stroke="#FFF1D6" stroke-width="3"/>
  <path d="M28 56H92l28-7Q118 85 92 85H48Q30 85 28 56z" fill="url(#hull)" stroke="#9E2238" stroke-width="2"/><path d="M29 56H92l26-6" fill="none" stroke="#fff" stroke-width="5"/>
  ${drawRepeated(3, (index) => `<circle cx="${52 + index * 22}" cy="70" ${PORTHOLE_STYLE}/>`)}<path d="M32 83${'q8 7 16 0'.repeat(5)}" fill="none" stroke="#fff" stroke-width="4"/>`,
  2,
);

const raft = createSvg(
  240,
  90,
  `<rect y="10" width="240" height="80" rx="14" fill="#fff"/>
  ${drawRepeated(10, (index) => `<rect x="${2 + index * 23.6}" y="11" width="23.6" height="75" rx="10" fill="${index % 2 ? '#B97A3E' : '#C98F4E'}" stroke="#7A4A20" stroke-width="1.2"/>`)}
  ${drawRepeated(10, (index) => `<ellipse cx="${24 + (index % 5) * 48}" cy="${27 + Math.floor(index / 5) * 43}" rx="17" ry="11" fill="#8A5426" stroke="#FFF1D6" stroke-width="2" stroke-dasharray="4 5"/>`)}`,
  2,
);

const raftSeats = createSvg(
  240,
  45,
  drawRepeated(
    5,
    (
      index,
    ) => `<g transform="translate(${24 + index * 48} 26)"><ellipse rx="22" ry="16" fill="#FF5F8F" stroke="#A51F50" stroke-width="1.5"/>
      <ellipse cy="-2" rx="10" ry="6" fill="#A51F50"/><path d="M-20 0h7M13 0h7M0 8v6" stroke="#fff" stroke-width="5" stroke-linecap="butt"/></g>`,
  ),
  2,
);

export const vesselDrawings = {
  smallFerry: createFerry(SMALL_CAPACITY),
  largeFerry: createFerry(LARGE_CAPACITY),
  bench: createSvg(
    96,
    10,
    '<rect x="1" y="1" width="94" height="8" rx="4" fill="#FF5F8F" stroke="#fff" stroke-width="1.5"/>',
  ),
  helm: createSvg(
    42,
    42,
    `${drawRepeated(4, (index) => `<path transform="rotate(${index * 45} 21 21)" d="M21 3V39" stroke="#6F421B" stroke-width="3.5"/>`)}
    <circle cx="21" cy="21" r="12" fill="none" stroke="#8A5426" stroke-width="5"/><circle cx="21" cy="21" r="4.5" fill="#FFD54A"/>`,
  ),
  lifeRing: createSvg(
    44,
    44,
    `<circle cx="22" cy="22" r="21" fill="#fff" stroke="#9E2238" stroke-width="1.4"/>
    <circle cx="22" cy="22" r="17.8" fill="none" stroke="#F0566A" stroke-width="5.4" stroke-dasharray="14 14" stroke-linecap="butt"/>
    <circle cx="22" cy="22" r="15" fill="#FFF6DD" stroke="#9E2238"/>`,
  ),
  tug,
  raft,
  raftSeats,
};
