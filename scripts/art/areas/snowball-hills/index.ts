import { SCENE_WIDTH } from '../../../../src/games/kit/geometry';
import {
  AXIS_OFFSET,
  getSurfaceHeight,
  HILL_ART,
  HILL_HEIGHT,
  VALLEY_SPACING,
} from '../../../../src/games/snowball-hills/layout';
import { VALLEY_COUNT } from '../../../../src/games/snowball-hills/model';
import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';
import { snowmanDrawings } from './snowman';

function drawPine(x: number, y: number, scale: number): string {
  const drawTier = (index: number): string =>
    `<g transform="translate(0 ${-8 - index * 15}) scale(${1 - index * 0.22})"><path d="M0-30L23 0q-23 6-46 0z" fill="#22857A"/><path d="M0-31L15-11q-5 5-10 0q-5 6-10 0q-5 5-10 0z" fill="#fff"/></g>`;
  return `<g transform="translate(${x} ${y}) scale(${scale})"><ellipse rx="18" ry="4" fill="#9DB4E6" opacity=".5"/><rect x="-3" y="-10" width="6" height="11" fill="#7A4A1E"/>${drawRepeated(3, drawTier)}</g>`;
}

const CABIN = `<g transform="translate(128 566)"><path d="M16-52q-8-8 0-14t0-14" fill="none" stroke="#fff" stroke-width="5" opacity=".6"/><rect x="11" y="-50" width="9" height="18" fill="#8A5426"/>
  <path d="M-25 0v-26L0-44l25 18V0z" fill="#C46A3C"/><path d="M-25-8h50M-25-17h50M-24-26h48" stroke="#96482A"/><path d="M-31-23L0-46l31 23" fill="none" stroke="#fff" stroke-width="8"/>
  <rect x="-18" y="-21" width="13" height="12" rx="2" fill="#FFE27A"/><path d="M4 0v-16a7 7 0 0 1 14 0V0z" fill="#6B3A1C"/></g>`;

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#2E3A8C', '#5560C4', '#9A86E0', '#FFC2C7')}${defineGradient('snow', '#E4EAFF', '#8CA2E6', '#C3D6FA', '#E9F3FF')}
  <linearGradient id="aurora" x1="0" y1="0" x2="0" y2="1"><stop stop-color="#7CFFD4" stop-opacity="0"/><stop offset="1" stop-color="#7CFFD4" stop-opacity=".6"/></linearGradient>
  <rect width="480" height="580" fill="url(#sky)"/>
  <path d="M0 210q100-70 220-10t260-30v110q-130 90-260 30T0 340z" fill="url(#aurora)"/><path d="M0 60q140 60 260 0t220 10v90q-100-70-220-10T0 140z" fill="url(#aurora)" opacity=".6"/>
  <path d="M-30 560L60 440l60 62l80-76l90 100l70-60l40 30l50-56l70 120z" fill="#8585D6"/>
  <path d="M60 440l28 29l-18-4l-10 12l-10-10l-14 5zM200 426l32 36l-20-6l-12 14l-12-14l-24 4zM450 440l20 34l-15-6l-10 10l-8-10l-14 2z" fill="#F4F0FF"/>
  <path d="M0 556q110-26 240 0q50-22 110-22t130 26V920H0z" fill="url(#snow)"/>
  <ellipse cx="250" cy="604" rx="84" ry="15" fill="#A5E6F7" stroke="#fff" stroke-width="3"/><path d="M200 604l24-5M268 610l30-6" stroke="#fff" stroke-width="2"/>
  ${CABIN}${drawPine(76, 574, 0.9)}${drawPine(36, 596, 1.2)}${drawPine(184, 560, 0.6)}${drawPine(212, 566, 0.45)}${drawPine(446, 584, 1.15)}${drawPine(404, 612, 0.75)}${drawPine(100, 624, 0.7)}
  ${drawScenery('penguin', 240, 606, 26)}
  <path d="M0 790q120-24 250 0t230-8V920H0z" fill="#F7FBFF"/><path d="M0 872q60 12 130 0M0 882q60 12 130 0" fill="none" stroke="#C5D8F5" stroke-width="3"/>
  ${drawPine(24, 860, 1.3)}${drawPine(456, 872, 1.4)}${drawPine(406, 868, 0.7)}
  ${drawRepeated(70, (index) => `<circle cx="${(index * index * 31 + index * 137) % 479}" cy="${(index ** 3 * 7 + index * 211) % 641}" r="${1.2 + (index % 3) * 0.8}" fill="#fff" opacity=".8"/>`)}
