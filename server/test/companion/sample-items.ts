import { createDocument } from '@dayleaf/core';
import type { Item } from '../../src/modules/sync/entities/item';

export const ITEMS: Partial<Item>[] = [
  { title: 'Dentist check-up', dueAt: '2027-01-12T20:00:00Z' },
  { title: 'Pay rent', type: 'reminder', dueAt: '2027-01-09T14:00:00Z' },
  { title: 'Call landlord', dueAt: '2027-01-09T03:00:00Z' },
  { title: 'Call Mum' },
  {
    title: 'Renew passport',
    dueAt: '2027-01-07T00:00:00Z',
    allDay: true,
    priority: 'high',
    tags: ['travel'],
  },
  { title: 'Learn the ukulele' },
  { title: 'Cancel the gym' },
  { title: 'Send invoice', status: 'done', closedAt: '2027-01-06T12:00:00Z' },
  { title: 'Café with Zoë', type: 'event', dueAt: '2027-01-10T16:00:00Z' },
  {
    title: 'Stretch',
    type: 'routine',
    routineRule: { freq: 'daily', days: [], interval: 1, startDate: '2027-01-01', time: '07:00' },
  },
  {
    title: 'Flat details',
    type: 'memo',
    body: createDocument('The wifi password is on the fridge'),
  },
  { title: 'Sell the piano', deletedAt: '2027-01-07T12:00:00Z' },
];
