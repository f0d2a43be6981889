import { createSvg, defineGradient, drawMirrored, drawRepeated } from '../../svg';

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

function createBalloonDuck(color: string): string {
  return createSvg(
    37,
    62,
    `${FEATHER_GRADIENT}<path d="M13 24q-4 12 0 26" fill="none" stroke="#fff" stroke-width="1.2"/>
    <path d="M13 23l-3 4h6z" fill="${color}"/><ellipse cx="13" cy="13" rx="10.5" ry="12" fill="${color}" stroke="#fff"/>
    <path d="M7 11q1-4 4-5" fill="none" stroke="#fff" stroke-width="2" opacity=".8"/>${drawDuck(2, 28, 34)}`,
  );
}

/** The sign pictures the dock's parity for children who cannot read: two pairs, or a pair and one alone. */
function createDock(duckCount: number, signColor: string, edgeColor: string): string {
  return createSvg(
    140,
    82,
    `${FEATHER_GRADIENT}${WOOD_GRADIENT}
    <rect x="2" y="10" width="136" height="71" rx="8" fill="#8A5426"/><rect x="2" y="5" width="136" height="70" rx="8" fill="url(#wood)" stroke="#8A5426" stroke-width="2"/>
    ${drawRepeated(7, (index) => `<path d="M${19 + index * 17} 6V74" stroke="#A86F35" stroke-width="1.5"/>`)}
    ${drawMirrored(70, '<rect x="1" y="1" width="12" height="20" rx="5" fill="#B97A3E" stroke="#6F421B" stroke-width="1.6"/><path d="M2 10h10M2 14h10" stroke="#FFF1D6" stroke-width="2.2"/>')}
    <rect x="9" y="14" width="122" height="54" rx="13" fill="${signColor}" stroke="${edgeColor}" stroke-width="2.5"/>
    ${drawRepeated(2, (row) => `<rect x="14" y="${18 + row * 24}" width="42" height="22" rx="10" fill="#fff" opacity=".3"/>`)}
    ${drawRepeated(duckCount, (index) => drawDuck(16 + (index % 2) * 19, 19 + Math.floor(index / 2) * 24, 19.5))}`,
  );
}

const boat = createSvg(
  108,
  56,
  `${defineGradient('hull', '#FF7663', '#DB3A45')}<ellipse cx="54" cy="47" rx="50" ry="8" fill="#fff" opacity=".45"/>
  <path d="M3 18Q6 50 32 51H76Q102 50 105 18z" fill="url(#hull)" stroke="#9E2238" stroke-width="2"/>
  <path d="M11 35Q54 49 97 35" fill="none" stroke="#fff" stroke-width="3.5" opacity=".9"/>
  <ellipse cx="54" cy="19" rx="51" ry="15" fill="#A86F35" stroke="#FFE3B0" stroke-width="4"/>
  ${drawMirrored(54, '<ellipse cx="32" cy="20" rx="16" ry="8" fill="#B9A2FF" stroke="#6F421B" stroke-width="1.6"/>')}`,
);

// The cushions change color after five seats, so that a raft can be read as five and some more.
const raft = createSvg(
  300,
  48,
  `${drawRepeated(
    10,
    (
      seat,
    ) => `<g transform="translate(${seat * 30} 0)"><ellipse cx="15" cy="43" rx="15" ry="5" fill="#fff" opacity=".5"/>
      ${drawRepeated(3, (log) => `<rect x="${1.5 + log * 9}" y="1" width="9" height="43" rx="4.5" fill="#94592A" stroke="#5E3718" stroke-width="1.2"/>`)}
      <path d="M0 8H30M0 37H30" stroke="#D9B47C" stroke-width="2"/>
      <ellipse cx="15" cy="23" rx="11" ry="9" fill="${seat < 5 ? '#F0566A' : '#7B5BE0'}" stroke="#fff" stroke-width="1.6"/></g>`,
  )}`,
  2,
);

export const pieceDrawings = {
  duck: createSvg(64, 64, `${FEATHER_GRADIENT}${drawDuck(0, 0, 64)}`),
  racingDuck: createSvg(
    128,
    128,
    `${FEATHER_GRADIENT}<ellipse cx="62" cy="114" rx="60" ry="13" fill="#fff" opacity=".5"/>${drawDuck(0, 0, 128)}
    <rect x="22" y="63" width="76" height="51" rx="18" fill="#fff" stroke="#C27C00" stroke-width="3"/>`,
  ),
  lifeRing: createSvg(
    44,
    44,
    `<circle cx="22" cy="22" r="21" fill="#fff" stroke="#9E2238" stroke-width="1.4"/>
    <circle cx="22" cy="22" r="17.8" fill="none" stroke="#F0566A" stroke-width="5.4" stroke-dasharray="14 14" stroke-linecap="butt"/>
    <circle cx="22" cy="22" r="15" fill="#FFF6DD" stroke="#9E2238"/>`,
  ),
  boat,
  raft,
  oddDock: createDock(3, '#7443D6', '#46218F'),
  evenDock: createDock(4, '#0B7D62', '#06503F'),
  redBalloonDuck: createBalloonDuck('#FF5468'),
  blueBalloonDuck: createBalloonDuck('#2F74EE'),
  purpleBalloonDuck: createBalloonDuck('#B65CF0'),
};
