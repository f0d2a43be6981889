import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawCloud,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';
import { plantDrawings } from './plants';

const barn = `<g transform="translate(318 268)">
  <rect x="66" y="8" width="24" height="68" fill="#DDE5EE" stroke="#8493A6" stroke-width="2"/><path d="M64 10a14 14 0 0 1 28 0z" fill="#6F8FB3"/>
  <path d="M0 76V32L12 10L34 0L56 10L68 32V76z" fill="#E5533F" stroke="#A12E22" stroke-width="2"/>
  <path d="M-4 35L10 8L34-3L58 8L72 35" fill="none" stroke="#FFF6E6" stroke-width="5"/><circle cx="34" cy="22" r="6" fill="#FFE9A8" stroke="#fff" stroke-width="2"/>
  <path d="M18 40h32v35H18zl32 35M50 40L18 75" fill="#B93A2B" stroke="#FFF6E6" stroke-width="2.5"/></g>`;

const windmill = `<g transform="translate(124 290)">
  <path d="M-16 60L-9 0H9L16 60z" fill="#FFF1D6" stroke="#B98A4E" stroke-width="2"/><path d="M-12 2L0-14L12 2z" fill="#E5533F"/>
  ${drawRepeated(4, (index) => `<path transform="rotate(${index * 90 + 35})" d="M0 0V-36H10V-9H0" fill="#fff" stroke="#8A5426" stroke-width="1.8"/>`)}<circle r="3.5" fill="#8A5426"/></g>`;

const backdrop = createBackdrop(`
  ${defineGradient('morning', '#62C8F7', '#B7EBFB', '#FFF3C9')}${defineGradient('lawn', '#A5E06B', '#62BE55', '#4BAA50')}
  <rect width="480" height="380" fill="url(#morning)"/>
  <circle cx="232" cy="326" r="62" fill="#FFF6C2" opacity=".6"/><circle cx="232" cy="326" r="40" fill="#FFE066"/>
  ${drawCloud(186, 268, 0.55)}${drawCloud(34, 250, 0.8)}${drawCloud(446, 226, 0.8)}${drawCloud(290, 190, 0.7)}
  <path d="M0 330q90-22 200 6t280-14v90H0z" fill="#8ED07C"/>${windmill}${barn}
  <path d="M0 352q130-14 250-6t230-4V920H0z" fill="url(#lawn)"/>
  ${drawScenery('deciduous-tree', 62, 360, 62)}${drawScenery('deciduous-tree', 446, 356, 70)}${drawScenery('tractor', 276, 354, 36)}
  ${drawRepeated(64, (index) => `<path d="M${(index * 131) % 480} ${410 + ((index * 67) % 330)}l-3-7m6 7v-9m3 9l3-7" stroke="#3E9E45" stroke-width="1.8" opacity=".5"/>`)}
  <path d="M0 748q120-18 240-6t240-6V920H0z" fill="#F0D7A2" stroke="#D9B676" stroke-width="4"/>
  ${drawRepeated(16, (index) => `<rect x="${(index * 109) % 470}" y="${764 + ((index * 47) % 130)}" width="${26 + (index % 3) * 7}" height="14" rx="7" fill="#DDBD80" opacity=".7"/>`)}
  ${drawScenery('snail', 86, 676, 30)}${drawScenery('tulip', 404, 672, 28)}${drawScenery('blossom', 84, 610, 22)}
  ${drawScenery('mushroom', 26, 600, 30)}${drawScenery('butterfly', 452, 520, 30)}${drawScenery('rooster', 28, 820, 52)}${drawScenery('potted-plant', 452, 820, 50)}
`);

