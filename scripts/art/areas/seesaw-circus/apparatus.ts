import { createSvg, defineGradient, drawMirrored, drawRepeated } from '../../svg';

const GOLD = defineGradient('gold', '#FFE873', '#FFB300');
const GOLD_FILL = 'fill="url(#gold)" stroke="#A86A00" stroke-width="1.5"';

export function drawStar(x: number, y: number, radius: number, color: string): string {
  const points = drawRepeated(10, (index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.48;
    return `${x + distance * Math.sin((index * Math.PI) / 5)},${y - distance * Math.cos((index * Math.PI) / 5)} `;
  });
  return `<polygon points="${points}" fill="${color}"/>`;
}

function drawDrum(color: string, shade: string): string {
  const drawRim = (y: number): string =>
    `<rect x="1" y="${y}" width="122" height="8" rx="4" fill="${color}" stroke="${shade}" stroke-width="1.5"/>
    ${drawRepeated(7, (index) => `<circle cx="${14 + index * 16}" cy="${y + 4}" r="1.8" fill="#FFE873"/>`)}`;
  return createSvg(
    124,
    72,
    `<path d="M6 6Q-3 36 6 66H118Q127 36 118 6z" fill="#FFFBF0" stroke="${shade}" stroke-width="1.5"/>
    ${drawMirrored(62, `<path d="M6 6Q-3 36 6 66h5Q2 36 11 6z" fill="${color}" opacity=".45"/>`)}${drawRim(1)}${drawRim(63)}`,
  );
}

export const apparatusDrawings = {
  plank: createSvg(
    256,
    22,
    `${GOLD}<clipPath id="plank"><rect x="1" y="3" width="254" height="16" rx="8"/></clipPath>
    <g clip-path="url(#plank)"><rect width="256" height="22" fill="#FFF8EA"/>${drawRepeated(9, (index) => `<path d="M${index * 30} 22l10-22h15l-10 22z" fill="#F0475B"/>`)}<rect y="14" width="256" height="8" fill="#5A1020" opacity=".18"/></g>
    <rect x="1" y="3" width="254" height="16" rx="8" fill="none" stroke="#8F1D31" stroke-width="2"/><circle cx="128" cy="11" r="10" ${GOLD_FILL}/><circle cx="128" cy="11" r="4" fill="#5A3410"/>`,
  ),
  seat: createSvg(
    128,
    32,
    `${GOLD}<path d="M48 8h32L69 26H59z" ${GOLD_FILL}/><rect x="1" y="1" width="126" height="9" rx="4.5" ${GOLD_FILL}/><circle cx="64" cy="24" r="6" ${GOLD_FILL}/>`,
  ),
  stand: createSvg(
    92,
    82,
    `${GOLD}${defineGradient('teal', '#3FDCE8', '#0C9DB8')}<ellipse cx="46" cy="75" rx="46" ry="7" fill="#7A3E12" opacity=".3"/>
    <path d="M39 8q7-10 14 0L82 70H10z" fill="url(#teal)" stroke="#086A80" stroke-width="2"/>${drawStar(44, 48, 14, '#FFF3B0')}<rect x="5" y="66" width="82" height="10" rx="5" ${GOLD_FILL}/>`,
  ),
  pin: createSvg(
    52,
    52,
    `<g fill="none"><g stroke="#46536B" stroke-width="9"><path d="M10 10L28 28"/><circle cx="36" cy="36" r="10"/></g><g stroke="#EEF3FA" stroke-width="5.5"><path d="M10 10L28 28"/><circle cx="36" cy="36" r="10"/></g></g>`,
  ),
  hoop: createSvg(
    84,
    104,
    `${GOLD}<rect x="38" y="78" width="8" height="26" ${GOLD_FILL}/><circle cx="42" cy="42" r="40.5" ${GOLD_FILL}/><circle cx="42" cy="42" r="31" fill="#FFFBF0" stroke="#A86A00" stroke-width="1.5"/>
    ${drawRepeated(12, (index) => `<circle cx="42" cy="6.2" r="2.6" fill="${index % 2 ? '#fff' : '#F0475B'}" transform="rotate(${index * 30} 42 42)"/>`)}`,
  ),
  ball: createSvg(
    76,
    76,
    `${drawRepeated(8, (index) => `<path d="M38 38V2a36 36 0 0 1 25.5 10.5z" fill="${['#F0475B', '#FFC93C', '#22B8E0', '#43CF8E'][index % 4]}" transform="rotate(${index * 45} 38 38)"/>`)}
    <circle cx="38" cy="38" r="36" fill="none" stroke="#5B2A6E" stroke-width="2"/><circle cx="38" cy="38" r="27.5" fill="#FFFBF0"/><path d="M11 22q6-10 16-14" fill="none" stroke="#fff" stroke-width="3.5" opacity=".7"/>`,
  ),
  redDrum: drawDrum('#F0475B', '#8F1D31'),
  blueDrum: drawDrum('#22B8E0', '#086A80'),
  block: createSvg(
    64,
    64,
    `<rect x="2" y="2" width="60" height="60" rx="10" fill="#43CF8E" stroke="#12724A" stroke-width="4"/><rect x="11" y="11" width="42" height="42" rx="6" fill="#7BE8B4"/>${drawStar(32, 33, 16, '#FFFBF0')}`,
  ),
  gramWeight: createSvg(
    76,
    76,
    `${GOLD}<rect x="33" y="8" width="10" height="10" ${GOLD_FILL}/><rect x="26" y="1" width="24" height="9" rx="4.5" ${GOLD_FILL}/><rect x="7" y="14" width="62" height="61" rx="10" ${GOLD_FILL}/><path d="M12 24v38" stroke="#fff" stroke-width="3" opacity=".6"/>`,
  ),
  kilogramWeight: createSvg(
    76,
    76,
    `${defineGradient('iron', '#56657F', '#2A3348')}<ellipse cx="38" cy="13" rx="13" ry="10" fill="none" stroke="#A9B7CE" stroke-width="5"/>
    <path d="M17 14h42q6 0 7 6l8 48q1 7-6 7H8q-7 0-6-7l8-48q1-6 7-6z" fill="url(#iron)" stroke="#C9D4E6" stroke-width="2"/>`,
  ),
};
