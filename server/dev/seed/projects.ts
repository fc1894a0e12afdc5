import { createChecklist, createParagraph } from '@dayleaf/core';
import type { Project } from '../../src/modules/sync/entities/board';
import type { Item } from '../../src/modules/sync/entities/item';
import type { SeedBuilder } from './seed-builder';

type SeedCard = string | (Partial<Item> & { title: string });
type CardsByColumnId = Partial<Record<'todo' | 'doing' | 'done', SeedCard[]>>;

const CARD_SIZE = { w: 220, h: 84 };
const CARD_GAP = 16;

function addKanbanSheet(
  seed: SeedBuilder,
  projectKey: string,
  { title, order }: { title: string; order: number },
  cardsByColumnId: CardsByColumnId,
): void {
  const sheetKey = `sheet:${projectKey}:${title.toLowerCase()}`;
  const projectId = seed.getId(`project:${projectKey}`);
  const sheetId = seed.addEntity('sheet', sheetKey, { projectId, title, order });

  Object.entries(cardsByColumnId).forEach(([columnStatusId, cards], columnIndex) => {
    cards.forEach((card, cardIndex) => {
      const fields = typeof card === 'string' ? { title: card } : card;
      const closedAt = seed.getTimestamp(-2 - order - cardIndex * 5 - projectKey.length, '18:15');
      const itemId = seed.addEntity('item', fields.title, {
        type: 'todo',
        columnStatusId,
        createdAt: seed.getTimestamp(-60, '09:00'),
        ...(columnStatusId === 'done' && { status: 'done', closedAt }),
        ...fields,
      });
      seed.addEntity('boardElement', `${sheetKey}:${fields.title}`, {
        sheetId,
        kind: 'card',
        itemId,
        order: cardIndex,
        x: columnIndex * (CARD_SIZE.w + CARD_GAP),
        y: cardIndex * (CARD_SIZE.h + CARD_GAP),
        ...CARD_SIZE,
      });
    });
  });
}

function addProject(
  seed: SeedBuilder,
  projectKey: string,
  { idleDayCount, ...fields }: Partial<Project> & { idleDayCount: number },
  sheetsByTitle: Record<string, CardsByColumnId>,
): void {
  seed.addEntity('project', `project:${projectKey}`, {
    createdAt: seed.getTimestamp(-60 - idleDayCount, '09:00'),
    lastOpenedAt: seed.getTimestamp(-idleDayCount, '20:00'),
    ...fields,
  });
  Object.entries(sheetsByTitle).forEach(([title, cards], order) =>
    addKanbanSheet(seed, projectKey, { title, order }, cards),
  );
}

function seedLisbon(seed: SeedBuilder): void {
  const flatNotes = [
    createParagraph('Two bedrooms, not above a bar. Free cancellation until March.'),
    createChecklist([
      { text: 'Shortlist three', checked: true },
      { text: 'Check the stairs', checked: true },
      { text: 'Ask about late arrival', checked: false },
      { text: 'Pay the deposit', checked: false },
      { text: 'Send Theo the address', checked: false },
    ]),
  ];
  const plan: CardsByColumnId = {
    todo: [
      { title: 'Renew passport', priority: 'high', ...seed.getDueFields(-1) },
      {
        title: 'Book the flat in Alfama',
        body: { type: 'doc', content: flatNotes },
        ...seed.getDueFields(7),
      },
      { title: 'Train tickets to Sintra', tags: ['daytrip'], ...seed.getDueFields(25) },
      'Travel insurance',
      { title: 'Learn ten phrases', tags: ['language'] },
    ],
    doing: [
      {
        title: 'Compare flights',
        linkedItemIds: [seed.getId('Ask for leave'), seed.getId('Set the budget')],
      },
      { title: 'Ask for leave', priority: 'medium', ...seed.getDueFields(3) },
    ],
    done: [
      'Pick the dates',
      'Set the budget',
      'Borrow a guidebook',
      'Ask Inês for tips',
      'Find a cat sitter',
    ],
  };
  addProject(
    seed,
    'lisbon',
    { title: 'Lisbon in spring', color: 'clay', idleDayCount: 1 },
    { Plan: plan },
  );

  const projectId = seed.getId('project:lisbon');
  seed.addEntity('sheet', 'sheet:lisbon:ideas', {
    projectId,
    title: 'Ideas',
    order: 1,
    mode: 'canvas',
  });
  seed.addEntity('sheet', 'sheet:lisbon:budget', {
    projectId,
    title: 'Budget',
    order: 2,
    mode: 'canvas',
  });
}

