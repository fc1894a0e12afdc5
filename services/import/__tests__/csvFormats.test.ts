import { getChecklistProgress } from '@dayleaf/core';
import { createTickTickCsv, createTodoistCsv, parseFirstItem, parseText } from './importFixtures';

describe('Todoist', () => {
  const parseTask = (...rows: object[]) => parseFirstItem(createTodoistCsv(...rows));

  it('names the project after the file, without download and backup suffixes', () => {
    expect(parseText(createTodoistCsv({}), 'Garden [2203306141] (1).csv').projects[0].title).toBe(
      'Garden',
    );
  });

  it('turns sections into columns before an added Done', () => {
    const { projects } = parseText(createTodoistCsv({ TYPE: 'section', CONTENT: 'Spring' }, {}));

    expect(projects[0].columns.map(({ name }) => name)).toEqual(['Spring', 'Done']);
  });

  it.each([
    ['1', 'high'],
    ['3', 'low'],
    ['4', 'none'],
  ])('reads priority %s as %s', (PRIORITY, priority) => {
    expect(parseTask({ PRIORITY })).toMatchObject({ priority });
  });

  it('turns labels, but not email addresses, into tags', () => {
    expect(parseTask({ CONTENT: 'Mail jo@example.com @errand' })).toMatchObject({
      title: 'Mail jo@example.com',
      tags: ['errand'],
    });
  });

  it('adds a comment and its attachment link to the task above', () => {
    const CONTENT = 'See plan [[file {"file_name":"beds.png","file_url":"https://example.com/b"}]]';

    expect(parseTask({}, { TYPE: 'note', CONTENT }).bodyText).toBe(
      'See plan\nAttachment: beds.png https://example.com/b',
    );
  });

  it('links a subtask to the nearest task with a smaller indent', () => {
    const { items } = parseText(
      createTodoistCsv({ INDENT: 1 }, { INDENT: 2 }, { INDENT: 3 }, { INDENT: 2 }),
    );

    expect(items.map((item) => item.linkedItemIds)).toEqual([
      [],
      [items[0].id],
      [items[1].id],
      [items[0].id],
    ]);
  });

  it.each([
    ['today', '2027-01-09T00:00:00.000Z', true],
    ['3 Mar 2027 at 9am', '2027-03-03T00:00:00.000Z', false],
    ['2027-03-03 18:30', '2027-03-03T09:30:00.000Z', false],
  ])("reads the date %s in the row's time zone", (DATE, dueAt, allDay) => {
    expect(parseTask({ DATE, TIMEZONE: 'Asia/Seoul' })).toMatchObject({ dueAt, allDay });
  });

  it('turns a repeating date into a routine', () => {
    expect(parseTask({ DATE: 'every mon, thu at 7am' })).toMatchObject({
      type: 'routine',
      routineRule: { freq: 'weekly', days: [1, 4], time: '07:00', startDate: '2027-01-11' },
    });
  });

  it.each([
    ['every 3rd friday', 'unsupportedRecurrence'],
    ['every day until March 1', 'simplifiedRecurrence'],
    ['01/02/2027', 'ambiguousDate'],
    ['jeden Montag', 'unreadableDate'],
  ])('keeps the date "%s" in the body and reports it', (DATE, kind) => {
    expect(parseTask({ DATE })).toMatchObject({ bodyText: `Date: ${DATE}`, warningKinds: [kind] });
  });

  it('realigns a row with an unquoted comma in its title', () => {
    const text = 'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT\ntask,Dig, then sow,North bed,2,1';

    expect(parseFirstItem(text)).toMatchObject({
      title: 'Dig, then sow',
      bodyText: 'North bed',
      priority: 'medium',
    });
  });

  it('reports a row of an unknown type by its number', () => {
    const { warnings } = parseText(createTodoistCsv({}, { TYPE: 'taks', CONTENT: 'Water' }));

    expect(warnings).toMatchObject([{ kind: 'skippedEntry', subject: 'Row 3: Water' }]);
  });
});

