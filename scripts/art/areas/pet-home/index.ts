import { drawShape, drawStar, drawStroke } from '../../shapes';
import { createSvg, drawRepeated, type ArtArea } from '../../svg';
import { FIXTURES } from './fixtures';

const blanket = drawShape(
  'M8 44C6 14 24 4 42 6Q75 18 108 6C126 4 144 14 142 44z',
  '#7F9CFF',
  drawStroke('M14 14Q28 4 42 8Q75 20 108 8Q122 4 136 14', '#fff', 11) +
    drawRepeated(5, (index) => drawStar(27 + index * 24, 28 + (index % 2) * 4, 4.5)),
  1.6,
);

const basket = drawShape(
  'M3 36Q75 50 147 36Q148 66 118 67H32Q2 66 3 36z',
  '#E0A865',
  drawRepeated(14, (index) => drawStroke(`M${10 + index * 10} 36v34`, '#C08544', 1.6)) +
    drawStroke('M3 39Q75 53 147 39', '#F5CC94', 8),
  1.6,
);

export const area: ArtArea = {
  drawings: {
    napBasket: createSvg(150, 70, blanket + basket),
    fixtures: createSvg(360, 80, `<g transform="translate(0 -58)">${FIXTURES}</g>`),
  },
  emoji: { heart: '1f496' },
};
