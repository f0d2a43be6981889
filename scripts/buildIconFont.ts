import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';

const IONICONS_DIRECTORY = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT_DIRECTORY = 'src/assets/fonts';

/** Returns every quoted lower-case word in src/, a superset of the icon names in use. */
function listQuotedWords(): Set<string> {
  const sourcePaths = readdirSync('src', { recursive: true, encoding: 'utf8' }).filter((path) =>
    /\.tsx?$/.test(path),
  );
  return new Set(
    sourcePaths.flatMap(
      (path) => readFileSync(`src/${path}`, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    ),
  );
}

/** The whole Ionicons font is 390 KB, of which the app draws a few dozen glyphs. */
async function buildIconFont(): Promise<void> {
  const allGlyphs: Record<string, number> = JSON.parse(
    readFileSync(`${IONICONS_DIRECTORY}/glyphmaps/Ionicons.json`, 'utf8'),
  );
  const quotedWords = listQuotedWords();
  const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => quotedWords.has(name)));
  const font = readFileSync(`${IONICONS_DIRECTORY}/Fonts/Ionicons.ttf`);
  const subset = await subsetFont(font, String.fromCodePoint(...Object.values(glyphs)), {
    targetFormat: 'sfnt',
  });
  writeFileSync(`${OUTPUT_DIRECTORY}/IoniconsSubset.ttf`, subset);
  writeFileSync(`${OUTPUT_DIRECTORY}/iconGlyphs.json`, `${JSON.stringify(glyphs, null, 2)}\n`);
}

void buildIconFont();
