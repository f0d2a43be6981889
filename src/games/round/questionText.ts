import glyphWidths from '../../assets/fonts/mathGlyphWidths.json';
import { sumValues } from '../../engine/arrays';

export const LINE_HEIGHT_RATIO = 1.25;

/** The card's 272 units beside the speaker button, less a margin for kerning and rounding. */
const TEXT_WIDTH = 264;
const VERTICAL_PADDING = 6;
const FONT_SIZES = [30, 26, 23, 20, 18, 17, 16];
const MIN_FONT_SIZE = 15;
const GLYPH_WIDTHS_EM: Record<string, number> = glyphWidths;

/** Replaces the spaces around operators with non-breaking ones, which keeps an equation on one line. */
export function joinEquations(text: string): string {
  return text.replace(/ ([+−×=<>]) /g, '\u00A0$1\u00A0');
}

function measureWidth(text: string, fontSize: number): number {
  return fontSize * sumValues([...text].map((character) => GLYPH_WIDTHS_EM[character] ?? 1));
}

/** Returns the lines of `paragraph` after wrapping at spaces. A word wider than the card stays whole. */
function wrapParagraph(paragraph: string, fontSize: number): string[] {
  const lines: string[] = [];
  for (const word of paragraph.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && measureWidth(extendedLine, fontSize) <= TEXT_WIDTH)
      lines[lines.length - 1] = extendedLine;
    else lines.push(word);
  }
  return lines;
}

export function doesQuestionFit(text: string, fontSize: number, cardHeight: number): boolean {
  const lines = joinEquations(text)
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, fontSize));
  return (
    lines.length * fontSize * LINE_HEIGHT_RATIO <= cardHeight - VERTICAL_PADDING &&
    lines.every((line) => measureWidth(line, fontSize) <= TEXT_WIDTH)
  );
}

/** Returns the largest size that fits a card of `cardHeight`, preferring one at which no written line wraps. */
export function selectFontSize(text: string, cardHeight: number): number {
  const fittingSizes = FONT_SIZES.filter((fontSize) => doesQuestionFit(text, fontSize, cardHeight));
  const paragraphs = text.split('\n');
  const keepsLineBreaks = (fontSize: number): boolean =>
    paragraphs.length > 1 && paragraphs.every((paragraph) => measureWidth(paragraph, fontSize) <= TEXT_WIDTH);
  return fittingSizes.find(keepsLineBreaks) ?? fittingSizes[0] ?? MIN_FONT_SIZE;
}
