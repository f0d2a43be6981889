import { mapDrawings } from '../../shapes';
import { createSvg, type ArtArea } from '../../svg';
import { drawRoom } from './room';
import { PLAIN_WALLPAPER, WALLPAPERS } from './wallpapers';

export const area: ArtArea = {
  drawings: mapDrawings({ plain: PLAIN_WALLPAPER, ...WALLPAPERS }, (wallpaper) =>
    createSvg(540, 420, `<g transform="translate(90 150)">${drawRoom(wallpaper)}</g>`, 1.7),
  ),
};
