import { ProjectScreen } from '@/features/boards/screens/ProjectScreen';

export const projectScreens = {
  Project: { screen: ProjectScreen, linking: 'projects/:projectId' },
};
