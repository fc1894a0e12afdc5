import { PageEditorScreen } from '@/features/pages/screens/PageEditorScreen';

export const pageScreens = {
  PageEditor: { screen: PageEditorScreen, linking: 'pages/:pageId' },
};
