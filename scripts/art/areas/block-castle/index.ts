import {
  createBackdrop,
  defineGradient,
  drawCloud,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';
import { castleDrawings } from './castle';
import { siteDrawings } from './site';
import { sunsetDrawings } from './sunset';

const backdrop = createBackdrop(`
  ${defineGradient('sky', '#56C5F5', '#A5E4FB', '#F0FBEF')}${defineGradient('grass', '#8FDC6E', '#4FB558')}${defineGradient('yard', '#EFCF96', '#DDB06C')}
  <rect width="480" height="560" fill="url(#sky)"/>
  <circle cx="392" cy="290" r="52" fill="#FFF6C2" opacity=".45"/><circle cx="392" cy="290" r="32" fill="#FFE873"/>
  ${drawCloud(104, 290, 0.9)}${drawCloud(350, 322, 0.7)}${drawCloud(20, 390, 0.8)}${drawCloud(456, 400, 0.7)}
  <path d="M-20 520L56 404l50 60l44-40l90 96l96-104l44 44l46-66l80 126z" fill="#A9CFEA"/>
  <path d="M56 404l20 24l-14-3l-8 9l-12-9zM426 394l19 30l-13-5l-9 9l-14-9z" fill="#fff"/>
  <path d="M0 500q70-40 150 0t180-4t150 0v80H0z" fill="#7CCB86"/>
  <path d="M0 548Q90 512 240 514T480 548V920H0z" fill="url(#grass)"/>
  ${drawScenery('evergreen-tree', 30, 548, 74)}${drawScenery('deciduous-tree', 70, 536, 48)}
  ${drawScenery('deciduous-tree', 452, 550, 76)}${drawScenery('evergreen-tree', 412, 536, 50)}
  <path d="M0 730q240-36 480 0V920H0z" fill="url(#yard)"/>
  ${drawRepeated(22, (index) => `<ellipse cx="${(index * 97) % 480}" cy="${760 + ((index * 53) % 150)}" rx="${9 + (index % 3) * 3}" ry="4" fill="#C99A57" opacity=".4"/>`)}
  ${drawScenery('tulip', 24, 660, 30)}${drawScenery('blossom', 458, 640, 28)}${drawScenery('wood', 28, 850, 44)}${drawScenery('rock', 454, 820, 40)}
`);

export const area: ArtArea = {
  drawings: { backdrop, ...castleDrawings, ...siteDrawings, ...sunsetDrawings },
  emoji: { hammer: '1f528', balloon: '1f388', horse: '1f40e', dragon: '1f409' },
};
