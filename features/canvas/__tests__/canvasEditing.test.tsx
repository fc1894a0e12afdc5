import { createId } from '@dayleaf/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DrawingEditorModal } from '@/features/drawing/components/DrawingEditorModal';
import { addElements } from '@/services/commands/cards';
import { getEntity, updateEntity } from '@/services/commands/entities';
import { buildElement } from '../utils/elementKinds';
import {
  enterText,
  note,
  noteInSection,
  openSheet,
  pressButton,
  runAction,
  section,
  typeText,
} from './screenHelpers';

describe('adding', () => {
  it.each([
    ['sticky', /^Sticky note/, 'Note text'],
    ['section', /^Section/, 'Section title'],
    ['collection', /^Collection/, 'Collection title'],
    ['mindNode', /^Mind map/, 'Topic text'],
  ] as const)('adds a %s with the typed text', async (kind, menuLabel, fieldLabel) => {
    const { expectElements } = await openSheet([]);

    await pressButton('Add to board');
    await pressButton(menuLabel);
    await enterText(fieldLabel, 'Herbs');

    await expectElements([{ kind, content: { text: 'Herbs' } }]);
  });

  it('adds a card with a new to-do', async () => {
    const { database, listElements, expectElements } = await openSheet([]);

    await pressButton('Add to board');
    await pressButton(/^Card/);
    await enterText('Card title', 'Order seeds');

    await expectElements([{ kind: 'card' }]);
    const [card] = await listElements();
    expect(await getEntity(database, 'item', card.itemId!)).toMatchObject({ title: 'Order seeds' });
  });

  it('discards a card without a title', async () => {
    await openSheet([]);

    await pressButton('Add to board');
    await pressButton(/^Card/);
    await enterText('Card title', '  ');

    expect(await screen.findByText('Room to think')).toBeOnTheScreen();
  });

  it('adds a drawing in its own proportions', async () => {
    const { expectElements } = await openSheet([]);
    const attachmentId = createId();

    await pressButton('Add to board');
    await pressButton(/^Drawing/);
    act(() =>
      screen.UNSAFE_getByType(DrawingEditorModal).props.onSave({ attachmentId, aspectRatio: 2 }),
    );

    await expectElements([{ kind: 'drawing', w: 200, h: 100, content: { attachmentId } }]);
  });
});

describe('sticky notes', () => {
  async function typeIntoNote(text: string) {
    const sheet = await openSheet([note]);
    await runAction(/Tulips/);
    await pressButton('Edit');
    await typeText('Note text', text);
    return sheet;
  }

  it('changes colour', async () => {
    const { expectElements } = await openSheet([note]);

    await runAction(/Tulips/);
    await pressButton('Colour');
    await pressButton('Pink');

    await expectElements([{ content: { text: 'Tulips', color: 'pink' } }]);
  });

  it('saves typed text when the app goes to the background', async () => {
    const { expectElements } = await typeIntoNote('Red tulips');

    act(() =>
      jest
        .mocked(AppState.addEventListener)
        .mock.calls.forEach(([, listener]) => listener('background')),
    );

    await expectElements([{ content: { text: 'Red tulips' } }]);
  });

  it('saves typed text when the canvas closes', async () => {
    const { expectElements } = await typeIntoNote('Red tulips');

    await pressButton('Kanban');

    await expectElements([{ content: { text: 'Red tulips' } }]);
  });

  it('keeps the text being typed when the stored note changes', async () => {
    const { database, listElements } = await typeIntoNote('Red tulips');
    const [{ sheetId }] = await listElements();

    await updateEntity(database, 'boardElement', note.id, { content: { text: 'Daffodils' } });
    await addElements(database, sheetId, [section]);
    await screen.findByText('Spring');

    expect(screen.getByLabelText('Note text')).toHaveDisplayValue('Red tulips');
  });

  it.each([
    ['moveRight', { x: 40 }],
    ['increaseWidth', { w: note.w + 40 }],
  ])('takes the accessibility action %s', async (actionName, expectedFields) => {
    const { expectElements } = await openSheet([note]);

    await runAction(/Tulips/, actionName);

    await expectElements([expectedFields]);
  });

  it('is deleted from its menu', async () => {
    const { expectElements } = await openSheet([note]);

    await runAction(/Tulips/);
    await pressButton('More actions');
    await pressButton('Delete');

    await expectElements([]);
  });
});

