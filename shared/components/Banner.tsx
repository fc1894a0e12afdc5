import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '@/shared/constants/colors';
import { MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  accent: { background: 'accentBackground', foreground: 'accent' },
  warning: { background: 'warningBackground', foreground: 'warning' },
  danger: { background: 'dangerBackground', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: keyof typeof TONE_COLORS;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  icon,
  tone = 'neutral',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={17} color={foreground} />
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={tone === 'neutral' ? 'accent' : foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.md,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
