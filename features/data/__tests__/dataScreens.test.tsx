import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBackupFiles, createPickedFile, listEntities } from '@/dev/testing/dataFixtures';
import { renderScreen } from '@/dev/testing/renderScreen';
import { purgeEntities } from '@/services/commands/entities';
import { createItem } from '@/services/commands/items';
import { createTestDevice } from '@/dev/testing/createTestDevice';
import { BackupScreen } from '../screens/BackupScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { RestoreScreen } from '../screens/RestoreScreen';

const TODOIST_TEXT = 'TYPE,CONTENT,INDENT\ntask,Sow peas,1\ntask,Soak seeds,2';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseImportFile(text: string) {
  const device = await renderScreen(ImportScreen);
  device.files.filesToPick.push(createPickedFile('Garden.csv', text));
  await pressButton('Choose a file');
  return device;
}

describe('Import', () => {
  it('shows what a file holds before writing anything', async () => {
    const { database } = await chooseImportFile(TODOIST_TEXT);

    expect(await screen.findByText('Sow peas · Soak seeds')).toBeOnTheScreen();
    expect(await listEntities(database, 'item')).toEqual([]);
  });

  it('names the items that were adjusted', async () => {
    await chooseImportFile(TODOIST_TEXT);
    await pressButton('Import 2 items');

    await pressButton(/The subtask became an item/);

    expect(await screen.findByText('Soak seeds')).toBeOnTheScreen();
  });

  it('says when a file has been imported already', async () => {
    const { files } = await chooseImportFile(TODOIST_TEXT);
    await pressButton('Import 2 items');
    files.filesToPick.push(createPickedFile('Garden.csv', TODOIST_TEXT));

    await pressButton('Import another file');

    expect(await screen.findByText(/already in your notebook/)).toBeOnTheScreen();
  });

  it('explains an unknown file', async () => {
    await chooseImportFile('Dear diary');

    expect(await screen.findByText(/This isn't a Todoist/)).toBeOnTheScreen();
  });
});

it('hands a backup to the share sheet', async () => {
  const { files } = await renderScreen(BackupScreen);
  await pressButton('Create backup');

  await pressButton('Save backup');

  await screen.findByRole('button', { name: 'Save again' });
  expect(files.sharedFiles).toMatchObject([{ contentType: 'application/zip' }]);
});

it('restores a chosen backup', async () => {
  const { files, session, database } = await renderScreen(RestoreScreen);
  const { id } = await createItem(database, { type: 'todo', title: 'Sow peas' });
  files.filesToPick.push(...(await createBackupFiles(session)));
  await purgeEntities(database, 'item', [id]);
  await pressButton('Choose a backup');

  await pressButton('Restore');

  await screen.findByText('Backup restored');
  expect(await listEntities(database, 'item')).toMatchObject([{ title: 'Sow peas' }]);
});

describe('Delete account', () => {
  it('is disabled while offline', async () => {
    const device = createTestDevice();
    device.fakeApi.switches.isFailing = true;

    await renderScreen(DeleteAccountScreen, { device });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled(),
    );
  });

  it('keeps the account on the device when the request fails', async () => {
    const { fakeApi, sessionManager } = await renderScreen(DeleteAccountScreen);
    await pressButton('Delete my account');
    fakeApi.switches.isFailing = true;

    await pressButton('Delete forever');

    await screen.findByText(/You're offline/);
    expect(sessionManager.store.getState().savedAccounts).toHaveLength(1);
  });
});
