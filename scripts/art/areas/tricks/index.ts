import { PAD_COUNT, PAD_ROW_HEIGHT, getColumnX } from '../../../../src/games/tricks/hop/layout';
import { RAFT_HEIGHT, RAFT_WIDTH, getCellFrame } from '../../../../src/games/tricks/rafts/layout';
import {
  createBackdrop,
  createSvg,
  defineGradient,
  drawCloud,
  drawMirrored,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';

function drawLilyPad(x: number, y: number, radius: number, flatness = 0.45): string {
  return `<g transform="translate(${x} ${y}) scale(${radius / 20} ${(radius / 20) * flatness})">
    <circle cy="5" r="22" fill="#0E6F8F" opacity=".35"/>
    <path d="M0 2L13 15A20 20 0 1 0 3 19.8z" fill="#7BDB6A" stroke="#2B8A45" stroke-width="2"/>
    <path d="M0 0l-13-6M0 0l2-14M0 0l14-3M0 0l-10 10" stroke="#B5F29C" stroke-width="1.5"/></g>`;
}

function drawCattail(x: number, y: number, height: number, lean: number): string {
  return `<g transform="translate(${x} ${y}) rotate(${lean})">
    <path d="M0 0V${-height}M0 0q-4-${height / 2}-14-${height * 0.7}M0 0q4-${height / 3} 13-${height * 0.55}" fill="none" stroke="#2F7F55" stroke-width="3"/>
    <rect x="-4" y="${6 - height}" width="8" height="22" rx="4" fill="#8A4B2A"/></g>`;
}

const pond = `
  ${defineGradient('sky', '#2E2A78', '#5B43A8', '#B765B8', '#FF9E8F', '#FFDC9A')}${defineGradient('water', '#8FDDE0', '#36B2CE', '#1A86B0', '#145F8E')}
  <rect width="480" height="470" fill="url(#sky)"/>
  ${drawRepeated(46, (index) => `<circle cx="${(index * 131) % 480}" cy="${(index * index * 17) % 330}" r="${0.9 + (index % 3) * 0.5}" fill="#FFF6DD" opacity=".85"/>`)}
  <circle cx="350" cy="274" r="44" fill="#FFF6C2" opacity=".2"/><circle cx="350" cy="274" r="29" fill="#FFF3C4"/>
  <g fill="#F3DC9B"><circle cx="340" cy="266" r="6"/><circle cx="360" cy="283" r="4.5"/><circle cx="360" cy="262" r="3"/></g>
  ${drawCloud(120, 282, 0.9, 0.3)}${drawCloud(396, 304, 0.6, 0.35)}${drawCloud(10, 340, 0.8, 0.3)}
  <path d="M0 430q60-44 130-10t120 6t110-14t120 6v60H0z" fill="#B877B4"/>
  <path d="M0 446q90-26 190-4t290-8v40H0z" fill="#4C9A78"/>
  ${drawMirrored(240, `${drawScenery('deciduous-tree', 22, 460, 84)}${drawScenery('evergreen-tree', 70, 460, 46)}`)}
  <path d="M0 464q240-16 480 0V920H0z" fill="url(#water)"/>
  ${drawRepeated(30, (index) => `<path d="M${(index * 149) % 470} ${478 + ((index * 47) % 200)}h${14 + (index % 4) * 8}" stroke="#fff" stroke-width="2.5" opacity=".22"/>`)}
  ${drawMirrored(240, `${drawCattail(14, 560, 84, -4)}${drawCattail(38, 548, 66, 6)}${drawCattail(72, 492, 48, 5)}${drawCattail(88, 484, 36, 12)}${drawLilyPad(28, 630, 22)}${drawScenery('lotus', 28, 634, 30)}`)}`;

const dock = `
  <rect y="680" width="480" height="240" fill="#B67B48"/><rect y="677" width="480" height="6" fill="#DDA56B"/>
  ${drawRepeated(6, (row) => `<path d="M0 ${718 + row * 38}h480M${70 + ((row * 170) % 340)} ${718 + row * 38}v-34" stroke="#8F5A30" stroke-width="2"/>`)}`;

function drawRaftCell(cellIndex: number): string {
  const { x, y, width, height } = getCellFrame(cellIndex);
  return `<rect x="${x + 1.5}" y="${y + 1.5}" width="${width - 3}" height="${height - 3}" rx="9" fill="#FFF0CC" stroke="#8F5A30" stroke-width="1.5"/>
    <circle cx="${x + width / 2}" cy="${y + height / 2}" r="11" fill="#F2DBA8"/>`;
}

const raft = createSvg(
  RAFT_WIDTH,
  RAFT_HEIGHT,
  `${defineGradient('log', '#E0A566', '#A8693A')}
  ${drawRepeated(4, (row) => `<rect x="1" y="${1 + (row * (RAFT_HEIGHT - 2)) / 4}" width="${RAFT_WIDTH - 2}" height="${(RAFT_HEIGHT - 2) / 4}" rx="9" fill="url(#log)" stroke="#70421F" stroke-width="1.5"/>`)}
  ${drawRepeated(10, drawRaftCell)}`,
);

function createLantern(color: string, edgeColor: string): string {
  return createSvg(
    48,
    56,
    `<radialGradient id="glow"><stop offset=".4" stop-color="#FFF2A8"/><stop offset="1" stop-color="#FFF2A8" stop-opacity="0"/></radialGradient>
    <radialGradient id="paper"><stop stop-color="#FFFBE0"/><stop offset=".85" stop-color="${color}"/></radialGradient>
    <circle cx="24" cy="26" r="24" fill="url(#glow)"/>
    <g stroke="${edgeColor}" stroke-width="1.4"><path d="M24 0v53"/>
    <ellipse cx="24" cy="26" rx="15" ry="16" fill="url(#paper)"/><ellipse cx="24" cy="26" rx="7.5" ry="16" fill="none" opacity=".45"/>
    <path d="M18 8h12v3H18zM18 41h12v3H18zM22.5 49h3v5h-3z" fill="${edgeColor}"/></g>`,
  );
}

export const area: ArtArea = {
  drawings: {
    backdrop: createBackdrop(pond + dock),
    padRow: createSvg(
      360,
      PAD_ROW_HEIGHT,
      drawRepeated(PAD_COUNT, (column) => drawLilyPad(getColumnX(column), PAD_ROW_HEIGHT / 2, 12, 0.8)),
    ),
    lilyPad: createSvg(68, 36, drawLilyPad(34, 16, 30)),
    raft,
    redLantern: createLantern('#FF6B6B', '#A32638'),
    goldLantern: createLantern('#FFC21F', '#9A5B00'),
    tealLantern: createLantern('#2FD6C3', '#0B6F6B'),
  },
  emoji: {
    frog: '1f438',
    ladybug: '1f41e',
    fish: '1f420',
    kangaroo: '1f998',
    rabbit: '1f407',
    crab: '1f980',
    octopus: '1f419',
    cherries: '1f352',
  },
};
