import type { Sheet } from '@/shared/api/generated';
import type { NewElement } from './cards';

export type ProjectTemplateName = 'blank' | 'trip' | 'goal';

interface SheetTemplate extends Pick<Sheet, 'title' | 'mode'> {
  todoTitles?: string[];
  elements?: NewElement[];
}

function createSticky(x: number, text: string, color: string): NewElement {
  return { kind: 'sticky', x, y: 0, w: 164, h: 140, content: { text, color } };
}

function createTable(y: number, rows: string[][]): NewElement {
  return { kind: 'table', x: 0, y, w: 344, h: 160, content: { rows } };
}

export const PROJECT_TEMPLATES: Record<ProjectTemplateName, SheetTemplate[]> = {
  blank: [{ title: 'Plan', mode: 'kanban' }],
  trip: [
    {
      title: 'Plan',
      mode: 'kanban',
      todoTitles: [
        'Choose the dates',
        'Book the journey',
        'Book a place to stay',
        'Check passports and insurance',
        'Pack',
      ],
    },
    {
      title: 'Ideas',
      mode: 'canvas',
      elements: [
        createSticky(0, 'What would make this trip?', 'yellow'),
        createSticky(180, 'Food to try', 'pink'),
        { kind: 'collection', x: 0, y: 164, w: 344, h: 92, content: { text: 'Places to see' } },
      ],
    },
    {
      title: 'Budget',
      mode: 'canvas',
      elements: [
        createTable(0, [
          ['What', 'Planned', 'Spent'],
          ['Travel', '', ''],
          ['Stay', '', ''],
          ['Food', '', ''],
          ['Things to do', '', ''],
        ]),
      ],
    },
  ],
  goal: [
    {
      title: 'Steps',
      mode: 'kanban',
      todoTitles: [
        'Describe what done looks like',
        'Pick a target date',
        'Take the smallest first step',
        'Look back after one week',
      ],
    },
    {
      title: 'Vision',
      mode: 'canvas',
      elements: [
        createSticky(0, 'Why does this matter to me?', 'yellow'),
        createSticky(180, 'What could get in the way?', 'blue'),
        createTable(164, [
          ['Milestone', 'By when'],
          ['', ''],
          ['', ''],
          ['', ''],
        ]),
      ],
    },
  ],
};
