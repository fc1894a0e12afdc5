import type { Refiner } from 'chrono-node/en';

const VERB_NEEDING_TITLE = /^(?:(?:re-?)?watch|listen to) (?:the )?$/i;
const CAPITALIZED_WORD = /\b[A-Z][a-z]/;

/** Drops date words that begin the title of a film or song: "Watch 28 Days Later". */
export const workTitleRefiner: Refiner = {
  refine: ({ text }, results) =>
    results.filter(
      (result) =>
        !VERB_NEEDING_TITLE.test(text.slice(0, result.index)) ||
        !CAPITALIZED_WORD.test(result.text),
    ),
};
