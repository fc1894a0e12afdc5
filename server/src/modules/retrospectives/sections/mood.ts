import { formatCount } from '@dayleaf/core';
import {
  describeTrend,
  escapeMarkdown,
  formatDay,
  formatSection,
  joinSentences,
} from '../markdown';
import type { Report } from '../report';
import type { PeriodActivity } from '../repository';

type DayCloses = PeriodActivity['dayCloses'];

const MIN_TREND_DAY_COUNT = 4;
const MIN_TREND_DIFFERENCE = 0.5;

/** Rounded to one decimal, so that a comparison agrees with the figures that are shown. */
function getAverageMood(dayCloses: DayCloses): number {
  const total = dayCloses.reduce((sum, { mood }) => sum + mood, 0);
  return Math.round((total / dayCloses.length) * 10) / 10;
}

function describeAverage({ current, previous, previousLabel }: Report): string {
  const average = getAverageMood(current.dayCloses);
  const sentence = `Over the ${formatCount(current.dayCloses.length, 'day')} you closed, your mood averaged **${average} out of 5**`;
  if (previous.dayCloses.length === 0) return `${sentence}.`;
  const previousAverage = getAverageMood(previous.dayCloses);
  return `${sentence}, ${describeTrend(average, previousAverage, String(previousAverage), previousLabel)}.`;
}

function describeDirection(dayCloses: DayCloses): string {
  if (dayCloses.length < MIN_TREND_DAY_COUNT) return '';
  const halfLength = Math.floor(dayCloses.length / 2);
  const earlier = getAverageMood(dayCloses.slice(0, halfLength));
  const later = getAverageMood(dayCloses.slice(-halfLength));
  if (Math.abs(later - earlier) < MIN_TREND_DIFFERENCE) return 'It ended much as it began.';
  return `It ${later > earlier ? 'rose' : 'dipped'} from ${earlier} in the first half of those days to ${later} in the second.`;
}

/** Describes the latest day that has `mood`, preferring one with a note to quote. */
function describeDay(label: string, mood: number, { current, locale }: Report): string {
  const days = current.dayCloses.filter((dayClose) => dayClose.mood === mood);
  const day = days.findLast(({ note }) => note.trim() !== '') ?? days.at(-1);
  if (!day) return '';
  const subject = days.length > 1 ? `One of the ${label} days` : `The ${label} day`;
  const sentence = `${subject} was ${formatDay(day.date, locale)} (${mood} out of 5)`;
  const note = escapeMarkdown(day.note);
  return note ? `${sentence}:\n\n> ${note}` : `${sentence}.`;
}

function describeExtremes(report: Report): string[] {
  const { dayCloses } = report.current;
  const moods = dayCloses.map(({ mood }) => mood);
  const [highest, lowest] = [Math.max(...moods), Math.min(...moods)];
  if (highest > lowest)
    return [describeDay('brightest', highest, report), describeDay('lowest', lowest, report)];
  const day = dayCloses.findLast(({ note }) => note.trim() !== '');
  if (!day) return [];
  return [`On ${formatDay(day.date, report.locale)} you wrote:`, `> ${escapeMarkdown(day.note)}`];
}

export function writeMoodSection(report: Report): string {
  if (report.current.dayCloses.length === 0) return '';
  return formatSection('How it felt', [
    joinSentences([describeAverage(report), describeDirection(report.current.dayCloses)]),
    ...describeExtremes(report),
  ]);
}
