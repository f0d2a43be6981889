import { createSvg, drawRepeated } from '../../svg';

const BONE = '#FFF8E4';
const EDGE = '#6B3416';
const PLATE = `fill="${BONE}" stroke="${EDGE}" stroke-width="1.6"`;

function drawBones(path: string, width: number): string {
  return `<g fill="none"><path d="${path}" stroke="${EDGE}" stroke-width="${width + 3}"/><path d="${path}" stroke="${BONE}" stroke-width="${width}"/></g>`;
}

export const boneDrawings = {
  tailTip: createSvg(58, 34, drawBones('M5 6Q20 26 54 22M17 13l-3 5M28 16l-2 8M39 17v10M50 16v12', 4)),
  tail: createSvg(58, 34, drawBones('M4 20Q30 18 54 10M9 12l1 15M21 9l2 18M33 7l3 19M45 4l4 20', 5)),
  hips: createSvg(
    48,
    44,
    `${drawBones('M18 22L7 36M30 22l8 16', 5)}<path d="M3 12Q6 2 24 2T45 10Q44 24 24 26Q6 24 3 12z" ${PLATE}/><circle cx="24" cy="14" r="4" fill="${EDGE}"/>`,
  ),
  leg: createSvg(
    48,
    70,
    `${drawBones('M13 46l7 17l20 2M20 63l17-6', 4.5)}${drawBones('M29 28L13 46', 6)}${drawBones('M18 7L29 27', 9)}`,
  ),
  ribs: createSvg(
    60,
    56,
    `${drawBones('M12 12q-5 14 2 27M23 10q-6 20 3 37M35 10q-6 22 3 40M47 12q-5 18 2 32', 4)}${drawBones('M5 13Q30 4 55 13', 6.5)}`,
  ),
  arm: createSvg(34, 28, drawBones('M5 5l7 11l10-3l7 4M22 13l3 10', 3.5)),
  neck: createSvg(36, 40, drawBones('M5 29Q20 28 29 8M9 21l3 14M16 17l9 11M21 9l10 8', 5)),
  jaw: createSvg(
    64,
    30,
    `${drawRepeated(5, (index) => `<path d="M${21 + index * 7.5} ${12 + index * 1.7}l5-7l2 9z" ${PLATE}/>`)}<path d="M3 3Q14 2 20 10L60 19q3 8-6 8L18 22Q2 18 3 3z" ${PLATE}/>`,
  ),
  skull: createSvg(
    76,
    46,
    `${drawRepeated(6, (index) => `<path d="M${27 + index * 7.4} 34l3.5 9l3.5-9z" ${PLATE}/>`)}
    <path d="M3 22Q3 2 24 2Q36 2 42 9L62 12Q74 15 73 35H26Q20 41 10 39Q3 34 3 22z" ${PLATE}/>
    <g fill="${EDGE}"><circle cx="23" cy="17" r="7.5"/><ellipse cx="44" cy="22" rx="6" ry="4"/><circle cx="64" cy="21" r="2.4"/></g><circle cx="25" cy="14.5" r="2.4" fill="#fff"/>`,
  ),
};
