import { MASK_CHARACTER } from '../spans';
import { DAY_PERIOD, MONTH, TOMORROW, TONIGHT, WEEKDAY } from './calendar';
import { createAlternation, createPattern } from './pattern';

const TASK_VERB = createAlternation(`
  add, apply, arrange, ask, attend, bake, book, bring, buy, call, cancel, change, charge, chase,
  check, clean, clear, collect, confirm, contact, cook, do, download, draft, drive, drop, email,
  empty, feed, fetch, file, fill, find, finish, fix, fly, follow, get, give, go, grab, head, hoover,
  install, invite, iron, join, learn, leave, look, mail, make, meditate, meet, message, move, mow,
  order, organi[sz]e, pack, paint, pay, phone, pick, plan, post, practi[sc]e, prep, prepare, print,
  put, read, refill, register, remind, renew, repair, replace, reply, research, return, review, ring,
  run, schedule, see, sell, send, set, sign, sort, start, stretch, study, submit, take, talk, tell,
  text, tidy, transfer, turn, update, upload, vacuum, visit, wake, walk, wash, watch, water, wrap,
  write`);

const FUNCTION_WORD = createAlternation(`
  at, on, in, by, for, to, with, and, or, but, then, so, because, about, around, before, after, from,
  between, until, till, if, when, please, pls, thanks, is, are, was, will, i, we, it, there, this,
  next, every, each, daily, starting, beginning, except, sharp, re, via, noon, midday, midnight, today, ${TOMORROW}, ${TONIGHT},
  ${DAY_PERIOD}, ${WEEKDAY}s?, ${MONTH}`);

const STARTS_WITH_TASK_VERB = createPattern`^ ?${TASK_VERB}(?![\w-])`;
const CLAUSE_PUNCTUATION = String.raw` ?(?:$|[,.;:!?()–—${MASK_CHARACTER}](?!\d)|@|- )`;
const NUMERIC_DATE_OR_TIME = String.raw`(?:the )?\d{1,4}(?:[-/:]\d| ?[ap]m|st|nd|rd|th| ${MONTH}\b)`;
const CLAUSE_END = createPattern`^(?:${CLAUSE_PUNCTUATION}| ${FUNCTION_WORD}\b| ${NUMERIC_DATE_OR_TIME})`;
const LEADING_DAY = `(?:(?:on|this|next) )?(?:today|${TOMORROW}|${TONIGHT}|${WEEKDAY})(?: ${DAY_PERIOD})?`;
const CLAUSE_START = createPattern`(?:^|[,.;:!?] )(?:${LEADING_DAY} |\w+ (?:day|week|month)s? )?(?:(?:on|by|at|before|after) )?$`;
const DATE_PREPOSITION = /\b(?:on|by|due|before|after|until|till?|around|starting|deadline):? $/i;
const DETERMINER = /(?:\b(?:the|an?|my|our|your|his|their|some|any|no)|\w's) $/i;

const NUMBER_LABEL = createPattern`\b${createAlternation(`
  room, rm, flat, apt, apartment, unit, suite, seat, row, gate, platform, terminal, route, floor,
  chapters?, ch, pages?, pp?, verses?, sections?, exercises, questions?, problems?, steps?, lessons,
  episodes?, seasons?, level, grade, size, number, no, version, v, model, figure, ratio, scale, pace,
  scored?, rated, won, lost, psalms?, genesis, exodus, romans, corinthians, proverbs, isaiah`)}\.? $`;

const QUANTITY_UNIT = createPattern`^(?: ?[%°"]|[- ]${createAlternation(`
  percent, degrees?, dollars?, bucks, euros?, pounds?, quid, cents?, times, people, guests, copies,
  tickets, photos, pages, books, miles?, km, kg, lbs?, oz, ounces?, cups?, tsp, tbsp, teaspoons?,
  tablespoons?, gallons?, pints?, lit(?:re|er)s?, inch(?:es)?, mm, cm, stars?, mins?, minutes?,
  hours?, days?, weeks?, months?, years?, off, price`)}\b)`;

/** The text on each side of a match, cut short so that checking it takes constant time. */
export interface Surroundings {
  before: string;
  after: string;
}

const SURROUNDING_LENGTH = 60;

export function getSurroundings(text: string, start: number, end: number): Surroundings {
  return {
    before: text.slice(Math.max(0, start - SURROUNDING_LENGTH), start),
    after: text.slice(end, end + SURROUNDING_LENGTH),
  };
}

export function startsWithTaskVerb(text: string): boolean {
  return STARTS_WITH_TASK_VERB.test(text);
}

/** False when the match seems to modify the noun after it, as in "the 3rd chapter". */
export function endsClause({ before, after }: Surroundings): boolean {
  return CLAUSE_END.test(after) || (CLAUSE_START.test(before) && startsWithTaskVerb(after));
}

export function followsDatePreposition({ before }: Surroundings): boolean {
  return DATE_PREPOSITION.test(before);
}

export function followsDeterminer({ before }: Surroundings): boolean {
  return DETERMINER.test(before);
}

/** True for a number that labels or measures something: "room 4a", "1/2 cup", "$5.30". */
export function isLabelOrQuantity({ before, after }: Surroundings): boolean {
  const isPartOfLongerNumber = /(?:[$£€#]|\d[.,:/])$/.test(before) || /^[.,:/]\d/.test(after);
  return isPartOfLongerNumber || NUMBER_LABEL.test(before) || QUANTITY_UNIT.test(after);
}
