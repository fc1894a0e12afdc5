import type { FragmentParser } from '../fragment';
import { endsClause } from '../vocabulary/context';
import { CARDINAL } from '../vocabulary/numbers';
import { createWordPattern } from '../vocabulary/pattern';

/** The words say when, but name no single day, so the date is unresolved. */
function createVagueDateParser(pattern: RegExp): FragmentParser {
  return { pattern, extract: (_match, scope) => (endsClause(scope) ? { date: null } : null) };
}

export const VAGUE_DATE_PARSERS = [
  // "In 2-3 days"
  createVagueDateParser(
    createWordPattern`in (?:\d+-\d+|${CARDINAL} (?:to|or) ${CARDINAL}) (?:days|weeks|months)`,
  ),
  // "By the end of summer", "next spring"
  createVagueDateParser(
    createWordPattern`(?:by|before|this|next|(?:the )?(?:end|start) of)(?: the)? (?:spring|summer|autumn|fall|winter)`,
  ),
];
