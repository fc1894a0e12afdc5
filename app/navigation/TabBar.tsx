import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openQuickCapture } from '@/features/capture/quickCaptureStore';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import {
  MAX_CONTENT_WIDTH,
  Radius,
  Shadow,
  Spacing,
  TAB_BAR_HEIGHT,
} from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const TAB_ICONS: Record<string, IconName> = {
  Home: 'sun',
  Plan: 'check-circle',
  Projects: 'folder',
  Notebook: 'book-open',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const tabs = state.routes.map((route, index) => {
    const color = index === state.index ? 'accent' : 'textSecondary';
    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={route.name}
        aria-selected={index === state.index}
        onPress={() => navigation.navigate(route.name, route.params)}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[route.name] ?? 'circle'} size={23} color={color} />
        <Text variant="footnote" color={color} maxFontSizeMultiplier={1.2}>
          {route.name}
        </Text>
      </Touchable>
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabGroup}>
        {tabs.slice(0, 2)}
      </View>
      <Touchable
        aria-label="Quick add"
        onPress={() => openQuickCapture()}
        style={styles.captureButton}
      >
        <Icon name="plus" size={26} color="onPrimary" />
      </Touchable>
      <View role="tablist" style={styles.tabGroup}>
        {tabs.slice(2)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.md,
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabGroup: { flex: 1, flexDirection: 'row', maxWidth: MAX_CONTENT_WIDTH / 3 },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 3 },
  captureButton: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: colors.primary,
    boxShadow: Shadow.primary,
  },
}));
