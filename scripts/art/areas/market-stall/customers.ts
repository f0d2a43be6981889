import { createSvg, drawMirrored, drawRepeated } from '../../svg';

const CENTER_X = 70;
const INK = '#3A2620';

interface CustomerDesign {
  furColor: string;
  outlineColor: string;
  coatColor: string;
  /** Ears or a mane, drawn behind the head. */
  ears: string;
  muzzle: string;
  accessories: string;
}

/** Every head has the same position and no eyes or mouth, so that each expression fits each customer. */
function drawCustomer({
  furColor,
  outlineColor,
  coatColor,
  ears,
  muzzle,
  accessories,
}: CustomerDesign): string {
  const leg = `<path d="M48 196h17v26H48z" fill="#4B5578"/><ellipse cx="53" cy="222" rx="15" ry="6" fill="${INK}"/>`;
  const arm = `<path d="M42 124q-26 10-22 34q6 10 22 2z" fill="${coatColor}"/><circle cx="38" cy="160" r="11" fill="${furColor}"/>`;
  return createSvg(
    140,
    230,
    `<g stroke="${outlineColor}" stroke-width="2.5">${drawMirrored(CENTER_X, leg)}
    <path d="M32 200q-10-88 38-88t38 88q-38 10-76 0z" fill="${coatColor}"/>
    <path d="M54 118l16 32l16-32z" fill="#fff" stroke="none"/><path d="M70 160v.1M70 174v.1M70 188v.1" stroke="#fff" stroke-width="6"/>
    ${drawMirrored(CENTER_X, arm)}${ears}<ellipse cx="70" cy="80" rx="47" ry="43" fill="${furColor}"/>
    <path d="M27 92q43 46 86 0q-9 29-43 30q-34-1-43-30z" fill="${outlineColor}" opacity=".13" stroke="none"/>
    ${muzzle}${accessories}</g>
    ${drawMirrored(CENTER_X, '<ellipse cx="38" cy="93" rx="8" ry="5" fill="#FF6F8B" opacity=".45"/>')}`,
    2,
  );
}

function drawExpression(eye: string, mouth: string): string {
  return createSvg(
    140,
    130,
    `<g fill="none" stroke="${INK}" stroke-width="3">${drawMirrored(CENTER_X, eye)}${mouth}</g>`,
  );
}

function drawBowTie(color: string): string {
  return `<path d="M70 130l-16-8v17l32-17v17z" fill="${color}"/><circle cx="70" cy="130" r="4" fill="${color}"/>`;
}

function drawFringe(count: number, distance: number, radius: number, color: string): string {
  return drawRepeated(
    count,
    (index) =>
      `<circle cx="70" cy="${78 - distance}" r="${radius}" fill="${color}" transform="rotate(${(index * 360) / count} 70 78)"/>`,
  );
}

const OPEN_EYE = `<ellipse cx="51" cy="75" rx="7" ry="8.5" fill="${INK}" stroke="none"/><circle cx="52" cy="71.5" r="2.8" fill="#fff" stroke="none"/>`;
const SMALL_NOSE = `<path d="M63 86h14l-7 8z" fill="${INK}" stroke="${INK}"/>`;

