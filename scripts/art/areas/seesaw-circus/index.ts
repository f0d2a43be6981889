import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawMirrored,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';
import { apparatusDrawings, drawStar } from './apparatus';

const BUNTING_COLORS = ['#FFC93C', '#22B8E0', '#FF7EB3', '#43CF8E'];
const EARS = [
  '<circle cx="-9" cy="-10" r="5"/>',
  '<path d="M-12-4v-14l10 7z"/>',
  '<ellipse cx="-5" cy="-17" rx="3.5" ry="10"/>',
];

function drawAudienceRow(y: number, offsetX: number, color: string): string {
  const drawSpectator = (index: number): string =>
    `<g transform="translate(${offsetX + index * 36} ${y + (index % 2) * 3})" fill="${color}"><circle r="12"/><ellipse cy="26" rx="16" ry="18"/>
    ${drawMirrored(0, `${EARS[(index + offsetX) % EARS.length]}<circle cx="-4" cy="-1" r="1.5" fill="#EADFFF"/>`)}</g>`;
  return drawRepeated(14, drawSpectator);
}

const bunting = drawRepeated(9, (index) => {
  const x = 14 + index * 26;
  return `<path d="M${x - 10} 0h20l-10 20z" transform="translate(0 ${312 - (x / 240) ** 2 * 62}) rotate(${-index * 3.2} ${x} 0)" fill="${BUNTING_COLORS[index % BUNTING_COLORS.length]}"/>`;
});

const backdrop = createBackdrop(`
  ${defineGradient('tent', '#38207A', '#5B35B0', '#7C52CF')}${defineGradient('ring', '#F2B866', '#FFDFA0')}${defineGradient('curtain', '#F0475B', '#B9263F')}
  <rect width="480" height="700" fill="url(#tent)"/>
  ${drawRepeated(6, (index) => `<path d="M240-200L${-150 + index * 140} 700h70z" fill="#fff" opacity=".06"/>`)}
  ${drawRepeated(22, (index) => `<g opacity=".5">${drawStar((index * 151) % 480, 290 + ((index * 67) % 270), 3 + (index % 3), '#FFE873')}</g>`)}
  ${drawAudienceRow(598, 4, '#6340B6')}${drawAudienceRow(624, 23, '#4A2B96')}
  ${drawMirrored(240, `<path d="M20 250L120 720H380L44 240z" fill="#FFF6C2" opacity=".13"/><path d="M0 312q120 0 240-62" fill="none" stroke="#EADFFF" stroke-width="1.5"/>${bunting}`)}
  <path d="M0 496H480" stroke="#D9C7FF" stroke-width="2.5"/>
  ${drawMirrored(240, '<path d="M0 180H104Q98 400 44 490q22 70 18 180H0z" fill="url(#curtain)"/><path d="M70 200q0 180-40 286M36 200q4 170-18 286M30 506q12 70 8 160" fill="none" stroke="#8F1D31" stroke-width="3" opacity=".5"/><path d="M0 496H48" stroke="#FFC93C" stroke-width="11"/>')}
  ${drawRepeated(10, (index) => `<path d="M240-260L${index * 48} 226a24 20 0 0 0 48 0z" fill="${index % 2 ? '#FFF3DC' : '#F0475B'}"/>`)}
  <rect y="690" width="480" height="230" fill="#3A2180"/>
  <ellipse cx="240" cy="728" rx="400" ry="82" fill="#C92F49"/><ellipse cx="240" cy="728" rx="400" ry="82" fill="none" stroke="#FFC93C" stroke-width="4"/>
  <ellipse cx="240" cy="768" rx="420" ry="78" fill="#C92F49"/><ellipse cx="240" cy="736" rx="400" ry="72" fill="url(#ring)"/>
  <path d="M-160 736a400 72 0 0 0 800 0" fill="none" stroke="#FFC93C" stroke-width="7"/>
  <ellipse cx="240" cy="712" rx="150" ry="30" fill="#FFF8DA" opacity=".65"/>
  ${drawRepeated(11, (index) => drawStar(index * 48, 828 - (index - 5) ** 2 * 0.56, 9, '#FFE873'))}
`);

function drawAcrobat(faceName: string, furColor: string, costumeColor: string): string {
  return createSvg(
    52,
    58,
    `${drawMirrored(26, `<path d="M20 35Q6 34 6 21M22 46L19 55h-3" fill="none" stroke="${furColor}" stroke-width="6"/>`)}
    <rect x="16" y="28" width="20" height="22" rx="9" fill="${costumeColor}"/>${drawStar(26, 41, 5.5, '#fff')}${drawScenery(faceName, 26, 33, 35)}`,
  );
}

export const area: ArtArea = {
  drawings: {
    backdrop,
    ...apparatusDrawings,
    lionAcrobat: drawAcrobat('lion', '#FFB02E', '#22B8E0'),
    pigAcrobat: drawAcrobat('pig-face', '#FF9EA6', '#43CF8E'),
    koalaAcrobat: drawAcrobat('koala', '#C4C4CC', '#F0475B'),
    monkeyAcrobat: drawAcrobat('monkey-face', '#B9805F', '#FFB020'),
    frogAcrobat: drawAcrobat('frog', '#2FD47A', '#FF7EB3'),
    hamsterAcrobat: drawAcrobat('hamster', '#FFB02E', '#F0475B'),
  },
  emoji: {
    gift: '1f381',
    drum: '1f941',
    teddyBear: '1f9f8',
    suitcase: '1f9f3',
    paperClip: '1f4ce',
    pencil: '270f-fe0f',
    apple: '1f34e',
    soccerBall: '26bd',
    cat: '1f408',
    pineapple: '1f34d',
    dog: '1f415',
    zebra: '1f993',
    horse: '1f40e',
    feather: '1fab6',
    elephant: '1f418',
  },
};
