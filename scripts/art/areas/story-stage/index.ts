import { createSvg, drawScenery, type ArtArea } from '../../svg';
import { puppetDrawings } from './puppets';
import { setDrawings } from './sets';
import { theaterDrawings } from './theater';

/** Props and balcony guests are drawn small, so they use the flat emoji, by name. */
const SPRITE_EMOJI = {
  apple: 'red-apple',
  carrot: 'carrot',
  peach: 'peach',
  shell: 'spiral-shell',
  rock: 'rock',
  leaf: 'maple-leaf',
  berry: 'strawberry',
  balloon: 'balloon',
  ticket: 'admission-tickets',
  cookie: 'cookie',
  cupcake: 'cupcake',
  guestFrog: 'frog',
  guestPig: 'pig-face',
  guestLion: 'lion',
  guestKoala: 'koala',
  guestMouse: 'mouse-face',
  guestTiger: 'tiger-face',
  guestMonkey: 'monkey-face',
  guestCow: 'cow-face',
  guestHamster: 'hamster',
  guestChicken: 'chicken',
};

const spriteDrawings = Object.fromEntries(
  Object.entries(SPRITE_EMOJI).map(([name, emojiName]) => [
    name,
    createSvg(32, 32, drawScenery(emojiName, 16, 30, 32), 2.25),
  ]),
);

export const area: ArtArea = {
  drawings: { ...theaterDrawings, ...setDrawings, ...puppetDrawings, ...spriteDrawings },
};
