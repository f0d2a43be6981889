import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawMirrored,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';

const WOOD = 'fill="#B9773F" stroke="#5C3418" stroke-width="2.5"';

type CrystalColors = [light: string, fill: string, edge: string];
const PINK: CrystalColors = ['#FFD3EC', '#FF7AC3', '#B83280'];
const BLUE: CrystalColors = ['#D2F7FF', '#4FD5FA', '#1781B5'];
const GREEN: CrystalColors = ['#D9FFE0', '#5BE58C', '#1B9152'];

/** 28 × 38 units. */
function drawCrystal([light, fill, edge]: CrystalColors): string {
  return `<path d="M14 2L25 11V26L14 36L3 26V11z" fill="${fill}" stroke="${edge}" stroke-width="1.6"/>
    <path d="M14 3L9 13V25L14 35L4 26V11z" fill="${light}" opacity=".8"/><path d="M14 3l5 10V25L14 35L24 26V11z" fill="${edge}" opacity=".35"/>`;
}

function drawCluster(x: number, y: number, scale: number, colors: CrystalColors): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})"><circle cy="-16" r="34" fill="${colors[1]}" opacity=".13"/>
    ${drawMirrored(0, `<g transform="rotate(36) scale(.6 .8) translate(-12 -40)">${drawCrystal(colors)}</g>`)}
    <g transform="scale(.75 1.1) translate(-14 -35)">${drawCrystal(colors)}</g><ellipse cy="1" rx="19" ry="6" fill="#33215F"/></g>`;
}

function drawLantern(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})"><circle r="62" fill="url(#glow)"/><path d="M-22-26H0v12" fill="none" stroke="#22153F" stroke-width="3"/>
    <rect x="-8" y="-11" width="16" height="22" rx="6" fill="#FFE9A3" stroke="#5C3418" stroke-width="2"/><path d="M-8-12H8M-8 12H8" stroke="#5C3418" stroke-width="5"/></g>`;
}

const backdrop = createBackdrop(`
  ${defineGradient('cave', '#2A1A55', '#4B3391', '#5D3FA6')}${defineGradient('depth', '#4F45B0', '#3F86C9', '#58C6D6')}
  <radialGradient id="glow"><stop stop-color="#FFD54A" stop-opacity=".55"/><stop offset="1" stop-color="#FFD54A" stop-opacity="0"/></radialGradient>
  <rect width="480" height="920" fill="url(#cave)"/>
  <path d="M30 800L44 520L96 380L176 300H304L392 384L440 530L452 800z" fill="#5641A6"/>
  <path d="M96 800L104 580L148 450L210 400H276L338 460L378 590L388 800z" fill="url(#depth)"/>
  <path d="M96 800V690l26-70l22 96l26-44l20 80l40-130l26 110l22-70l26 60l26-104l28 110l30-30V800z" fill="#4A56B2" opacity=".7"/>
  ${drawRepeated(12, (index) => `<path d="M${index * 42 - 10} 0V${150 + ((index * 37) % 60)}l22 ${70 + ((index * 53) % 70)}l24-${70 + ((index * 53) % 70)}V0z" fill="#22153F" opacity=".6"/>`)}
  ${drawRepeated(34, (index) => `<circle cx="${(index * 131) % 480}" cy="${250 + ((index * 89) % 480)}" r="${1 + (index % 3) * 0.6}" fill="#C9F4FF" opacity=".55"/>`)}
  ${drawMirrored(240, `<rect x="40" y="-10" width="24" height="812" fill="#7C4A2A" stroke="#40230F" stroke-width="2.5"/><path d="M48 300v90M56 470v110M49 640v80" stroke="#5C3418" stroke-width="2"/>${drawLantern(86, 346)}`)}
  ${drawCluster(18, 560, 1.1, PINK)}${drawCluster(462, 500, 1.1, BLUE)}${drawCluster(20, 790, 1.3, GREEN)}${drawCluster(460, 790, 1.3, PINK)}
  ${drawCluster(394, 662, 0.8, GREEN)}${drawCluster(304, 792, 0.8, PINK)}${drawScenery('bat', 274, 688, 38)}
  <rect y="798" width="480" height="122" fill="#33215F"/>
  ${drawRepeated(14, (index) => `<rect x="${index * 36 - 4}" y="797" width="22" height="10" rx="2" fill="#8A5426"/>`)}
  <rect y="792" width="480" height="7" fill="#B8C4DA"/><rect y="797" width="480" height="2" fill="#6C7899"/>
  ${drawRepeated(16, (index) => `<ellipse cx="${(index * 97) % 480}" cy="${826 + ((index * 53) % 84)}" rx="${9 + (index % 3) * 3}" ry="4" fill="#4B3391"/>`)}
`);

