import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawMirrored,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';

const FLAG_COLORS = ['#F0564F', '#FFF8EC', '#4DB872'];

const oven = `<rect x="214" y="-96" width="52" height="406" fill="#D98B62"/><path d="M128 540V400a112 112 0 0 1 224 0v140z" fill="#E8A57C" stroke="#C4744A" stroke-width="3"/>
  <path d="M146 540V400a94 94 0 0 1 188 0v140" fill="none" stroke="#F5C6A0" stroke-width="22" stroke-dasharray="26 5" stroke-linecap="butt"/>
  <path d="M186 384a54 54 0 0 1 108 0z" fill="url(#embers)" stroke="#A85A34" stroke-width="5"/>
  ${drawScenery('fire', 222, 382, 32)}${drawScenery('fire', 256, 382, 38)}<rect x="176" y="382" width="128" height="9" rx="4" fill="#C4744A"/>`;

const bunting = drawRepeated(14, (index) => {
  const y = 262 - (index - 6.5) ** 2 * 0.8;
  return `<path d="M${index * 35 - 4} ${y}h32l-16 26z" fill="${FLAG_COLORS[index % FLAG_COLORS.length]}" stroke="#000" stroke-opacity=".12"/>`;
});

// The table's far edge is y 540, which is 340 above the bottom of the scene.
const backdrop = createBackdrop(`
  ${defineGradient('wall', '#F7B967', '#FFE0A6', '#FFF1D2')}${defineGradient('embers', '#4A1D12', '#B8441C')}
  <rect width="480" height="540" fill="url(#wall)"/><rect y="486" width="480" height="54" fill="#7CC497"/><rect y="482" width="480" height="7" fill="#FFF8EC"/>
  ${oven}${bunting}${drawMirrored(240, '<rect x="10" y="356" width="116" height="8" rx="3" fill="#B9783C"/><path d="M30 364v14l14-14zM106 364v14l-14-14z" fill="#8A5426"/>')}
  ${drawScenery('potted-plant', 34, 356, 46)}${drawScenery('tomato', 78, 356, 28)}${drawScenery('cheese-wedge', 108, 358, 30)}
  ${drawScenery('bell-pepper', 372, 356, 28)}${drawScenery('jar', 402, 356, 34)}${drawScenery('potted-plant', 446, 356, 46)}
  <rect y="540" width="480" height="380" fill="#FFF6EA"/>
  <g fill="#F0564F" opacity=".26">${drawRepeated(8, (index) => `<rect x="${index * 64}" y="540" width="32" height="380"/>`)}</g>
  <g fill="#F0564F" opacity=".26">${drawRepeated(6, (index) => `<rect y="${540 + index * 64}" width="480" height="32"/>`)}</g>
  <rect y="538" width="480" height="5" fill="#C9403A"/>${drawScenery('cup-with-straw', 28, 640, 56)}${drawScenery('green-salad', 452, 720, 52)}
`);

function drawGuest(headName: string, shirtColor: string, hatColor: string): string {
  return createSvg(
    72,
    96,
    `<path d="M8 94q0-28 28-28t28 28z" fill="${shirtColor}" stroke="#000" stroke-opacity=".25" stroke-width="2"/><path d="M22 72h28L36 92z" fill="#fff"/>
    ${drawScenery(headName, 36, 76, 62)}<path d="M36 5l10 23q-10 5-20 0z" fill="${hatColor}" stroke="#000" stroke-opacity=".25" stroke-width="1.5"/>
    <path d="M32 16l9 3M29 23l14 3" stroke="#fff" stroke-width="2"/><circle cx="36" cy="5" r="4" fill="#FFD54A"/>`,
  );
}

function drawBalloon(lightColor: string, darkColor: string): string {
  return createSvg(
    40,
    64,
    `${defineGradient('rubber', lightColor, darkColor)}<path d="M20 42q-5 8 0 12t-1 9" fill="none" stroke="#8A5426" stroke-width="1.2"/>
    <path d="M20 39l-4 6h8z" fill="${darkColor}"/><ellipse cx="20" cy="21" rx="17" ry="20" fill="url(#rubber)"/><path d="M10 17q1-7 7-9" fill="none" stroke="#fff" stroke-width="3" opacity=".7"/>`,
  );
}

