import { createSvg, drawRepeated } from '../../svg';

/** The scene stretches these to the length that they show, so each body must span x 0 to 200 and rest on y 80. */
function createObject(edgeColor: string, body: string): string {
  return createSvg(200, 80, `<g stroke="${edgeColor}" stroke-width="2">${body}</g>`, 2);
}

function drawWheel(x: number, radius: number): string {
  return `<circle cx="${x}" cy="${79 - radius}" r="${radius}" fill="#374151" stroke="#1F2937"/><circle cx="${x}" cy="${79 - radius}" r="${radius * 0.45}" fill="#E5E7EB" stroke="none"/>`;
}

export const objectDrawings = {
  crayon: createObject(
    '#5B21B6',
    `<path d="M1 62l32-10h166v27H33L1 69z" fill="#8B5CF6"/><path d="M46 51h138v28H46z" fill="#C4B5FD"/><path d="M58 52v26M172 52v26" stroke-width="5" stroke-linecap="butt"/><ellipse cx="115" cy="65" rx="32" ry="8" fill="#7C3AED"/>`,
  ),
  pencil: createObject(
    '#8A5A12',
    `<path d="M1 70l28-9v18z" fill="#FBE3BD"/><path d="M1 70l10-3v6z" fill="#374151" stroke="#374151"/><path d="M29 61h142v18H29z" fill="#FFC928"/><path d="M30 67h140M30 73h140" stroke="#E5A400"/><rect x="176" y="61" width="23" height="18" rx="5" fill="#FB8DA8"/><path d="M169 61h13v18h-13z" fill="#D1D5DB"/>`,
  ),
  paperClip: createObject(
    '#526177',
    `<path d="M150 41H52a11 11 0 0 0 0 23h126a19 19 0 0 0 0-38H28.5a25.5 25.5 0 0 0 0 51H150" fill="none" stroke-width="6"/>`,
  ),
  key: createObject(
    '#946200',
    `<path d="M70 32h116l13 12l-12 14l-10-8l-10 8l-10-8l-12 10l-12-10l-12 8H70A36 36 0 1 1 70 32zM16 44a9 9 0 1 0 18 0a9 9 0 1 0-18 0" fill="#FFCF40" fill-rule="evenodd"/><path d="M84 41h98"/>`,
  ),
  spoon: createObject(
    '#526177',
    `<path d="M58 56l132-6a9 9 0 0 1 0 18L58 63z" fill="#DCE3EC"/><ellipse cx="33" cy="59" rx="32" ry="20" fill="#DCE3EC"/><ellipse cx="31" cy="58" rx="22" ry="12" fill="#F8FAFC" stroke="none"/>`,
  ),
  skateboard: createObject(
    '#9F1239',
    `<path d="M36 52h20l-5 14H41zM144 52h20l-5 14h-10z" fill="#CBD5E1" stroke="#526177"/><path d="M1 36q4-6 12 0q12 9 26 9h122q14 0 26-9q8-6 12 0q-12 19-38 19H39Q13 55 1 36z" fill="#FB7185"/>${drawWheel(46, 10)}${drawWheel(154, 10)}`,
  ),
  guitar: createObject(
    '#7C3A12',
    `<path d="M1 44C1 4 40 4 54 19c14-10 42-8 42 25S68 79 54 69C40 84 1 84 1 44z" fill="#F59E42"/><path d="M76 38h98v12H76z" fill="#96501E"/><rect x="170" y="34" width="29" height="20" rx="5" fill="#C46F2B"/><circle cx="62" cy="44" r="11" fill="#4A230A"/><path d="M26 33v22" stroke-width="6"/><path d="M26 41h164M26 47h164" stroke="#FFF3DC" stroke-width="1"/>`,
  ),
  bed: createObject(
    '#7C4416',
    `<path d="M8 54h184v14H8z" fill="#C9853F"/><rect x="10" y="38" width="180" height="18" rx="6" fill="#fff" stroke="#94A3B8"/><rect x="14" y="25" width="40" height="15" rx="7" fill="#FFF3C4" stroke="#C9A43F"/><path d="M58 34h122q10 0 10 10v16H58z" fill="#60A5FA" stroke="#1D4ED8"/><rect x="1" y="6" width="11" height="73" rx="5" fill="#DD9A52"/><rect x="188" y="28" width="11" height="51" rx="5" fill="#DD9A52"/>`,
  ),
  car: createObject(
    '#991B1B',
    `<path d="M1 62V44q2-10 14-11l20-21q4-4 12-4h62q8 0 14 6l20 19l42 6q14 3 14 16v7q0 5-6 5H7q-6 0-6-5z" fill="#F25555"/><path d="M28 33l16-18h30v18zM82 33V15h30l19 18z" fill="#D5F3FF"/><circle cx="190" cy="48" r="4" fill="#FFE873"/>${drawWheel(42, 16)}${drawWheel(158, 16)}`,
  ),
  canoe: createObject(
    '#14532D',
    `<path d="M70 24l52 40" stroke="#96501E" stroke-width="4"/><path d="M1 44q40 12 99 12t99-12q-2 35-40 35H41Q3 79 1 44z" fill="#34B56B"/><path d="M12 58q88 18 176 0" fill="none" stroke="#FFF3C4" stroke-width="3"/>`,
  ),
  bus: createObject(
    '#8A5A12',
    `<path d="M1 68V24q0-9 9-9h154q7 0 9 7l4 20l16 3q6 1 6 8v15z" fill="#FFC928"/>${drawRepeated(7, (index) => `<rect x="${9 + index * 23}" y="23" width="18" height="17" rx="3" fill="#D5F3FF"/>`)}<path d="M2 49h174M2 56h174" stroke="#374151"/>${drawWheel(44, 12)}${drawWheel(168, 12)}`,
  ),
};
