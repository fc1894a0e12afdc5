import { useNavigation } from '@react-navigation/native';
import type { RecordTarget } from '@/features/records/utils/recordForm';
import type { SearchResult } from '@/repositories/searchResults';

/** A record has no screen of its own, so it goes to `openRecord`. */
export function useOpenSearchResult(
  openRecord: (target: RecordTarget) => void,
): (result: SearchResult) => void {
  const navigation = useNavigation();
  return ({ category, entityId, date, board, record }) => {
    if (record) return openRecord({ date: record.date, record });
    if (board) {
      const { projectId, sheetId } = board;
      return navigation.navigate('Project', { projectId, sheetId, elementId: entityId });
    }
    switch (category) {
      case 'page':
        return navigation.navigate('PageEditor', { pageId: entityId });
      case 'project':
        return navigation.navigate('Project', { projectId: entityId });
      case 'routine':
        return navigation.navigate('Routine', { itemId: entityId });
      case 'dayClose':
        return navigation.navigate('DayClosing', { date });
      default:
        return navigation.navigate('ItemEditor', { itemId: entityId });
    }
  };
}
