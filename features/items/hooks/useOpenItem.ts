import { useNavigation } from '@react-navigation/native';
import type { Item } from '@/shared/api/generated';

export function useOpenItem(): (item: Pick<Item, 'id' | 'type'>) => void {
  const navigation = useNavigation();
  return ({ id, type }) =>
    navigation.navigate(type === 'routine' ? 'Routine' : 'ItemEditor', { itemId: id });
}
