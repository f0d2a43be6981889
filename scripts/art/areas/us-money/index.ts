import { createSvg, defineGradient, drawRepeated, type ArtArea } from '../../svg';
import { drawPortrait, type Profile, type Tones } from './portraits';

const COPPER: Tones = { light: '#F3B58A', middle: '#CF7C48', dark: '#74371A' };
const NICKEL: Tones = { light: '#E6E4DC', middle: '#B0AEA5', dark: '#52514B' };
const SILVER: Tones = { light: '#F8FAFC', middle: '#BAC2CB', dark: '#4A535E' };
const LETTERING = 'font-family="DejaVu Serif, serif" font-weight="bold" text-anchor="middle"';
const DEGREES_PER_LETTER = 12.5;

/** The renderer has no textPath, so each letter is rotated about the centre of the coin. */
function drawInscription(text: string, edge: 'top' | 'bottom', color: string): string {
  return drawRepeated(text.length, (index) => {
    const angle = (index - (text.length - 1) / 2) * DEGREES_PER_LETTER;
    return `<text x="50" y="${edge === 'top' ? 17 : 91}" font-size="10" fill="${color}" ${LETTERING}
      transform="rotate(${edge === 'top' ? angle : -angle} 50 50)">${text[index]}</text>`;
  });
}

/** Every coin fills its image; MoneyPiece scales it to the true diameter. */
function drawCoin(profile: Profile, inscription: string, tones: Tones, edge: 'plain' | 'reeded'): string {
  const reeds = `<circle cx="50" cy="50" r="47" fill="none" stroke="${tones.dark}" stroke-width="3.4" stroke-dasharray="1.2 2.49" stroke-linecap="butt" opacity=".75"/>`;
  return createSvg(
    100,
    100,
    `${defineGradient('metal', tones.light, tones.middle)}${defineGradient('field', tones.middle, tones.light, tones.middle)}
    <circle cx="50" cy="50" r="49" fill="url(#metal)" stroke="${tones.dark}" stroke-width="1.8"/>
    ${edge === 'reeded' ? reeds : ''}
    <circle cx="50" cy="50" r="44.5" fill="url(#field)" stroke="${tones.dark}" stroke-width=".8"/>
    ${drawInscription('LIBERTY', 'top', tones.dark)}${drawInscription(inscription, 'bottom', tones.dark)}
    <g transform="${profile === 'lincoln' ? 'translate(100 0) scale(-1 1)' : 'scale(1)'}">${drawPortrait(profile, tones)}</g>
    <path d="M13 42a38 38 0 0 1 7-15" fill="none" stroke="#fff" stroke-width="3" opacity=".7"/>`,
    1.9,
  );
}

interface BillDesign {
  dollars: number;
  inscription: string;
  /** The closest of the coin profiles: Hamilton and Jackson are indistinguishable from them at this size. */
  profile: Profile;
  paperColor: string;
  tintColor: string;
  numeralColor: string;
}

function drawBill({
  dollars,
  inscription,
  profile,
  paperColor,
  tintColor,
  numeralColor,
}: BillDesign): string {
  const ink = '#2F4A38';
  return createSvg(
    156,
    66,
    `<rect x=".6" y=".6" width="154.8" height="64.8" rx="2" fill="${paperColor}" stroke="${ink}" stroke-width="1.2"/>
    <ellipse cx="78" cy="33" rx="54" ry="27" fill="${tintColor}"/>
    <rect x="5.5" y="5.5" width="145" height="55" rx="2" fill="none" stroke="${ink}" stroke-width="4"/>
    <rect x="5.5" y="5.5" width="145" height="55" rx="2" fill="none" stroke="${paperColor}" stroke-width="1.2" stroke-dasharray="1 3"/>
    <ellipse cx="78" cy="30" rx="20" ry="23" fill="#8FA391" stroke="${ink}" stroke-width="2"/>
    <g transform="translate(43 -3) scale(.68)">${drawPortrait(profile, { light: '#F4F3E6', middle: '#C3CCBB', dark: ink })}</g>
    <text x="31" y="44" font-size="30" fill="${numeralColor}" ${LETTERING}>${dollars}</text>
    <circle cx="114" cy="37" r="7.5" fill="#58A772" stroke="#2F8050" stroke-width="3" stroke-dasharray="1 2.4"/>
    <text x="135" y="24" font-size="16" fill="${ink}" ${LETTERING}>${dollars}</text>
    <text x="136" y="54" font-size="14" fill="${numeralColor}" ${LETTERING}>${dollars}</text>
    <rect x="40" y="53" width="76" height="10" rx="3" fill="${ink}"/>
    <text x="78" y="60.6" font-size="7" fill="${paperColor}" ${LETTERING}>${inscription}</text>`,
    2.2,
  );
}

export const area: ArtArea = {
  drawings: {
    penny: drawCoin('lincoln', 'ONE CENT', COPPER, 'plain'),
    nickel: drawCoin('jefferson', 'FIVE CENTS', NICKEL, 'plain'),
    dime: drawCoin('roosevelt', 'ONE DIME', SILVER, 'reeded'),
    quarter: drawCoin('washington', 'QUARTER DOLLAR', SILVER, 'reeded'),
    oneDollarBill: drawBill({
      dollars: 1,
      inscription: 'ONE DOLLAR',
      profile: 'washington',
      paperColor: '#E9EEDC',
      tintColor: '#D8E3CB',
      numeralColor: '#22382A',
    }),
    fiveDollarBill: drawBill({
      dollars: 5,
      inscription: 'FIVE DOLLARS',
      profile: 'lincoln',
      paperColor: '#ECEAE2',
      tintColor: '#DCC9E4',
      numeralColor: '#5E2F87',
    }),
    tenDollarBill: drawBill({
      dollars: 10,
      inscription: 'TEN DOLLARS',
      profile: 'jefferson',
      paperColor: '#FAE7BE',
      tintColor: '#F7C998',
      numeralColor: '#8A3E14',
    }),
    twentyDollarBill: drawBill({
      dollars: 20,
      inscription: 'TWENTY DOLLARS',
      profile: 'roosevelt',
      paperColor: '#CFE8CB',
      tintColor: '#F6E0C6',
      numeralColor: '#1C5E38',
    }),
  },
};
