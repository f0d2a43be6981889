/** Start beat, MIDI pitch, and length in beats. */
export type Note = [start: number, pitch: number, length: number];

export interface Part {
  /** General MIDI program, from 0. */
  program: number;
  velocity: number;
  notes: Note[];
}

export interface Score {
  beatsPerMinute: number;
  durationSeconds: number;
  parts: Part[];
}

const PROGRAMS = {
  celesta: 8,
  glockenspiel: 9,
  marimba: 12,
  xylophone: 13,
  guitar: 24,
  bass: 32,
  pizzicato: 45,
  harp: 46,
  trumpet: 56,
  ocarina: 79,
  kalimba: 108,
  woodblock: 115,
  taiko: 116,
};

function composeEffect(
  program: number,
  pitches: number[],
  stepBeats: number,
  durationSeconds: number,
  velocity = 105,
): Score {
  const notes = pitches.map((pitch, index): Note => [
    index * stepBeats,
    pitch,
    index === pitches.length - 1 ? 1 : stepBeats * 1.5,
  ]);
  return { beatsPerMinute: 120, durationSeconds, parts: [{ program, velocity, notes }] };
}

export const EFFECT_SCORES: Record<string, Score> = {
  tap: composeEffect(PROGRAMS.woodblock, [76], 0.2, 0.2, 80),
  pop: composeEffect(PROGRAMS.marimba, [79], 0.2, 0.3),
  undo: composeEffect(PROGRAMS.marimba, [72, 67], 0.12, 0.4, 85),
  thud: composeEffect(PROGRAMS.taiko, [55], 0.2, 0.5),
  smash: composeEffect(PROGRAMS.xylophone, [84, 77, 81, 72, 74, 65], 0.07, 0.6),
  sparkle: composeEffect(PROGRAMS.celesta, [84, 88, 91, 96, 100], 0.1, 0.9),
  whoosh: composeEffect(PROGRAMS.harp, [60, 64, 67, 69, 72, 76, 79, 81], 0.06, 0.7, 90),
  splash: composeEffect(PROGRAMS.kalimba, [79, 72, 76, 67, 72, 60], 0.09, 0.7),
  clink: composeEffect(PROGRAMS.glockenspiel, [88, 93], 0.14, 0.6, 90),
  whistle: composeEffect(PROGRAMS.ocarina, [79, 76], 0.45, 0.8, 75),
  buzzer: composeEffect(PROGRAMS.trumpet, [55, 55], 0.5, 0.8, 60),
  right: composeEffect(PROGRAMS.celesta, [72, 76, 79, 84], 0.16, 1, 120),
  miss: composeEffect(PROGRAMS.marimba, [64, 62, 64], 0.3, 0.8, 75),
  fanfare: composeEffect(PROGRAMS.trumpet, [67, 72, 76, 79, 76, 79, 84], 0.28, 1.8, 85),
};

// One row per bar: the chord's root, then eight eighth notes (0 is a rest).
const MUSIC_BARS: [root: number, melody: number[]][] = [
  [48, [72, 0, 76, 79, 0, 76, 74, 0]],
  [53, [72, 0, 69, 72, 0, 0, 0, 0]],
  [48, [67, 0, 72, 76, 0, 79, 81, 0]],
  [55, [79, 0, 0, 74, 0, 0, 0, 0]],
  [57, [76, 0, 81, 79, 0, 76, 72, 0]],
  [53, [77, 0, 76, 72, 0, 69, 0, 0]],
  [55, [71, 0, 74, 79, 0, 77, 74, 0]],
  [48, [72, 0, 0, 0, 0, 0, 0, 0]],
  [53, [81, 0, 0, 77, 0, 0, 72, 0]],
  [48, [79, 0, 0, 76, 0, 0, 72, 0]],
  [50, [77, 0, 74, 69, 0, 74, 77, 0]],
  [55, [79, 0, 0, 0, 0, 0, 67, 0]],
  [57, [69, 0, 72, 76, 0, 81, 79, 0]],
  [53, [77, 0, 0, 81, 0, 77, 72, 0]],
  [55, [74, 0, 71, 67, 0, 71, 74, 0]],
  [48, [72, 0, 0, 0, 0, 0, 0, 0]],
];

const MUSIC_TEMPO = 100;

function composePart(
  program: number,
  velocity: number,
  getBarPitches: (root: number, melody: number[]) => number[],
): Part {
  const notes = MUSIC_BARS.flatMap(([root, melody], barIndex) =>
    getBarPitches(root, melody).map((pitch, index): Note => [barIndex * 4 + index / 2, pitch, 0.8]),
  );
  return { program, velocity, notes: notes.filter(([, pitch]) => pitch > 0) };
}

export const MUSIC_SCORE: Score = {
  beatsPerMinute: MUSIC_TEMPO,
  durationSeconds: (MUSIC_BARS.length * 4 * 60) / MUSIC_TEMPO,
  parts: [
    composePart(PROGRAMS.marimba, 88, (_root, melody) => melody),
    composePart(PROGRAMS.guitar, 55, (root) => [0, 0, root + 12, root + 7, 0, 0, root + 12, 0]),
    composePart(PROGRAMS.bass, 72, (root) => [root - 12, 0, 0, 0, root - 5, 0, 0, 0]),
  ],
};
