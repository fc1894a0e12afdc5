import { ProjectScreen } from '@/features/boards/screens/ProjectScreen';
import { ArchivedProjectsScreen } from '@/features/projects/screens/ArchivedProjectsScreen';
import { FolderScreen } from '@/features/projects/screens/FolderScreen';

export const projectScreens = {
  Project: { screen: ProjectScreen, linking: 'projects/:projectId' },
  Folder: { screen: FolderScreen, linking: 'folders/:folderId' },
  ArchivedProjects: { screen: ArchivedProjectsScreen, linking: 'archived-projects' },
};
