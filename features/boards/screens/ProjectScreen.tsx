import type { StaticScreenProps } from '@react-navigation/native';

export const ProjectScreen: (
  props: StaticScreenProps<{ projectId: string; sheetId?: string; elementId?: string }>,
) => null = () => null;
