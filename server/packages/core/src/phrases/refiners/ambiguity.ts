import type { Refiner } from 'chrono-node/en';
import { readFragment, type LocatedFragment } from '../fragment';
import type { Span } from '../spans';

const CONNECTOR = /^[ ,]*(?:(?:at|on|by|from|around|about|@|[-–]) ?){0,2}$/i;

export function areAdjacent(text: string, left: Span, right: Span): boolean {
  return CONNECTOR.test(
    text.slice(Math.min(left.end, right.end), Math.max(left.start, right.start)),
  );
}

function isConfirmedBy(
  text: string,
  fragment: LocatedFragment,
  neighbor?: LocatedFragment,
): boolean {
  if (!neighbor || !areAdjacent(text, fragment, neighbor)) return false;
  const isSameKind =
    (fragment.date !== undefined && neighbor.date !== undefined) ||
    (fragment.time !== undefined && neighbor.time !== undefined);
  if (isSameKind) return false;

  const words = text.slice(fragment.start, fragment.end);
  // "Movie night Friday" and "buy 2 tomorrow" have no time; "Friday night" and "tomorrow 2" do.
  const countsOnlyAfter = fragment.date === undefined && /^(?:[1-9]\d*|[a-z]+)$/i.test(words);
  const [first, second] =
    fragment.start < neighbor.start ? [fragment, neighbor] : [neighbor, fragment];
  if (countsOnlyAfter && fragment === first) return false;
  // Two ambiguous fragments confirm each other only as in "Christmas morning".
  return !neighbor.isAmbiguous || Boolean(first.date && !first.isWeekdayName && second.dayPeriod);
}

/** Drops words that have another meaning, unless the fragment beside them completes them. */
export const ambiguityRefiner: Refiner = {
  refine({ text }, results) {
    const fragments = results.map(readFragment);
    // A confirmed fragment can confirm the next, as in "tomorrow morning 7".
    for (const [index, fragment] of fragments.entries()) {
      const neighbors = [fragments[index - 1], fragments[index + 1]];
      fragment.isAmbiguous &&= !neighbors.some((neighbor) =>
        isConfirmedBy(text, fragment, neighbor),
      );
    }
    return results.filter((_, index) => !fragments[index]?.isAmbiguous);
  },
};
