import type { PetId } from '../../../../src/data/pets';
import { drawMirrored } from '../../svg';

export interface Species {
  /** Highlight, base and shade of the coat. */
  coat: [string, string, string];
  outline: string;
  belly: string;
  limbs?: string;
  /** Drawn behind the body: tail and wings. */
  tail: string;
  /** Drawn behind the head: ears and horns. */
  ears: string;
  /** Drawn on the head, under the eyes. */
  markings: string;
  nose: string;
  /** Stroke of closed eyes, where the default is invisible on the markings. */
  eyelidColor?: string;
}

const drawPair = (body: string): string => drawMirrored(100, body);
const ROUND_NOSE = `<path d="M92 113q8-5 16 0q0 8-8 9q-8-1-8-9z" fill="#33264A"/><ellipse cx="98" cy="113.5" rx="3" ry="1.3" fill="#fff" opacity=".5"/>`;
const PINK_NOSE = `<path d="M94 115q6-3 12 0q-1 6-6 7q-5-1-6-7z" fill="#F2688C"/>`;
const drawMuzzle = (color: string): string =>
  `<ellipse cx="100" cy="126" rx="24" ry="19" fill="${color}" stroke="none"/>`;

export const SPECIES: Record<PetId, Species> = {
  kitty: {
    coat: ['#FFD489', '#FFB648', '#F0982A'],
    outline: '#B8691A',
    belly: '#FFEFD0',
    tail: `<path d="M124 204c24 6 34-8 31-26c-2-14 2-26 13-25c10 2 5 12 5 24c0 30-20 48-52 42z"/>
      <path d="M157 180l14 2M154 196l12 7" stroke="#D97F1E" stroke-width="4"/>`,
    ears: drawPair(
      `<path d="M45 88Q37 52 47 36Q72 40 88 62z"/><path d="M52 72Q49 56 53 47Q66 52 74 62z" fill="#FFA9BC" stroke="none"/>`,
    ),
    markings: `<path d="M100 57v16M87 59l2 11M113 59l-2 11" stroke="#E0861F" stroke-width="5"/>${drawMuzzle('#FFEFD0')}
      ${drawPair('<path d="M50 116l-20-4M51 124l-19 4" stroke-width="2"/>')}`,
    nose: PINK_NOSE,
  },
  puppy: {
    coat: ['#FBE0B8', '#EEC28C', '#DBA468'],
    outline: '#96622F',
    belly: '#FFF6E6',
    tail: `<path d="M126 200q22-2 30-28q5-6 9 2q4 38-38 44z" fill="#9A6238"/>`,
    ears: '',
    markings: `<path d="M94 56h12q0 36 10 56H84q10-20 10-56z" fill="#FFF6E6" stroke="none"/>
      <ellipse cx="125" cy="101" rx="17" ry="19" fill="#CF975C" stroke="none"/>${drawMuzzle('#FFF6E6')}
      ${drawPair('<path d="M68 59C44 52 24 78 23 110c0 20 20 22 28 6c7-16 6-36 17-57z" fill="#9A6238" stroke="#6E4020"/>')}`,
    nose: ROUND_NOSE,
  },
  bunny: {
    coat: ['#FFFFFF', '#F6F1FD', '#DDD2F0'],
    outline: '#9A88BD',
    belly: '#FFE6EE',
    tail: `<path d="M134 194a8 8 0 0 1 14-2a8 8 0 0 1 7 12a8 8 0 0 1-8 11a9 9 0 0 1-16-4z" fill="#fff"/>`,
    ears: drawPair(`<g transform="rotate(-14 72 66)"><path d="M62 70C52 40 56 5 72 5s20 35 10 65z"/>
      <path d="M68 60C63 40 65 16 72 16s9 24 4 44z" fill="#FFB3C7" stroke="none"/></g>`),
    markings: `<path d="M92 57q3-11 9-4q7-6 7 4" fill="#fff"/>${drawMuzzle('#fff')}`,
    nose: PINK_NOSE,
  },
  bear: {
    coat: ['#D19C6E', '#B77C52', '#99613C'],
    outline: '#6B3F22',
    belly: '#F3D5AC',
    tail: `<circle cx="138" cy="205" r="11"/>`,
    ears: drawPair(
      `<circle cx="56" cy="63" r="20"/><circle cx="56" cy="63" r="11" fill="#F3D5AC" stroke="none"/>`,
    ),
    markings: drawMuzzle('#F3D5AC'),
    nose: ROUND_NOSE,
  },
  fox: {
    coat: ['#FFA862', '#FF8438', '#EC6720'],
    outline: '#AE4510',
    belly: '#FFF6E8',
    tail: `<path d="M124 198c16-4 12-22 22-36c8-11 22-15 36-17c14 36 2 82-58 74z"/>
      <path d="M151 157c8-7 19-10 31-12c5 12 6 24 5 35l-11-7l-5 6l-7-13l-9 3z" fill="#FFF6E8"/>`,
    ears: drawPair(
      `<path d="M44 90Q34 50 44 26Q74 34 90 62z"/><path d="M52 72Q47 54 51 40Q66 48 75 62z" fill="#5B3326" stroke="none"/>`,
    ),
    markings: `<path d="M41 106l-10 12l11 2l-6 9l14 2c10 15 28 23 50 23s40-8 50-23l14-2l-6-9l11-2l-10-12c-14-2-22 12-36 13c-10 0-15-7-23-7s-13 7-23 7c-14-1-22-15-36-13z" fill="#FFF6E8" stroke="none"/>
      <path d="M41 106l-10 12l11 2l-6 9l14 2c10 15 28 23 50 23s40-8 50-23l14-2l-6-9l11-2l-10-12" fill="none"/>`,
    nose: ROUND_NOSE,
  },
  panda: {
    coat: ['#FFFFFF', '#FAFAFF', '#DEDDEC'],
    outline: '#3B3554',
    belly: '#FFFFFF',
    limbs: '#4E4769',
    tail: `<circle cx="138" cy="205" r="11" fill="#4E4769"/>`,
    ears: drawPair(
      `<circle cx="56" cy="63" r="20" fill="#4E4769"/><circle cx="56" cy="63" r="10" fill="#6D658C" stroke="none"/>`,
    ),
    markings: drawPair(
      `<ellipse cx="74" cy="104" rx="16" ry="20" transform="rotate(22 74 104)" fill="#746C96" stroke="none"/>`,
    ),
    nose: ROUND_NOSE,
    eyelidColor: '#FFFFFF',
  },
  unicorn: {
    coat: ['#FFFFFF', '#FFF4FC', '#F0D9F0'],
    outline: '#B07CC0',
    belly: '#FFE0F0',
    tail: `<path d="M126 196c8-30 46-36 50-6c2 14-2 22 10 28c-22 12-38-2-38-18c-8-4-14 2-20 8z" fill="#B58CFF"/>
      <path d="M136 190c14-20 32-12 32 4q0 14 4 22" fill="none" stroke="#FF8AC4" stroke-width="7"/>
      <path d="M144 192c8-8 15-4 15 6q0 8 3 14" fill="none" stroke="#7FD4FF" stroke-width="5"/>`,
    ears: `<path d="M120 56c34 0 56 26 52 56c-2 14 6 20 4 32c-3 18-30 22-42 6z" fill="#B58CFF"/>
      <path d="M152 76c14 14 13 30 12 42c0 12 8 20-2 32" fill="none" stroke="#7FD4FF" stroke-width="6"/>
      ${drawPair('<path d="M50 80Q38 58 44 42Q66 46 76 64z"/><path d="M54 70Q48 59 50 51Q61 55 66 64z" fill="#FFB3D6" stroke="none"/>')}`,
    markings: `<ellipse cx="100" cy="130" rx="30" ry="20" fill="#FFD9EC" stroke="none"/>
      <path d="M104 52c20-4 36 8 38 28c-14 4-32-2-40-16z" fill="#7FD4FF"/>
      <path d="M108 54C84 42 60 58 56 86c22 4 46-8 52-32z" fill="#FF8AC4"/>
      <path d="M90 62L100 14l10 48q-10 6-20 0z" fill="#FFD95A" stroke="#D19A1C"/><path d="M93 52l14-6M95 39l9-4" stroke="#D19A1C" stroke-width="2"/>`,
    nose: drawPair(`<ellipse cx="91" cy="119" rx="2.3" ry="3" fill="#C8679E"/>`),
  },
  dragon: {
    coat: ['#93F0B4', '#57D48C', '#35B573'],
    outline: '#1C8552',
    belly: '#FFF0A8',
    tail: `${drawPair('<path d="M74 170C58 150 36 140 14 146q8 14 4 30q14-4 20 12q12-8 30 6z" fill="#A583FF" stroke="#6A48C9"/><path d="M66 174L22 152M64 180l-26 4" stroke="#6A48C9" stroke-width="1.5"/>')}
      <path d="M164 204l6-20l16 16z" fill="#A583FF" stroke="#6A48C9"/><path d="M124 198q26 16 46 0l5 5q-16 26-52 17z"/>`,
    ears: `${drawPair('<path d="M60 72Q48 52 56 32Q66 50 82 60z" fill="#FFE488" stroke="#C79A22"/><path d="M46 90L22 82q8 10 2 18q10 2 8 14l14-2z" fill="#A583FF" stroke="#6A48C9"/>')}
      <path d="M88 58l12-20l12 20z" fill="#A583FF" stroke="#6A48C9"/>`,
    markings: `<ellipse cx="100" cy="129" rx="31" ry="20" fill="#C5F7CF" stroke="none"/>
      <g fill="#35B573" stroke="none"><circle cx="100" cy="70" r="4.5"/><circle cx="89" cy="77" r="3"/><circle cx="111" cy="77" r="3"/></g>`,
    nose: drawPair(`<ellipse cx="91" cy="118" rx="2.5" ry="3" fill="#1C8552"/>`),
  },
};
