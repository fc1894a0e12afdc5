const SMALL_CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS_CARDINALS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SMALL_ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`.split(/\s+/);
const TENS_ORDINALS = ['twentieth', 'thirtieth'];

function joinWords(words: string[], wordCount = words.length): string {
  return `(?:${words.slice(0, wordCount).join('|')})\\b`;
}

export const CARDINAL_WORDS = [...SMALL_CARDINALS, ...TENS_CARDINALS];
export const CARDINAL_WORD = `(?:${joinWords(TENS_CARDINALS)}(?:[- ]${joinWords(SMALL_CARDINALS, 9)})?|${joinWords(SMALL_CARDINALS)})`;
export const CARDINAL = `(?:\\d{1,3}|${CARDINAL_WORD})`;
export const HOUR_WORD = joinWords(SMALL_CARDINALS, 12);
export const ORDINAL = `(?:\\d{1,2}(?:st|nd|rd|th)|(?:(?:twenty|thirty)[- ])?${joinWords(SMALL_ORDINALS)}|${joinWords(TENS_ORDINALS)})`;

function getWordValue(word: string): number {
  const tensIndex = Math.max(TENS_CARDINALS.indexOf(word), TENS_ORDINALS.indexOf(word));
  if (tensIndex >= 0) return (tensIndex + 2) * 10;
  return Math.max(SMALL_CARDINALS.indexOf(word), SMALL_ORDINALS.indexOf(word)) + 1;
}

/** Returns the value of "21", "21st", "twenty-one" or "twenty first". Other words count as 0. */
export function parseNumberPhrase(text: string): number {
  const digits = /\d+(?:\.\d+)?/.exec(text);
  if (digits) return Number(digits[0]);
  const words = text.toLowerCase().split(/[- ]/);
  return words.reduce((sum, word) => sum + getWordValue(word), 0);
}
