import type { ParsingResult, Refiner } from 'chrono-node/en';

/** Of two results that share words, keeps the longer: "next Friday" over "Friday". */
export const overlapRefiner: Refiner = {
  refine({ text }, results) {
    const isCovered = new Array<boolean>(text.length).fill(false);
    const keptResults = new Set<ParsingResult>();
    for (const result of [...results].sort((left, right) => right.text.length - left.text.length)) {
      const end = result.index + result.text.length;
      if (isCovered.slice(result.index, end).includes(true)) continue;
      isCovered.fill(true, result.index, end);
      keptResults.add(result);
    }
    return results.filter((result) => keptResults.has(result));
  },
};
