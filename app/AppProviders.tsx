import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppearanceStore } from '@/services/appearance';
import { PlatformContext, type PlatformAdapters } from '@/services/platform/PlatformAdapters';
import { SessionManagerContext } from '@/services/session/SessionContext';
import type { SessionManager } from '@/services/session/sessionManager';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';
import { useClockUpdates } from '@/shared/hooks/useToday';

interface AppProvidersProps {
  platform: PlatformAdapters;
  sessionManager: SessionManager;
  children: ReactNode;
}

/** The providers that do not depend on an account. */
export function AppProviders({
  platform,
  sessionManager,
  children,
}: AppProvidersProps): ReactElement {
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  useClockUpdates();

  return (
    <PlatformContext value={platform}>
      <SessionManagerContext value={sessionManager}>
        <ColorSchemeContext value={colorScheme}>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
          <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        </ColorSchemeContext>
      </SessionManagerContext>
    </PlatformContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
