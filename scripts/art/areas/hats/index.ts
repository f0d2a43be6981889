import { mapDrawings } from '../../shapes';
import { createSvg, type ArtArea } from '../../svg';
import { HATS } from './hats';

export const area: ArtArea = {
  drawings: mapDrawings(HATS, (hat) => createSvg(140, 90, `<g transform="translate(70 74)">${hat}</g>`, 2.2)),
};
