import { countDaysBetween, createParagraph } from '@dayleaf/core';
import type { Item } from '../../src/modules/sync/entities/item';
import type { PhotoScene } from './photo-scenes';
import { addDemoPhoto } from './pictures';
import type { SeedBuilder } from './seed-builder';

const PLACES = {
  Porto: { lat: 41.1496, lng: -8.611 },
  Lisbon: { lat: 38.7139, lng: -9.1394 },
  Madrid: { lat: 40.4138, lng: -3.6921 },
  Gijón: { lat: 43.5453, lng: -5.6619 },
  Granada: { lat: 37.1761, lng: -3.5881 },
};

interface EventDetails {
  time?: string;
  placeName?: keyof typeof PLACES;
  note?: string;
  scenes?: PhotoScene[];
}

type DemoEvent = [dayOffset: number, title: string, tags: string[], details: EventDetails];

const RECENT_EVENTS: DemoEvent[] = [
  [
    -2,
    'Frost walk before work',
    ['outdoors'],
    {
      time: '07:50',
      scenes: ['forest', 'mountains'],
      note: 'Every branch was white. We had the whole wood to ourselves.',
    },
  ],
  [-3, 'Ramen with Jonas', ['food', 'friends'], { time: '19:30' }],
  [-5, "Grandma's 88th birthday", ['family'], { note: 'She beat us all at cards, again.' }],
  [-5, 'Baked the lemon cake', ['family', 'food'], { time: '09:15' }],
  [
    -13,
    'Dumpling night at home',
    ['family', 'food'],
    { time: '18:00', note: 'Sixty folded, fifty-one eaten.' },
  ],
  [-24, 'Lights on the old bridge', ['friends'], { time: '20:10', scenes: ['city'] }],
  [
    -44,
    'Sunset over the valley',
    ['travel'],
    { time: '18:40', placeName: 'Porto', scenes: ['sunset', 'night'] },
  ],
  [
    -46,
    'Tile museum, then custard tarts',
    ['travel', 'food'],
    { time: '11:00', placeName: 'Lisbon' },
  ],
  [
    -47,
    'Tram 28 to the end of the line',
    ['travel'],
    { time: '15:20', placeName: 'Lisbon', scenes: ['city', 'coast', 'sunset', 'night'] },
  ],
  [-47, 'Coffee by the river', ['travel'], { time: '08:30', placeName: 'Lisbon' }],
  [-48, 'Night train west', ['travel'], { time: '21:45', placeName: 'Madrid' }],
  [
    -49,
    'A slow morning at the Prado',
    ['travel'],
    { time: '10:00', placeName: 'Madrid', note: 'An hour in one room, and no regrets.' },
  ],
  [-71, 'Apple picking with Dad', ['family', 'outdoors'], {}],
];

async function addEvent(
  seed: SeedBuilder,
  [dayOffset, title, tags, details]: DemoEvent,
): Promise<void> {
  const { time, placeName, note, scenes = [] } = details;
  const content = note ? [createParagraph(note)] : [];
  const photos: Item['photos'] = [];
  for (const scene of scenes) {
    const { node, attachmentId } = await addDemoPhoto(seed, scene);
    content.push(node);
    photos.push(attachmentId);
  }

  const createdAt = seed.getTimestamp(dayOffset, '22:00');
  seed.addEntity('item', `event:${title}`, {
    type: 'event',
    title,
    tags,
    photos,
    ...seed.getDueFields(dayOffset, time),
    place: placeName ? { ...PLACES[placeName], label: placeName } : null,
    body: content.length > 0 ? { type: 'doc', content } : null,
    createdAt,
    updatedAt: createdAt,
  });
}

function getAnniversaryOffset(seed: SeedBuilder, yearCount: number): number {
  const today = seed.getDate(0);
  const monthDay = today.slice(5).replace('02-29', '02-28');
  return countDaysBetween(today, `${Number(today.slice(0, 4)) - yearCount}-${monthDay}`);
}

export async function seedEvents(seed: SeedBuilder): Promise<void> {
  const anniversaries: DemoEvent[] = [
    [
      getAnniversaryOffset(seed, 1),
      'A swim, on a dare',
      ['friends', 'outdoors'],
      { placeName: 'Gijón', scenes: ['coast'], note: 'Eleven seconds. It counts.' },
    ],
    [
      getAnniversaryOffset(seed, 3),
      'Up into the Sierra',
      ['family', 'outdoors'],
      { placeName: 'Granada', scenes: ['mountains'] },
    ],
  ];
  for (const event of [...RECENT_EVENTS, ...anniversaries]) await addEvent(seed, event);

  seed.addEntity('item', 'event:undated', {
    type: 'event',
    title: 'The summer we painted the boat',
    tags: ['family'],
  });
  seed.addEntity('item', 'event:archived', {
    type: 'event',
    title: 'Open day at the old studio',
    status: 'archived',
    statusBeforeArchive: 'open',
    ...seed.getDueFields(-90),
  });
}
