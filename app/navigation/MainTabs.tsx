import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { ProjectsScreen } from '@/features/projects/screens/ProjectsScreen';
import { NotebookScreen } from './NotebookScreen';
import { PlanScreen } from './PlanScreen';
import { TabBar } from './TabBar';

export const MainTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Plan: { screen: PlanScreen, linking: 'plan/:section?' },
    Projects: { screen: ProjectsScreen, linking: 'projects' },
    Notebook: { screen: NotebookScreen, linking: 'notebook/:section?' },
  },
});
