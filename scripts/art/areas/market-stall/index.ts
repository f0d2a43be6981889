import { createBackdrop, createSvg, defineGradient, drawCloud, drawRepeated, type ArtArea } from '../../svg';
import { customerDrawings } from './customers';

// Pale and plain, so that the customers, products and money stand out.
const backdrop = createBackdrop(`
  ${defineGradient('sky', '#6CC8F4', '#A9E2FB', '#EAF9FF')}${defineGradient('till', '#1F8A8A', '#125C63')}
  <rect width="480" height="560" fill="url(#sky)"/>${drawCloud(130, 362, 0.7, 0.7)}${drawCloud(420, 340, 0.6, 0.7)}
  <path d="M0 450q90-56 200-14t280-16v200H0z" fill="#CDEFD2"/>
  <path d="M0 480q240-40 480-14v280H0z" fill="#B4E5B4"/><path d="M480 468q-130 10-250 150v130h250z" fill="#F7EBCF"/>
  <rect y="730" width="480" height="190" fill="url(#till)"/>
`);

const awning = createSvg(
  576,
  240,
  drawRepeated(
    16,
    (index) =>
      `<path d="M${index * 36} 0h36v218a18 18 0 0 1-36 0z" fill="${index % 2 === 0 ? '#FFF8EC' : '#F0564F'}"/>`,
  ) + '<rect y="206" width="576" height="8" fill="#7A1F1A" opacity=".14"/>',
  2,
);

const lantern = createSvg(
  36,
  46,
  `${defineGradient('paper', '#FFF3A0', '#FF9F2E')}<circle cx="18" cy="26" r="18" fill="#FFF3A0" opacity=".5"/>
  <g stroke="#B85C00" stroke-width="1.4"><path d="M18 0v12"/><ellipse cx="18" cy="26" rx="14" ry="13" fill="url(#paper)"/>
  <ellipse cx="18" cy="26" rx="6.5" ry="13" fill="none" opacity=".5"/><path d="M12 11h12v4H12zM12 37h12v4H12z" fill="#E8483F"/></g>`,
);

const shelf = createSvg(
  206,
  54,
  `<rect x="4" y="6" width="198" height="47" fill="#F0564F" stroke="#9E2A25" stroke-width="2"/>
  ${drawRepeated(8, (index) => `<rect x="${12 + index * 24}" y="7" width="12" height="45" fill="#fff" opacity=".22"/>`)}
  <path d="M5 22h196M5 42h196" stroke="#fff" stroke-width="10" stroke-linecap="butt" opacity=".22"/>
  <rect x="1" y="1" width="204" height="9" rx="4" fill="#F3C98B" stroke="#8A5426" stroke-width="2"/>`,
  2,
);

const counter = createSvg(
  540,
  160,
  `${defineGradient('wood', '#7A4622', '#9A6033')}<rect width="540" height="150" fill="url(#wood)"/>
  ${drawRepeated(11, (index) => `<path d="M${20 + index * 50} 0L${-70 + index * 68} 150" stroke="#5C3216" stroke-width="2" opacity=".6"/>`)}
  ${drawRepeated(10, (index) => `<path transform="translate(${45 + index * 50} 0) skewX(${(index - 4.5) * 6.5})" d="M-8 ${12 + ((index * 37) % 60)}q5 24 0 52M9 ${20 + ((index * 53) % 70)}q-4 18 0 38" fill="none" stroke="#C58A52" stroke-width="1.5" opacity=".35"/>`)}
  <rect width="540" height="6" fill="#D9A15F"/><rect y="6" width="540" height="3" fill="#4A2710" opacity=".4"/>
  <rect y="148" width="540" height="12" fill="#D9A15F"/><rect y="148" width="540" height="3" fill="#F7D29C"/><rect y="158" width="540" height="2" fill="#5C3216"/>`,
  1,
);

const register = createSvg(
  90,
  128,
  `${defineGradient('brass', '#FFE680', '#E0A420')}<g stroke="#7A4E00" stroke-width="2">
  <path d="M10 40h70l8 30v56H2V70z" fill="url(#brass)"/><rect x="2" y="1" width="86" height="46" rx="12" fill="url(#brass)"/>
  <rect x="7" y="5" width="76" height="38" rx="8" fill="#173B3A"/>
  ${drawRepeated(5, (index) => `<circle cx="${17 + index * 14}" cy="57" r="4.5" fill="#fff" stroke-width="1.5"/>`)}
  <rect x="6" y="72" width="78" height="51" rx="16" fill="#C96F00"/><rect x="6" y="67" width="78" height="50" rx="16" fill="#FF9800"/></g>`,
  2,
);

export const area: ArtArea = {
  drawings: { backdrop, awning, lantern, shelf, counter, register, ...customerDrawings },
  emoji: {
    banana: '1f34c',
    pear: '1f350',
    carrot: '1f955',
    pineapple: '1f34d',
    watermelon: '1f349',
    cupcake: '1f9c1',
    teapot: '1fad6',
    hat: '1f452',
    plant: '1fab4',
    scarf: '1f9e3',
  },
};
