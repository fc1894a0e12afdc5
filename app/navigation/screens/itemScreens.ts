import { ItemEditorScreen } from '@/features/items/screens/ItemEditorScreen';

export const itemScreens = {
  ItemEditor: {
    screen: ItemEditorScreen,
    linking: 'items/:itemId?',
    // One editor per item: another item opens above the current one, and never replaces its text.
    getId: ({ params }: { params?: { itemId?: string } }) => params?.itemId,
  },
};
