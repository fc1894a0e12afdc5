import {
  createChecklist,
  createParagraph,
  listAttachmentIds,
  type DocumentNode,
} from '@dayleaf/core';
import { addDemoDrawing, addDemoPhoto } from './pictures';
import type { SeedBuilder } from './seed-builder';

interface DemoPage {
  title: string;
  themeId: string;
  dayOffset: number;
  /** A string is a paragraph. */
  blocks: (string | DocumentNode)[];
}

function createHeading(text: string): DocumentNode {
  return { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text }] };
}

function createList(type: 'bulletList' | 'orderedList', lines: string[]): DocumentNode {
  return {
    type,
    content: lines.map((line) => ({ type: 'listItem', content: [createParagraph(line)] })),
  };
}

async function listDemoPages(seed: SeedBuilder): Promise<DemoPage[]> {
  return [
    {
      title: 'The ridge walk',
      themeId: 'kraft',
      dayOffset: -5,
      blocks: [
        (await addDemoPhoto(seed, 'sunset')).node,
        'We stayed until the light went and missed the bus.',
        'Jonas had one orange left and we shared it on the way down. Eleven kilometres, two blisters, no regrets.',
      ],
    },
    {
      title: 'A note for this year',
      themeId: 'lined',
      dayOffset: -7,
      blocks: [
        'This year: fewer plans, kept better. Run the half. Call home on Sundays. Draw something every week.',
        '',
        createHeading('To start with'),
        createChecklist([
          { text: 'Sign up for the race', checked: true },
          { text: 'Buy a small sketchbook', checked: true },
          { text: 'Leave Saturdays empty', checked: false },
        ]),
      ],
    },
    {
      title: "Can't sleep",
      themeId: 'night',
      dayOffset: -11,
      blocks: [
        createHeading('Ten past two'),
        'The radiator ticks and the street is finally quiet. I keep thinking about the small studio by the canal.',
        'It costs too much and the light is perfect. Ask about it in the morning, before I talk myself out of it.',
        (await addDemoPhoto(seed, 'night', 0.75)).node,
      ],
    },
    {
      title: 'Balcony plan',
      themeId: 'dotGrid',
      dayOffset: -19,
      blocks: [
        createHeading('The sunny corner'),
        addDemoDrawing(seed, 0.65).node,
        createList('bulletList', [
          'Basil and thyme by the door',
          'One tomato, in the big pot',
          'Mint on its own, this time',
        ]),
      ],
    },
    {
      title: 'Sourdough, third try',
      themeId: 'graph',
      dayOffset: -33,
      blocks: [
        '500 g flour',
        '360 g water',
        '90 g starter',
        '10 g salt',
        createList('orderedList', [
          'Mix and rest',
          'Fold 4 times',
          'Cold overnight',
          'Bake at 240 °C',
        ]),
        'Best crust so far. Five more minutes without the lid.',
      ],
    },
    {
      title: 'Letter to Grandma',
      themeId: 'linen',
      dayOffset: -48,
      blocks: [
        'Dear Halmeoni,',
        'I finally made your radish soup, and it almost tasted right. You left something out of the recipe on purpose, I think.',
        'I will come and watch you make it in the spring.',
      ],
    },
    {
      title: 'Last morning by the sea',
      themeId: 'lined',
      dayOffset: -80,
      blocks: [
        (await addDemoPhoto(seed, 'coast')).node,
        'One sail, no wind, coffee from the kiosk. I could learn to live at this speed.',
      ],
    },
    {
      title: 'Streets to walk again',
      themeId: 'kraft',
      dayOffset: -84,
      blocks: [
        createList('bulletList', ['Rua da Regueira', 'Beco do Carneiro']),
        (await addDemoPhoto(seed, 'city')).node,
        'Go early, before the trams fill up.',
      ],
    },
  ];
}

export async function seedPages(seed: SeedBuilder): Promise<void> {
  for (const { title, themeId, dayOffset, blocks } of await listDemoPages(seed)) {
    const content = {
      type: 'doc',
      content: blocks.map((block) => (typeof block === 'string' ? createParagraph(block) : block)),
    };
    seed.addEntity('page', `page:${title}`, {
      title,
      themeId,
      content,
      photos: listAttachmentIds(content, ['photo']),
      createdAt: seed.getTimestamp(dayOffset, '20:30'),
    });
  }
}