describe('TickTick', () => {
  const parseTask = (row: object) => parseFirstItem(createTickTickCsv(row));

  it('turns a list into a project with its folder and ordered columns', () => {
    const { projects } = parseText(
      createTickTickCsv(
        { 'Folder Name': 'Home', 'Column Name': 'Later', 'Column Order': 9 },
        { 'Folder Name': 'Home', 'Column Name': 'Now', 'Column Order': -1 },
      ),
    );

    expect(projects).toMatchObject([
      {
        title: 'Garden',
        folderName: 'Home',
        columns: [{ name: 'Now' }, { name: 'Later' }, { name: 'Done' }],
      },
    ]);
  });

  it.each(['Asia/Seoul', ''])(
    'reads an all-day date as its local day in the zone "%s"',
    (Timezone) => {
      expect(
        parseTask({ 'Due Date': '2027-04-04T15:00:00+0000', 'Is All Day': true, Timezone }),
      ).toMatchObject({ dueAt: '2027-04-05T00:00:00.000Z', allDay: true });
    },
  );

  it("keeps a floating time's wall clock in the device's zone", () => {
    expect(parseTask({ 'Due Date': '2027-02-01T09:00:00+0000', 'Is Floating': true }).dueAt).toBe(
      '2027-02-01T14:00:00.000Z',
    );
  });

  it.each([
    [1, 'done'],
    [2, 'done'],
    [-1, 'letGo'],
  ])('reads status %d as %s', (Status, status) => {
    expect(parseTask({ Status, 'Completed Time': '2026-05-01T08:30:15+0000' })).toMatchObject({
      status,
      closedAt: '2026-05-01T08:30:15.000Z',
    });
  });

  it("counts an all-day task's reminder from midnight", () => {
    const row = {
      'Due Date': '2027-02-01T00:00:00+0000',
      'Is All Day': true,
      Reminder: 'TRIGGER:P0DT9H0M0S',
    };

    expect(parseTask(row).alarmAt).toBe('2027-02-01T14:00:00.000Z');
  });

  it('reads a checklist with its ticks', () => {
    const { body } = parseTask({ Kind: 'CHECKLIST', Content: '▪Soak\r▫Sow\r▫Water' });

    expect(getChecklistProgress(body)).toEqual({ checkedCount: 1, totalCount: 3 });
  });

  it('turns a note into a memo', () => {
    expect(parseTask({ Kind: 'NOTE' }).type).toBe('memo');
  });

  it('links a child that precedes its parent', () => {
    const { items } = parseText(createTickTickCsv({ taskId: 1, parentId: 2 }, { taskId: 2 }));

    expect(items[0].linkedItemIds).toEqual([items[1].id]);
  });
});

describe('a CSV file as people save it', () => {
  const cleanText = 'TYPE,CONTENT,PRIORITY\ntask,"Dig, then sow",1\n';

  it.each([
    ['a BOM and CRLF', '\ufeffTYPE,CONTENT,PRIORITY\r\ntask,"Dig, then sow",1\r\n'],
    ['semicolons', 'sep=;\nTYPE;CONTENT;PRIORITY\ntask;Dig, then sow;1'],
    ['reordered columns in another case', 'Priority, Content ,Type\n1,"Dig, then sow",Task'],
    [
      'title and empty rows',
      'My garden, 2027\n\nTYPE,CONTENT,PRIORITY\n,,\ntask,"Dig, then sow",1\n\n',
    ],
  ])('gives the same result with %s', (_name, text) => {
    expect(parseText(text)).toEqual(parseText(cleanText));
  });

  it('reports an added column and reads the rest', () => {
    expect(parseText('Cost,TYPE,CONTENT,PRIORITY\n5,task,"Dig, then sow",1')).toMatchObject({
      items: parseText(cleanText).items,
      warnings: [{ kind: 'unknownColumn', subject: 'Cost' }],
    });
  });
});
