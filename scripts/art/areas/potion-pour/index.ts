import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';
import { drawSparkle, propDrawings } from './props';

const WINDOW_OUTLINE = 'M327 640V512a42 42 0 0 1 84 0v128z';

const GLOW_GRADIENT =
  '<radialGradient id="glow"><stop stop-color="#FFD98A" stop-opacity=".5"/><stop offset="1" stop-color="#FFD98A" stop-opacity="0"/></radialGradient>';

function drawBrick(index: number): string {
  const row = Math.floor(index / 8);
  const x = (index % 8) * 68 - (row % 2) * 34;
  return `<rect x="${x}" y="${row * 36}" width="63" height="31" rx="7" fill="#fff" opacity="${0.03 + ((index * 7) % 5) * 0.012}"/>`;
}

function drawLedge(x: number, y: number, width: number): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="9" rx="3" fill="#B9772F"/>`;
}

const backdrop = createBackdrop(`
  ${defineGradient('wall', '#2B1F5E', '#4B3696', '#7A54B8')}${defineGradient('night', '#101A4A', '#3B62C4')}${defineGradient('wood', '#A5652C', '#6B3A16')}
  ${GLOW_GRADIENT}
  <rect width="480" height="730" fill="url(#wall)"/>${drawRepeated(160, drawBrick)}
  <circle cx="364" cy="650" r="150" fill="url(#glow)"/>
  ${drawRepeated(22, (index) => drawSparkle((index * 113 + 20) % 480, 250 + ((index * 79) % 440), 3 + (index % 3), '#FFE9A866'))}
  <path d="${WINDOW_OUTLINE}" fill="url(#night)" stroke="#B9A3E8" stroke-width="7"/>
  <path d="M378 498a17 17 0 1 0 10 28a15 15 0 0 1-10-28" fill="#FFF0A8"/>
  ${drawRepeated(6, (index) => drawSparkle(341 + ((index * 29) % 60), 530 + index * 15, 3))}
  ${drawLedge(318, 638, 102)}
  ${drawLedge(-6, 540, 60)}${drawScenery('potted-plant', 26, 541, 48)}${drawLedge(428, 570, 60)}${drawScenery('books', 454, 571, 42)}
  <rect y="712" width="480" height="28" fill="#E3A65B"/><rect y="738" width="480" height="182" fill="url(#wood)"/>
  <path d="M0 739h480" stroke="#5A2F10" stroke-width="3"/><path d="M20 720h90M170 730h120M330 719h110" stroke="#C9853F" stroke-width="2"/>
  ${drawRepeated(8, (index) => `<path d="M${30 + index * 60} 741v180" stroke="#5A2F10" stroke-width="2" opacity=".45"/>`)}
  ${drawScenery('crystal-ball', 28, 728, 50)}${drawScenery('candle', 452, 728, 50)}
`);

const ledges = createSvg(
  360,
  100,
  `${GLOW_GRADIENT}<circle cx="34" cy="32" r="32" fill="url(#glow)"/>
  ${drawLedge(8, 58, 84)}${drawScenery('candle', 34, 59, 44)}${drawScenery('scroll', 68, 59, 28)}
  ${drawLedge(280, 88, 74)}${drawScenery('owl', 322, 89, 60)}`,
  2,
);

export const area: ArtArea = { drawings: { backdrop, ledges, ...propDrawings } };
