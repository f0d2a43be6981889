import {
  createBackdrop,
  defineGradient,
  drawCloud,
  drawMirrored,
  drawRepeated,
  drawScenery,
  type ArtArea,
} from '../../svg';
import { duckDrawings } from './ducks';
import { vesselDrawings } from './vessels';

const FLAG_COLORS = ['#FF5468', '#FFD54A', '#2F74EE', '#B65CF0'];

function drawLilyPad(x: number, y: number, scale: number): string {
  return `<path transform="translate(${x} ${y}) scale(${scale})" d="M0 0L19-5A21 11 0 1 0 20 4z" fill="#58C26B" stroke="#2E8F4E" stroke-width="1.5"/>`;
}

function drawCattails(x: number, y: number): string {
  return drawRepeated(
    3,
    (index) => `<g transform="translate(${x + index * 7} ${y}) rotate(${index * 13 - 13})">
      <path d="M0 0V-54M0 0q2-20 10-32" fill="none" stroke="#2E8F4E" stroke-width="2.6"/><path d="M0-34V-47" stroke="#8A5426" stroke-width="7"/></g>`,
  );
}

/** Hangs from a pole at x = 66 to the middle of the backdrop. */
const bunting = `<path d="M66 440V376" stroke="#8A5426" stroke-width="4"/><path d="M66 378q87 32 174 0" fill="none" stroke="#fff" stroke-width="1.6"/>
  ${drawRepeated(9, (index) => {
    const fraction = (index + 0.5) / 9;
    return `<path d="M${59 + fraction * 174} ${378 + 64 * fraction * (1 - fraction)}h14l-7 14z" fill="${FLAG_COLORS[index % FLAG_COLORS.length]}"/>`;
  })}`;

// The far shore is at y = 484 and the near one at y = 724, as getRiverLayout expects.
const backdrop = createBackdrop(`
  ${defineGradient('afternoon', '#6CCBF8', '#A5E3FB', '#FFE3C4')}${defineGradient('river', '#9BE8F2', '#4CC4EA', '#2FA6DE')}${defineGradient('grass', '#8FDB6A', '#4FB356')}
  <rect width="480" height="400" fill="url(#afternoon)"/>
  ${drawCloud(300, 268, 0.55)}${drawCloud(30, 230, 0.8)}${drawCloud(440, 200, 0.9)}${drawCloud(170, 170, 0.7)}
  <path d="M0 344q60-40 130-12t150-6t200 4v80H0z" fill="#B2E3A4"/>
  <rect y="470" width="480" height="280" fill="url(#river)"/>
  <path d="M0 440H480v52q-110-12-240-8T0 494z" fill="#FBE6B4" stroke="#fff" stroke-width="3"/><path d="M0 372q240-22 480 0V480q-110-12-240-8T0 482z" fill="#7FD36B"/>
  ${drawScenery('ferris-wheel', 122, 378, 128)}${drawScenery('circus-tent', 240, 384, 124)}${drawScenery('castle', 356, 376, 98)}${drawScenery('kite', 398, 276, 28)}
  ${drawMirrored(240, `${drawScenery('deciduous-tree', 24, 420, 84)}${drawScenery('tulip', 34, 466, 22)}`)}
  <ellipse cx="240" cy="434" rx="172" ry="32" fill="#7B5BE0" stroke="#fff" stroke-width="3"/><ellipse cx="240" cy="434" rx="112" ry="19" fill="#A56BEA"/><ellipse cx="240" cy="434" rx="52" ry="8" fill="#F58AD0"/>
  ${drawMirrored(240, bunting)}
  <path d="M220 464h40l8 28h-56z" fill="#E2AC69" stroke="#8A5426" stroke-width="2"/><path d="M218 473h44M215 482h50" stroke="#A86F35" stroke-width="1.5"/>
  ${drawRepeated(20, (index) => `<path d="M${(index * 149) % 470} ${510 + ((index * 83) % 190)}q8 5 16 0q8 5 16 0" fill="none" stroke="#fff" stroke-width="2" opacity=".4"/>`)}
  <g opacity=".4">${drawScenery('tropical-fish', 200, 668, 30)}${drawScenery('fish', 290, 650, 26)}</g>
  ${drawLilyPad(92, 676, 1.1)}${drawLilyPad(392, 690, 1.1)}${drawLilyPad(24, 570, 1)}${drawLilyPad(456, 590, 1)}${drawScenery('frog', 92, 678, 28)}${drawScenery('lotus', 390, 692, 28)}
  <path d="M-4 708q110 18 244 16t244-16V924H-4z" fill="#FBE6B4" stroke="#fff" stroke-width="4"/><path d="M0 724q110 18 240 16t240-16V920H0z" fill="url(#grass)"/>
  ${drawRepeated(18, (index) => `<path d="M${(index * 131) % 480} ${764 + ((index * 67) % 130)}l-3-7m6 7v-9m3 9l3-7" stroke="#3E9E45" stroke-width="1.8" opacity=".5"/>`)}
  ${drawMirrored(240, `${drawCattails(44, 736)}${drawCattails(10, 728)}`)}
  ${drawScenery('sunflower', 390, 848, 44)}${drawScenery('turtle', 366, 866, 42)}${drawScenery('mushroom', 28, 850, 28)}
`);

export const area: ArtArea = { drawings: { backdrop, ...duckDrawings, ...vesselDrawings } };