`);

/** Uses the scene's own surface function, so that the snowball rolls on the drawn snow. */
function drawHills(shade: string, outline: string): string {
  const { width, headroom, depth } = HILL_ART;
  const overhang = (width - SCENE_WIDTH) / 2;
  const surface = drawRepeated(
    width + 1,
    (index) =>
      `${index === 0 ? 'M' : 'L'}${index - overhang} ${(-getSurfaceHeight(index - overhang)).toFixed(2)}`,
  );
  const ticks = drawRepeated(10 * (VALLEY_COUNT - 1) + 1, (index) => {
    const halfLength = index % 5 === 0 ? 8 : 4;
    return `M${VALLEY_SPACING * (0.5 + index / 10)} ${AXIS_OFFSET - halfLength}v${2 * halfLength + (index % 10 === 0 ? 6 : 0)}`;
  });
  // The flags point right: the wind blows a halfway snowball to the greater valley.
  const flags = drawRepeated(
    VALLEY_COUNT - 1,
    (index) =>
      `<g transform="translate(${VALLEY_SPACING * (index + 1)} ${-HILL_HEIGHT})"><path d="M0-22l19 6L0-9z" fill="#FF5D6C" stroke="#A82638"/><path d="M0 1v-23" stroke="#5B3A1E" stroke-width="2"/></g>`,
  );
  return createSvg(
    width,
    headroom + HILL_HEIGHT + depth,
    `<linearGradient id="snow" x1="0" y1="0" x2="0" y2="1"><stop stop-color="#fff"/><stop offset=".4" stop-color="#fff"/><stop offset=".75" stop-color="${shade}"/><stop offset="1" stop-color="${shade}" stop-opacity="0"/></linearGradient>
    <g transform="translate(${overhang} ${headroom + HILL_HEIGHT})">${flags}<path d="${surface}V${depth}H${-overhang}z" fill="url(#snow)"/>
    <path d="${surface}" fill="none" stroke="${shade}" stroke-width="6" transform="translate(-1 3)"/><path d="${surface}" fill="none" stroke="${outline}" stroke-width="2.5"/>
    <path d="M${-overhang} ${AXIS_OFFSET}h${width}${ticks}" stroke="#3D4F86" stroke-width="1.6"/></g>`,
    2,
  );
}

const snowball = createSvg(
  80,
  80,
  `<radialGradient id="ball" cx=".4" cy=".35" r=".7"><stop offset=".55" stop-color="#fff"/><stop offset="1" stop-color="#C2DBFA"/></radialGradient>
  <circle cx="40" cy="40" r="38" fill="url(#ball)" stroke="#5F8FD6" stroke-width="2.5"/>
  ${drawRepeated(6, (index) => `<path d="M35 9q5-3 10 0" transform="rotate(${index * 60 + (index % 2) * 14} 40 40)" fill="none" stroke="#B4D0F5" stroke-width="2.5"/>`)}`,
  3,
);

const snowCloud = createSvg(
  190,
  90,
  `${defineGradient('puff', '#F3F0FF', '#C3CDF7')}
  <path d="M32 86a28 28 0 0 1-6-55a27 27 0 0 1 46-12a30 30 0 0 1 52 2a24 24 0 0 1 39 15a25 25 0 0 1 0 50z" fill="url(#puff)" stroke="#8790DB" stroke-width="2"/>
  <g fill="#2B3350"><circle cx="32" cy="50" r="3.5"/><circle cx="58" cy="50" r="3.5"/></g><g fill="#FFA9BE"><ellipse cx="23" cy="60" rx="6" ry="4"/><ellipse cx="66" cy="60" rx="6" ry="4"/></g>
  <path d="M38 59q7 8 14 0" fill="none" stroke="#2B3350" stroke-width="2.5"/>`,
);

const sled = createSvg(
  72,
  28,
  `<path d="M18 16v9M48 16v9" stroke="#8A5426" stroke-width="4"/><path d="M5 25h52q13 0 12-13q-2-8-8-5" fill="none" stroke="#D98400" stroke-width="4"/>
  <rect x="5" y="10" width="56" height="9" rx="4.5" fill="#EF4F5F" stroke="#A82638" stroke-width="1.5"/>`,
  3,
);

const gust = createSvg(
  70,
  40,
  '<path d="M4 14h38a6 6 0 1 0-6-7M12 21h46a7 7 0 1 0-7-8M3 28h42a5 5 0 1 1-5 6" fill="none" stroke="#2F7FD6" stroke-width="3"/>',
);

export const area: ArtArea = {
  drawings: {
    backdrop,
    tensHills: drawHills('#DCECFF', '#5F8FD6'),
    hundredsHills: drawHills('#E8DFFF', '#8468D6'),
    snowball,
    snowCloud,
    sled,
    gust,
    ...snowmanDrawings,
  },
  emoji: { penguin: '1f427' },
};
