import { createSvg, defineGradient, drawCloud, drawRepeated, drawScenery } from '../../svg';

const FLAG_COLORS = ['#FF6B6B', '#FFD54A', '#4FC3F7', '#7ED98B'];

/** A painted set. A small phone shows only its bottom 110 units. */
function createSet(topColor: string, bottomColor: string, body: string): string {
  return createSvg(
    360,
    300,
    `${defineGradient('wall', topColor, bottomColor)}<rect width="360" height="300" fill="url(#wall)"/>${body}`,
    1.2,
  );
}

function drawBunting(y: number): string {
  return drawRepeated(
    12,
    (index) =>
      `<path d="M${index * 30} ${y - (index - 5.5) ** 2 * 0.7}h28l-14 22z" fill="${FLAG_COLORS[index % FLAG_COLORS.length]}"/>`,
  );
}

function drawShelf(y: number, emojiNames: string[]): string {
  return `${emojiNames.map((name, index) => drawScenery(name, 120 + index * 40, y, 34)).join('')}<rect x="92" y="${y}" width="176" height="7" rx="3" fill="#B9794A"/>`;
}

const hangingSky = `<path d="M120 0v110M246 0v96" stroke="#fff" opacity=".8"/>${drawCloud(120, 126, 0.8)}${drawScenery('sun-with-face', 246, 146, 58)}`;
const hills =
  '<path d="M0 250q80-44 180-6t180-14v70H0z" fill="#A5DF8C"/><path d="M0 280q180-36 360 0v20H0z" fill="#78C86C"/>';

export const setDrawings = {
  farm: createSet(
    '#7FD2F7',
    '#E6F8FF',
    `${hangingSky}${hills}
    <path d="M92 272v-38l30-22l30 22v38z" fill="#E0605A"/><path d="M88 236l34-26l34 26M110 272v-26h24v26zl24-26m-24 0l24 26" fill="none" stroke="#fff" stroke-width="3"/>
    ${drawScenery('tractor', 242, 276, 50)}`,
  ),
  beach: createSet(
    '#6CCBF5',
    '#FFF4D6',
    `${hangingSky}<rect y="232" width="360" height="68" fill="#4CC3E0"/>
    <path d="M0 272q45-14 90 0t90 0t90 0t90 0v32H0z" fill="#FBE3A4" stroke="#fff" stroke-width="4"/>
    ${drawScenery('sailboat', 122, 250, 44)}${drawScenery('palm-tree', 244, 288, 82)}${drawScenery('crab', 112, 296, 22)}`,
  ),
  park: createSet(
    '#9ADCF2',
    '#F3FBE4',
    `${drawCloud(240, 132, 0.8)}${drawScenery('kite', 140, 170, 60)}${hills}
    ${drawScenery('deciduous-tree', 116, 282, 84)}${drawScenery('fountain', 242, 284, 60)}`,
  ),
  fair: createSet(
    '#A995F0',
    '#FFE0E6',
    `${drawBunting(122)}${hills}${drawScenery('ferris-wheel', 232, 280, 96)}${drawScenery('circus-tent', 120, 282, 72)}`,
  ),
  bakery: createSet(
    '#FFE6D0',
    '#FFF3E2',
    `${drawRepeated(9, (index) => `<rect x="${index * 40 + 10}" width="20" height="300" fill="#FFC9C2" opacity=".4"/>`)}
    ${drawBunting(104)}${drawShelf(176, ['bread', 'doughnut', 'pretzel', 'croissant'])}${drawShelf(240, ['birthday-cake', 'bagel', 'pie', 'shortcake'])}
    <rect y="272" width="360" height="28" fill="#8FD6CC"/>`,
  ),
};
