import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawMirrored,
  drawRepeated,
  drawScenery,
} from '../../svg';

const GOLD = 'fill="#FFD54A" stroke="#B9821A" stroke-width="1.5"';

const backdrop = createBackdrop(`
  ${defineGradient('floor', '#C98A4B', '#F2C283')}${defineGradient('pit', '#34206B', '#1D1342')}
  <rect width="480" height="600" fill="#A81F3D"/>
  ${drawRepeated(16, (index) => `<rect x="${index * 30}" width="11" height="600" fill="#86152F"/><rect x="${index * 30 + 17}" width="5" height="600" fill="#C4304E"/>`)}
  <rect y="590" width="480" height="82" fill="url(#floor)"/>
  ${drawRepeated(15, (index) => `<path d="M${240 + (index - 7) * 34} 591L${240 + (index - 7) * 48} 671" stroke="#A86A35" opacity=".45"/>`)}
  <rect y="590" width="480" height="4" fill="#7A4520" opacity=".4"/><ellipse cx="240" cy="636" rx="160" ry="30" fill="#FFF6D0" opacity=".45"/>
  <rect y="671" width="480" height="249" fill="url(#pit)"/><rect y="671" width="480" height="70" fill="#3D2582"/>
  <path d="M0 672h480" stroke="#FFD54A" stroke-width="4"/>
  ${drawMirrored(240, drawScenery('glowing-star', 28, 724, 34))}
`);

const curtains = createSvg(
  360,
  200,
  drawMirrored(
    180,
    `<path d="M0 0h58Q50 84 10 126q10 36 12 74H0z" fill="#CC2B4B"/>
  <path d="M42 0Q38 76 6 124M24 0Q22 70 3 120M6 132l5 68" fill="none" stroke="#991A36" stroke-width="4"/><path d="M0 128l11-3" stroke="#FFD54A" stroke-width="6"/>`,
  ),
  1.5,
);

const seats = createSvg(
  360,
  72,
  `<rect y="2" width="360" height="48" rx="10" fill="#2A1A57"/><path d="M155 48V26a25 22 0 0 1 50 0v22z" fill="#7C3FD6" stroke="#FFD54A" stroke-width="2"/>
  ${drawMirrored(
    180,
    drawRepeated(
      5,
      (index) => `<rect x="${5 + index * 30}" y="19" width="24" height="30" rx="9" fill="#5B43A3"/>`,
    ),
  )}`,
  1.5,
);

const balcony = createSvg(
  360,
  72,
  `${drawRepeated(6, (index) => `<path d="M${index * 60} 52q30 34 60 0z" fill="#CC2B4B" stroke="#FFD54A" stroke-width="2"/>`)}
  <rect y="39" width="360" height="15" rx="4" fill="#D9962B"/>
  ${drawRepeated(18, (index) => `<circle cx="${10 + index * 20}" cy="46.5" r="3.6" fill="#FFFBE0"/>`)}`,
  2,
);

const trunk = createSvg(
  348,
  134,
  `<rect x="2" y="2" width="344" height="130" rx="16" fill="#6E1730" stroke="#B9733A" stroke-width="4"/>
  ${drawMirrored(174, `<path d="M1 24V16Q1 1 16 1h8zM1 110v8q0 15 15 15h8z" ${GOLD}/>`)}
  ${drawScenery('performing-arts', 56, 120, 44)}${drawScenery('magic-wand', 292, 118, 40)}`,
  2,
);

const cart = createSvg(
  108,
  30,
  `<rect x="1" y="1" width="106" height="22" rx="6" fill="#FFFDF5" stroke="#1B7FB8" stroke-width="2"/>
  ${drawMirrored(54, '<circle cx="14" cy="22" r="7" fill="#E5484D" stroke="#8E2433" stroke-width="1.5"/><circle cx="14" cy="22" r="2" fill="#FFD54A"/>')}`,
);

const crate = createSvg(
  24,
  24,
  `<rect x="1" y="1" width="22" height="22" rx="3" fill="#FFE2B0" stroke="#8A5426" stroke-width="1.5"/>
  <g fill="none" stroke="#3D2412" stroke-width="2.2"><path d="M5 8.5l3-2.5v12"/><ellipse cx="15.5" cy="12" rx="3.6" ry="6"/></g>`,
  3.5,
);

const mysteryBox = createSvg(
  60,
  60,
  `${drawMirrored(30, `<path d="M30 14Q12-4 13 9q1 6 17 5z" ${GOLD}/>`)}
  <g stroke="#4B2191" stroke-width="1.5"><rect x="7" y="20" width="46" height="39" rx="4" fill="#7C3FD6"/><rect x="3" y="13" width="54" height="11" rx="3" fill="#9B66EA"/></g>
  <path d="M24 35c0-8 13-8 13 0c0 5-7 5-7 10m0 7v.1" fill="none" stroke="#fff" stroke-width="4.5"/>`,
);

const strip = createSvg(
  140,
  30,
  `<rect width="140" height="30" fill="#22C3D9"/>${drawRepeated(11, (index) => `<path d="M${index * 14 - 6} 32l12-34" stroke="#D9FAFF" stroke-width="4"/>`)}`,
  2,
);

export const theaterDrawings = { backdrop, curtains, seats, balcony, trunk, cart, crate, mysteryBox, strip };
