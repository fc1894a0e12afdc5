import { getDueDate, parseItemPhrase } from '@dayleaf/core';
import { NO_DUE_DATE } from '@/features/items/utils/dueSelection';
import { resolveCapture, type CaptureDraft } from '../utils/resolveCapture';

const today = '2027-01-08';
const timeZone = 'America/New_York';

function resolveDraft(draft: CaptureDraft, defaults = {}) {
  const phrase = parseItemPhrase(draft.text, {
    referenceTime: `${today}T15:00:00Z`,
    timeZone,
    locale: 'en-US',
  });
  const { values, needsDate } = resolveCapture(draft, phrase, { defaults, today, timeZone });
  return { ...values, needsDate, dueDate: getDueDate(values, timeZone) };
}

it('makes plain text a to-do for today', () => {
  expect(resolveDraft({ text: 'Buy stamps' })).toMatchObject({
    type: 'todo',
    dueDate: today,
    allDay: true,
  });
});

it('uses the default date when the text names none', () => {
  expect(resolveDraft({ text: 'Buy stamps' }, { dueDate: '2027-01-20' }).dueDate).toBe(
    '2027-01-20',
  );
});

it('prefers a typed date to the default date', () => {
  expect(resolveDraft({ text: 'Buy stamps tomorrow' }, { dueDate: '2027-01-20' }).dueDate).toBe(
    '2027-01-09',
  );
});

it('uses a date that is typed after the date chip was removed', () => {
  const due = { selection: NO_DUE_DATE, parsedDue: NO_DUE_DATE };

  expect(resolveDraft({ text: 'Buy stamps tomorrow', due }).dueDate).toBe('2027-01-09');
});

it('keeps date words in the title of a memo', () => {
  expect(resolveDraft({ text: 'Ideas for Friday', type: 'memo' })).toMatchObject({
    title: 'Ideas for Friday',
    dueDate: null,
  });
});

it('keeps repetition words in the title when the type is not routine', () => {
  expect(resolveDraft({ text: 'Stretch every day', type: 'todo' })).toMatchObject({
    title: 'Stretch every day',
    routineRule: null,
  });
});

it('repeats a routine daily when the text names no rule', () => {
  expect(resolveDraft({ text: 'Stretch' }, { type: 'routine' }).routineRule).toMatchObject({
    freq: 'daily',
    startDate: today,
  });
});

it("sets a reminder's alarm to its due time", () => {
  expect(resolveDraft({ text: 'Remind me to pay rent next Monday 9am' }).alarmAt).toBe(
    '2027-01-11T14:00:00.000Z',
  );
});

it('turns the alarm on for a reminder that repeats', () => {
  expect(resolveDraft({ text: 'Remind me to take the pills every day at 8am' })).toMatchObject({
    type: 'routine',
    alarmAt: expect.any(String),
  });
});

it('omits a typed tag whose chip was removed', () => {
  expect(resolveDraft({ text: 'Pack #travel #home', removedTags: ['home'] }).tags).toEqual([
    'travel',
  ]);
});

it('merges tags that differ only in case', () => {
  expect(resolveDraft({ text: 'Pack #Travel', addedTags: ['travel'] }).tags).toEqual(['travel']);
});