const board = createSvg(
  340,
  250,
  `${defineGradient('wood', '#B87A44', '#96592B')}<g fill="url(#wood)" stroke="#6E3F1B" stroke-width="3">
  <rect x="280" y="106" width="57" height="38" rx="19"/><rect x="45" y="2" width="250" height="246" rx="26"/></g><circle cx="319" cy="125" r="6" fill="#6E3F1B"/>
  <rect x="53" y="10" width="234" height="230" rx="20" fill="none" stroke="#D9A066" stroke-width="2" opacity=".6"/>
  ${drawRepeated(26, (index) => `<circle cx="${62 + ((index * 83) % 216)}" cy="${20 + ((index * 47) % 210)}" r="${1 + (index % 3)}" fill="#fff" opacity=".22"/>`)}`,
  1.5,
);

const tray = createSvg(
  358,
  102,
  `<rect x="1.5" y="1.5" width="355" height="99" rx="16" fill="#7C8AA3" stroke="#3B4A63" stroke-width="3"/><rect x="6" y="6" width="346" height="90" rx="12" fill="#55647E"/>`,
  1.5,
);

const plate = createSvg(
  114,
  114,
  `<circle cx="57" cy="59" r="54" fill="#7A1F1A" opacity=".2"/><circle cx="57" cy="56" r="53" fill="#fff" stroke="#4C9BEA" stroke-width="4"/><circle cx="57" cy="56" r="39" fill="#EEF4FB" stroke="#D5E2F1" stroke-width="2"/>`,
);

const pizzaBox = createSvg(
  86,
  86,
  `<rect x="2" y="2" width="82" height="82" rx="7" fill="#FFF6DD" stroke="#B9783C" stroke-width="2.5"/>
  <path d="M7.5 8v70M78.5 8v70" stroke="#F0564F" stroke-width="4" stroke-dasharray="6.4" stroke-linecap="butt"/>${drawScenery('tomato', 21, 32, 15)}${drawScenery('herb', 65, 32, 15)}`,
);

const cutter = createSvg(
  64,
  64,
  `${defineGradient('steel', '#FFFFFF', '#A9B5C6')}<circle cx="22" cy="42" r="19" fill="url(#steel)" stroke="#55647E" stroke-width="2.5"/>
  <path d="M22 42L42 22" stroke="#55647E" stroke-width="6"/><path d="M41 23L55 9" stroke="#A82A25" stroke-width="14"/><path d="M41 23L55 9" stroke="#F0564F" stroke-width="10"/><circle cx="22" cy="42" r="4.5" fill="#3B4A63"/>`,
);

const pepperoniBowl = createSvg(
  64,
  64,
  `${[
    [18, 28],
    [46, 28],
    [32, 19],
    [32, 32],
  ]
    .map(
      ([x, y]) =>
        `<g transform="translate(${x} ${y})"><circle r="11" fill="#D2352B" stroke="#931C18" stroke-width="2"/><path d="M-4-4h.1M4-2h.1M-1 3h.1" stroke="#FFB9A0" stroke-width="3"/></g>`,
    )
    .join('')}
  <path d="M4 34h56q-2 24-28 24T4 34z" fill="#4C9BEA" stroke="#1C4C8C" stroke-width="2.5"/><path d="M13 43h38" stroke="#fff" stroke-width="3" stroke-dasharray="1 7"/>`,
);

export const area: ArtArea = {
  drawings: {
    backdrop,
    board,
    tray,
    plate,
    pizzaBox,
    cutter,
    pepperoniBowl,
    pig: drawGuest('pig-face', '#4C9BEA', '#4DB872'),
    tiger: drawGuest('tiger-face', '#7C6BD6', '#4C9BEA'),
    mouse: drawGuest('mouse-face', '#F2894B', '#F0564F'),
    hamster: drawGuest('hamster', '#E8578A', '#9C7BF0'),
    redBalloon: drawBalloon('#FF8A80', '#E0352F'),
    blueBalloon: drawBalloon('#7CC4FF', '#2C6FC0'),
    greenBalloon: drawBalloon('#8BE3A6', '#259B55'),
  },
};
