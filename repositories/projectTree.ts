import { desc, sql } from 'drizzle-orm';
import type { Folder, Project } from '@/shared/api/generated';
import type { Database } from './database';
import { folders, projects } from './schema/entities';
import { TRASHED_FOLDER_IDS, TRASHED_PROJECT_IDS } from './trashedContainers';

/** Everything outside Trash. Each `parentId` and `folderId` names one of `folders`, and there are no cycles. */
export interface ProjectTree {
  /** Sorted by name. */
  folders: Folder[];
  /** The most recently opened first. */
  projects: Project[];
}

/**
 * A parent can be missing, since rows sync in any order, and two devices can each move one folder
 * into the other. An orphan, and the lowest id of a cycle, belong to the root.
 */
function resolveParentId(folder: Folder, foldersById: Map<string | null, Folder>): string | null {
  const ancestorIds = new Set<string>();
  let ancestor = foldersById.get(folder.parentId);
  while (ancestor && !ancestorIds.has(ancestor.id)) {
    ancestorIds.add(ancestor.id);
    ancestor = foldersById.get(ancestor.parentId);
  }
  const isLowestOfCycle =
    ancestorIds.has(folder.id) && [...ancestorIds].every((id) => id >= folder.id);
  return ancestorIds.size === 0 || isLowestOfCycle ? null : folder.parentId;
}

export async function loadProjectTree({ orm }: Database): Promise<ProjectTree> {
  const [folderRows, projectRows] = await Promise.all([
    orm
      .select()
      .from(folders)
      .where(sql`${folders.id} not in ${TRASHED_FOLDER_IDS}`),
    orm
      .select()
      .from(projects)
      .where(sql`${projects.id} not in ${TRASHED_PROJECT_IDS}`)
      .orderBy(desc(projects.lastOpenedAt), desc(projects.createdAt)),
  ]);
  const foldersById = new Map<string | null, Folder>(
    folderRows.map((folder) => [folder.id, folder]),
  );
  const collator = new Intl.Collator(undefined, { numeric: true });
  return {
    folders: folderRows
      .map((folder) => ({ ...folder, parentId: resolveParentId(folder, foldersById) }))
      .sort((left, right) => collator.compare(left.name, right.name)),
    projects: projectRows.map((project) =>
      foldersById.has(project.folderId) ? project : { ...project, folderId: null },
    ),
  };
}

/** Returns the folders from the root down to `folderId`, which is included. */
export function listFolderPath(tree: ProjectTree, folderId: string | null): Folder[] {
  const folder = tree.folders.find(({ id }) => id === folderId);
  return folder ? [...listFolderPath(tree, folder.parentId), folder] : [];
}

/** True when `folderId` is `ancestorId` or lies anywhere inside it. */
export function isWithinFolder(
  tree: ProjectTree,
  folderId: string | null,
  ancestorId: string,
): boolean {
  return listFolderPath(tree, folderId).some((folder) => folder.id === ancestorId);
}

/** True when the folder or one of its ancestors is archived. */
export function isFolderArchived(tree: ProjectTree, folderId: string | null): boolean {
  return listFolderPath(tree, folderId).some((folder) => folder.archivedAt !== null);
}

/** Returns the projects that are neither archived nor inside an archived folder. */
export function listActiveProjects(tree: ProjectTree): Project[] {
  return tree.projects.filter(
    (project) => project.archivedAt === null && !isFolderArchived(tree, project.folderId),
  );
}
