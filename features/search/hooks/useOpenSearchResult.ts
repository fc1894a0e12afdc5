import { useNavigation } from '@react-navigation/native';
import type { SearchResult } from '@/repositories/searchResults';

export function useOpenSearchResult(): (result: SearchResult) => void {
  const navigation = useNavigation();
  return ({ category, entityId, date, board }) => {
    if (board) {
      const { projectId, sheetId } = board;
      return navigation.navigate('Project', { projectId, sheetId, elementId: entityId });
    }
    switch (category) {
      case 'page':
        return navigation.navigate('PageEditor', { pageId: entityId });
      case 'project':
        return navigation.navigate('Project', { projectId: entityId });
      case 'dayClose':
        return navigation.navigate('DayClosing', { date });
      case 'record':
        return navigation.navigate(
          'Tabs',
          { screen: 'Notebook', params: { section: 'records' } },
          { pop: true },
        );
      default:
        return navigation.navigate('ItemEditor', { itemId: entityId });
    }
  };
}
