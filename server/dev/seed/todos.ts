import { createChecklist } from '@dayleaf/core';
import type { Item } from '../../src/modules/sync/entities/item';
import type { SeedBuilder } from './seed-builder';

const COMPLETED_TODOS: [title: string, tag: string][] = [
  ['Return the library books', 'errands'],
  ['Send the logo drafts', 'work'],
  ['Descale the kettle', 'home'],
  ['Book an eye test', 'health'],
  ['Write thank-you cards', 'family'],
  ['Back up the laptop', 'work'],
  ['Take the bike for a service', 'errands'],
  ['Wrap the presents', 'family'],
  ['File the quarterly tax return', 'work'],
  ['Bleed the radiators', 'home'],
  ['Print the photos from Porto', 'travel'],
  ['Quote for the bakery menu', 'work'],
  ['Get a flu shot', 'health'],
  ['Switch the energy tariff', 'home'],
  ['Mend the winter coat', 'errands'],
  ['Update the rate card', 'work'],
  ['Plan the birthday dinner', 'family'],
  ['Clear out the hall cupboard', 'home'],
];

const LET_GO_TODOS: [title: string, reason: string, dayOffset: number][] = [
  ['Repaint the hallway', 'It looks fine in daylight', -4],
  ['Start a newsletter', 'I would rather spend the time drawing', -19],
  ['Sell the old camera', 'Decided to keep it for the trip', -41],
];

export function seedTodos(seed: SeedBuilder): void {
  const addItem = (title: string, fields: Partial<Item>): string =>
    seed.addEntity('item', title, { type: 'todo', title, ...fields });
  const addReminder = (title: string, dayOffset: number, time: string): string =>
    addItem(title, {
      type: 'reminder',
      ...seed.getDueFields(dayOffset, time),
      alarmAt: seed.getTimestamp(dayOffset, time),
    });
  const getClosedFields = (dayOffset: number): Partial<Item> => ({
    ...seed.getDueFields(dayOffset),
    createdAt: seed.getTimestamp(dayOffset - 5, '09:00'),
    updatedAt: seed.getTimestamp(dayOffset, '17:30'),
    closedAt: seed.getTimestamp(dayOffset, '17:30'),
  });

  const invoiceChecklist = createChecklist([
    { text: 'Add up the hours', checked: true },
    { text: 'Attach the receipts', checked: false },
    { text: 'Check the bank details', checked: false },
  ]);
  addItem('Send invoice to the studio', {
    ...seed.getDueFields(0, '14:00'),
    priority: 'medium',
    tags: ['work'],
    body: { type: 'doc', content: [invoiceChecklist] },
  });
  addItem('Pick up the dry cleaning', { ...seed.getDueFields(1), tags: ['errands'] });
  addItem('Dentist check-up', { ...seed.getDueFields(4, '10:30'), tags: ['health'] });
  addItem('Reply to the gallery', { ...seed.getDueFields(5), priority: 'low', tags: ['work'] });
  addItem('Renew the home insurance', {
    ...seed.getDueFields(18),
    priority: 'medium',
    tags: ['home'],
  });
  addItem('Find a pottery class', {});
  addReminder('Call landlord', 0, '17:00');
  addReminder('Cancel the streaming trial', 7, '12:00');
  addReminder("Order flowers for Mum's birthday", 17, '09:00');

  COMPLETED_TODOS.forEach(([title, tag], index) =>
    addItem(title, {
      status: 'done',
      tags: [tag],
      ...getClosedFields(-1 - Math.floor(index ** 1.55)),
    }),
  );
  for (const [title, letGoReason, dayOffset] of LET_GO_TODOS) {
    addItem(title, { status: 'letGo', letGoReason, ...getClosedFields(dayOffset) });
  }
}
