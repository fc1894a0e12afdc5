import { createCalendar, createComponent, parseFirstItem, parseText } from './importFixtures';

const parseEvent = (...lines: string[]) => parseFirstItem(createCalendar('VEVENT', ...lines));
const parseTodo = (...lines: string[]) => parseFirstItem(createCalendar('VTODO', ...lines));

it.each([
  ['DTSTART;VALUE=DATE:20270704', '2027-07-04T00:00:00.000Z', true],
  ['DTSTART:20270704', '2027-07-04T00:00:00.000Z', true],
  ['DTSTART:20270704T090000Z', '2027-07-04T09:00:00.000Z', false],
  ['DTSTART:2027-07-04T09:00:00Z', '2027-07-04T09:00:00.000Z', false],
  ['DTSTART:20270704T090000', '2027-07-04T13:00:00.000Z', false],
  ['DTSTART;TZID=Europe/Lisbon:20270704T090000', '2027-07-04T08:00:00.000Z', false],
])('reads %s', (line, dueAt, allDay) => {
  expect(parseEvent(line)).toMatchObject({ type: 'event', dueAt, allDay, warningKinds: [] });
});

it('reads a Windows time zone from its VTIMEZONE', () => {
  const zone = createComponent(
    'VTIMEZONE',
    'TZID:Romance Standard Time',
    createComponent(
      'STANDARD',
      'DTSTART:16011028T030000',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
      'TZOFFSETFROM:+0200',
      'TZOFFSETTO:+0100',
    ),
    createComponent(
      'DAYLIGHT',
      'DTSTART:16010325T020000',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
      'TZOFFSETFROM:+0100',
      'TZOFFSETTO:+0200',
    ),
  );
  const event = createComponent('VEVENT', 'DTSTART;TZID="Romance Standard Time":20270704T090000');

  expect(parseFirstItem(createComponent('VCALENDAR', event, zone)).dueAt).toBe(
    '2027-07-04T07:00:00.000Z',
  );
});

it("reports an undefined time zone and uses the device's", () => {
  expect(parseEvent('DTSTART;TZID=Moon:20270704T090000')).toMatchObject({
    dueAt: '2027-07-04T13:00:00.000Z',
    warningKinds: ['unknownTimeZone'],
  });
});

it('keeps the last day of a range of days in the body', () => {
  expect(parseEvent('DTSTART;VALUE=DATE:20270704', 'DTEND;VALUE=DATE:20270707').bodyText).toBe(
    'Ends: Jul 6, 2027',
  );
});

it('sets the earliest alarm and keeps the other in the body', () => {
  const alarms = ['-PT10M', '-PT1H'].map((trigger) =>
    createComponent('VALARM', `TRIGGER:${trigger}`),
  );

  expect(parseEvent('DTSTART:20270704T160000Z', ...alarms)).toMatchObject({
    alarmAt: '2027-07-04T15:00:00.000Z',
    bodyText: 'Another alarm: Jul 4, 2027 at 11:50',
  });
});

it('turns a location with coordinates into a place', () => {
  expect(parseEvent('LOCATION:Plot 4\\, Lisbon', 'GEO:38.7;-9.1').place).toEqual({
    lat: 38.7,
    lng: -9.1,
    label: 'Plot 4, Lisbon',
  });
});

it("reads a to-do's completion, priority and tags", () => {
  expect(
    parseTodo(
      'STATUS:COMPLETED',
      'COMPLETED:20260501T083000Z',
      'PRIORITY:5',
      'CATEGORIES:Home,Spring',
    ),
  ).toMatchObject({
    type: 'todo',
    status: 'done',
    closedAt: '2026-05-01T08:30:00.000Z',
    priority: 'medium',
    tags: ['Home', 'Spring'],
  });
});

it('puts the to-dos of a named calendar in a project', () => {
  const text = createComponent(
    'VCALENDAR',
    'X-WR-CALNAME:Chores',
    createComponent('VTODO'),
    createComponent('VEVENT'),
  );

  const { projects, items } = parseText(text);

  expect(items.map(({ projectId }) => projectId)).toEqual([projects[0].id, null]);
});

it('keeps a malformed line in the body and reads the rest', () => {
  expect(parseEvent('bring gloves')).toMatchObject({
    title: 'Sow peas',
    bodyText: 'Also in the file: bring gloves',
  });
});

describe('a series that began on Wednesday, January 15, 2020', () => {
  const parseSeries = (rule: string) => parseEvent('DTSTART;VALUE=DATE:20200115', `RRULE:${rule}`);

  it.each([
    ['FREQ=DAILY', { freq: 'daily', startDate: '2027-01-08' }],
    ['FREQ=WEEKLY;INTERVAL=2', { freq: 'weekly', interval: 2, days: [3], startDate: '2027-01-20' }],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', { freq: 'monthly', days: [31], startDate: '2027-01-31' }],
    ['FREQ=YEARLY', { freq: 'monthly', interval: 12, days: [15], startDate: '2027-01-15' }],
  ])('continues %s from its next occurrence', (rule, routineRule) => {
    expect(parseSeries(rule)).toMatchObject({ type: 'routine', routineRule, warningKinds: [] });
  });

  it.each([
    ['FREQ=MONTHLY;BYDAY=3WE', 'event', 'unsupportedRecurrence'],
    ['FREQ=DAILY;COUNT=5', 'event', 'endedRecurrence'],
    ['FREQ=DAILY;UNTIL=20300101', 'routine', 'simplifiedRecurrence'],
  ])('keeps %s in the body', (rule, type, kind) => {
    expect(parseSeries(rule)).toMatchObject({
      type,
      bodyText: expect.stringContaining(rule),
      warningKinds: [kind],
    });
  });
});

it("moves a routine's weekday with its time into the device's zone", () => {
  const { routineRule } = parseEvent(
    'DTSTART;TZID=Asia/Seoul:20260105T080000',
    'RRULE:FREQ=WEEKLY;BYDAY=MO',
  );

  expect(routineRule).toMatchObject({ days: [0], time: '18:00', startDate: '2027-01-10' });
});
