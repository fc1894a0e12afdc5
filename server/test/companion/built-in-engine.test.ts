import { getPlainText } from '@dayleaf/core';
import { describe, expect, it } from 'vitest';
import { createTestAccount } from '../helpers/test-app';
import { askCompanion, createListeningApp } from './requests';
import { ITEMS } from './sample-items';

const app = await createListeningApp();
// The companion changes nothing, so the tests can share one account.
const account = await createTestAccount(app);
for (const item of ITEMS) await account.saveEntity('item', { type: 'todo', ...item });
const runningFieldId = await account.saveEntity('recordField', {
  name: 'Running',
  kind: 'duration',
});
await account.saveEntity('recordField', { name: 'Reading', kind: 'number', unit: 'pages' });
await account.saveEntity('recordField', { name: 'Eating out', kind: 'number', unit: 'EUR' });
await account.saveEntity('record', { date: '2027-01-05', values: { [runningFieldId]: 65 } });

async function getCards(input: string) {
  return (await askCompanion(account, input)).resultCards;
}

describe('creating', () => {
  it.each([
    [
      'Remind me to pay rent next Monday 9am',
      {
        type: 'reminder',
        title: 'Pay rent',
        dueDate: '2027-01-11',
        dueTime: '09:00',
        hasAlarm: true,
      },
    ],
    [
      'Add book launch to my calendar on March 3',
      { type: 'event', title: 'Book launch', dueDate: '2027-03-03' },
    ],
    [
      'Remind me to floss every day at 10pm',
      { type: 'routine', hasAlarm: true, routineRule: { freq: 'daily', time: '22:00' } },
    ],
    ['Note: the gate code is 4411', { type: 'memo', title: 'The gate code is 4411' }],
    ['Picnic on June 31', { title: 'Picnic', dueDate: null, hasUnresolvedDate: true }],
    ['Remind me to descale the kettle', { type: 'reminder', hasUnresolvedDate: true }],
    ['Visited the aquarium yesterday', { type: 'event', dueDate: '2027-01-07' }],
    ['Cancel the magazine', { type: 'todo', title: 'Cancel the magazine' }],
    ['Move the sofa to the garage', { type: 'todo', title: 'Move the sofa to the garage' }],
    ['Check the oven is off', { type: 'todo', title: 'Check the oven is off' }],
    ['Ana is allergic to nuts', { type: 'memo' }],
    ['Dad is visiting on Sunday', { type: 'event', dueDate: '2027-01-10' }],
    ['Book the vet and make it urgent', { title: 'Book the vet', priority: 'high' }],
    ['Run for 30 minutes', { type: 'todo', dueDate: null }],
  ])('proposes an item for "%s"', async (input, expectedItem) => {
    expect(await getCards(input)).toMatchObject([{ kind: 'createItem', item: expectedItem }]);
  });

  it.each([
    ['Buy stamps, email Jo and book a haircut', ['Buy stamps', 'Email Jo', 'Book a haircut']],
    ['Vet Monday 3pm and haircut Friday', ['Vet', 'Haircut']],
    ['Groceries: milk, eggs and bread', ['Milk', 'Eggs', 'Bread']],
    ['Packing list\n- socks\n- [x] charger\n- sun cream', ['Socks', 'Sun cream']],
    ['Milk, eggs, olive oil', ['Milk', 'Eggs', 'Olive oil']],
    ['Thanks! Oh and buy stamps', ['Buy stamps']],
    ['Buy salt and pepper', ['Buy salt and pepper']],
    ['Wash and iron shirts', ['Wash and iron shirts']],
  ])('splits %j into its items', async (input, expectedTitles) => {
    expect(await getCards(input)).toMatchObject(
      expectedTitles.map((title) => ({ item: { title } })),
    );
  });

  it("gives a list's entries the date in its heading", async () => {
    expect(await getCards('Tomorrow:\n- vet at 3\n- buy stamps')).toMatchObject([
      { item: { title: 'Vet', dueDate: '2027-01-09', dueTime: '15:00' } },
      { item: { title: 'Buy stamps', dueDate: '2027-01-09', dueTime: null } },
    ]);
  });

  it('explains a repeat that a routine cannot have', async () => {
    const { replyText } = await askCompanion(account, 'Swim three times a week');

    expect(replyText).toContain("I can't repeat it that way");
  });

  it('keeps all of a long text in a memo', async () => {
    const input = 'The tide was out and the light was low. '.repeat(200).trim();

    const [card] = await getCards(input);

    expect(card.kind === 'createItem' && getPlainText(card.item.body)).toBe(input);
  });

  it('says how much of a very long list it left out', async () => {
    const cards = await getCards('- socks\n'.repeat(130));

    expect(cards.slice(100)).toMatchObject([
      { kind: 'notice', message: expect.stringContaining('other 30') },
    ]);
  });

  it.each([
    ['Ran 30 minutes', '2027-01-08', 'Running', 30],
    ['I jogged 5k in half an hour on Monday', '2027-01-04', 'Running', 30],
    ['read twenty pages yesterday', '2027-01-07', 'Reading', 20],
    ['Spent €24.50 on lunch', '2027-01-08', 'Eating out', 24.5],
  ])('proposes a record for "%s"', async (input, date, name, value) => {
    expect(await getCards(input)).toMatchObject([
      { kind: 'createRecord', date, values: [{ name, value }] },
    ]);
  });
});

