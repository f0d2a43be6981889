export type Profile = 'lincoln' | 'jefferson' | 'roosevelt' | 'washington';

export interface Tones {
  light: string;
  middle: string;
  dark: string;
}

const FACE =
  'M44 25C38 28 36 33 36 39l-1 3l-5 9l5 2l-1 3l2 2l-1 2c0 6 4 7 10 5l1 6l-3 4q12 3 23-4l-4-11c8-6 10-16 7-25C66 25 54 21 44 25z';
const COAT = 'M45 67l5 4l13-9l8 12q-17 8-35 1z';

/** Hair and clothing, drawn over FACE. */
const FEATURES: Record<Profile, string[]> = {
  lincoln: [
    COAT,
    'M38 31q-2-9 9-10q20-4 24 14q2 12-7 21l-5-11l-5 2l-5-13q-6 1-11-3z',
    'M54 46q2 16-10 22q-9 4-10-6q9 0 12-5t8-11z',
  ],
  jefferson: [COAT, 'M40 29q8-10 21-5q13 7 10 24q-1 7-4 9q8 4 8 13q-8-1-12-11q-11-2-11-14q-1-11-12-16z'],
  roosevelt: ['M39 30q5-10 19-7q14 4 13 19q-1 9-7 14l-4-13l-6 1l-3-11z'],
  washington: [
    'M42 26q10-7 21-1q10 7 9 20q4 8-4 13q-9 4-15-2q-4-5 0-10q-1-13-11-20z',
    'M66 58l9-2l-2 6q6 5 3 11q-8-3-10-15z',
  ],
};

/** Draws a left-facing profile centred in a 100 × 100 square. */
export function drawPortrait(profile: Profile, { light, middle, dark }: Tones): string {
  return `<g stroke="${dark}" stroke-width="1.3"><path d="${FACE}" fill="${light}"/>
    ${FEATURES[profile].map((path) => `<path d="${path}" fill="${middle}"/>`).join('')}
    <path d="M38 40q3-2 6 0M39 43h3M36 58h4M54 28q9 2 12 12M54 34q6 2 8 7" fill="none" stroke-width="1"/></g>`;
}
