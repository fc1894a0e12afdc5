import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AccountProviders } from '@/app/AccountProviders';
import { AppProviders } from '@/app/AppProviders';
import type { Database } from '@/repositories/database';
import { createTestDevice, type TestDevice } from './createTestDevice';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  params?: object;
  /** Writes the rows that exist before the screen opens. */
  seedDatabase?(database: Database): Promise<unknown>;
  device?: TestDevice;
}

/** Renders one screen for a signed-in account. `onNavigate` receives each action that would leave it. */
export async function renderScreen(
  Component: ComponentType<never>,
  { params, seedDatabase, device = createTestDevice() }: RenderOptions = {},
) {
  const session = await device.signIn();
  await seedDatabase?.(session.database);
  const onNavigate = jest.fn();

  await renderAsync(
    <AppProviders platform={device.platform} sessionManager={device.sessionManager}>
      <AccountProviders>
        <NavigationContainer
          onUnhandledAction={({ type, payload }) => onNavigate({ type, ...payload })}
        >
          <BottomSheetModalProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen
                name="ScreenUnderTest"
                component={Component as ComponentType}
                initialParams={params}
              />
            </Stack.Navigator>
          </BottomSheetModalProvider>
        </NavigationContainer>
      </AccountProviders>
    </AppProviders>,
  );
  return { ...device, session, database: session.database, onNavigate };
}
