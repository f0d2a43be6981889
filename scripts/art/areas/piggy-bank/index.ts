import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawCloud,
  drawMirrored,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';

const STAR_PATH = 'M0-6l2 4l4 .6l-3 3l.8 4.4L0 4l-3.8 2L-3 1.6l-3-3l4-.6z';

const backdrop = createBackdrop(`
  ${defineGradient('wall', '#8ADBD2', '#D3F5E6')}${defineGradient('sky', '#6CCBF7', '#DDF5FF')}${defineGradient('machine', '#7C6BD6', '#54459F')}
  <rect width="480" height="720" fill="url(#wall)"/>
  ${drawRepeated(8, (index) => `<rect x="${index * 60 + 15}" width="30" height="720" fill="#fff" opacity=".2"/>`)}
  ${drawRepeated(80, (index) => `<path d="${STAR_PATH}" transform="translate(${(index % 8) * 60} ${Math.floor(index / 8) * 64 + (index % 2) * 32})" fill="#fff" opacity=".55"/>`)}
  <path d="M70 640V526a56 56 0 0 1 112 0v114z" fill="url(#sky)" stroke="#fff" stroke-width="9"/>
  ${drawCloud(108, 520, 0.5)}<path d="M126 472v168M70 546h112" stroke="#fff" stroke-width="5"/>
  <rect y="630" width="480" height="70" fill="#FFF3DC"/><rect y="624" width="480" height="9" fill="#fff"/>
  ${drawRepeated(12, (index) => `<rect x="${index * 40 + 6}" y="642" width="28" height="50" rx="3" fill="#F5E0B8"/>`)}
  <rect y="688" width="480" height="36" fill="#E3A868"/><path d="M0 698h150m60 8h190M30 714h90m220-18h140" stroke="#C98A48" stroke-width="2"/>
  ${drawScenery('potted-plant', 28, 700, 66)}${drawScenery('books', 452, 702, 50)}
  <rect y="720" width="480" height="200" fill="url(#machine)"/><rect y="718" width="480" height="7" fill="#3E3380"/>
  ${drawRepeated(16, (index) => `<circle cx="${index * 30 + 15}" cy="890" r="3.5" fill="#A99CF0"/>`)}
  <g opacity=".5">${drawScenery('gear', 384, 866, 52)}${drawScenery('gear', 424, 846, 36)}${drawScenery('gear', 30, 864, 48)}</g>
`);

// The glass belly spans x 24 to 238 and y 48 to 180; Bank.tsx lays the coins out inside it.
const pig = createSvg(
  292,
  216,
  `${defineGradient('skin', '#FFC2D6', '#F57FA8')}${defineGradient('glass', '#5B3358', '#7D4470')}
    <ellipse cx="140" cy="208" rx="116" ry="7" fill="#7A4A1E" opacity=".25"/>
    <g stroke="#B8456F" stroke-width="3">
    <path d="M22 62C4 60 0 40 12 38s8 16-6 10" fill="none" stroke-width="5"/>
    ${drawMirrored(136, '<rect x="52" y="170" width="44" height="39" rx="13" fill="#F07AA3"/><path d="M74 200v8"/>')}
    <path d="M176 28q2-22 20-25q12 12 10 32z" fill="#F07AA3"/>
    <path d="M8 112C8 40 56 18 136 18s134 18 134 94c0 66-40 84-134 84S8 182 8 112z" fill="url(#skin)"/>
    <path d="M204 32q8-26 32-26q8 18-2 38z" fill="#FFB0CA"/><path d="M216 31q5-14 15-16q2 9-2 20z" fill="#F07AA3" stroke="none"/>
    <rect x="254" y="88" width="35" height="46" rx="17" fill="#FF9DBE"/>
    <rect x="22" y="46" width="218" height="136" rx="32" fill="url(#glass)" stroke="#FFE4EE" stroke-width="4"/></g>
    <g fill="#8E2F55"><ellipse cx="266" cy="111" rx="3" ry="6"/><ellipse cx="278" cy="111" rx="3" ry="6"/><rect x="102" y="26" width="58" height="9" rx="4.5"/></g>
    <path d="M31 84q0-28 26-29" fill="none" stroke="#fff" stroke-width="4" opacity=".35"/>
    <path d="M52 36q16-8 36-9" fill="none" stroke="#fff" stroke-width="5" opacity=".6"/>
    <ellipse cx="249" cy="72" rx="8" ry="10" fill="#fff"/><ellipse cx="251" cy="73" rx="5.5" ry="7.5" fill="#3B1F2E"/><circle cx="253" cy="70" r="2" fill="#fff"/>
  <path d="M246 140q6 10 16 5" fill="none" stroke="#8E2F55" stroke-width="3"/>`,
  2.2,
);

// The pattern repeats every 24 units, which is TREAD_PERIOD in Belt.tsx.
const tread = createSvg(
  384,
  76,
  `<rect width="384" height="76" fill="#2B3148"/>
  ${drawRepeated(16, (index) => `<rect x="${index * 24 + 2}" y="7" width="20" height="62" rx="4" fill="#404968"/><path d="M${index * 24} 2.5h12M${index * 24} 73.5h12" stroke="#FFD54A" stroke-width="5" stroke-linecap="butt"/>`)}`,
  2,
);

const hood = createSvg(
  96,
  92,
  `${defineGradient('paint', '#FFD95E', '#F5A623')}<rect x="2" y="2" width="92" height="88" rx="14" fill="url(#paint)" stroke="#B36B00" stroke-width="3"/>
  ${drawRepeated(4, (index) => `<path d="M30 ${25 + index * 14}h36" stroke="#B36B00" stroke-width="5"/>`)}`,
  2,
);

const thoughtBubble = createSvg(
  96,
  124,
  `<g fill="#fff" stroke="#58B5AB" stroke-width="2"><path d="M20 14q12-16 28-8q18-8 28 8q20 6 15 28q8 20-7 32q-4 22-26 18q-14 8-26-2Q10 90 10 70Q-3 58 5 42Q0 20 20 14z"/>
  <circle cx="58" cy="105" r="6.5"/><circle cx="64" cy="118" r="4"/></g>`,
);

export const area: ArtArea = {
  drawings: { backdrop, pig, tread, hood, thoughtBubble },
  emoji: {
    yoYo: '1fa80',
    ball: '26bd',
    kite: '1fa81',
    car: '1f697',
    drum: '1f941',
    teddyBear: '1f9f8',
    sailboat: '26f5',
    dinosaur: '1f996',
    robot: '1f916',
    rocket: '1f680',
  },
};
