import { formatCount } from '@dayleaf/core';
import { countPeriodDays } from '@dayleaf/core/companion';
import { formatDay, joinBlocks, joinPhrases } from './markdown';
import type { Report } from './report';
import type { PeriodActivity } from './repository';
import { writeMoodSection } from './sections/mood';
import { writeEventsSection, writeWritingSection } from './sections/notebook';
import { writeRecordsSection } from './sections/records';
import { writeRoutinesSection } from './sections/routines';
import { writeFinishedSection, writeLetGoSection, writeStillOpenSection } from './sections/todos';

const NOTABLE_PACE_RATIO = 1.25;
const MAX_OPENING_FACT_COUNT = 3;

const SECTION_WRITERS = [
  writeComparisonNote,
  writeFinishedSection,
  writeLetGoSection,
  writeRoutinesSection,
  writeMoodSection,
  writeRecordsSection,
  writeEventsSection,
  writeWritingSection,
  writeStillOpenSection,
];

/** Counts each kind of thing that can happen in `activity`, the most telling first. */
function listFacts(activity: PeriodActivity): { verb: string; count: number; noun: string }[] {
  const keptLogs = activity.routineLogs.filter(({ done }) => done);
  return [
    { verb: 'finished', count: activity.finishedItems.length, noun: 'to-do' },
    { verb: 'kept your routines', count: keptLogs.length, noun: 'time' },
    { verb: 'recorded', count: activity.events.length, noun: 'moment' },
    { verb: 'let go of', count: activity.letGoItems.length, noun: 'to-do' },
    { verb: 'closed', count: activity.dayCloses.length, noun: 'day' },
    { verb: 'added', count: activity.records.length, noun: 'record' },
    { verb: 'wrote', count: activity.pages.length, noun: 'page' },
    { verb: 'saved', count: activity.memos.length, noun: 'memo' },
  ].filter(({ count }) => count > 0);
}

/** Compares only what the opening goes on to count, so that its figures support its verdict. */
function describePace({ current, previous, periodNoun }: Report): string {
  const verbs = listFacts(current)
    .slice(0, MAX_OPENING_FACT_COUNT)
    .map(({ verb }) => verb);
  const countEntries = (activity: PeriodActivity): number =>
    listFacts(activity)
      .filter(({ verb }) => verbs.includes(verb))
      .reduce((total, { count }) => total + count, 0);
  const [count, previousCount] = [countEntries(current), countEntries(previous)];
  if (previousCount === 0) return `Over this ${periodNoun},`;
  if (count >= previousCount * NOTABLE_PACE_RATIO)
    return `A fuller ${periodNoun} than the one before:`;
  if (previousCount >= count * NOTABLE_PACE_RATIO)
    return `A quieter ${periodNoun} than the one before:`;
  return `A steady ${periodNoun}, at much the same pace as the one before:`;
}

/** Returns the opening of a retrospective. It holds no Markdown and none of the user's text. */
export function writeOpening(report: Report): string {
  const { current, today, locale } = report;
  const facts = listFacts(current)
    .slice(0, MAX_OPENING_FACT_COUNT)
    .map(({ verb, count, noun }) => `${verb} ${formatCount(count, noun)}`);
  if (current.from > today)
    return 'These days are still ahead, so there is nothing to look back on yet.';
  if (facts.length > 0) return `${describePace(report)} you ${joinPhrases(facts)}.`;

  const [from, to] = [formatDay(current.from, locale), formatDay(current.to, locale)];
  return (
    `Nothing was recorded ${current.from === current.to ? `on ${from}` : `from ${from} to ${to}`}. ` +
    'Finish a to-do, close a day or add a record, and there will be something to look back on.'
  );
}

function writeComparisonNote({ isUnderWay, current, periodNoun, previousLabel }: Report): string {
  if (!isUnderWay) return '';
  const days = formatCount(countPeriodDays(current), 'day');
  return `This ${periodNoun} is ${days} in, so it is compared with the same part of ${previousLabel}.`;
}

/** Returns the retrospective as Markdown. A section with nothing to report is left out. */
export function writeRetrospective(report: Report): string {
  const isEmpty = report.current.from > report.today || listFacts(report.current).length === 0;
  const sectionWriters = isEmpty ? [writeStillOpenSection] : SECTION_WRITERS;
  return joinBlocks([writeOpening, ...sectionWriters].map((writeBlock) => writeBlock(report)));
}