export const customerDrawings = {
  lion: drawCustomer({
    furColor: '#FFC95C',
    outlineColor: '#8A4514',
    coatColor: '#8A63DB',
    ears: drawFringe(12, 44, 16, '#E07B2A'),
    muzzle: `<ellipse cx="70" cy="100" rx="22" ry="17" fill="#FFF3D6" stroke="none"/>${SMALL_NOSE}`,
    accessories:
      '<path d="M48 42L43 10l15 13L70 4l12 19l15-13l-5 32z" fill="#FFE14D"/><circle cx="70" cy="31" r="5" fill="#F0564F"/>',
  }),
  pig: drawCustomer({
    furColor: '#FFC2CE',
    outlineColor: '#A8455F',
    coatColor: '#F4F7FB',
    ears: drawMirrored(CENTER_X, '<path d="M28 66Q8 50 14 32q22-2 36 12z" fill="#FF9DB3"/>'),
    muzzle:
      '<ellipse cx="70" cy="88" rx="14" ry="9.5" fill="#FF9DB3"/><path d="M65 86v4M75 86v4" stroke-width="3.5"/>',
    accessories: `<path d="M48 46V32a13 13 0 1 1 8-22a17 15 0 0 1 28 0a13 13 0 1 1 8 22v14q-22-6-44 0z" fill="#fff"/>${drawBowTie('#F0564F')}`,
  }),
  koala: drawCustomer({
    furColor: '#C6CBDA',
    outlineColor: '#555C78',
    coatColor: '#F0679B',
    ears: drawMirrored(
      CENTER_X,
      '<circle cx="26" cy="50" r="23" fill="#B2B8CB"/><circle cx="27" cy="52" r="13" fill="#FFD9E2" stroke="none"/>',
    ),
    muzzle: '<ellipse cx="70" cy="86" rx="8" ry="10" fill="#474C63"/>',
    accessories: `${drawMirrored(CENTER_X, '<circle cx="50" cy="75" r="14" fill="#fff" fill-opacity=".5" stroke="#C2306B"/><path d="M64 72h6" stroke="#C2306B"/>')}
      ${drawRepeated(7, (index) => `<circle cx="${46 + index * 8}" cy="${135 - (index - 3) ** 2}" r="4.5" fill="#fff" stroke-width="1.2"/>`)}`,
  }),
  monkey: drawCustomer({
    furColor: '#B5764C',
    outlineColor: '#5E3418',
    coatColor: '#3FA7E0',
    ears: drawMirrored(
      CENTER_X,
      '<circle cx="20" cy="80" r="16" fill="#B5764C"/><circle cx="19" cy="80" r="8" fill="#FFDDB5" stroke="none"/>',
    ),
    muzzle:
      '<path d="M70 62c-22-22-50 4-32 26c-8 42 72 42 64 0c18-22-10-48-32-26z" fill="#FFDDB5" stroke="none"/><path d="M66 89v2M74 89v2"/>',
    accessories:
      '<path d="M34 50q4-32 36-32t36 32q-36-10-72 0z" fill="#F0564F"/><path d="M80 45Q36 34 12 52q30 4 68-7z" fill="#FFD54A"/><circle cx="70" cy="17" r="4" fill="#FFD54A"/>',
  }),
  sheep: drawCustomer({
    furColor: '#FFE3C7',
    outlineColor: '#866A58',
    coatColor: '#35B586',
    ears: `${drawFringe(11, 41, 16, '#fff')}${drawMirrored(CENTER_X, '<ellipse cx="18" cy="76" rx="16" ry="9" fill="#FFC9B5" transform="rotate(-20 18 76)"/>')}`,
    muzzle: SMALL_NOSE,
    accessories: `<path d="M36 46a10 10 0 0 0 18 5a17 12 0 0 0 32 0a10 10 0 0 0 18-5q-34-30-68 0z" fill="#fff" stroke="none"/>
      <path d="M52 32L49 3h42l-3 29z" fill="#3E4668"/><path d="M52 25h36" stroke="#FFD54A" stroke-width="6" stroke-linecap="butt"/><path d="M40 33h60" stroke="#3E4668" stroke-width="7"/>`,
  }),
  waitingFace: drawExpression(OPEN_EYE, '<path d="M59 103q11 10 22 0"/>'),
  happyFace: drawExpression(
    '<path d="M43 78q8-13 16 0" stroke-width="4"/>',
    '<path d="M55 100h30q-2 18-15 18t-15-18z" fill="#8C2436"/><ellipse cx="70" cy="113" rx="7" ry="3.5" fill="#FF8FA3" stroke="none"/>',
  ),
  worriedFace: drawExpression(
    `${OPEN_EYE}<path d="M41 63q10 0 17-7"/>`,
    '<path d="M60 110q10-10 20 0"/><path d="M106 56q-10 15 0 16q10-1 0-16z" fill="#9BE0FF" stroke="#2C8AC0" stroke-width="1.5"/>',
  ),
  surprisedFace: drawExpression(
    `<circle cx="51" cy="75" r="10.5" fill="#fff" stroke-width="2"/><circle cx="52" cy="78" r="3" fill="${INK}"/><path d="M42 58q8-6 16-1"/>`,
    '<ellipse cx="70" cy="109" rx="7" ry="8" fill="#8C2436"/>',
  ),
};
