import type { ParsedResult, Parser, ParsingComponents, ParsingResult } from 'chrono-node/en';
import type { CalendarDate } from '../calendar-date';
import { createDate, type DateOrigin } from './date-arithmetic';
import type { Span } from './spans';
import { DAY_PERIODS, type DayPeriod } from './vocabulary/calendar';
import type { ClockTime } from './vocabulary/clock';
import { getSurroundings, type Surroundings } from './vocabulary/context';

/** The moment and the conventions in which a phrase is read. */
export interface PhraseReference extends DateOrigin {
  instant: Date;
  timeZone: string;
  locale: string;
}

export type MatchScope = PhraseReference & Surroundings;

/** What one run of words says about a due date. "Friday at 5" is two fragments. */
export interface Fragment {
  /** Null when the words name a date that does not exist. */
  date?: CalendarDate | null;
  time?: ClockTime;
  dayPeriod?: DayPeriod;
  /** The words have another meaning unless a date or time is beside them: "sat", "7a". */
  isAmbiguous?: boolean;
  /** The date gives way to a more exact one beside it, as "Friday" does in "Friday, March 5". */
  isWeekdayName?: boolean;
}

export type LocatedFragment = Fragment & Span;

export interface FragmentParser {
  pattern: RegExp;
  /** Returns null when, in its surroundings, the match is not about a date or time. */
  extract(match: RegExpMatchArray, scope: MatchScope): Fragment | null;
}

export function assignDate(components: ParsingComponents, date: CalendarDate | null): void {
  const [year = 0, month = 0, day = 0] = date?.split('-').map(Number) ?? [];
  components.assign('year', year).assign('month', month).assign('day', day);
}

function assignFragment(components: ParsingComponents, fragment: Fragment): ParsingComponents {
  const { date, time, dayPeriod, isAmbiguous, isWeekdayName } = fragment;
  if (date !== undefined) assignDate(components, date);
  if (time) components.assign('hour', time.hour).assign('minute', time.minute);
  if (time?.hasMeridiem) components.assign('meridiem', Number(time.hour >= 12));
  if (dayPeriod) components.addTag(dayPeriod);
  if (isAmbiguous) components.addTag('ambiguous');
  if (isWeekdayName) components.addTag('weekdayName');
  return components;
}

export function readFragment({ start, index, text }: ParsedResult): LocatedFragment {
  const tags = start.tags();
  const [year, month, day] = [start.get('year'), start.get('month'), start.get('day')];
  const time = {
    hour: start.get('hour') ?? 0,
    minute: start.get('minute') ?? 0,
    hasMeridiem: start.isCertain('meridiem'),
  };
  return {
    start: index,
    end: index + text.length,
    date: start.isCertain('day') ? createDate(year ?? 0, month ?? 0, day ?? 0) : undefined,
    time: start.isCertain('hour') ? time : undefined,
    dayPeriod: DAY_PERIODS.find((dayPeriod) => tags.has(dayPeriod)),
    isAmbiguous: tags.has('ambiguous'),
    isWeekdayName: tags.has('weekdayName'),
  };
}

export function setResultSpan(result: ParsingResult, text: string, { start, end }: Span): void {
  result.index = start;
  result.text = text.slice(start, end);
}

/** chrono-node knows neither IANA time zones nor locales, so each parser is bound to `reference`. */
export function createChronoParser(parser: FragmentParser, reference: PhraseReference): Parser {
  return {
    pattern: () => parser.pattern,
    extract(context, match) {
      const start = match.index ?? 0;
      const surroundings = getSurroundings(context.text, start, start + match[0].length);
      // chrono-node matches against the rest of the text, whose start looks like a word boundary.
      const isInsideWord =
        /[\wÀ-ɏ]'?$/.test(surroundings.before) || /^[À-ɏ]/.test(surroundings.after);
      const fragment = isInsideWord
        ? null
        : parser.extract(match, { ...reference, ...surroundings });
      return fragment && assignFragment(context.createParsingComponents(), fragment);
    },
  };
}
