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
import { trainDrawings } from './train';

const stationWing = `<rect y="610" width="140" height="130" fill="#F7D9A8"/><path d="M-10 614l16-44h134v44z" fill="#3E9C93"/>
  ${drawRepeated(7, (index) => `<path d="M${index * 20} 612h20v8a10 10 0 0 1-20 0z" fill="${index % 2 === 0 ? '#2B7A73' : '#FFF8EC'}"/>`)}
  ${drawRepeated(3, (index) => `<path d="M${10 + index * 44} 704v-42a14 14 0 0 1 28 0v42z" fill="#9BD4F0" stroke="#fff" stroke-width="3"/>`)}`;

const FLAG_COLORS = ['#F0564F', '#FFD54A', '#3FA7E0', '#FFF8EC', '#2FB58B'];

const bunting = `<path d="M0 384q240 72 480 0" fill="none" stroke="#7A4A1E" stroke-width="2"/>
  ${drawRepeated(15, (index) => {
    const progress = (index + 0.5) / 15;
    const position = `${480 * progress} ${384 + 144 * progress * (1 - progress)}`;
    return `<path d="M-12 0h24L0 26z" fill="${FLAG_COLORS[index % FLAG_COLORS.length]}" stroke="#7A4A1E" transform="translate(${position}) rotate(${17 - 34 * progress})"/>`;
  })}`;

// The top of the rail is y 748, which is RAIL_HEIGHT above the bottom of the scene.
const backdrop = createBackdrop(`
  ${defineGradient('sky', '#4FB4F0', '#9ADBFA', '#FFF0D2')}${defineGradient('brick', '#F0A57C', '#DE8560')}${defineGradient('roof', '#55BDB2', '#2B7A73')}${defineGradient('desk', '#2F6F73', '#1C474D')}
  <rect width="480" height="740" fill="url(#sky)"/>
  ${drawCloud(92, 300, 0.9)}${drawCloud(400, 340, 0.75)}${drawCloud(52, 450, 0.7)}${drawCloud(424, 470, 0.8)}
  <path d="M340 276q7-8 13 0q6-8 13 0M372 296q5-6 10 0q5-6 10 0" fill="none" stroke="#2F6F93" stroke-width="2"/>
  <path d="M0 560q70-60 160-10t170-10t150 0v200H0z" fill="#8AD394"/>
  ${drawScenery('deciduous-tree', 40, 590, 70)}${drawScenery('evergreen-tree', 444, 590, 74)}${drawMirrored(240, stationWing)}
  <rect x="136" y="366" width="208" height="374" fill="url(#brick)"/>
  ${drawRepeated(60, (index) => `<rect x="${152 + (index % 4) * 42 + (Math.floor(index / 4) % 2) * 20}" y="${384 + Math.floor(index / 4) * 23}" width="28" height="10" rx="3" fill="#C96C49" opacity=".35"/>`)}
  ${drawMirrored(
    240,
    drawRepeated(
      15,
      (index) =>
        `<rect x="132" y="${372 + index * 24}" width="${index % 2 === 0 ? 24 : 16}" height="22" rx="3" fill="#FFF0D2"/>`,
    ),
  )}
  <path d="M240 276v-30" stroke="#7A4A1E" stroke-width="3"/><path d="M241 246l28 8l-28 9z" fill="#F0564F"/>
  <path d="M116 368q84-30 124-96q40 66 124 96z" fill="url(#roof)" stroke="#22655F" stroke-width="3"/><circle cx="240" cy="332" r="14" fill="#FFF3A0" stroke="#fff" stroke-width="4"/>
  <rect x="114" y="362" width="252" height="12" rx="6" fill="#FFF0D2"/>
  ${bunting}
  <rect y="716" width="480" height="22" fill="#D9D2C5"/><rect y="732" width="480" height="4" fill="#FFD54A"/><rect y="736" width="480" height="22" fill="#8E8678"/>
  ${drawRepeated(24, (index) => `<rect x="${index * 20 + 3}" y="750" width="13" height="6" fill="#6B4423"/>`)}<rect y="747" width="480" height="4" fill="#E5EAF0"/>
  <rect y="756" width="480" height="164" fill="url(#desk)"/>
`);

// 240 units across, as DIAL_SIZE in dial.ts. The numerals and hands are drawn by the scene.
const dial = createSvg(
  240,
  240,
  `${defineGradient('brass', '#FFE98A', '#F2B632')}<circle cx="120" cy="120" r="118.5" fill="url(#brass)" stroke="#9A6400" stroke-width="3"/>
  <circle cx="120" cy="120" r="100" fill="#FFFDF5" stroke="#9A6400" stroke-width="2.5"/><circle cx="120" cy="120" r="60" fill="#FFF1D6"/>
  ${drawRepeated(60, (minute) => `<path d="M120 23v${minute % 5 === 0 ? 7 : 4}" stroke="#1F2937" stroke-width="${minute % 5 === 0 ? 2.6 : 1}" transform="rotate(${minute * 6} 120 120)"/>`)}`,
);

const drum = createSvg(
  90,
  114,
  `${defineGradient('roller', '#9C8A66', '#F3E8CC', '#FFFDF5', '#FFFDF5', '#F3E8CC', '#9C8A66')}
  <rect x="2" y="2" width="86" height="110" rx="14" fill="url(#roller)" stroke="#F2B632" stroke-width="4"/>
  <path d="M5 31h80M5 83h80" stroke="#9C8A66" stroke-width="1.5"/>
  <path d="M34 23l11-10l11 10zM34 91l11 10l11-10z" fill="#1F2937" stroke="#1F2937" stroke-width="3"/>`,
);

export const area: ArtArea = {
  drawings: { backdrop, dial, drum, ...trainDrawings },
  emoji: {
    bell: '1f514',
    sunrise: '1f305',
    pancakes: '1f95e',
    backpack: '1f392',
    ball: '26bd',
    spaghetti: '1f35d',
    moon: '1f319',
  },
};