const soil = createSvg(
  276,
  256,
  `${defineGradient('plank', '#E9B877', '#C98F4E')}${defineGradient('earth', '#8F5C31', '#7A4A25')}
  <rect x="1" y="1" width="274" height="254" rx="14" fill="url(#plank)" stroke="#8A5426" stroke-width="2"/>
  <rect x="8" y="8" width="260" height="240" rx="9" fill="url(#earth)" stroke="#5E3718" stroke-width="1.5"/>
  ${drawRepeated(5, (row) => `<rect x="13" y="${14 + row * 48}" width="250" height="37" rx="17" fill="#A46E3C" opacity=".55"/>`)}
  ${drawRepeated(60, (index) => `<circle cx="${16 + ((index * index * 7 + index * 53) % 244)}" cy="${16 + ((index * 89) % 226)}" r="${1 + (index % 2) * 0.6}" fill="${index % 3 ? '#5E3718' : '#D1A06A'}" opacity=".5"/>`)}
  ${drawRepeated(25, (index) => `<ellipse cx="${34 + (index % 5) * 52}" cy="${38 + Math.floor(index / 5) * 48}" rx="8" ry="4" fill="#55300F" opacity=".6"/>`)}
  ${drawRepeated(4, (index) => `<rect x="${1 + (index % 2) * 261}" y="${1 + Math.floor(index / 2) * 241}" width="13" height="13" rx="4" fill="#F3CF97" stroke="#8A5426" stroke-width="2"/>`)}`,
  2,
);

const fence = createSvg(
  540,
  64,
  `<path d="M0 38H540M0 54H540" stroke="#E4D5BC" stroke-width="5"/>
  ${drawRepeated(31, (index) => `<path d="M${2 + index * 17.5} 63V30l5.5-6l5.5 6V63z" fill="#FFFBF2" stroke="#C2AE8C" stroke-width="1.2"/>`)}
  ${drawRepeated(
    10,
    (
      index,
    ) => `<g transform="translate(${112.5 + index * 35} ${index % 2 ? 24 : 10})" stroke="#2C7A2E" stroke-width="1.2">
      <path d="M0 0V54" stroke="#3E9E45" stroke-width="3"/><path d="M0 34q-12 0-12-10q11 0 12 10q1-10 12-10q0 10-12 10" fill="#72CF55"/>
      <ellipse rx="5" ry="7" fill="${index % 2 ? '#FF8FC2' : '#FFD02E'}"/><path d="M-6-2L0 3L6-2Q7 8 0 8T-6-2z" fill="#72CF55"/></g>`,
  )}`,
  2,
);

const basket = createSvg(
  82,
  68,
  `${defineGradient('wicker', '#F0BE72', '#C7853A')}
  <path d="M15 26C15-4 67-4 67 26" fill="none" stroke="#8A5426" stroke-width="7"/><path d="M15 26C15-4 67-4 67 26" fill="none" stroke="#E9B877" stroke-width="3.5"/>
  <path d="M6 26H76L70 58q-2 8-10 8H22q-8 0-10-8z" fill="url(#wicker)" stroke="#8A5426" stroke-width="2"/>
  <path d="M9 41H73M12 53H70M20 30l4 35M62 30l-4 35" stroke="#A5682A" stroke-width="1.6"/>
  <rect x="2" y="20" width="78" height="10" rx="5" fill="#F6D39A" stroke="#8A5426" stroke-width="2"/>
  <circle cx="41" cy="45" r="17" fill="#FFF6DD" stroke="#8A5426" stroke-width="2"/>`,
);

const wateringCan = createSvg(
  42,
  32,
  `${defineGradient('enamel', '#6FE0F2', '#1BA3CF')}<path d="M10 12C-1 8-1 26 10 25" fill="none" stroke="#0E7396" stroke-width="3"/>
  <g fill="url(#enamel)" stroke="#0E7396" stroke-width="1.5"><path d="M25 21L34 9l3 3L26 27z"/><path d="M32 8l4-4l5 7l-5 3z"/><rect x="8" y="8" width="19" height="22" rx="5"/></g><circle cx="17.5" cy="19" r="4" fill="#FFE066"/>`,
);

export const area: ArtArea = {
  drawings: { backdrop, soil, fence, basket, wateringCan, ...plantDrawings },
  emoji: { bee: '1f41d' },
};
