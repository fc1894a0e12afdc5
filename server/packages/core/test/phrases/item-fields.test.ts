import { expect, it } from 'vitest';
import { parseItemPhrase } from '../../src';
import { OPTIONS } from './options';

it.each([
  ['Could you please remind me to feed the cat?', 'reminder', 'Feed the cat'],
  ['Tomorrow at 9 remind me to feed the cat', 'reminder', 'Feed the cat'],
  ['Set a reminder for 6pm to feed the cat', 'reminder', 'Feed the cat'],
  ['Don’t forget to feed the cat', 'todo', 'Feed the cat'],
  ['Add feed the cat to my list', 'todo', 'Feed the cat'],
  ['Add water to the radiator', 'todo', 'Add water to the radiator'],
  ['Turn the heating on tomorrow', 'todo', 'Turn the heating on'],
  ['iPad repair (Friday)', 'todo', 'iPad repair'],
  ['Put the recital on my calendar Friday', 'event', 'The recital'],
  ['Note: the code changes on Friday', 'memo', 'The code changes on Friday'],
  ['Grant deadline April 5', 'todo', 'Grant deadline'],
  ['New habit: floss', 'routine', 'Floss'],
])('reads "%s" as the %s "%s"', (text, type, title) => {
  expect(parseItemPhrase(text, OPTIONS)).toMatchObject({ type, title });
});

it.each([
  ['URGENT: fix the tap', 'high'],
  ['Fix the tap asap', 'high'],
  ['Fix the tap p2', 'medium'],
  ['Fix the tap, low priority', 'low'],
])('reads the priority of "%s"', (text, priority) => {
  expect(parseItemPhrase(text, OPTIONS)).toMatchObject({ title: 'Fix the tap', priority });
});

it('leaves "urgent" in the title when it describes a noun', () => {
  expect(parseItemPhrase('Go to urgent care', OPTIONS).priority).toBe('none');
});

it('reads each tag once, and no number as a tag', () => {
  expect(parseItemPhrase('#Work fix issue #42 #work #café', OPTIONS)).toMatchObject({
    title: 'Fix issue #42',
    tags: ['Work', 'café'],
  });
});

it('keeps the date words in titleWithDateText', () => {
  expect(parseItemPhrase('Remind me to call Ines on Friday #home', OPTIONS).titleWithDateText).toBe(
    'Call Ines on Friday',
  );
});

it.each([
  ['daily', { freq: 'daily', interval: 1, startDate: '2027-03-10', time: null }],
  ['every morning at 6', { freq: 'daily', time: '06:00' }],
  ['every 3 days', { freq: 'daily', interval: 3 }],
  ['every Mon, Wed and Fri at 6pm', { freq: 'weekly', days: [1, 3, 5], time: '18:00' }],
  ['on Tuesdays and Thursdays', { freq: 'weekly', days: [2, 4] }],
  ['on weekends', { freq: 'weekly', days: [0, 6] }],
  ['every day except Sunday', { freq: 'weekly', days: [1, 2, 3, 4, 5, 6] }],
  ['every other Monday', { freq: 'weekly', interval: 2, startDate: '2027-03-15' }],
  ['fortnightly on Friday', { freq: 'weekly', interval: 2, days: [5], time: null }],
  ['weekly starting Friday', { freq: 'weekly', days: [], startDate: '2027-03-12' }],
  ['monthly on the 1st and 15th', { freq: 'monthly', days: [1, 15] }],
  ['on the last day of every month', { freq: 'monthly', days: [31] }],
  ['every year on May 3', { freq: 'monthly', interval: 12, startDate: '2027-05-03' }],
])('reads the repeat "%s"', (words, routineRule) => {
  expect(parseItemPhrase(`Swim ${words}`, OPTIONS)).toMatchObject({
    type: 'routine',
    title: 'Swim',
    routineRule,
  });
});

it.each([
  'on the first Monday of every month',
  'every last Friday',
  'three times a week',
  'every 2 hours',
  'every day until Friday',
  'daily for two weeks',
  'every day at 8am and 8pm',
])('keeps the unsupported repeat "%s" in the title and asks for a date', (words) => {
  expect(parseItemPhrase(`Swim ${words}`, OPTIONS)).toMatchObject({
    title: `Swim ${words}`,
    dueDate: null,
    routineRule: null,
    hasUnresolvedDate: true,
    hasUnsupportedRecurrence: true,
  });
});
