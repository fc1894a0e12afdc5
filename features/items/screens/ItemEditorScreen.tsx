import type { StaticScreenProps } from '@react-navigation/native';
import type { ItemType } from '@/shared/api/generated';

export const ItemEditorScreen: (
  props: StaticScreenProps<{ itemId?: string; type?: ItemType; dueDate?: string }>,
) => null = () => null;
