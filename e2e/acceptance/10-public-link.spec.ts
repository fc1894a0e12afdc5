import { expect, test } from '../support/fixtures';
import { getColumn, pushKanbanBoard } from '../support/kanban';
import { tapButton } from '../support/sharing';
import { createTestSession } from '../support/testApi';

const VIEWERS = {
  'the app': (link: string) => new URL(link).pathname,
  "the server's page": (link: string) => link,
};

for (const [viewerName, getPath] of Object.entries(VIEWERS)) {
  test(`a public link shows a read-only board in ${viewerName} until the project is private`, async ({
    openDevice,
  }) => {
    const session = await createTestSession();
    const { path } = await pushKanbanBoard(session, ['Renew passport']);
    const owner = await openDevice(session, {
      path,
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await tapButton(owner, 'Share project');
    await tapButton(owner, 'Make public');
    await tapButton(owner, 'Copy link');
    await owner.getByText('Link copied').waitFor();
    const link = await owner.evaluate(() => navigator.clipboard.readText());

    const viewer = await openDevice(null, { path: getPath(link) });

    await expect(getColumn(viewer, 'Todo').getByText('Renew passport')).toBeVisible();
    await expect(getColumn(viewer, 'Todo').getByRole('button')).toHaveCount(0);

    await tapButton(owner, 'Make private');
    await owner.getByRole('button', { name: 'Make public' }).waitFor();
    await viewer.reload();

    await expect(viewer.getByText('This project is private')).toBeVisible();
    await expect(viewer.getByText('Renew passport')).toHaveCount(0);
  });
}