function seedRootProjects(seed: SeedBuilder): void {
  addProject(
    seed,
    'marathon',
    { title: 'Half marathon', color: 'pine', idleDayCount: 2 },
    {
      Training: {
        todo: [
          { title: 'New shoes', tags: ['health'] },
          { title: 'Sign up for the race', ...seed.getDueFields(24) },
        ],
        doing: ['Build up to 15 km'],
        done: ['Choose a training plan', 'First 5 km', 'First 10 km', 'Join the Sunday group'],
      },
      'Race day': { todo: ['Plan the trip to the start'], done: ['Study the route'] },
    },
  );
  addProject(
    seed,
    'portfolio',
    { title: 'Portfolio', color: 'indigo', idleDayCount: 4 },
    {
      Site: {
        todo: [
          'Pick six pieces',
          'Write the intro',
          'Photograph the prints',
          'Ask for two testimonials',
          'Case study: bakery menu',
          'Update the CV',
          'Test on a phone',
        ],
        doing: ['Sketch the home page', 'Choose a typeface'],
        done: ['Renew the domain', 'Collect old work'],
      },
    },
  );
  addProject(
    seed,
    'garden',
    { title: 'Balcony garden', color: 'plum', idleDayCount: 6 },
    {
      Spring: {
        todo: ['Order seeds', 'Measure the rail'],
        done: ['Track the sun for a week', 'Draw a planting plan'],
      },
      Winter: {
        done: ['Plant tulip bulbs', 'Wrap the olive tree', 'Clean the pots', 'Dry the lavender'],
      },
    },
  );
  addProject(
    seed,
    'porto',
    {
      title: 'Weekend in Porto',
      color: 'slate',
      idleDayCount: 45,
      archivedAt: seed.getTimestamp(-5, '20:00'),
    },
    {
      Plan: { done: ['Book the guesthouse', 'Reserve the river cruise'] },
    },
  );
}

function seedFolders(seed: SeedBuilder): void {
  const homeId = seed.addEntity('folder', 'folder:home', { name: 'Home and family' });
  const freelanceId = seed.addEntity('folder', 'folder:freelance', { name: 'Freelance' });
  const celebrationsId = seed.addEntity('folder', 'folder:celebrations', {
    name: 'Celebrations',
    parentId: homeId,
  });
  addProject(
    seed,
    'kitchen',
    { title: 'Kitchen refresh', color: 'ochre', idleDayCount: 9, folderId: homeId },
    {
      Plan: {
        todo: ['Order tile samples', 'Find an electrician'],
        doing: ['Sand the shelves'],
        done: ['Choose the paint'],
      },
    },
  );
  addProject(
    seed,
    'birthday',
    { title: "Mum's 60th", color: 'rose', idleDayCount: 12, folderId: celebrationsId },
    {
      Plan: { todo: ['Make the photo book', 'Order the cake'], done: ['Book the restaurant'] },
    },
  );
  addProject(
    seed,
    'studio',
    { title: 'Studio rebrand', color: 'teal', idleDayCount: 3, folderId: freelanceId },
    {
      Work: {
        todo: ['Design the business cards'],
        doing: ['Refine the wordmark'],
        done: ['Kick-off call', 'Mood boards'],
      },
    },
  );
}

export function seedProjects(seed: SeedBuilder): void {
  seedLisbon(seed);
  seedRootProjects(seed);
  seedFolders(seed);
}
