import { ItemEditorScreen } from '@/features/items/screens/ItemEditorScreen';

export const itemScreens = {
  ItemEditor: { screen: ItemEditorScreen, linking: 'items/:itemId?' },
};
