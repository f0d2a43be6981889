import { writeMidi, type MidiEvent } from 'midi-file';
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { EFFECT_SCORES, MUSIC_SCORE, type Part, type Score } from './scores';

const SOUND_FONT_PATH = process.env.SOUND_FONT ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const TEMP_DIRECTORY = '.cache/sound';
const OUTPUT_DIRECTORY = 'src/assets/sounds';
const TICKS_PER_BEAT = 480;

function createTrack({ program, velocity, notes }: Part, channel: number): MidiEvent[] {
  const timedEvents = notes
    .flatMap(([start, noteNumber, length]) => [
      { tick: Math.round(start * TICKS_PER_BEAT), type: 'noteOn' as const, noteNumber },
      { tick: Math.round((start + length) * TICKS_PER_BEAT), type: 'noteOff' as const, noteNumber },
    ])
    .sort((a, b) => a.tick - b.tick);
  return [
    { deltaTime: 0, type: 'programChange', channel, programNumber: program },
    ...timedEvents.map(({ tick, ...event }, index) => ({
      ...event,
      channel,
      velocity,
      deltaTime: tick - (timedEvents[index - 1]?.tick ?? 0),
    })),
    { deltaTime: TICKS_PER_BEAT * 4, type: 'endOfTrack' },
  ];
}

function renderScore(name: string, { beatsPerMinute, durationSeconds, parts }: Score): void {
  const tempoTrack: MidiEvent[] = [
    { deltaTime: 0, type: 'setTempo', microsecondsPerBeat: 60_000_000 / beatsPerMinute },
    { deltaTime: 0, type: 'endOfTrack' },
  ];
  const tracks = [tempoTrack, ...parts.map(createTrack)];
  const [midiPath, wavePath] = [`${TEMP_DIRECTORY}/${name}.mid`, `${TEMP_DIRECTORY}/${name}.wav`];
  writeFileSync(
    midiPath,
    Buffer.from(
      writeMidi({ header: { format: 1, numTracks: tracks.length, ticksPerBeat: TICKS_PER_BEAT }, tracks }),
    ),
  );
  execFileSync('fluidsynth', ['-ni', '-g', '1.3', '-F', wavePath, SOUND_FONT_PATH, midiPath]);
  const trimOptions = [
    '-t',
    String(durationSeconds),
    '-af',
    `afade=t=out:st=${durationSeconds - 0.12}:d=0.12`,
  ];
  const encodeOptions = ['-ac', '1', '-ar', '32000', '-b:a', '48k', '-bitexact'];
  execFileSync('ffmpeg', [
    '-y',
    '-v',
    'error',
    '-i',
    wavePath,
    ...trimOptions,
    ...encodeOptions,
    `${OUTPUT_DIRECTORY}/${name}.mp3`,
  ]);
}

mkdirSync(TEMP_DIRECTORY, { recursive: true });
for (const [name, score] of Object.entries({ ...EFFECT_SCORES, music: MUSIC_SCORE }))
  renderScore(name, score);
