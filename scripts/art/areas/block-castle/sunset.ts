import { createBackdrop, createSvg, defineGradient, drawMirrored, drawRepeated } from '../../svg';

function drawPine(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="#27495A" d="M0-60l13 22h-6l12 19h-7L24 0H4v8h-8V0h-20l12-19h-7l12-19h-6z"/>`;
}

function drawCloudBank(x: number, y: number, width: number): string {
  return `<path d="M${x} ${y}h${width}M${x + width * 0.3} ${y - 10}h${width * 0.45}" stroke="#FFD2C2" stroke-width="14" opacity=".55"/>`;
}

const torch = `<circle cx="28" cy="628" r="28" fill="#FFC65C" opacity=".25"/><path d="M28 640v70" stroke="#5B3822" stroke-width="7"/>
  <path d="M28 610q16 20 8 30h-16q-8-10 8-30z" fill="#FF9F3D"/><path d="M28 624q8 10 4 16h-8q-4-6 4-16z" fill="#FFE873"/>`;

const sunsetBackdrop = createBackdrop(`
  ${defineGradient('sky', '#241E5C', '#40308A', '#8A4BA8', '#F0708C', '#FFB35C', '#FFE29A')}
  ${defineGradient('grass', '#5F9C62', '#2C5F55')}${defineGradient('road', '#FBE3CF', '#DDA99C', '#8A6A8C')}
  <rect width="480" height="560" fill="url(#sky)"/>
  ${drawRepeated(46, (index) => `<circle cx="${(index * 113) % 480}" cy="${(index * index * 29) % 330}" r="${1 + (index % 3) * 0.4}" fill="#FFF6D6" opacity=".85"/>`)}
  <path d="M384 232a19 19 0 1 0 19 28a17 17 0 0 1-19-28z" fill="#FFF3C4"/>
  <circle cx="112" cy="462" r="74" fill="#FFF0B0" opacity=".3"/><circle cx="112" cy="462" r="46" fill="#FFF0A0"/>
  ${drawCloudBank(20, 372, 110)}${drawCloudBank(330, 344, 120)}${drawCloudBank(350, 420, 80)}
  <path d="M-20 520l50-70l66 54l60-26l84 42l100-78l40 30l50-52l80 100v40H-20z" fill="#B8649A"/>
  <path d="M0 510q70-28 150 0t180-4t150 0v80H0z" fill="#6E5690"/>
  <path d="M0 548Q90 512 240 514T480 548V920H0z" fill="url(#grass)"/>
  ${drawMirrored(240, drawPine(26, 546, 1.2) + drawPine(66, 532, 0.75) + torch)}
  <path d="M0 730q240-36 480 0V920H0z" fill="url(#road)"/>
  ${drawRepeated(70, (index) => `<rect x="${(index % 10) * 52 - (Math.floor(index / 10) % 2) * 26}" y="${738 + Math.floor(index / 10) * 27}" width="46" height="21" rx="10" fill="#7A4A6A" opacity="${0.05 + (index % 3) * 0.03}"/>`)}
`);

const lantern = createSvg(
  48,
  48,
  `<radialGradient id="glow"><stop offset=".3" stop-color="#FFE08A" stop-opacity=".8"/><stop offset="1" stop-color="#FFE08A" stop-opacity="0"/></radialGradient>
  ${defineGradient('paper', '#FF8A3D', '#FFE873')}<circle cx="24" cy="24" r="24" fill="url(#glow)"/>
  <path d="M17 37q-8-18-4-23q11-9 22 0q4 5-4 23z" fill="url(#paper)" stroke="#C9561B" stroke-width="1.2"/>
  <path d="M21 36q-3-16 0-26M27 36q3-16 0-26" fill="none" stroke="#C9561B" opacity=".4"/><ellipse cx="24" cy="37" rx="7" ry="2.4" fill="#FFFBE0" stroke="#C9561B"/>`,
);

const wagon = createSvg(
  108,
  40,
  `<path d="M2 2h104l-6 29H8z" fill="#FFE2B0" stroke="#8A5426" stroke-width="3"/><path d="M2 3h104" stroke="#B9733A" stroke-width="4"/>
  ${drawMirrored(54, '<circle cx="15" cy="28" r="10" fill="#E8A85C" stroke="#5B3822" stroke-width="3"/><path d="M15 19v18M6 28h18" stroke="#5B3822" stroke-width="1.5"/><circle cx="15" cy="28" r="3" fill="#FFD54A" stroke="#5B3822"/>')}`,
);

export const sunsetDrawings = { sunsetBackdrop, lantern, wagon };
