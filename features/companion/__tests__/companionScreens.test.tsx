import { createId, MAX_ATTACHMENT_BYTES } from '@dayleaf/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeItemCard } from '@/dev/fakeRoutes/companion';
import { renderScreen } from '@/dev/testing/renderScreen';
import { RetrospectiveScreen } from '@/features/retrospectives/screens/RetrospectiveScreen';
import { RetrospectivesScreen } from '@/features/retrospectives/screens/RetrospectivesScreen';
import { findEntity } from '@/repositories/entities';
import { savePreference } from '@/repositories/preferences';
import { setPermission } from '@/services/commands/companionRequests';
import { createEntity, deleteEntity } from '@/services/commands/entities';
import { createItem } from '@/services/commands/items';
import { useCompanionService } from '@/services/companion/useCompanionService';
import { HomeCompanion } from '../components/HomeCompanion';
import { CompanionScreen } from '../screens/CompanionScreen';

function renderWithService(Screen, options = {}) {
  function ScreenWithService(props) {
    useCompanionService();
    return <Screen {...props} />;
  }
  return renderScreen(ScreenWithService, options);
}

function createSummary(title) {
  const dates = { dueDate: null, dueTime: null };
  return { id: createId(), type: 'todo', title, status: 'open', priority: 'none', ...dates };
}