describe('tables', () => {
  const table = buildElement('table', {
    content: {
      rows: [
        ['a', 'b'],
        ['c', 'd'],
      ],
    },
  });

  it.each([
    ['Add row', 'a,b / , / c,d'],
    ['Add column', 'a,,b / c,,d'],
    ['Remove row', 'c,d'],
    ['Remove column', 'b / d'],
  ])('applies "%s" at the active cell', async (label, expectedRows) => {
    const { expectElements } = await openSheet([table]);

    await runAction('Row 1, column 1: a');
    await pressButton(label);

    await expectElements([
      { content: { rows: expectedRows.split(' / ').map((row) => row.split(',')) } },
    ]);
  });

  it('keeps the cell being typed when a row is added', async () => {
    const { expectElements } = await openSheet([{ ...table, content: { rows: [['a']] } }]);
    await runAction('Row 1, column 1: a');
    await pressButton('Edit');

    await typeText('Row 1, column 1', 'Basil');
    await pressButton('Add row');

    await expectElements([{ content: { rows: [['Basil'], ['']] } }]);
  });
});

describe('collections', () => {
  const collection = buildElement('collection');
  const [soil, pots] = ['Soil', 'Pots'].map((text) =>
    buildElement('card', { parentId: collection.id, content: { text } }),
  );

  it('completes an entry', async () => {
    await openSheet([collection, soil]);

    await runAction('Complete Soil');

    await waitFor(() => expect(screen.getByLabelText('Complete Soil')).toBeChecked());
  });

  it('reorders an entry', async () => {
    const { listElements } = await openSheet([collection, soil, pots]);

    await runAction('Soil');
    await pressButton('Move down');

    await waitFor(async () => expect((await listElements()).at(-1)?.id).toBe(soil.id));
  });

  it('takes an entry out', async () => {
    const { expectElements } = await openSheet([collection, soil]);

    await runAction('Soil');
    await pressButton('Take out');

    await expectElements([{}, { id: soil.id, parentId: null }]);
  });

  it('starts another entry after Return', async () => {
    await openSheet([collection]);
    await runAction('Collection, 0 items');
    await pressButton('Add item');

    await typeText('Card title', 'Soil');
    fireEvent(screen.getByLabelText('Card title'), 'submitEditing');
    await enterText('Card title', 'Pots');

    expect(await screen.findByText('2 items')).toBeOnTheScreen();
  });

  it('opens the item of a selected entry', async () => {
    const { onNavigate } = await openSheet([collection, soil]);

    await runAction('Soil');
    await runAction('Soil, selected');

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: 'ItemEditor' }));
  });
});

describe('mind maps', () => {
  const root = buildElement('mindNode', { content: { text: 'Beds' } });
  const [herbs, fruit] = ['Herbs', 'Fruit'].map((text) =>
    buildElement('mindNode', { parentId: root.id, content: { text } }),
  );

  it('adds a child', async () => {
    const { listElements } = await openSheet([root, herbs]);

    await runAction(/Herbs/);
    await pressButton('Add child');
    await enterText('Topic text', 'Basil');

    const expected = expect.objectContaining({ parentId: herbs.id, content: { text: 'Basil' } });
    await waitFor(async () => expect(await listElements()).toContainEqual(expected));
  });

  it('adds a sibling directly after the selected node', async () => {
    const { expectElements } = await openSheet([root, herbs, fruit]);

    await runAction(/Herbs/);
    await pressButton('Add sibling');
    await enterText('Topic text', 'Salad');

    await expectElements([
      {},
      { id: herbs.id },
      { parentId: root.id, content: { text: 'Salad' } },
      { id: fruit.id },
    ]);
  });

  it('hides a collapsed branch', async () => {
    await openSheet([root, herbs]);

    await runAction(/Beds/);
    await pressButton('Collapse');

    expect(screen.queryByText('Herbs')).toBeNull();
  });
});

describe('sections', () => {
  it('collapses to a title and a card count', async () => {
    await openSheet([section, noteInSection]);

    await runAction('Collapse Spring');

    expect(screen.getByLabelText('Section: Spring, 1 card')).toBeOnTheScreen();
    expect(screen.queryByText('Tulips')).toBeNull();
  });

  it('takes an element without a drag', async () => {
    const { expectElements } = await openSheet([section, note]);

    await runAction(/Tulips/);
    await pressButton(/^Put in/);
    await pressButton('Spring, Section');

    await expectElements([{}, { parentId: section.id }]);
  });
});
