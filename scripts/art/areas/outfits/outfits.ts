import type { ShopItemId } from '../../../../src/data/shop';
import { drawBall, drawDot, drawShape, drawStar, drawStroke } from '../../shapes';
import { drawMirrored, drawRepeated } from '../../svg';
import { drawLimbs, TORSO_PATH, type ArmPose } from '../pets/rig';

const COAT_PATH = 'M75 146C63 164 59 190 56 214Q100 232 144 214C141 190 137 164 125 146z';
/** Length of the arm that each kind of sleeve leaves uncovered. */
const BARE_ARM_LENGTHS = { short: 21, long: 12 };

function drawSleeves(
  arm: ArmPose,
  kind: keyof typeof BARE_ARM_LENGTHS,
  color: string,
  cuffColor: string,
): string {
  const cuffY = arm.top + arm.length - BARE_ARM_LENGTHS[kind];
  const sleeve = drawShape(
    `M60.5 ${arm.top + 10}a12 12 0 0 1 24 0V${cuffY}h-24z`,
    color,
    drawStroke(`M58 ${cuffY - 2}h30`, cuffColor, 6),
  );
  return drawMirrored(100, `<g transform="${arm.transform}">${sleeve}</g>`);
}

function drawCollar(color: string): string {
  return drawMirrored(100, drawShape('M75 147L100 156L88 169Q76 162 75 147z', color, '', 1.6));
}

function drawButtons(color: string): string {
  return drawRepeated(3, (index) => drawBall(100, 177 + index * 13, 2.8, color));
}

function drawShorts(color: string): string {
  return `<path d="M56 201Q100 211 144 201V230H56z" fill="${color}"/>`;
}

/** The outfit layer is above the body, so the limbs are masked out to put the cape behind them. */
function drawCape(arm: ArmPose): string {
  return `<mask id="cape-${arm.top}"><rect width="200" height="240" fill="#fff"/><g stroke="#000" stroke-width="2.4">${drawLimbs(arm)}</g></mask>
    <g mask="url(#cape-${arm.top})">${drawShape('M72 148Q42 172 34 218Q48 212 60 220H140Q152 212 166 218Q158 172 128 148z', '#F0433F')}</g>`;
}

function drawSkirtLayer(hemY: number, halfWidth: number, color: string): string {
  const scallopWidth = halfWidth / 3;
  const hem = [5, 3, 1, -1, -3, -5].map(
    (drop) => `q${scallopWidth / 2} ${9 + drop / 2} ${scallopWidth} ${drop}`,
  );
  return drawShape(
    `M63 190L${100 - halfWidth} ${hemY}${hem.join('')}L137 190Q100 199 63 190z`,
    color,
    '',
    1.8,
  );
}

