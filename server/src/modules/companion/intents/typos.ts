type Typo = 'transposition' | 'omission' | 'insertion' | 'substitution';

const COMMAND_WORDS = `remind reminder remember reschedule postpone delete rename finished complete
  cancel move mark what whats when show find`.split(/\s+/);
// A shorter word with a letter missing is usually another word.
const MIN_OMISSION_LENGTH = 6;

/** Returns the one edit that makes `typedWord` of `expectedWord`, or undefined when there is none. */
export function findTypo(typedWord: string, expectedWord: string): Typo | undefined {
  if (typedWord === expectedWord) return undefined;
  let index = 0;
  while (typedWord[index] === expectedWord[index]) index += 1;
  const [typed, expected] = [typedWord.slice(index), expectedWord.slice(index)];
  if (typed === expected.slice(1)) return 'omission';
  if (typed.slice(1) === expected) return 'insertion';
  if (typed.slice(1) === expected.slice(1)) return 'substitution';
  const transposed = expected.charAt(1) + expected.charAt(0) + expected.slice(2);
  return typed === transposed ? 'transposition' : undefined;
}

/** Corrects a first word such as "mvoe" or "remeber". A changed letter is left alone: "love" is not "move". */
export function correctCommandWord(text: string): string {
  return text.replace(/^(?!compete\b)[a-z]+/i, (word) => {
    const commandWord = COMMAND_WORDS.find((candidate) => {
      const typo = findTypo(word.toLowerCase(), candidate);
      return (
        typo === 'transposition' || (typo === 'omission' && candidate.length >= MIN_OMISSION_LENGTH)
      );
    });
    return commandWord ?? word;
  });
}
