import { createSvg, drawRepeated } from '../../svg';

const STONE = 'fill="#F6E9D4" stroke="#A88B68" stroke-width="1.5"';

function drawBricks(x: number, y: number, width: number, height: number): string {
  const rowCount = Math.floor(height / 13);
  return drawRepeated(
    rowCount,
    (row) =>
      `<rect x="${x + 3 + ((row * 17) % (width - 16))}" y="${y + 5 + row * 13}" width="10" height="4.5" rx="2" fill="#E0C9A6"/>`,
  );
}

function drawWindow(x: number, y: number): string {
  return `<path d="M${x - 4.5} ${y + 13}v-8a4.5 4.5 0 0 1 9 0v8z" fill="#FFD54A" stroke="#7A5B3A" stroke-width="1.5"/>`;
}

function drawBattlement(width: number, height: number): string {
  const merlonCount = Math.round(width / 16);
  const pitch = (width - 12) / (merlonCount - 1);
  return `${drawRepeated(merlonCount, (index) => `<rect x="${1 + index * pitch}" y="1" width="10" height="12" rx="2" ${STONE}/>`)}
    <rect x="1" y="9" width="${width - 2}" height="${height - 10}" rx="2" ${STONE}/>${drawBricks(1, 10, width, height - 10)}`;
}

function drawTower(roofColor: string, roofShade: string): string {
  return createSvg(
    44,
    120,
    `<path d="M22 16V2" stroke="#7A5B3A" stroke-width="1.5"/><path d="M22 2l15 4l-15 5z" fill="#FFD54A" stroke="#C98A00"/>
    <rect x="6" y="46" width="32" height="73" rx="2" ${STONE}/><rect x="30" y="47" width="7" height="71" fill="#A88B68" opacity=".2"/>
    ${drawBricks(6, 76, 32, 42)}${drawWindow(22, 57)}
    <path d="M22 13Q16 34 1 47q21 7 42 0Q28 34 22 13z" fill="${roofColor}" stroke="${roofShade}" stroke-width="1.5"/>
    <path d="M22 13q1 22 8 37l13-3Q28 34 22 13z" fill="${roofShade}" opacity=".45"/>`,
    3.5,
  );
}

export const castleDrawings = {
  wall: createSvg(60, 44, drawBattlement(60, 44), 3.5),
  gate: createSvg(
    64,
    58,
    `${drawBattlement(64, 58)}<path d="M17 57V38a15 15 0 0 1 30 0v19z" fill="#A9663A" stroke="#6B3F22" stroke-width="2"/>
    <path d="M32 24v33M24 27v30M40 27v30" stroke="#6B3F22"/><circle cx="28.5" cy="44" r="1.6" fill="#FFD54A"/><circle cx="35.5" cy="44" r="1.6" fill="#FFD54A"/>`,
    3.5,
  ),
  keep: createSvg(
    84,
    90,
    drawBattlement(84, 90) + drawWindow(22, 15) + drawWindow(42, 15) + drawWindow(62, 15),
    3.5,
  ),
  redTower: drawTower('#FF6B6B', '#C23B4B'),
  blueTower: drawTower('#4FC3F7', '#1B7FB8'),
  purpleTower: drawTower('#B58CFF', '#7249C9'),
};
