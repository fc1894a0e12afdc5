import { createDocument, createId, MAX_DOCUMENT_BYTES } from '@dayleaf/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { failWrites } from '@/dev/testing/failWrites';
import { renderScreen } from '@/dev/testing/renderScreen';
import { getItemDraft } from '@/repositories/itemDrafts';
import { items } from '@/repositories/schema/entities';
import { createEntity } from '@/services/commands/entities';
import { createNewItemEdits, saveEditsAsDraft } from '@/services/commands/itemEdits';
import { createItem, updateItem } from '@/services/commands/items';
import { EMPTY_ITEM_VALUES } from '@/services/commands/itemValues';
import { ItemEditorScreen } from '../screens/ItemEditorScreen';

const itemId = createId();

function openStoredItem(fields = {}, seedRelatedRows = async (_database) => {}) {
  return renderScreen(ItemEditorScreen, {
    params: { itemId },
    seedDatabase: async (database) => {
      await createItem(database, { id: itemId, type: 'todo', title: 'Call the bank', ...fields });
      await seedRelatedRows(database);
    },
  });
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function listItemsAfterClose({ database, onNavigate }) {
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith({ type: 'GO_BACK' }));
  return database.orm.select().from(items).orderBy(items.title);
}

describe('saving', () => {
  it('titles an untitled memo with its first line', async () => {
    const context = await renderScreen(ItemEditorScreen, { params: { type: 'memo' } });
    await typeText('Notes', 'Door code\n4821');

    await pressControl('Save');

    expect(await listItemsAfterClose(context)).toMatchObject([
      { type: 'memo', title: 'Door code' },
    ]);
  });

  it('saves changes on Back', async () => {
    const context = await openStoredItem();
    await typeText('Title', 'Visit the bank');

    await pressControl('Back');

    expect(await listItemsAfterClose(context)).toMatchObject([{ title: 'Visit the bank' }]);
  });

  it('creates nothing on Back from an empty new item', async () => {
    const context = await renderScreen(ItemEditorScreen, { params: { type: 'todo' } });
    await screen.findByLabelText('Title');

    await pressControl('Back');

    expect(await listItemsAfterClose(context)).toEqual([]);
  });

  it('asks before discarding changes that cannot be saved', async () => {
    await openStoredItem();
    await typeText('Title', 'x'.repeat(201));

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks for a title on Save', async () => {
    await renderScreen(ItemEditorScreen, { params: { type: 'todo' } });

    await pressControl('Save');

    expect(await screen.findByText('Add a title first.')).toBeOnTheScreen();
  });

  it('names the limit when the notes exceed 1 MB', async () => {
    await openStoredItem();
    await typeText('Notes', 'x'.repeat(MAX_DOCUMENT_BYTES));

    await pressControl('Save');

    expect(await screen.findByText(/over 1 MB/)).toBeOnTheScreen();
  });

  it.each(['Save', 'Back'])(
    'reports a failed write on %s and keeps the text',
    async (buttonName) => {
      const context = await renderScreen(ItemEditorScreen, { params: { type: 'todo' } });
      await typeText('Title', 'Visit the bank');
      await failWrites(context);

      await pressControl(buttonName);

      expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
      expect(
        screen.getByDisplayValue('Visit the bank', { includeHiddenElements: true }),
      ).toBeOnTheScreen();
      expect(context.onNavigate).not.toHaveBeenCalled();
    },
  );

  it('keeps the typed text when the stored item changes', async () => {
    const { database } = await openStoredItem();
    await typeText('Notes', 'Typed here');

    await updateItem(database, itemId, { body: createDocument('Typed elsewhere') });

    await screen.findByText(/changed elsewhere/);
    expect(screen.getByDisplayValue('Typed here')).toBeOnTheScreen();
  });

  it('keeps the typed text when Done is undone', async () => {
    const context = await openStoredItem();
    await typeText('Title', 'Visit the bank');
    await pressControl('Done');

    await pressControl('Undo');

    expect(await listItemsAfterClose(context)).toMatchObject([
      { title: 'Visit the bank', status: 'open' },
    ]);
  });
});

describe('drafts', () => {
  it('stores typed text before it is saved', async () => {
    const { database } = await openStoredItem();

    await typeText('Title', 'Visit the bank');

    await waitFor(async () =>
      expect((await getItemDraft(database, itemId))?.values.title).toBe('Visit the bank'),
    );
  });

  it('opens the draft of an item that was never saved', async () => {
    const edits = createNewItemEdits(itemId, { ...EMPTY_ITEM_VALUES, title: 'Half a thought' });

    await renderScreen(ItemEditorScreen, {
      params: { itemId },
      seedDatabase: (database) => saveEditsAsDraft(database, edits),
    });

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('sets an alarm from a preset', async () => {
    const context = await openStoredItem({ dueAt: '2099-01-15T17:00:00.000Z' });

    await pressControl('Alarm, Add');
    await pressControl('1 hour before', 'radio');
    await pressControl('Save');

    expect(await listItemsAfterClose(context)).toMatchObject([
      { alarmAt: '2099-01-15T16:00:00.000Z' },
    ]);
  });

  it('adds typed tags without duplicating one in another case', async () => {
    const context = await openStoredItem({ tags: ['Money'] });

    await pressControl(/^Tags/);
    await typeText('Add a tag', 'money, #Errands');
    await pressControl('Add and finish');
    await pressControl('Save');

    expect(await listItemsAfterClose(context)).toMatchObject([{ tags: ['Money', 'errands'] }]);
  });

  it('links the item that is picked', async () => {
    const memoId = createId();
    const context = await openStoredItem({}, async (database) => {
      await createItem(database, { id: memoId, type: 'memo', title: 'Papers' });
    });

    await pressControl('Linked, Add');
    await pressControl('Papers, Memo');
    fireEvent(screen.getByLabelText('Linked items'), 'accessibilityEscape');
    await pressControl('Save');

    expect((await listItemsAfterClose(context))[0].linkedItemIds).toEqual([memoId]);
  });

  it("offers the columns of the item's board as its status", async () => {
    const context = await openStoredItem({}, async (database) => {
      const project = await createEntity(database, 'project', { title: 'Move' });
      const sheet = await createEntity(database, 'sheet', { projectId: project.id, title: 'Plan' });
      await createEntity(database, 'boardElement', { sheetId: sheet.id, kind: 'card', itemId });
    });

    await pressControl('Status, Todo, Move');
    await pressControl('Doing', 'radio');
    await pressControl('Save');

    expect(await listItemsAfterClose(context)).toMatchObject([
      { status: 'open', columnStatusId: 'doing' },
    ]);
  });

  it('replaces the due date with a rule when a to-do becomes a routine', async () => {
    const context = await openStoredItem({ dueAt: '2099-01-15T17:00:00.000Z' });

    await pressControl('Type, To-do');
    await pressControl(/^Routine/, 'radio');
    await pressControl('Save');

    expect(await listItemsAfterClose(context)).toMatchObject([
      { type: 'routine', dueAt: null, routineRule: { freq: 'daily' } },
    ]);
  });

  it('saves the frequency and interval of a rule', async () => {
    const context = await renderScreen(ItemEditorScreen, { params: { type: 'routine' } });
    await typeText('Title', 'Water the ferns');

    await pressControl('Repeat, Every day');
    await pressControl('Weekly', 'tab');
    await pressControl('Repeat less often');
    await pressControl('Set schedule');
    await pressControl('Save');

    expect(await listItemsAfterClose(context)).toMatchObject([
      { routineRule: { freq: 'weekly', interval: 2 } },
    ]);
  });
});
