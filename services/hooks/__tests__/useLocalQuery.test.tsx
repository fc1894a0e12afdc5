import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '@/dev/testing/renderScreen';
import { listEntityIds } from '@/repositories/entities';
import { createEntity } from '@/services/commands/entities';
import { useLocalQuery } from '../useLocalQuery';

const Tabs = createBottomTabNavigator();

function ItemCountScreen({ route }: { route: { name: string } }) {
  const { data } = useLocalQuery({
    queryKey: [route.name],
    topics: ['item'],
    load: (database) => listEntityIds(database, 'item'),
  });
  return <Text>{`${route.name} has ${data?.length}`}</Text>;
}

function TwoTabs() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="First" component={ItemCountScreen} />
      <Tabs.Screen name="Second" component={ItemCountScreen} />
    </Tabs.Navigator>
  );
}

async function addItemFromSecondTab() {
  const { database } = await renderScreen(TwoTabs);
  await screen.findByText('First has 0');
  fireEvent.press(screen.getByText('Second'));
  await act(() => createEntity(database, 'item', { type: 'todo', title: 'Call landlord' }));
  await screen.findByText('Second has 1');
}

it('does not reload a query in a hidden tab', async () => {
  await addItemFromSecondTab();

  expect(screen.getByText('First has 0', { includeHiddenElements: true })).toBeTruthy();
});

it('reloads a query when its tab is shown again', async () => {
  await addItemFromSecondTab();

  fireEvent.press(screen.getByText('First'));

  expect(await screen.findByText('First has 1')).toBeOnTheScreen();
});
