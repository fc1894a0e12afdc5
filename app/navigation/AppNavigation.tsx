import { createStaticNavigation, DefaultTheme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTheme } from '@/shared/hooks/useTheme';
import { linkingOptions } from './linking';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
  return <Navigation theme={theme} linking={linkingOptions} />;
}
