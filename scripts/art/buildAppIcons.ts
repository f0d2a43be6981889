import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { drawPet, drawPetHead } from './areas/pets/rig';
import { createSvg, defineGradient, drawRepeated } from './svg';

const OUTPUT_DIRECTORY = 'src/assets/app';

const background = `${defineGradient('sky', '#3FDCEF', '#00A5C0')}<rect width="256" height="256" fill="url(#sky)"/>
  ${drawRepeated(12, (index) => `<path d="M128 140L108-80h40z" fill="#fff" opacity=".12" transform="rotate(${index * 30} 128 140)"/>`)}`;

const pawPrint = `<g fill="#FFD54A" stroke="#7A3E00" stroke-width="3">
    <path d="M0-12c13 0 25 16 25 26c0 15-16 11-25 11s-25 4-25-11c0-10 12-26 25-26z"/>
    <ellipse cx="-27" cy="-13" rx="7.5" ry="9.5" transform="rotate(-25 -27 -13)"/><ellipse cx="-10" cy="-27" rx="8" ry="10"/>
    <ellipse cx="10" cy="-27" rx="8" ry="10"/><ellipse cx="27" cy="-13" rx="7.5" ry="9.5" transform="rotate(25 27 -13)"/>
  </g><path d="M-9 8h18M0-1v18" stroke="#7A3E00" stroke-width="6"/>`;

const logo = `<g transform="translate(-22 -12) scale(1.42)">${drawPetHead('fox', 'idle')}</g>
  <g transform="translate(192 198) rotate(14) scale(1.12)">${pawPrint}</g>`;

async function writeIcon(fileName: string, body: string, isOpaque = false): Promise<void> {
  const image = sharp(Buffer.from(createSvg(256, 256, body, 4)));
  await (isOpaque ? image.removeAlpha() : image).png().toFile(`${OUTPUT_DIRECTORY}/${fileName}`);
}

async function buildAppIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // The App Store rejects an icon with an alpha channel.
  await writeIcon('icon.png', background + logo, true);
  // Android masks an adaptive icon to its central 61%.
  await writeIcon('adaptive-icon.png', `<g transform="translate(60 58) scale(.52)">${logo}</g>`);
  await writeIcon(
    'splash.png',
    `<g transform="translate(52 28) scale(.74)">${drawPet('fox', 'cheering')}</g>`,
  );
}

void buildAppIcons();
