import type { ProjectTree } from '@/repositories/projectTree';
import type { Folder, Project } from '@/shared/api/generated';

export interface FolderContents {
  folders: Folder[];
  projects: Project[];
}

/** Returns the unarchived children of a folder, or of the root when `folderId` is null. */
export function getFolderContents(tree: ProjectTree, folderId: string | null): FolderContents {
  return {
    folders: tree.folders.filter(
      (folder) => folder.parentId === folderId && folder.archivedAt === null,
    ),
    projects: tree.projects.filter(
      (project) => project.folderId === folderId && project.archivedAt === null,
    ),
  };
}

export function getArchivedContents(tree: ProjectTree): FolderContents {
  return {
    folders: tree.folders.filter((folder) => folder.archivedAt !== null),
    projects: tree.projects.filter((project) => project.archivedAt !== null),
  };
}

/** Counts the projects in `contents` and, at any depth, in its folders. */
export function countProjects(tree: ProjectTree, { folders, projects }: FolderContents): number {
  return folders.reduce(
    (sum, folder) => sum + countProjects(tree, getFolderContents(tree, folder.id)),
    projects.length,
  );
}

/** Returns the unarchived folders in tree order, without `excludedFolderId` and its descendants. */
export function listDestinationFolders(
  tree: ProjectTree,
  excludedFolderId: string | undefined,
  parentId: string | null = null,
  depth = 1,
): { folder: Folder; depth: number }[] {
  return getFolderContents(tree, parentId)
    .folders.filter((folder) => folder.id !== excludedFolderId)
    .flatMap((folder) => [
      { folder, depth },
      ...listDestinationFolders(tree, excludedFolderId, folder.id, depth + 1),
    ]);
}
