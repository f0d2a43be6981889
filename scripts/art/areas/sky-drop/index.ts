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

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#3FA9F5', '#7FD0FA', '#C9F0FF', '#FFF3D1')}${defineGradient('sea', '#A6F0EC', '#4CCFE0', '#1C9AD1', '#1673B8')}
  <rect width="480" height="622" fill="url(#sky)"/>
  <g fill="#FFF8CF"><circle cx="372" cy="470" r="62" opacity=".3"/><circle cx="372" cy="470" r="44" opacity=".5"/></g><circle cx="372" cy="470" r="28" fill="#FFE873"/>
  ${drawCloud(104, 300, 1)}${drawCloud(392, 340, 0.8)}${drawCloud(70, 470, 0.7, 0.8)}${drawCloud(420, 498, 0.7)}${drawCloud(200, 590, 0.5, 0.7)}${drawCloud(290, 572, 0.4, 0.7)}
  <path d="M140 420q7-8 13 0q6-8 13 0M168 402q5-6 10 0q5-6 10 0M318 392q6-7 11 0q5-7 11 0" fill="none" stroke="#fff" stroke-width="2.5"/>
  <path d="M330 622q30-34 52-22q30-52 62-22q20-6 46 44z" fill="#86CDB6"/>
  <rect y="620" width="480" height="300" fill="url(#sea)"/>
  ${drawScenery('palm-tree', 78, 614, 58)}${drawScenery('palm-tree', 36, 616, 72)}<path d="M-10 626q70-34 150 0z" fill="#FBE3A1"/>
  ${drawScenery('sailboat', 176, 618, 24)}
  ${drawRepeated(26, (index) => `<path d="M${(index * 113) % 470} ${634 + ((index * 37) % 104)}q6 4 12 0q6 4 12 0" fill="none" stroke="#fff" stroke-width="1.8" opacity=".45"/>`)}
  <path d="M0 738${'q20 10 40 0'.repeat(12)}V920H0z" fill="#0F6FB5" opacity=".22"/>
  ${drawRepeated(5, (index) => `<path d="M${50 + index * 100} 744h26l-30 150h-56z" fill="#fff" opacity=".07"/>`)}
  <path d="M0 850q90-30 220-8t260-12v90H0z" fill="#F2D795"/>
  ${drawRepeated(8, (index) => `<path d="M${22 + index * 62} 852q-12-16 0-32t0-${24 + (index % 3) * 10}" fill="none" stroke="${index % 2 ? '#3CCB8B' : '#21A877'}" stroke-width="7"/>`)}
  ${drawScenery('coral', 52, 860, 70)}${drawScenery('coral', 430, 850, 74)}${drawScenery('spiral-shell', 150, 906, 22)}${drawScenery('crab', 330, 910, 28)}
  ${drawRepeated(14, (index) => `<circle cx="${(index * 131 + 40) % 480}" cy="${752 + ((index * 29) % 56)}" r="${2 + (index % 3)}" fill="none" stroke="#fff" opacity=".55"/>`)}
