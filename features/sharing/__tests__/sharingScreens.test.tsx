import { createId } from '@dayleaf/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { seedBoard } from '@/dev/testing/createBoardFixture';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { renderScreen } from '@/dev/testing/renderScreen';
import { AccountMenuButton } from '@/features/home/components/AccountMenuButton';
import { findEntity } from '@/repositories/entities';
import { loadProjectTree } from '@/repositories/projectTree';
import { addCard } from '@/services/commands/cards';
import { createItem } from '@/services/commands/items';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { makeProjectPublic, offerProject } from '@/services/sharing/projectSharing';
import { declineTransfer } from '@/shared/api/generated';
import { ShareButton } from '../components/ShareButton';
import { PublicBoardScreen } from '../screens/PublicBoardScreen';
import { TransferInboxScreen } from '../screens/TransferInboxScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const projectId = createId();

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** A device on which Theo has made the project Lisbon. `renderScreen` then signs Mina in. */
async function createOtherOwner() {
  const device = createTestDevice();
  const owner = await device.signIn('theo@example.com', 'Theo');
  await seedBoard(owner.database, ['Renew passport'], projectId);
  return { device, owner };
}

describe('the share menu', () => {
  function ProjectShareButton() {
    const { data: project } = useLocalQuery({
      queryKey: ['project'],
      topics: ['project'],
      load: (database) => findEntity(database, 'project', projectId),
    });
    return project ? <ShareButton project={project} /> : null;
  }

  async function openShareMenu() {
    const result = await renderScreen(ProjectShareButton);
    const board = await seedBoard(result.database, ['Renew passport'], projectId);
    await pressButton('Share project');
    return { ...result, ...board };
  }

  async function enterRecipient(email: string) {
    await pressButton(/^Transfer ownership/);
    fireEvent.changeText(await screen.findByLabelText("New owner's email"), email);
    await pressButton('Review transfer');
  }

  it("copies the link on the server's public address", async () => {
    await openShareMenu();

    await pressButton('Make public');
    await pressButton('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('dayleaf.example/p/'));
  });

  it("hands the link to the system's share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openShareMenu();

    await pressButton('Make public');
    await pressButton('Share link');

    expect(share).toHaveBeenCalledWith({
      title: 'Lisbon',
      message: expect.stringContaining('/p/'),
    });
  });

  it('says that the user is offline and disables publishing', async () => {
    const { fakeApi, session } = await openShareMenu();

    fakeApi.switches.isFailing = true;
    session.syncLoop.requestRun();

    expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make public' })).toBeDisabled();
  });

  it("refuses the sender's own address", async () => {
    await openShareMenu();

    await enterRecipient(' Mina@example.com');

    expect(await screen.findByText(/your own address/)).toBeOnTheScreen();
  });

  it('lists what goes and what stays before an offer is sent', async () => {
    const { database, sheetId } = await openShareMenu();
    const memo = await createItem(database, { type: 'memo', title: 'Packing list' });
    await addCard(database, { sheetId, itemId: memo.id });

    await enterRecipient('theo@example.com');

    expect(await screen.findByText('Goes to them · 1')).toBeOnTheScreen();
    expect(await screen.findByText('Copied, and stays with you · 1')).toBeOnTheScreen();
  });

  it('keeps the typed address after Back from the confirmation', async () => {
    await openShareMenu();
    await enterRecipient('theo@example.com');

    await pressButton('Back');

    expect(await screen.findByDisplayValue('theo@example.com')).toBeOnTheScreen();
  });

  it('cancels a pending offer', async () => {
    const { session } = await openShareMenu();
    await offerProject(session, projectId, 'theo@example.com');

    await pressButton('Cancel transfer');

    expect(await screen.findByText('Transfer ownership')).toBeOnTheScreen();
  });
});

describe('the Public Board screen', () => {
  async function openPublicBoard(switches = {}) {
    const { device, owner } = await createOtherOwner();
    await makeProjectPublic(owner, projectId);
    const { shareSlug } = (await findEntity(owner.database, 'project', projectId))!;
    Object.assign(device.fakeApi.switches, switches);
    return renderScreen(PublicBoardScreen, { device, params: { slug: shareSlug } });
  }

  it('shows the cards that the owner had not synced before publishing', async () => {
    await openPublicBoard();

    expect(await screen.findByText('Renew passport')).toBeOnTheScreen();
  });

  it.each([
    [{ refusalStatus: 403 }, 'This project is private'],
    [{ refusalStatus: 500 }, "Couldn't load this board"],
    [{ isFailing: true }, "You're offline"],
  ])('answers %j with "%s"', async (switches, expectedText) => {
    await openPublicBoard(switches);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('hides an open board once its link has ended', async () => {
    const { fakeApi } = await openPublicBoard();
    await screen.findByText('Renew passport');
    fakeApi.switches.refusalStatus = 404;

    await pressButton('Refresh');

    expect(await screen.findByText('This project is private')).toBeOnTheScreen();
    expect(screen.queryByText('Renew passport')).toBeNull();
  });
});

describe('an incoming offer', () => {
  async function renderWithOffer(Component = TransferInboxScreen) {
    const { device, owner } = await createOtherOwner();
    await offerProject(owner, projectId, 'mina@example.com');
    return renderScreen(Component, { device });
  }

  it('puts the project on the device when it is accepted', async () => {
    const { database } = await renderWithOffer();

    await pressButton('Accept Lisbon');

    await screen.findByText('Lisbon is yours now');
    expect((await loadProjectTree(database)).projects).toMatchObject([{ title: 'Lisbon' }]);
  });

  it('leaves the inbox when it is declined', async () => {
    await renderWithOffer();

    await pressButton('Decline Lisbon');
    await pressButton('Decline offer');

    expect(await screen.findByText('No offers waiting')).toBeOnTheScreen();
  });

  it('names the storage limit when its photos do not fit', async () => {
    const { fakeApi } = await renderWithOffer();
    await screen.findByText('Lisbon');
    fakeApi.switches.refusalStatus = 413;

    await pressButton('Accept Lisbon');

    expect(await screen.findByText(/don't fit in your storage/)).toBeOnTheScreen();
  });

  it("leaves the avatar's badge when another device answers it", async () => {
    const { session } = await renderWithOffer(AccountMenuButton);
    await screen.findByRole('button', { name: 'Account menu, 1 offer waiting' });

    await declineTransfer({ client: session.apiClient, path: { id: projectId } });
    session.socket.emit('transfersChanged');

    expect(await screen.findByRole('button', { name: 'Account menu' })).toBeOnTheScreen();
  });
});
