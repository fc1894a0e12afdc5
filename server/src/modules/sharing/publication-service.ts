import { randomBytes } from 'node:crypto';
import { APP_LINK_PATH_PREFIX } from '@dayleaf/core/app-identity';
import { createPublicSheets } from '@dayleaf/core/sharing';
import { httpErrors } from '@fastify/sensible';
import type { AppContext } from '../../context';
import type { Executor } from '../../db/database';
import { runSyncTransaction } from '../sync/sync-transaction';
import {
  findProjectBySlug,
  getLiveProject,
  listAttachmentElements,
  listCardItemSummaries,
  listProjectElements,
  listProjectSheets,
  type ProjectRow,
} from './project-repository';
import type { Publication, PublicBoard } from './schemas';
import { updateSharingFields } from './sharing-fields';

const SLUG_BYTE_COUNT = 16;
// Hexadecimal, because messaging apps drop a trailing "-" or "_" of base64url from a link.
const SLUG_PATTERN = /^[\da-f]+$/;

function describePublication({ config }: AppContext, shareSlug: string): Publication {
  return { shareSlug, url: `${config.PUBLIC_URL}${APP_LINK_PATH_PREFIX}${shareSlug}` };
}

/** Gives the project a new slug, which replaces any earlier one. */
export async function publishProject(
  context: AppContext,
  ownerId: string,
  projectId: string,
): Promise<Publication> {
  const shareSlug = randomBytes(SLUG_BYTE_COUNT).toString('hex');
  await runSyncTransaction(context, [ownerId], async (transaction) => {
    const project = await getLiveProject(transaction.executor, ownerId, projectId);
    await updateSharingFields(transaction, project, { isPublic: true, shareSlug });
  });
  return describePublication(context, shareSlug);
}

export function unpublishProject(
  context: AppContext,
  ownerId: string,
  projectId: string,
): Promise<void> {
  return runSyncTransaction(context, [ownerId], async (transaction) => {
    const project = await getLiveProject(transaction.executor, ownerId, projectId);
    await updateSharingFields(transaction, project, { isPublic: false, shareSlug: null });
  });
}

export async function getPublication(
  context: AppContext,
  ownerId: string,
  projectId: string,
): Promise<Publication> {
  const { shareSlug } = await getLiveProject(context.database, ownerId, projectId);
  if (shareSlug === null) throw httpErrors.notFound('The project is not public');
  return describePublication(context, shareSlug);
}

async function findPublicProject(
  executor: Executor,
  slug: string,
): Promise<ProjectRow | undefined> {
  return SLUG_PATTERN.test(slug) ? findProjectBySlug(executor, slug) : undefined;
}

/** Returns null alike for a `slug` that was revoked and for one that never existed. */
export async function findPublicBoard(
  executor: Executor,
  slug: string,
): Promise<PublicBoard | null> {
  const project = await findPublicProject(executor, slug);
  if (!project) return null;
  const sheets = await listProjectSheets(executor, project);
  const elements = await listProjectElements(executor, project);
  const items = await listCardItemSummaries(executor, project.ownerId, elements);
  return { title: project.title, sheets: createPublicSheets({ sheets, elements, items }) };
}

/** Returns the owner of `attachmentId`, or throws a 404 unless the board of `slug` draws it. */
export async function getPublicAttachmentOwnerId(
  executor: Executor,
  slug: string,
  attachmentId: string,
): Promise<string> {
  const project = await findPublicProject(executor, slug);
  if (project) {
    const sheets = await listProjectSheets(executor, project);
    const elements = await listAttachmentElements(executor, project, attachmentId);
    const isDrawn = createPublicSheets({ sheets, elements, items: [] })
      .flatMap((sheet) => sheet.elements)
      .some(({ content }) => content.attachmentId === attachmentId);
    if (isDrawn) return project.ownerId;
  }
  throw httpErrors.notFound('No public board with this slug draws an attachment with this id');
}
