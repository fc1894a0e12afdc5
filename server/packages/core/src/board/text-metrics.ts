// Layout must agree on every device and on the server, so text is estimated and never measured.
// The widths are in em, rounded up from the Outfit typeface.
const NARROW_CHARACTERS = new Set(" .,:;'’!|()iIjl");
const SEMI_NARROW_CHARACTERS = new Set('frt1-/');
const WIDE_CHARACTERS = new Set('mwMW@%…—');
const FIRST_FULL_WIDTH_CHARACTER = '\u2190';

function getCharacterWidth(character: string): number {
  if (NARROW_CHARACTERS.has(character)) return 0.3;
  if (SEMI_NARROW_CHARACTERS.has(character)) return 0.45;
  if (WIDE_CHARACTERS.has(character)) return 0.95;
  if (character >= FIRST_FULL_WIDTH_CHARACTER) return 1.2;
  return character >= 'a' && character <= 'z' ? 0.58 : 0.72;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width * fontSize;
}

function countParagraphLines(paragraph: string, fontSize: number, maxWidth: number): number {
  const spaceWidth = estimateTextWidth(' ', fontSize);
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    const breakCount = Math.max(0, Math.ceil(wordWidth / maxWidth) - 1);
    lineCount += breakCount;
    lineWidth += wordWidth - breakCount * maxWidth + spaceWidth;
  }
  return lineCount;
}

/** Returns the number of lines, at least 1, that `text` takes when it wraps at `maxWidth`. */
export function estimateLineCount(text: string, fontSize: number, maxWidth: number): number {
  // The tolerance keeps text on one line when `maxWidth` is its own estimated width.
  const tolerantWidth = maxWidth + 0.01;
  return text
    .split('\n')
    .reduce((sum, paragraph) => sum + countParagraphLines(paragraph, fontSize, tolerantWidth), 0);
}
