import { httpErrors } from '@fastify/sensible';
import { and, eq, inArray, isNotNull, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/database';
import { boardElements, items, projects, sheets } from '../../db/tables/entities';
import type { PublicItem } from './schemas';

export type ProjectRow = typeof projects.$inferSelect;
export type SheetRow = typeof sheets.$inferSelect;
export type ElementRow = typeof boardElements.$inferSelect;
export type ItemRow = typeof items.$inferSelect;

/** Matches a project that is in Trash by itself or through a folder. `trashedIds` count as deleted. */
function matchTrashedProject(ownerId: string, trashedIds: string[] = []): SQL {
  const isTrashed = sql`(deleted_at is not null or id = any(${sql.param(trashedIds)}::uuid[]))`;
  // `union` drops rows that were already visited, which ends the recursion on a cycle of folders.
  return sql`(${isTrashed} or folder_id is not null and folder_id in (
    with recursive trashed_folders (id) as (
      select id from folders where owner_id = ${ownerId} and ${isTrashed}
      union
      select folders.id from folders join trashed_folders on folders.parent_id = trashed_folders.id
      where folders.owner_id = ${ownerId})
    select id from trashed_folders))`;
}

/** Returns a project of `ownerId` that is outside Trash, or throws a 404. */
export async function getLiveProject(
  executor: Executor,
  ownerId: string,
  projectId: string,
): Promise<ProjectRow> {
  const isRequested = and(eq(projects.ownerId, ownerId), eq(projects.id, projectId));
  const [project] = await executor
    .select()
    .from(projects)
    .where(and(isRequested, not(matchTrashedProject(ownerId))));
  if (!project) throw httpErrors.notFound('No project outside Trash has this id');
  return project;
}

/** Returns the projects in Trash that are still public or on offer. */
export function listSharedProjectsInTrash(
  executor: Executor,
  ownerId: string,
  trashedIds: string[],
): Promise<ProjectRow[]> {
  const isShared = or(isNotNull(projects.shareSlug), isNotNull(projects.pendingTransferTo));
  return executor
    .select()
    .from(projects)
    .where(and(eq(projects.ownerId, ownerId), isShared, matchTrashedProject(ownerId, trashedIds)));
}

export async function findProjectBySlug(
  executor: Executor,
  slug: string,
): Promise<ProjectRow | undefined> {
  const [project] = await executor.select().from(projects).where(eq(projects.shareSlug, slug));
  return project;
}

function matchProjectSheets({ ownerId, id }: ProjectRow): SQL | undefined {
  return and(eq(sheets.ownerId, ownerId), eq(sheets.projectId, id));
}

function matchElementOnProjectSheet(project: ProjectRow): SQL {
  const sheetIds = sql`(select ${sheets.id} from ${sheets} where ${matchProjectSheets(project)})`;
  return inArray(boardElements.sheetId, sheetIds);
}

function matchProjectElements(project: ProjectRow): SQL | undefined {
  return and(eq(boardElements.ownerId, project.ownerId), matchElementOnProjectSheet(project));
}

function matchCardItems(ownerId: string, elements: ElementRow[]): SQL | undefined {
  const itemIds = elements.flatMap((element) => element.itemId ?? []);
  return and(eq(items.ownerId, ownerId), sql`${items.id} = any(${sql.param(itemIds)}::uuid[])`);
}

export function listProjectSheets(executor: Executor, project: ProjectRow): Promise<SheetRow[]> {
  return executor.select().from(sheets).where(matchProjectSheets(project));
}

export function listProjectElements(
  executor: Executor,
  project: ProjectRow,
): Promise<ElementRow[]> {
  return executor.select().from(boardElements).where(matchProjectElements(project));
}

/** Returns the elements that name `attachmentId`, and the sections, which may contain them. */
export function listAttachmentElements(
  executor: Executor,
  project: ProjectRow,
  attachmentId: string,
): Promise<ElementRow[]> {
  const isRelevant = or(
    eq(boardElements.kind, 'section'),
    sql`${boardElements.content} ->> 'attachmentId' = ${attachmentId}`,
  );
  return executor
    .select()
    .from(boardElements)
    .where(and(matchProjectElements(project), isRelevant));
}

export function listCardItems(
  executor: Executor,
  ownerId: string,
  elements: ElementRow[],
): Promise<ItemRow[]> {
  return executor.select().from(items).where(matchCardItems(ownerId, elements));
}

function countBodyNodes(jsonPathFilter: string): SQL<number> {
  const jsonPath = `strict $.** ? (${jsonPathFilter})`;
  return sql`(select count(*)::int from jsonb_path_query(${items.body}, ${jsonPath}::jsonpath))`;
}

/** Like `listCardItems`, but counts each checklist in PostgreSQL, so that no body is loaded. */
export function listCardItemSummaries(
  executor: Executor,
  ownerId: string,
  elements: ElementRow[],
): Promise<(PublicItem & Pick<ItemRow, 'deletedAt'>)[]> {
  return executor
    .select({
      id: items.id,
      type: items.type,
      title: items.title,
      status: items.status,
      columnStatusId: items.columnStatusId,
      priority: items.priority,
      dueAt: items.dueAt,
      allDay: items.allDay,
      tags: items.tags,
      deletedAt: items.deletedAt,
      checklist: {
        checkedCount: countBodyNodes('@.type == "taskItem" && @.attrs.checked == true'),
        totalCount: countBodyNodes('@.type == "taskItem"'),
      },
    })
    .from(items)
    .where(matchCardItems(ownerId, elements));
}

export async function listItemIdsInOtherProjects(
  executor: Executor,
  project: ProjectRow,
): Promise<(string | null)[]> {
  const cards = await executor
    .selectDistinct({ itemId: boardElements.itemId })
    .from(boardElements)
    .where(
      and(
        eq(boardElements.ownerId, project.ownerId),
        isNull(boardElements.deletedAt),
        not(matchElementOnProjectSheet(project)),
      ),
    );
  return cards.map((card) => card.itemId);
}
