import type { Page } from '@playwright/test';
import { rmSync } from 'node:fs';
import sharp from 'sharp';

export const VIEWPORTS = {
  small: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tablet: { width: 768, height: 1024 },
};

const COLUMN_COUNT = 5;
const SHOTS_PER_SHEET = 10;

/** Saves screenshots under screenshots/`name`/, and contact sheets as screenshots/`name`-1.png and so on. */
export function createContactSheet(page: Page, name: string) {
  const images: Buffer[] = [];
  rmSync(`screenshots/${name}`, { recursive: true, force: true });
  return {
    addScreenshot: async (title: string) => {
      const path = `screenshots/${name}/${String(images.length + 1).padStart(2, '0')}-${title}.png`;
      await page.evaluate(() =>
        Promise.allSettled(
          [...document.images]
            .filter((image) => image.checkVisibility() && image.loading !== 'lazy')
            .map((image) => image.decode()),
        ),
      );
      images.push(await page.screenshot({ path, animations: 'disabled' }));
    },
    writeSheets: async () => {
      for (let start = 0; start < images.length; start += SHOTS_PER_SHEET) {
        const tiles = images.slice(start, start + SHOTS_PER_SHEET);
        const sheet =
          tiles.length > 1
            ? sharp(tiles, { join: { across: Math.min(COLUMN_COUNT, tiles.length), shim: 8 } })
            : sharp(tiles[0]);
        await sheet.toFile(`screenshots/${name}-${start / SHOTS_PER_SHEET + 1}.png`);
      }
    },
  };
}
