import * as art from '../../assets/art/videos';
import { getElement } from '../../engine/arrays';

const DEFAULT_TILES = [art.counting3, art.shapes3, art.earth1];

const TILES_BY_PLAYLIST_ID = new Map([
  ['place-value', [art.counting1, art.counting2, art.counting3]],
  ['add-subtract', [art.adding1, art.adding2, art.adding3]],
  ['multiplication', [art.groups1, art.groups2, art.groups3]],
  ['measurement', [art.measuring3, art.measuring1, art.measuring1, art.measuring2, art.measuring2]],
  ['shapes', [art.shapes1, art.shapes3, art.shapes1, art.shapes2, art.shapes3]],
  ['ocean', [art.ocean1, art.ocean2, art.ocean3]],
  ['space', [art.space1, art.space2, art.space3]],
  ['earth', [art.earth1, art.earth2, art.earth3]],
]);

export function getTileArt(playlistId: string, videoIndex: number): number {
  const tiles = TILES_BY_PLAYLIST_ID.get(playlistId) ?? DEFAULT_TILES;
  return getElement(tiles, videoIndex % tiles.length);
}
