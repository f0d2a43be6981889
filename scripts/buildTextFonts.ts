import { create as parseFont, type Font } from 'fontkit';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { createRange } from '../src/engine/arrays';

const OUTPUT_DIRECTORY = 'src/assets/fonts';
const SOURCE_PATHS = {
  'Fredoka-SemiBold': 'fredoka/600SemiBold/Fredoka_600SemiBold.ttf',
  'Numpaw-Regular': 'andika/Andika_400Regular.ttf',
  'Numpaw-Bold': 'andika/Andika_700Bold.ttf',
};

const ASCENDER_UNITS = 2130;
const DESCENDER_UNITS = -430;

// Latin through Extended-A plus math signs. A nickname in another script uses the system font.
const CHARACTERS = `${String.fromCodePoint(...createRange(0x160, 0x20))}−–—‘’“”…•⅓⅔≠←→`;

/** The OFL reserves the name "Andika" for the unmodified font. The quoted name in the licence text is kept. */
function replaceReservedName(font: Buffer): Buffer {
  const renamed = font
    .toString('latin1')
    .replace(/(?<!"\0?)A(\0?)n\0?d\0?i\0?k\0?a/g, (_, padding: string) => [...'Numpaw'].join(padding));
  return Buffer.from(renamed, 'latin1');
}

/** Andika's lines are 1.61 em high, and iOS does not centre text in a smaller lineHeight. This makes them 1.25 em. */
function tightenLineMetrics(font: Buffer): void {
  const tableOffset = font.readUInt32BE(font.indexOf('hhea') + 8);
  font.writeInt16BE(ASCENDER_UNITS, tableOffset + 4);
  font.writeInt16BE(DESCENDER_UNITS, tableOffset + 6);
}

/** Writes each character's advance in ems, from which a question's size is chosen before layout. */
async function writeGlyphWidths(fontData: Buffer): Promise<void> {
  const font = parseFont(fontData) as Font;
  const entries = font.characterSet.map((codePoint) => [
    String.fromCodePoint(codePoint),
    Number((font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm).toFixed(3)),
  ]);
  await writeFile(
    `${OUTPUT_DIRECTORY}/mathGlyphWidths.json`,
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
}

async function buildFonts(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, sourcePath] of Object.entries(SOURCE_PATHS)) {
    const source = await readFile(`node_modules/@expo-google-fonts/${sourcePath}`);
    if (sourcePath.startsWith('andika/')) tightenLineMetrics(source);
    // Name records 0, 13 and 14 hold the copyright and licence, which the OFL requires in every copy.
    const subset = await subsetFont(replaceReservedName(source), CHARACTERS, {
      targetFormat: 'sfnt',
      preserveNameIds: [0, 13, 14],
    });
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.ttf`, subset);
    if (name === 'Numpaw-Bold') await writeGlyphWidths(subset);
  }
}

void buildFonts();
