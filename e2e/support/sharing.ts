import type { Page } from '@playwright/test';
import { offerTransfer, publishProject, type Session } from '@/shared/api/generated';
import { createSessionClient, pullEntities } from './testApi';

export async function getProjectId(session: Session, title: string) {
  return (await pullEntities(session, 'project')).find((project) => project.title === title)!.id;
}

/** Returns the link to the server's page, and the path that opens the board in the app. */
export async function publishBoard(session: Session, title: string) {
  const { data } = await publishProject({
    client: createSessionClient(session),
    path: { id: await getProjectId(session, title) },
  });
  return { url: data.url, path: `/p/${data.shareSlug}` };
}

export async function offerBoard(sender: Session, title: string, recipient: Session) {
  const { data } = await offerTransfer({
    client: createSessionClient(sender),
    path: { id: await getProjectId(sender, title) },
    body: { email: recipient.account.email },
  });
  return data.id;
}

export function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name }).tap();
}
