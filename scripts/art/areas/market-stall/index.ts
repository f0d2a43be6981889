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

const HOUSES = [
  { top: 486, wallColor: '#FFD9A8', roofColor: '#E58B6B' },
  { top: 474, wallColor: '#FBC4CF', roofColor: '#B583C9' },
  { top: 492, wallColor: '#FFF0B0', roofColor: '#E58B6B' },
  { top: 478, wallColor: '#BFE3F5', roofColor: '#6F9BD1' },
  { top: 490, wallColor: '#CDEBC0', roofColor: '#D9826F' },
  { top: 476, wallColor: '#E3D3F7', roofColor: '#6F9BD1' },
];

const houses = HOUSES.map(({ top, wallColor, roofColor }, houseIndex) => {
  const windows = drawRepeated(
    4,
    (index) =>
      `<rect x="${14 + (index % 2) * 32}" y="${14 + Math.floor(index / 2) * 42}" width="20" height="26" rx="7" fill="#8FC4E6" stroke="#fff" stroke-width="3"/>`,
  );
  return `<g transform="translate(${houseIndex * 80} ${top})"><rect width="80" height="170" fill="${wallColor}"/>
    <path d="M-2 2L40-26L82 2z" fill="${roofColor}" stroke="${roofColor}" stroke-width="6"/>${windows}</g>`;
}).join('');

const ferrisWheel = `<g transform="translate(312 392)" stroke="#fff" stroke-width="3" fill="none">
  <circle r="62"/><circle r="34" stroke-width="2"/><path d="M-32 90L0 0l32 90" stroke-width="5"/>
  ${[...HOUSES, ...HOUSES].map(({ roofColor }, index) => `<g transform="rotate(${index * 30})" stroke-width="2"><path d="M0 0v-62"/><circle cy="-62" r="9" fill="${roofColor}" fill-opacity=".7"/></g>`).join('')}</g>`;

// The counter's top edge is y 608, which is COUNTER_HEIGHT above the bottom of the scene.
const backdrop = createBackdrop(`
  ${defineGradient('sky', '#58BFF2', '#9FDDFB', '#FFF1D0')}${defineGradient('wood', '#E9B574', '#D3944F')}
  <rect width="480" height="560" fill="url(#sky)"/>${drawCloud(120, 352, 0.6)}${drawCloud(430, 330, 0.7)}${drawScenery('balloon', 186, 392, 40)}
  ${ferrisWheel}<path d="M0 470q90-56 200-14t280-6v110H0z" fill="#B5E3B4"/>${houses}
  ${drawRepeated(13, (index) => `<circle cx="${index * 40}" cy="${548 + (index % 2) * 6}" r="27" fill="${index % 2 === 0 ? '#7CCB86' : '#94D892'}"/>`)}
  <rect y="552" width="480" height="60" fill="#EADCC8"/>
  ${drawRepeated(36, (index) => `<ellipse cx="${(index % 12) * 42 + (Math.floor(index / 12) % 2) * 21}" cy="${562 + Math.floor(index / 12) * 17}" rx="16" ry="5.5" fill="#D8C5AB"/>`)}
  ${drawMirrored(240, '<rect x="50" width="14" height="610" fill="#B9783C" stroke="#8A5426" stroke-width="2"/>')}
  <rect y="606" width="480" height="140" fill="url(#wood)"/><rect y="604" width="480" height="6" fill="#F7D29C"/>
  <rect y="742" width="480" height="178" fill="#A8672F"/><rect y="738" width="480" height="8" fill="#7E4A1E"/>
  ${drawRepeated(12, (index) => `<path d="M${index * 40 + 20} 746v174" stroke="#8A5426" stroke-width="3"/>`)}
  ${drawScenery('sunflower', 24, 612, 60)}${drawScenery('tulip', 456, 612, 50)}
  ${drawScenery('watermelon', 28, 710, 48)}${drawScenery('grapes', 452, 706, 46)}
`);

const awning = createSvg(
  576,
  240,
  drawRepeated(
    16,
    (index) =>
      `<path d="M${index * 36} 0h36v218a18 18 0 0 1-36 0z" fill="${index % 2 === 0 ? '#FFF8EC' : '#F0564F'}"/>`,
  ) + '<rect y="206" width="576" height="8" fill="#7A1F1A" opacity=".14"/>',
  2,
);

const lantern = createSvg(
  36,
  46,
  `${defineGradient('paper', '#FFF3A0', '#FF9F2E')}<circle cx="18" cy="26" r="18" fill="#FFF3A0" opacity=".5"/>
  <g stroke="#B85C00" stroke-width="1.4"><path d="M18 0v12"/><ellipse cx="18" cy="26" rx="14" ry="13" fill="url(#paper)"/>
  <ellipse cx="18" cy="26" rx="6.5" ry="13" fill="none" opacity=".5"/><path d="M12 11h12v4H12zM12 37h12v4H12z" fill="#E8483F"/></g>`,
);

const crate = createSvg(
  84,
  44,
  `<g stroke="#8A5426" stroke-width="2" fill="#E9B574"><rect x="2" y="2" width="80" height="19" rx="3"/><rect x="2" y="23" width="80" height="19" rx="3"/>
  ${drawMirrored(42, '<rect x="5" y="1" width="10" height="42" rx="2" fill="#D3944F"/>')}</g>`,
);

const mat = createSvg(
  348,
  122,
  `<rect width="348" height="122" rx="16" fill="#23607F"/>
  <rect x="5" y="5" width="338" height="112" rx="12" fill="none" stroke="#8CC5E0" stroke-width="2" stroke-dasharray="6 6"/>
  <g fill="#2D7396"><path d="M174 56c13 0 26 16 26 26c0 16-16 11-26 11s-26 5-26-11c0-10 13-26 26-26z"/>
  ${drawMirrored(174, '<ellipse cx="162" cy="38" rx="9" ry="11"/><ellipse cx="143" cy="55" rx="8" ry="10"/>')}</g>`,
  1.5,
);

function drawCustomer(headName: string, coatColor: string, pawColor: string): string {
  return createSvg(
    84,
    104,
    `<path d="M10 104q-2-48 32-48t32 48z" fill="${coatColor}" stroke="#000" stroke-opacity=".25" stroke-width="2"/>
    <path d="M26 62l16 16l16-16z" fill="#fff"/><circle cx="42" cy="86" r="2.5" fill="#fff"/><circle cx="42" cy="96" r="2.5" fill="#fff"/>
    ${drawScenery(headName, 42, 68, 72)}
    ${drawMirrored(42, `<ellipse cx="16" cy="96" rx="10" ry="7" fill="${pawColor}" stroke="#000" stroke-opacity=".25" stroke-width="1.5"/>`)}`,
  );
}

export const area: ArtArea = {
  drawings: {
    backdrop,
    awning,
    lantern,
    crate,
    mat,
    frog: drawCustomer('frog', '#F2894B', '#00D26A'),
    monkey: drawCustomer('monkey-face', '#3FA7E0', '#A56953'),
    koala: drawCustomer('koala', '#E8578A', '#B4ACBC'),
    lion: drawCustomer('lion', '#7C6BD6', '#FFB02E'),
  },
  emoji: {
    banana: '1f34c',
    pear: '1f350',
    carrot: '1f955',

    pineapple: '1f34d',
    watermelon: '1f349',
    cupcake: '1f9c1',
    teapot: '1fad6',
    hat: '1f452',
    plant: '1fab4',
    scarf: '1f9e3',
  },
};