function renderCards(cards, items: { id: string; title: string }[] = []) {
  return renderWithService(CompanionScreen, {
    seedDatabase: async (database) => {
      for (const { id, title } of items) await createItem(database, { id, type: 'todo', title });
      const resultCards = cards.map((card) => ({ id: createId(), ...card }));
      await createEntity(database, 'companionRequest', { input: 'Hi', state: 'done', resultCards });
    },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Ask the companion'), text);
  await pressButton('Send');
}

describe('input', () => {
  it('shows the reply on Home until its card is accepted', async () => {
    await renderWithService(HomeCompanion);
    await sendMessage('Buy stamps');

    await pressButton('Accept');

    await waitFor(() => expect(screen.queryByLabelText('Companion reply')).toBeNull());
  });

  it('keeps the text while the server is unreachable', async () => {
    const { fakeApi, session } = await renderWithService(CompanionScreen);
    fakeApi.switches.isFailing = true;
    session.syncLoop.requestRun();
    await screen.findByText(/You're offline/);

    await sendMessage('Buy stamps');

    expect(screen.getByDisplayValue('Buy stamps')).toBeOnTheScreen();
  });

  it('restores an unsent message', async () => {
    const draft = { text: 'Buy stamps', attachments: [] };
    await renderWithService(CompanionScreen, {
      seedDatabase: (database) => savePreference(database, 'companionDraft', draft),
    });

    expect(await screen.findByDisplayValue('Buy stamps')).toBeOnTheScreen();
  });

  it('explains a message that is too long', async () => {
    await renderWithService(HomeCompanion);

    fireEvent.changeText(screen.getByLabelText('Ask the companion'), 'a'.repeat(10_001));

    expect(screen.getByText(/This one has 10,001/)).toBeOnTheScreen();
  });

  it('refuses a PDF over 10 MB without reading it', async () => {
    const { files } = await renderWithService(HomeCompanion);
    const file = { byteCount: MAX_ATTACHMENT_BYTES + 1, readBytes: jest.fn() };
    files.pickFiles = jest.fn().mockResolvedValue([file]);
    await pressButton('Attach a photo or PDF');

    await pressButton(/Choose a PDF/);

    expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('offers no picker while readAttachments is off', async () => {
    await renderWithService(HomeCompanion, {
      seedDatabase: (database) => setPermission(database, 'readAttachments', false),
    });

    await pressButton('Attach a photo or PDF');

    expect(await screen.findByText(/Reading attachments is off/)).toBeOnTheScreen();
    expect(screen.queryByText('Choose a PDF')).toBeNull();
  });
});

describe('cards', () => {
  it('creates the item with an edited title', async () => {
    const card = createFakeItemCard({});
    const { database } = await renderCards([card]);
    await pressButton('Edit card');
    await pressButton('Title');
    fireEvent.changeText(await screen.findByDisplayValue('Call landlord'), 'Call Jo');
    await pressButton('Save');
    await screen.findByText('Call Jo');

    await pressButton('Accept');

    await screen.findByText('Accepted');
    expect(await findEntity(database, 'item', card.id)).toMatchObject({ title: 'Call Jo' });
  });

  it('offers Accept only after an unresolved date is picked', async () => {
    await renderCards([createFakeItemCard({ hasUnresolvedDate: true })]);
    await pressButton('Pick a date');
    expect(screen.queryByText('Accept')).toBeNull();

    await pressButton('Tomorrow');

    expect(await screen.findByText('Accept')).toBeOnTheScreen();
  });

  it('changes the chosen one of several matches', async () => {
    const items = [createSummary('Renew passport'), createSummary('Renew insurance')];
    const options = items.map((item) => ({ item, change: { action: 'complete' } }));
    const { database } = await renderCards([{ kind: 'chooseItem', options }], items);

    fireEvent.press(await screen.findByRole('radio', { name: /Renew insurance/ }));
    await pressButton('Accept');

    await screen.findByText('Accepted');
    expect(await findEntity(database, 'item', items[1].id)).toMatchObject({ status: 'done' });
  });

  it('withdraws Accept when the item is deleted', async () => {
    const item = createSummary('Dentist');
    const card = { kind: 'changeItem', item, change: { action: 'complete' } };
    const { database } = await renderCards([card], [item]);

    await deleteEntity(database, 'item', item.id);

    await screen.findByText('This item has since been deleted.');
    expect(screen.queryByText('Accept')).toBeNull();
  });

  it('accepts every card of a list at once', async () => {
    await renderCards(['Milk', 'Eggs', 'Bread'].map((title) => createFakeItemCard({ title })));

    await pressButton('Accept all 3');

    expect(await screen.findAllByText('Accepted')).toHaveLength(3);
  });

  it('brings back a discarded card', async () => {
    await renderCards([createFakeItemCard({})]);
    await pressButton('Discard');

    await pressButton('Bring back');

    expect(await screen.findByText('Accept')).toBeOnTheScreen();
  });

  it('opens an item of an answer', async () => {
    const items = [createSummary('Dentist')];
    const card = { kind: 'itemList', title: 'Due tomorrow', items, totalCount: 1 };
    const { onNavigate } = await renderCards([card], items);

    await pressButton(/^Dentist/);

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'ItemEditor', params: { itemId: items[0].id } }),
    );
  });
});

describe('retrospectives', () => {
  function renderRetrospective(fields) {
    const id = createId();
    const retrospective = { id, from: '2026-12-01', to: '2026-12-31', ...fields };
    return renderWithService(RetrospectiveScreen, {
      params: { retrospectiveId: id },
      seedDatabase: (database) => createEntity(database, 'retrospective', retrospective),
    });
  }

  it('lists the retrospective of a preset once it is written', async () => {
    await renderWithService(RetrospectivesScreen);
    await pressButton('New retrospective');

    await pressButton('Write retrospective');

    expect(await screen.findByText(/Nothing was recorded/)).toBeOnTheScreen();
  });

  it('refuses an end date before the start date', async () => {
    await renderWithService(RetrospectivesScreen);
    await pressButton('New retrospective');
    await pressButton(/^End date/);
    await pressButton('Previous year');

    fireEvent.press(screen.getByText('15'));

    expect(await screen.findByText(/can't be before the start date/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write retrospective' })).toBeDisabled();
  });

  it('writes a failed retrospective on Retry', async () => {
    await renderRetrospective({ status: 'failed' });

    await pressButton('Retry');

    expect(await screen.findByText(/Nothing was recorded/)).toBeOnTheScreen();
  });

  it('shows links and images as plain text', async () => {
    const text = '[a link](https://example.com) ![a picture](https://example.com/a.png)';

    await renderRetrospective({ status: 'ready', text });

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('deletes a retrospective', async () => {
    await renderRetrospective({ status: 'ready', text: 'A steady month.' });

    await pressButton('Delete retrospective');

    expect(await screen.findByText('This retrospective is gone')).toBeOnTheScreen();
  });
});
