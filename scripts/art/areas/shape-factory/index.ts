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

function drawGear(x: number, y: number, scale: number, color: string): string {
  const teeth = drawRepeated(
    4,
    (index) => `<rect x="-6" y="-30" width="12" height="60" rx="3" transform="rotate(${index * 45})"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})" fill="${color}">${teeth}<circle r="23"/><circle r="14" fill="#fff" opacity=".35"/><circle r="6" fill="#2F5870"/></g>`;
}

function drawWindow(x: number): string {
  const pane = `M${x} 358v-66a46 46 0 0 1 92 0v66z`;
  return `<path d="${pane}" fill="url(#sky)"/>${drawCloud(x + 44, 312, 0.6)}
    <path d="${pane}M${x + 46} 246v112M${x} 298h92" fill="none" stroke="#FFF8EC" stroke-width="6"/>
    <rect x="${x - 8}" y="356" width="108" height="9" rx="4" fill="#E9B574"/>`;
}

const bricks = drawRepeated(210, (index) => {
  const row = Math.floor(index / 7);
  return `<rect x="${(index % 7) * 76 - (row % 2) * 38}" y="${row * 26}" width="72" height="22" rx="4" fill="#fff" opacity="${index % 3 === 0 ? 0.16 : 0.07}"/>`;
});

// The toy train's shelf is at y 440, which is 440 above the bottom of the scene.
const backdrop = createBackdrop(`
  ${defineGradient('wall', '#3FA9B8', '#7FD0D0', '#A9E2D6')}${defineGradient('sky', '#6CC6F7', '#E2F6FF')}${defineGradient('floor', '#F3CF97', '#DDA863')}
  <rect width="480" height="770" fill="url(#wall)"/>${bricks}${[76, 194, 312].map(drawWindow).join('')}
  ${drawScenery('robot', 104, 358, 46)}${drawScenery('teddy-bear', 260, 358, 44)}${drawScenery('rocket', 378, 358, 44)}
  ${drawMirrored(
    240,
    `<path d="M26 770V250q0-26 26-26h190" fill="none" stroke="#C9553F" stroke-width="20"/><path d="M26 770V250q0-26 26-26h190" fill="none" stroke="#F58A6B" stroke-width="13"/>
    <path d="M12 340h28v12H12zM12 660h28v12H12zM170 210h12v28h-12z" fill="#FFD54A" stroke="#B98600" stroke-width="2"/>`,
  )}
  ${drawGear(84, 612, 1.1, '#5AB4BE')}${drawGear(240, 600, 0.8, '#5AB4BE')}${drawGear(400, 616, 1.2, '#5AB4BE')}
  ${drawGear(181, 252, 0.5, '#FFD54A')}${drawGear(299, 252, 0.5, '#B592FF')}
  <rect y="449" width="480" height="6" fill="#2F5870" opacity=".18"/><rect y="440" width="480" height="10" fill="#C98A4B"/><rect y="439" width="480" height="3" fill="#6B4A2B"/>
  <rect y="764" width="480" height="156" fill="url(#floor)"/><rect y="750" width="480" height="16" fill="#FFD54A"/>
  ${drawRepeated(16, (index) => `<path d="M${index * 32} 766l12-16h14l-12 16z" fill="#3B4A63"/>`)}
  ${drawRepeated(9, (index) => `<path d="M${index * 60} 768L${index * 84 - 96} 920" stroke="#C48F4D" stroke-width="2" opacity=".5"/>`)}
  <path d="M0 786h480" stroke="#7C8AA3" stroke-width="5"/>${drawScenery('package', 28, 860, 56)}${drawScenery('toolbox', 452, 860, 52)}
`);

// The pattern repeats every 30 units, which is the Conveyor's TREAD_PERIOD.
const tread = createSvg(
  390,
  116,
  `<rect width="390" height="94" fill="#E8EEF7"/><rect width="390" height="3" fill="#7C8AA3"/><rect y="92" width="390" height="24" fill="#3B4A63"/>
  ${drawRepeated(13, (index) => `<path d="M${index * 30 + 15} 4v87" stroke="#D3DCEA" stroke-width="3"/><path d="M${index * 30 + 11} 98l7 6l-7 6" fill="none" stroke="#FFD54A" stroke-width="3.5"/>`)}`,
  2,
);

const machine = createSvg(
  100,
  140,
  `${defineGradient('paint', '#9C7BF0', '#6C4BC4')}<rect x="2" y="2" width="96" height="136" rx="14" fill="url(#paint)" stroke="#46298F" stroke-width="3"/>
  <circle cx="50" cy="48" r="22" fill="#FFF8EC" stroke="#46298F" stroke-width="3"/><path d="M50 48l11-11" stroke="#E8483F" stroke-width="4"/>
  ${['#FF7A93', '#FFD54A', '#5FD68B'].map((color, index) => `<circle cx="${28 + index * 22}" cy="100" r="7" fill="${color}" stroke="#46298F" stroke-width="2"/>`).join('')}`,
  2,
);

const bin = createSvg(
  124,
  178,
  `${defineGradient('inside', '#D9E9FA', '#FFFFFF')}${defineGradient('paint', '#4C9BEA', '#2C6FC0')}
  <rect x="2" y="2" width="120" height="160" rx="14" fill="url(#paint)" stroke="#1C4C8C" stroke-width="3"/>
  <rect x="7" y="8" width="110" height="104" rx="9" fill="url(#inside)"/><rect x="6" y="118" width="112" height="37" rx="8" fill="#FFF6DD" stroke="#1C4C8C" stroke-width="1.5"/>
  ${drawMirrored(62, '<circle cx="28" cy="167" r="10" fill="#3B4A63"/><circle cx="28" cy="167" r="4" fill="#FFD54A"/>')}`,
);

// The pegs are 62 units apart, which is the layout's PEG_SPACING, inside a 10-unit frame.
const pegboard = createSvg(
  330,
  330,
  `${defineGradient('wood', '#FFF6E0', '#FBE3B4')}<rect x="2" y="2" width="326" height="326" rx="24" fill="#D3944F" stroke="#8A5426" stroke-width="3"/>
  <rect x="12" y="12" width="306" height="306" rx="16" fill="url(#wood)" stroke="#B9783C" stroke-width="2"/>
  ${drawRepeated(
    25,
    (
      index,
    ) => `<g transform="translate(${41 + (index % 5) * 62} ${41 + Math.floor(index / 5) * 62})"><circle cx="1.5" cy="3.5" r="10" fill="#8A5426" opacity=".25"/>
    <circle r="9" fill="#6FB1F2" stroke="#1C4C8C" stroke-width="2"/><circle cx="-2.5" cy="-3" r="2.8" fill="#fff" opacity=".8"/></g>`,
  )}`,
  2,
);

const CHASSIS = `<path d="M0 35h35" stroke="#3B4A63" stroke-width="2"/>${drawMirrored(17.5, '<circle cx="10" cy="39" r="4.4" fill="#3B4A63"/><circle cx="10" cy="39" r="1.6" fill="#FFD54A"/>')}`;

function drawWagon(cargoPath: string, cargoColor: string, bodyColor: string): string {
  return createSvg(
    35,
    44,
    `<g stroke="#3B4A63" stroke-width="1.4"><path d="${cargoPath}" fill="${cargoColor}"/><rect x="3" y="27" width="29" height="10" rx="2.5" fill="${bodyColor}"/></g>${CHASSIS}
    ${drawMirrored(17.5, '<circle cx="14.2" cy="17.5" r="1.4" fill="#1F2937"/>')}<path d="M15 21.5q2.5 2.4 5 0" fill="none" stroke="#1F2937" stroke-width="1.2"/>`,
    3.5,
  );
}

const engine = createSvg(
  35,
  44,
  `<circle cx="11" cy="5" r="4" fill="#fff"/><g stroke="#3B4A63" stroke-width="1.4"><path d="M5 11h9l-2 10H7z" fill="#FFD54A"/><rect x="2" y="20" width="22" height="16" rx="6" fill="#F0564F"/>
  <path d="M18 10h14v26H18z" fill="#4C9BEA"/><path d="M21.5 14h7v8h-7z" fill="#fff"/><path d="M16 10l9-7l9 7z" fill="#F0564F"/></g>${CHASSIS}`,
  3.5,
);

export const area: ArtArea = {
  drawings: {
    backdrop,
    tread,
    machine,
    bin,
    pegboard,
    engine,
    triangleWagon: drawWagon('M17.5 3L31 27H4z', '#FFCB3D', '#F0564F'),
    squareWagon: drawWagon('M7 6h21v21H7z', '#5FD68B', '#9C7BF0'),
    hexagonWagon: drawWagon('M11 4.5h13l6.5 11.25L24 27H11L4.5 15.75z', '#FF9DB0', '#4C9BEA'),
  },
};