function createCoin(light: string, fill: string, edge: string): string {
  return createSvg(
    68,
    68,
    `${defineGradient('metal', light, fill)}<circle cx="34" cy="35" r="33" fill="${edge}"/><circle cx="34" cy="32.5" r="31.5" fill="url(#metal)" stroke="${edge}" stroke-width="1.5"/>
    <circle cx="34" cy="32.5" r="27" fill="${light}" fill-opacity=".6" stroke="${edge}" stroke-opacity=".4" stroke-width="1.2"/>
    <path d="M10 22a27 27 0 0 1 13-13" fill="none" stroke="#fff" stroke-width="3.5" opacity=".9"/>`,
    3,
  );
}

const cart = createSvg(
  236,
  100,
  `${defineGradient('paint', '#E5484D', '#A82238')}
  <path d="M6 10H230L221 76q-1 8-10 8H25q-9 0-10-8z" fill="url(#paint)" stroke="#5E1226" stroke-width="3"/>
  <rect x="2" y="2" width="232" height="12" rx="6" fill="#C7D1E4" stroke="#4A5578" stroke-width="2.5"/>
  ${drawRepeated(9, (index) => `<circle cx="${14 + index * 26}" cy="8" r="2" fill="#6C7899"/>`)}
  ${drawMirrored(118, '<circle cx="36" cy="85" r="13.5" fill="#4A5578" stroke="#1E2440" stroke-width="3"/><circle cx="36" cy="85" r="6" fill="#FFD54A" stroke="#B97A00" stroke-width="2"/>')}`,
);

const gateFrame = createSvg(
  100,
  132,
  `${drawMirrored(50, `<rect x="4" y="10" width="12" height="124" rx="2" ${WOOD}/>`)}
  <rect x="1.5" y="1.5" width="97" height="19" rx="4" ${WOOD}/><path d="M24 8h24M44 14h30" stroke="#8A5426" stroke-width="1.5"/>
  ${drawMirrored(50, '<circle cx="10" cy="11" r="2.6" fill="#5C3418"/>')}`,
);

const gateDoor = createSvg(
  100,
  132,
  `${drawRepeated(4, (index) => `<rect x="${14 + index * 18}" y="16" width="18" height="115" fill="#8A5426" stroke="#5C3418" stroke-width="2"/>`)}
  <path d="M14 33H86M14 120H86" stroke="#6C7899" stroke-width="8"/><path d="M23 33H86M23 120H86" stroke="#C7D1E4" stroke-width="3.5" stroke-dasharray="0 18"/>`,
);

const treasureRoom = createSvg(
  100,
  132,
  `${defineGradient('light', '#FFB84D', '#FFF6C9')}<rect x="12" y="14" width="76" height="118" fill="url(#light)"/>
  ${drawCluster(50, 104, 1.1, BLUE)}<path d="M12 132V114q38-30 76 0v18z" fill="#F2A900"/>
  ${drawRepeated(16, (index) => `<ellipse cx="${22 + ((index * 23) % 58)}" cy="${106 + index * 1.5}" rx="6" ry="3" fill="#FFE873" stroke="#B96A00"/>`)}
  ${drawScenery('sparkles', 68, 62, 22)}`,
);

// An odd tooth count lets two copies mesh side by side.
const gear = createSvg(
  100,
  100,
  `<g transform="translate(50 50)">
  ${drawRepeated(11, (index) => `<path d="M36-7L48-4V4L36 7z" transform="rotate(${(index * 360) / 11})" fill="#8F86D6" stroke="#352A73" stroke-width="2"/>`)}
  <circle r="38" fill="#8F86D6" stroke="#352A73" stroke-width="2"/>
  ${drawRepeated(5, (index) => `<circle cx="22" r="8.5" transform="rotate(${index * 72})" fill="#352A73"/>`)}
  <circle r="7" fill="#C9C3F5" stroke="#352A73" stroke-width="2"/></g>`,
  2,
);

const garland = createSvg(
  360,
  36,
  `${drawRepeated(9, (index) => `<path d="M${24 + index * 32} 8V${index % 2 === 0 ? 24 : 34}" stroke="#D9B382" stroke-width="1.5"/>`)}
  <path d="M325 8V26" stroke="#D9B382" stroke-width="1.5"/><rect x="-4" y="2" width="368" height="11" fill="#7C4A2A" stroke="#40230F" stroke-width="2"/>`,
  2,
);

export const area: ArtArea = {
  drawings: {
    backdrop,
    cart,
    garland,
    gateDoor,
    gateFrame,
    gear,
    treasureRoom,
    goldCoin: createCoin('#FFEB85', '#FFB300', '#B96A00'),
    silverCoin: createCoin('#FFFFFF', '#BCC8DE', '#5D6A8C'),
    pinkCrystal: createSvg(28, 38, drawCrystal(PINK)),
    blueCrystal: createSvg(28, 38, drawCrystal(BLUE)),
    greenCrystal: createSvg(28, 38, drawCrystal(GREEN)),
  },
  emoji: { crown: '1f451' },
};
