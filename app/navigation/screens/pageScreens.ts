import { PageEditorScreen } from '@/features/pages/screens/PageEditorScreen';

export const pageScreens = {
  PageEditor: {
    screen: PageEditorScreen,
    linking: 'pages/:pageId',
    // A back swipe from anywhere on the screen would take the drag that resizes a photo.
    options: { fullScreenGestureEnabled: false },
  },
};