/** Each outfit is drawn on the pet rig, for either arm pose. */
export const OUTFITS: Record<ShopItemId<'outfit'>, (arm: ArmPose) => string> = {
  stripedShirt: (arm) =>
    drawSleeves(arm, 'short', '#FFFFFF', '#2F6FD0') +
    drawShape(
      TORSO_PATH,
      '#FFFFFF',
      drawRepeated(3, (index) => drawStroke(`M56 ${168 + index * 11}q44 10 88 0`, '#2F6FD0', 5)) +
        drawShorts('#27509B'),
    ) +
    drawCollar('#2F6FD0') +
    drawShape('M100 163l-10 17l10-4l10 4z', '#FF5F57', '', 1.5) +
    drawBall(100, 163, 4.5, '#FF5F57'),
  overalls: (arm) =>
    drawSleeves(arm, 'short', '#FF6B5E', '#FFE2DC') +
    drawShape(
      TORSO_PATH,
      '#FF6B5E',
      drawMirrored(100, drawStroke('M80 146l5 28', '#3B78CC', 8)) +
        drawShape('M80 170h40q0 22 22 24v34H58v-34q22-2 22-24z', '#4C8FE6'),
    ) +
    drawShape('M90 186h20v8q-10 12-20 0z', '#7FB4F7', '', 1.5) +
    drawMirrored(100, drawBall(86, 176, 3.4, '#FFD54A')),
  raincoat: (arm) =>
    drawSleeves(arm, 'long', '#FFD83D', '#29B6D8') +
    drawShape(COAT_PATH, '#FFD83D', drawStroke('M106 156v70', '#D9A400', 1.8)) +
    drawMirrored(100, drawShape('M69 196l17 2v9q-10 8-18-2z', '#29B6D8', '', 1.5)) +
    drawCollar('#FFE787') +
    drawButtons('#29B6D8'),
  jersey: (arm) =>
    drawSleeves(arm, 'short', '#E93D4F', '#FFFFFF') +
    drawShape(TORSO_PATH, '#E93D4F', drawShorts('#FFFFFF') + drawStroke('M80 150l20 14l20-14', '#fff', 5)) +
    drawStroke('M85 178l5-4v23M101 181a7 7 0 0 1 14 0v9a7 7 0 0 1-14 0z', '#fff', 4.5),
  pajamas: (arm) =>
    drawSleeves(arm, 'long', '#8EC5FF', '#FFFFFF') +
    drawShape(
      TORSO_PATH,
      '#8EC5FF',
      drawMirrored(
        100,
        drawStar(80, 180, 5.5, '#FFF3A6') +
          drawStar(86, 208, 5, '#FFF3A6') +
          drawDot(71, 197, 2.4, '#fff') +
          drawDot(89, 193, 2, '#fff'),
      ),
    ) +
    drawCollar('#FFFFFF') +
    drawButtons('#FFFFFF'),
  tutu: (arm) =>
    drawSleeves(arm, 'short', '#FFC2DE', '#FFFFFF') +
    drawShape(TORSO_PATH, '#FF7DB8', drawStroke('M78 152q22 20 44 0', '#fff', 4)) +
    drawSkirtLayer(208, 54, '#FF9CCB') +
    drawSkirtLayer(199, 50, '#FFD6EA') +
    drawStroke('M64 190Q100 199 136 190', '#B565E8', 5) +
    drawStar(100, 179, 7, '#FFF3A6'),
  tuxedo: (arm) =>
    drawSleeves(arm, 'long', '#4B4470', '#FFFFFF') +
    drawShape(
      TORSO_PATH,
      '#4B4470',
      `<path d="M78 146h44l-22 60z" fill="#fff"/>${drawMirrored(100, drawStroke('M77 152l23 54v16', '#756DA3', 3))}`,
    ) +
    drawShape('M100 164l-13-7v14l26-14v14z', '#FF4D6D', '', 1.5) +
    drawBall(100, 164, 3.2, '#FF4D6D') +
    drawDot(100, 178, 2, '#4B4470') +
    drawDot(100, 187, 2, '#4B4470') +
    drawShape('M116 187l5-8l6 8z', '#FF4D6D', '', 1),
  heroSuit: (arm) =>
    drawCape(arm) +
    drawSleeves(arm, 'long', '#2E8BFF', '#FFD54A') +
    drawShape(
      TORSO_PATH,
      '#2E8BFF',
      drawShorts('#F0433F') + drawStroke('M56 201Q100 211 144 201', '#FFD54A', 6),
    ) +
    drawBall(100, 180, 15, '#FFD54A') +
    '<path d="M104 168l-12 14h7l-3 11l12-15h-7z" fill="#E02F2B"/>' +
    drawStroke('M76 151q24 14 48 0', '#F0433F', 6),
  wizardRobe: (arm) =>
    drawSleeves(arm, 'long', '#7F5FF0', '#FFD54A') +
    drawShape(
      COAT_PATH,
      '#7F5FF0',
      drawStroke('M56 211Q100 229 144 211M100 156v64', '#FFD54A', 5) +
        drawStar(79, 200, 7) +
        drawStar(119, 184, 6) +
        drawStar(83, 178, 3.5) +
        drawStar(124, 204, 4),
    ) +
    drawCollar('#B9A3FF') +
    drawBall(100, 164, 6, '#5FE3F0'),
  spaceSuit: (arm) =>
    drawSleeves(arm, 'long', '#F1F5FF', '#FF8A3D') +
    drawMirrored(
      100,
      drawShape(
        'M60 221a19 13 0 0 1 38 0a19 13 0 0 1-38 0z',
        '#C3CEE6',
        drawStroke('M58 232h42', '#FF8A3D', 8),
      ),
    ) +
    drawShape(
      TORSO_PATH,
      '#F1F5FF',
      drawStroke('M56 202Q100 212 144 202', '#FF8A3D', 6) + drawStroke('M72 150q28 20 56 0', '#8FA0C4', 8),
    ) +
    drawShape(
      'M86 172h28q4 0 4 4v16q0 4-4 4H86q-4 0-4-4v-16q0-4 4-4z',
      '#55648C',
      drawStroke('M89 190h22', '#8FF0FF', 3),
    ) +
    drawDot(90, 180, 3.2, '#FF6B6B') +
    drawDot(100, 180, 3.2, '#FFE066') +
    drawDot(110, 180, 3.2, '#6BE59A'),
};
