import { DayClosingScreen } from '@/features/dayClosing/screens/DayClosingScreen';
import { RoutineScreen } from '@/features/routines/screens/RoutineScreen';
import { SearchScreen } from '@/features/search/screens/SearchScreen';
import { TrashScreen } from '@/features/trash/screens/TrashScreen';

export const planScreens = {
  Routine: { screen: RoutineScreen, linking: 'routines/:itemId' },
  DayClosing: { screen: DayClosingScreen, linking: 'close-day' },
  Search: { screen: SearchScreen, linking: 'search' },
  Trash: { screen: TrashScreen, linking: 'trash' },
};
