import { findNodes } from '@dayleaf/core';
import { createTrelloJson, parseFirstItem, parseText } from './importFixtures';

const parseCard = (card: object, boardFields?: object) =>
  parseFirstItem(createTrelloJson([card], boardFields));

it('orders cards by list and then by position', () => {
  const cards = [
    { name: 'C', idList: 'growing', pos: 1 },
    { name: 'B', pos: 20 },
    { name: 'A', pos: 3 },
  ];

  expect(parseText(createTrelloJson(cards)).items.map(({ title }) => title)).toEqual([
    'A',
    'B',
    'C',
  ]);
});

it('leaves a card open in a last list that does not mean done', () => {
  const { projects, items } = parseText(createTrelloJson([{ idList: 'growing' }]));

  expect(projects[0].columns.map(({ name }) => name)).toEqual(['Ideas', 'Growing', 'Done']);
  expect(items[0]).toMatchObject({ status: 'open', columnStatusId: projects[0].columns[1].id });
});

it('completes a card in a list named Done', () => {
  expect(parseCard({}, { lists: [{ id: 'ideas', name: 'Done 🎉' }] })).toMatchObject({
    status: 'done',
    warningKinds: ['completedByColumn'],
  });
});

it('archives a closed card and remembers its status', () => {
  expect(parseCard({ closed: true, dueComplete: true })).toMatchObject({
    status: 'archived',
    statusBeforeArchive: 'done',
  });
});

it('archives the cards of a closed list', () => {
  expect(parseCard({}, { lists: [{ id: 'ideas', name: 'Old', closed: true }] }).status).toBe(
    'archived',
  );
});

it('sets the alarm before the due time', () => {
  expect(parseCard({ due: '2027-03-01T12:00:00.000Z', dueReminder: 90 }).alarmAt).toBe(
    '2027-03-01T10:30:00.000Z',
  );
});

it('names a label without a name by its colour', () => {
  expect(
    parseCard({ idLabels: ['a'] }, { labels: [{ id: 'a', name: '', color: 'green' }] }).tags,
  ).toEqual(['green']);
});

it('puts the description, checklists and comments in the body', () => {
  const checklists = [
    {
      idCard: 'card0',
      name: 'Steps',
      checkItems: [
        { name: 'Sow', pos: 2 },
        { name: 'Soak', pos: 1 },
      ],
    },
  ];
  const actions = [
    {
      type: 'commentCard',
      date: '2026-03-01T17:00:00Z',
      memberCreator: { fullName: 'Jo' },
      data: { text: 'Too early?', card: { id: 'card0' } },
    },
  ];

  expect(parseCard({ desc: 'North bed' }, { checklists, actions }).bodyText).toBe(
    'North bed\nSteps\nSoak\nSow\nJo, Mar 1, 2026 at 12:00\nToo early?',
  );
});

it('turns Markdown into rich text', () => {
  const { body } = parseCard({ desc: '- [x] **Rake & hoe**' });

  expect(findNodes(body, ['taskItem', 'text'])).toMatchObject([
    { attrs: { checked: true } },
    { text: 'Rake & hoe', marks: [{ type: 'bold' }] },
  ]);
});

it('leaves a script link as plain text', () => {
  const desc = '[Open](javascript:alert)';

  expect(findNodes(parseCard({ desc }).body, ['text'])).toEqual([{ type: 'text', text: desc }]);
});