describe('changing', () => {
  it.each([
    ['Mark the rent as done', 'Pay rent', { action: 'complete' }],
    ['I called the landlord', 'Call landlord', { action: 'complete' }],
    ['I stretched yesterday', 'Stretch', { action: 'completeRoutineDay', date: '2027-01-07' }],
    ['Skip stretching tomorrow', 'Stretch', { action: 'skipRoutineDay', date: '2027-01-09' }],
    ['Reopen the invoice', 'Send invoice', { action: 'reopen' }],
    [
      'Move the dentist appointment to Thursday',
      'Dentist check-up',
      { dueDate: '2027-01-14', dueTime: '15:00' },
    ],
    ['Move the dentist to 4', 'Dentist check-up', { dueDate: '2027-01-12', dueTime: '16:00' }],
    ['Mvoe the dentsit to Thursday', 'Dentist check-up', { dueDate: '2027-01-14' }],
    ['The dentist is now on Thursday', 'Dentist check-up', { dueDate: '2027-01-14' }],
    ["Can't make the dentist, push it a week", 'Dentist check-up', { dueDate: '2027-01-19' }],
    ['Push the dentist back two days', 'Dentist check-up', { dueDate: '2027-01-14' }],
    ['Reschedule the dentist', 'Dentist check-up', { dueDate: null, hasUnresolvedDate: true }],
    [
      'Rename call mum to call Mum and Dad',
      'Call Mum',
      { action: 'rename', title: 'Call Mum and Dad' },
    ],
    ['Make the rent high priority', 'Pay rent', { action: 'reprioritize', priority: 'high' }],
    [
      'Let go of the ukulele because I have no time',
      'Learn the ukulele',
      { action: 'letGo', reason: 'I have no time' },
    ],
    ['Could you delete cafe with zoe?', 'Café with Zoë', { action: 'delete' }],
  ])('proposes a change for "%s"', async (input, title, expectedChange) => {
    expect(await getCards(input)).toMatchObject([
      { kind: 'changeItem', item: { title }, change: expectedChange },
    ]);
  });

  it('offers a choice when several items match', async () => {
    expect(await getCards('Tick off the call')).toMatchObject([
      {
        kind: 'chooseItem',
        options: [{ item: { title: 'Call Mum' } }, { item: { title: 'Call landlord' } }],
      },
    ]);
  });

  it('changes each of several named items', async () => {
    expect(await getCards('Mark pay rent and call mum as done')).toMatchObject([
      { item: { title: 'Pay rent' }, change: { action: 'complete' } },
      { item: { title: 'Call Mum' }, change: { action: 'complete' } },
    ]);
  });

  it('changes the items that a filter names', async () => {
    expect(await getCards('Move everything overdue to tomorrow')).toMatchObject([
      { item: { title: 'Renew passport' }, change: { dueDate: '2027-01-09' } },
    ]);
  });

  it('takes "it" as the item of the previous answer', async () => {
    await askCompanion(account, 'When is the dentist?');

    expect(await getCards('Move it to Friday')).toMatchObject([
      { item: { title: 'Dentist check-up' } },
    ]);
  });

  it('takes "it" as an item of the same message before one of the previous answer', async () => {
    await askCompanion(account, 'When is the dentist?');

    const cards = await getCards("I didn't call the landlord. Move it to Monday");

    expect(cards.at(-1)).toMatchObject({ kind: 'changeItem', item: { title: 'Call landlord' } });
  });

  it('takes "the last one" by its position in the previous list', async () => {
    await askCompanion(account, "What's due tomorrow?");

    expect(await getCards('Delete the last one')).toMatchObject([{ item: { title: 'Pay rent' } }]);
  });

  it("does not complete today's routine from tomorrow's list", async () => {
    await askCompanion(account, "What's due tomorrow?");

    expect(await getCards('Mark them all done')).toMatchObject([{ item: { title: 'Pay rent' } }]);
  });

  it('proposes an unaccepted item again with a correction', async () => {
    await askCompanion(account, 'Call the plumber tomorrow');

    expect(await getCards('Actually make that Monday')).toMatchObject([
      { kind: 'createItem', item: { title: 'Call the plumber', dueDate: '2027-01-11' } },
    ]);
  });

  it('does not let go of a to-do whose title is repeated', async () => {
    expect(await getCards('Cancel the gym')).toMatchObject([{ kind: 'itemList' }]);
  });

  it('proposes no change to all open items at once', async () => {
    expect(await getCards('Delete everything')).toEqual([]);
  });

  it('does not match an item in Trash', async () => {
    expect(await getCards('Delete the piano')).toEqual([]);
  });

  it("does not match another account's item", async () => {
    const request = await askCompanion(await createTestAccount(app), 'Delete the dentist');

    expect(request).toMatchObject({
      resultCards: [],
      replyText: expect.stringContaining("couldn't find"),
    });
  });

  it('leaves the items as they are', async () => {
    const itemsBefore = await account.pullEntities('item');

    await askCompanion(account, 'Buy stamps and delete the dentist');

    expect(await account.pullEntities('item')).toEqual(itemsBefore);
  });
});

