import { createChecklist } from '@dayleaf/core';
import type { BoardElement } from '../../src/modules/sync/entities/board';
import type { Item } from '../../src/modules/sync/entities/item';
import { addDemoDrawing } from './pictures';
import type { SeedBuilder } from './seed-builder';

const CARD_SIZE = { w: 162, h: 84 };

const PACKING_LIST = [
  'Passport',
  'Plug adapter',
  'Sunglasses',
  'Sketchbook',
  'Walking shoes',
  'Light jacket',
  'Sun cream',
  'Camera',
  'Charger',
  'Swimsuit',
  'Guidebook',
];
const PLACES_TO_EAT = [
  'Custard tarts',
  'Grilled sardines',
  'The market hall',
  'Rooftop in Graça',
  'Tinned fish bar',
  'Bifana counter',
  'Ginjinha kiosk',
  "Inês's tasca",
];

/** Adds an element after those before it, and returns its id. */
type AddElement = (kind: BoardElement['kind'], fields: Partial<BoardElement>) => string;

function createElementAdder(seed: SeedBuilder, sheetKey: string): AddElement {
  let order = 0;
  return (kind, fields) => {
    order += 1;
    const element = { sheetId: seed.getId(sheetKey), kind, order, ...fields };
    return seed.addEntity('boardElement', `${sheetKey}:${order}`, element);
  };
}

function addMemo(seed: SeedBuilder, title: string, fields: Partial<Item> = {}): string {
  const createdAt = seed.getTimestamp(-50, '21:00');
  const memo = { type: 'memo' as const, title, createdAt, updatedAt: createdAt, ...fields };
  return seed.addEntity('item', `lisbon:${title}`, memo);
}

function seedMindMap(addElement: AddElement): void {
  const addTopic = (text: string, fields: Partial<BoardElement>): string =>
    addElement('mindNode', { content: { text }, ...fields });
  const rootId = addTopic('Five days', { x: 4, y: 51 });
  addTopic('Pastry crawl', { parentId: rootId });
  const sintraId = addTopic('Sintra by train', { parentId: rootId, collapsed: true });
  addTopic('Pena Palace', { parentId: sintraId });
  addTopic('Moorish castle', { parentId: sintraId });
  addTopic('Fado night', { parentId: rootId });
}

function addSection(
  addElement: AddElement,
  section: Partial<BoardElement> & { y: number },
  itemIds: string[],
): void {
  const parentId = addElement('section', { x: 0, w: 358, h: 140, ...section });
  itemIds.forEach((itemId, index) => {
    const x = 12 + (index % 2) * (CARD_SIZE.w + 10);
    const y = section.y + 44 + Math.floor(index / 2) * (CARD_SIZE.h + 10);
    addElement('card', { itemId, parentId, x, y, ...CARD_SIZE });
  });
}

function seedIdeas(seed: SeedBuilder): void {
  const addElement = createElementAdder(seed, 'sheet:lisbon:ideas');
  seedMindMap(addElement);
  const tip = "Tram 28 before 9, or it's standing room only";
  addElement('sticky', { x: 4, y: 162, w: 142, h: 136, content: { text: tip, color: 'yellow' } });
  const rows = [
    ['Stay', 'Night'],
    ['Alfama', '€92'],
    ['Graça', '€78'],
    ['Baixa', '€110'],
  ];
  addElement('table', { x: 166, y: 162, w: 192, content: { rows } });

  const checklist = createChecklist(
    PACKING_LIST.map((text, index) => ({ text, checked: index < 4 })),
  );
  const packingListId = seed.addEntity('item', 'lisbon:Packing list', {
    type: 'todo',
    title: 'Packing list',
    body: { type: 'doc', content: [checklist] },
  });
  addSection(addElement, { y: 320, content: { text: 'Before we go', color: 'green' } }, [
    seed.getId('Renew passport'),
    packingListId,
  ]);
  addSection(
    addElement,
    { y: 474, collapsed: true, content: { text: 'Places to eat', color: 'purple' } },
    PLACES_TO_EAT.map((title) => addMemo(seed, title, { tags: ['food'] })),
  );
}

function seedBudget(seed: SeedBuilder): void {
  const addElement = createElementAdder(seed, 'sheet:lisbon:budget');
  const rows = [
    ['What', 'Planned', 'Paid'],
    ['Flights', '€340', ''],
    ['Four nights', '€368', '€90'],
    ['Food', '€220', ''],
    ['Trams and trains', '€45', ''],
    ['Total', '€973', '€90'],
  ];
  addElement('table', { x: 0, y: 0, w: 358, content: { rows } });

  const parentId = addElement('collection', {
    x: 0,
    y: 220,
    w: 358,
    content: { text: 'Still to pay for', color: 'blue' },
  });
  for (const title of ['Book the flat in Alfama', 'Train tickets to Sintra'])
    addElement('card', { itemId: seed.getId(title), parentId, x: 0, y: 220 });

  const tip = 'Keep €50 for tiles and a pot for the balcony';
  addElement('sticky', { x: 4, y: 378, w: 176, h: 136, content: { text: tip, color: 'pink' } });
  const { attachmentId } = addDemoDrawing(seed);
  addElement('drawing', { x: 200, y: 374, w: 158, h: 144, content: { attachmentId } });
}

export function seedCanvas(seed: SeedBuilder): void {
  seedIdeas(seed);
  seedBudget(seed);
}
