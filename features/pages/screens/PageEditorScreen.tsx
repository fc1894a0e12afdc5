import type { StaticScreenProps } from '@react-navigation/native';

export const PageEditorScreen: (props: StaticScreenProps<{ pageId: string }>) => null = () => null;