describe('answering', () => {
  it.each([
    ["What's due tomorrow?", ['Stretch', 'Pay rent']],
    ['what do I have next week', ['Dentist check-up']],
    ['Anything overdue?', ['Renew passport']],
    ['What did I finish this week?', ['Send invoice']],
    ['Show high priority tasks', ['Renew passport']],
    ['Show my travel tasks', ['Renew passport']],
    ['Search for travel', ['Renew passport']],
    ['Find the wifi password', ['Flat details']],
  ])('lists the items for "%s"', async (input, expectedTitles) => {
    expect(await getCards(input)).toMatchObject([
      { kind: 'itemList', items: expectedTitles.map((title) => ({ title })) },
    ]);
  });

  it('sums a record field', async () => {
    const { replyText } = await askCompanion(account, 'How much did I run this week?');

    expect(replyText).toBe('Running adds up to 1h 5m this week.');
  });

  it.each([
    ['Look back on last month', '2026-12-01', '2026-12-31'],
    ['How was my week?', '2027-01-04', '2027-01-10'],
    ['Retrospective from Dec 1 to Dec 15', '2026-12-01', '2026-12-15'],
    ['Look back on the last 30 days', '2026-12-10', '2027-01-08'],
  ])('links a retrospective for "%s"', async (input, from, to) => {
    expect(await getCards(input)).toMatchObject([{ kind: 'retrospective', from, to }]);
  });

  it.each([
    'ok cool thanks',
    "That's not what I meant",
    "I'm so tired today",
    'Create a project called Garden',
  ])('proposes nothing for "%s"', async (input) => {
    expect(await askCompanion(account, input)).toMatchObject({ state: 'done', resultCards: [] });
  });

  it.each(['Good morning!', 'help', 'What is the capital of Peru?', 'Tell me a joke'])(
    'says what it can do in reply to "%s"',
    async (input) => {
      expect(await askCompanion(account, input)).toMatchObject({
        resultCards: [],
        replyText: expect.stringContaining('I can add'),
      });
    },
  );
});
