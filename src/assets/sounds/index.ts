import buzzer from './buzzer.mp3';
import clink from './clink.mp3';
import fanfare from './fanfare.mp3';
import miss from './miss.mp3';
import pop from './pop.mp3';
import right from './right.mp3';
import smash from './smash.mp3';
import sparkle from './sparkle.mp3';
import splash from './splash.mp3';
import tap from './tap.mp3';
import thud from './thud.mp3';
import undo from './undo.mp3';
import whistle from './whistle.mp3';
import whoosh from './whoosh.mp3';
import music from './music.mp3';

export const EFFECT_SOURCES = {
  buzzer,
  clink,
  fanfare,
  miss,
  pop,
  right,
  smash,
  sparkle,
  splash,
  tap,
  thud,
  undo,
  whistle,
  whoosh,
};

export const MUSIC_SOURCE = music;

export type SoundEffect = keyof typeof EFFECT_SOURCES;
