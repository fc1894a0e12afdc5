import {
  createChecklist,
  createParagraph,
  listAttachmentIds,
  type DocumentNode,
} from '@dayleaf/core';
import type { Item } from '../../src/modules/sync/entities/item';
import { addDemoDrawing, addDemoPhoto } from './pictures';
import type { SeedBuilder } from './seed-builder';

/** The first `checkedCount` entries are checked. */
function createEntries(checkedCount: number, texts: string[]): DocumentNode {
  return createChecklist(texts.map((text, index) => ({ text, checked: index < checkedCount })));
}

export async function seedMemos(seed: SeedBuilder): Promise<void> {
  function addMemo(
    title: string,
    dayOffset: number,
    blocks: (string | DocumentNode)[],
    fields: Partial<Item> = {},
  ): void {
    const content = blocks.map((block) =>
      typeof block === 'string' ? createParagraph(block) : block,
    );
    const body = { type: 'doc', content };
    seed.addEntity('item', title, {
      type: 'memo',
      title,
      body,
      photos: listAttachmentIds(body, ['photo']),
      createdAt: seed.getTimestamp(dayOffset - 2, '08:30'),
      updatedAt: seed.getTimestamp(dayOffset, '20:15'),
      ...fields,
    });
  }

  addMemo(
    'Viewpoints Ana swears by',
    -1,
    [
      'Senhora do Monte for sunset, Santa Luzia before nine. Walk down, never up.',
      (await addDemoPhoto(seed, 'city')).node,
    ],
    { tags: ['travel'], place: { lat: 38.7192, lng: -9.1327, label: 'Lisbon' } },
  );
  addMemo(
    'Packing list',
    -2,
    [createEntries(2, ['Walking shoes', 'Plug adapter', 'Passport', 'Sketchbook', 'Rain jacket'])],
    { tags: ['travel'], linkedItemIds: [seed.getId('Book the flat in Alfama')] },
  );
  addMemo(
    "Mum's kimchi stew",
    -3,
    [
      'Fry the old kimchi in sesame oil until it goes soft. Rice water, not stock. Tofu last, and do not stir.',
    ],
    { tags: ['food'] },
  );
  addMemo(
    'Where the lemon tree goes',
    -5,
    ['The left corner gets sun until three.', addDemoDrawing(seed).node],
    { tags: ['home'] },
  );
  addMemo(
    'Call with the studio',
    -8,
    [
      'They like the second logo, but warmer.',
      createEntries(1, ['Send the moodboard', 'Try a clay red', 'Price the signage']),
    ],
    { tags: ['work'] },
  );
  addMemo('Books to find', -14, [
    createEntries(1, ['The Summer Book', 'Pachinko', 'Ways of Seeing', 'The Living Mountain']),
  ]);
  addMemo('The long way home', -23, [
    'Past the reservoir and through the pines. Twenty minutes more, and worth it.',
    (await addDemoPhoto(seed, 'forest')).node,
  ]);
  addMemo('Overheard on the tram', -37, [
    '“I am not late, I am just arriving in a different order.”',
  ]);
  addMemo('Old flat: meter readings', -80, ['Electricity 48,211', 'Gas 9,034'], {
    status: 'archived',
    statusBeforeArchive: 'open',
    tags: ['home'],
  });
}
