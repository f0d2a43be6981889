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
  ${drawScenery('deciduous-tree', 62, 360, 62)}${drawScenery('deciduous-tree', 446, 356, 70)}${drawScenery('cow', 280, 356, 36)}
  ${drawRepeated(64, (index) => `<path d="M${(index * 131) % 480} ${410 + ((index * 67) % 330)}l-3-7m6 7v-9m3 9l3-7" stroke="#3E9E45" stroke-width="1.8" opacity=".5"/>`)}
  <path d="M0 748q120-18 240-6t240-6V920H0z" fill="#F0D7A2" stroke="#D9B676" stroke-width="4"/>
  ${drawRepeated(16, (index) => `<rect x="${(index * 109) % 470}" y="${764 + ((index * 47) % 130)}" width="${26 + (index % 3) * 7}" height="14" rx="7" fill="#DDBD80" opacity=".7"/>`)}
  ${drawScenery('snail', 110, 728, 30)}${drawScenery('tulip', 200, 724, 26)}${drawScenery('tulip', 222, 728, 22)}${drawScenery('baby-chick', 330, 730, 26)}${drawScenery('rabbit', 384, 730, 42)}
  ${drawScenery('mushroom', 26, 600, 30)}${drawScenery('butterfly', 452, 520, 30)}${drawScenery('rooster', 28, 820, 52)}${drawScenery('potted-plant', 452, 820, 50)}
`);

// Each dot marks a cell of 52 × 48 units that can be planted.
const meadow = createSvg(
  260,
  240,
  `${drawRepeated(5, (row) => `<rect y="${3 + row * 48}" width="260" height="42" rx="21" fill="#D6F59A" opacity=".55"/>`)}
  ${drawRepeated(25, (index) => `<g transform="translate(${26 + (index % 5) * 52} ${28 + Math.floor(index / 5) * 48})"><path d="M-11 4q11-15 22 0q-11 5-22 0z" fill="#A46E3C"/><ellipse cy="-1" rx="4" ry="2" fill="#5E3718"/></g>`)}`,
  1.5,
);

const furrow = createSvg(
  260,
  48,
  `${defineGradient('earth', '#A8713D', '#86532A', '#633A19')}<rect width="260" height="48" fill="url(#earth)"/>
  ${drawRepeated(40, (index) => `<circle cx="${(index * 53) % 260}" cy="${4 + ((index * 17) % 40)}" r="1.2" fill="${index % 3 ? '#5E3718' : '#D1A06A'}" opacity=".6"/>`)}
  ${drawRepeated(5, (index) => `<ellipse cx="${26 + index * 52}" cy="28" rx="14" ry="8" fill="#46260C" stroke="#BC8850" stroke-width="2.5"/>`)}`,
);

function drawWheel(x: number, y: number, radius: number): string {
  return `<g transform="translate(${x} ${y})"><circle r="${radius - 1.5}" fill="#39404F" stroke="#39404F" stroke-width="3" stroke-dasharray="4 3" stroke-linecap="butt"/>
    <circle r="${radius * 0.52}" fill="#FFD54A" stroke="#C98A00" stroke-width="1.5"/><circle r="${radius * 0.16}" fill="#C98A00"/></g>`;
}

const tractor = createSvg(
  96,
  72,
  `${defineGradient('paint', '#FF7461', '#D92F35')}<path d="M76 28V12h4" fill="none" stroke="#566072" stroke-width="5"/>
  <circle cx="86" cy="7" r="5" fill="#fff" opacity=".85"/>
  <path d="M8 22H44l6 5H84q9 0 9 9V54H8z" fill="url(#paint)" stroke="#8E1D24" stroke-width="2"/>
  <path d="M56 27L52 17M46 19l11-5" stroke="#39404F" stroke-width="3.5"/><path d="M60 35v8M66 35v8M72 35v6" stroke="#8E1D24" stroke-width="2"/>
  <circle cx="89" cy="36" r="4.5" fill="#FFF3B0" stroke="#8E1D24" stroke-width="1.5"/>${drawWheel(26, 50, 21)}${drawWheel(78, 58, 13)}`,
);

const wagon = createSvg(
  270,
  36,
  `<path d="M240 8L268 14" stroke="#566072" stroke-width="5"/><rect x="1" y="1" width="252" height="13" rx="5" fill="#2FA7DD" stroke="#14628F" stroke-width="2"/>
  ${drawWheel(48, 21, 14)}${drawWheel(206, 21, 14)}`,
  2,
);

const seedPacket = createSvg(
  124,
  132,
  `<path d="M3 7${'l5.9-5l5.9 5'.repeat(10)}V124q0 6-6 6H9q-6 0-6-6z" fill="#2E9E5B" stroke="#17633A" stroke-width="2"/>
  <path d="M9 14H115" stroke="#D6F59A" stroke-width="2" stroke-dasharray="4 5"/><rect x="8" y="20" width="108" height="105" rx="10" fill="#FFF6DD"/>`,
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

export const area: ArtArea = {
  drawings: { backdrop, meadow, furrow, tractor, wagon, seedPacket, fence, basket, ...plantDrawings },
  emoji: { bee: '1f41d' },
};
