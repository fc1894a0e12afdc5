export { findDue, type DuePhrase } from './find-due';
export { parseLeadIn, removeCourtesies } from './lead-in';
export { removeSpans } from './spans';
export { MONTH, parseMonth, parsePeriodOffset } from './vocabulary/calendar';
export { startsWithTaskVerb } from './vocabulary/context';
export { DURATION, parseDurationPhrase } from './vocabulary/duration';
export { CARDINAL, CARDINAL_WORD, parseNumberPhrase } from './vocabulary/numbers';
export * from './vocabulary/pattern';
export * from './wording';