`);

const parachute = createSvg(
  116,
  118,
  `${drawMirrored(58, '<path d="M4 52L44 116M26 50L46 116M47 49L50 116" stroke="#5B6B84" stroke-width="1.3" fill="none"/>')}
  <g stroke="#B5303F" stroke-width="1.6">
  ${drawMirrored(58, '<path d="M58 3C24 3 3 26 3 53q11-10 23-2C26 26 38 7 58 3z" fill="#FF5D6C"/><path d="M58 3C38 7 26 26 26 51q10-10 21-2C47 28 51 12 58 3z" fill="#FFF8EA"/>')}
  <path d="M58 3C51 12 47 28 47 49q11-8 22 0C69 28 65 12 58 3z" fill="#FFC93C"/></g>
  <path d="M13 33q7-16 22-22" stroke="#fff" stroke-width="3.5" fill="none" opacity=".6"/>`,
  3,
);

function drawRaft(logCount: number): string {
  const width = logCount * 12 + 2;
  return createSvg(
    width,
    26,
    `<ellipse cx="${width / 2}" cy="21" rx="${width / 2}" ry="4.5" fill="#fff" opacity=".75"/>
    ${drawRepeated(logCount, (index) => `<rect x="${1 + index * 12}" y="1" width="12" height="20" rx="5" fill="#C9843F" stroke="#7A4A1E" stroke-width="1.2"/><circle cx="${7 + index * 12}" cy="15.5" r="5.6" fill="#F7D59B" stroke="#7A4A1E" stroke-width="1.2"/><circle cx="${7 + index * 12}" cy="15.5" r="2.2" fill="none" stroke="#C9843F"/>`)}
    <path d="M2 6H${width - 2}" stroke="#FFF1CF" stroke-width="2"/>`,
    4,
  );
}

function drawBalloon(color: string, shade: string): string {
  return createSvg(
    48,
    65,
    `<path d="M18 46l2 10M30 46l-2 10" stroke="#7A4A1E"/><rect x="18" y="54" width="12" height="9" rx="2.5" fill="#C9843F" stroke="#7A4A1E"/>
    <path d="M17 47C10 38 2 33 2 22a22 20 0 0 1 44 0c0 11-8 16-15 25z" fill="${color}" stroke="${shade}" stroke-width="1.4"/>
    <path d="M20 46C10 26 10 6 24 2.7C38 6 38 26 28 46z" fill="#FFF8EA"/><path d="M23 46C18 26 18 8 24 2.7C30 8 30 26 25 46z" fill="${color}"/>
    <path d="M17 47h14" stroke="${shade}" stroke-width="3"/>`,
  );
}

const RAINBOW_COLORS = ['#FF7B89', '#FFB45E', '#FFE873', '#8BE08B', '#6FC3FF', '#B79BFF'];

const rainbow = createSvg(
  300,
  150,
  `${defineGradient('fade', '#fff', '#ccc', '#000')}<mask id="mask"><rect width="300" height="150" fill="url(#fade)"/></mask>
  <g mask="url(#mask)" fill="none" stroke-width="8.5">${RAINBOW_COLORS.map((color, index) => `<circle cx="150" cy="150" r="${144 - index * 8}" stroke="${color}"/>`).join('')}</g>`,
  1.2,
);

const CLOUD_OUTLINE = 'M20 60a18 18 0 0 1-5-35a19 19 0 0 1 32-14a17 17 0 0 1 26 14a18 18 0 0 1-5 35z';

const cloud = createSvg(
  88,
  66,
  `${defineGradient('puff', '#FFFFFF', '#FFFFFF', '#DDF2FF')}<path d="${CLOUD_OUTLINE}" transform="translate(0 4)" fill="#3E9BD6" stroke="#3E9BD6" stroke-width="2"/>
  <path d="${CLOUD_OUTLINE}" fill="url(#puff)" stroke="#3E9BD6" stroke-width="2"/>`,
);

const splash = createSvg(
  120,
  56,
  drawMirrored(
    60,
    `<g fill="#F0FCFF" stroke="#35AEDB" stroke-width="1.5"><path d="M60 54H34Q24 40 8 40q6-12 24 0Q28 24 18 16q20-2 30 24z"/><circle cx="8" cy="24" r="4"/><circle cx="12" cy="6" r="3"/><circle cx="30" cy="6" r="3.5"/></g>`,
  ),
);

const flag = createSvg(
  28,
  48,
  '<path d="M3 3l23 8l-23 9z" fill="#FFD54A" stroke="#B97A00" stroke-width="1.5"/><path d="M3 2v45" stroke="#4A2B12" stroke-width="2.5"/>',
);

export const area: ArtArea = {
  drawings: {
    backdrop,
    parachute,
    raft: drawRaft(3),
    narrowRaft: drawRaft(1),
    pinkBalloon: drawBalloon('#FF7EB3', '#C23B78'),
    greenBalloon: drawBalloon('#4CD495', '#1B8F5C'),
    purpleBalloon: drawBalloon('#A98BFF', '#6A47C9'),
    rainbow,
    cloud,
    splash,
    flag,
  },
  emoji: { dolphin: '1f42c', fish: '1f420', turtle: '1f422' },
};
