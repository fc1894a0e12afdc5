import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/shared/constants/colors';
import { MIN_TOUCH_TARGET, Radius } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  outlined: { background: 'surface', border: 'border', foreground: 'textPrimary' },
  primary: { background: 'primary', border: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'accentBackground', border: 'accentBackground', foreground: 'accent' },
  plain: { background: 'transparent', border: 'transparent', foreground: 'textPrimary' },
} satisfies Record<string, Record<'background' | 'border' | 'foreground', ColorName>>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  iconColor?: ColorName;
  isDisabled?: boolean;
}

/** A 40-point round button in a 44-point target. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  iconColor,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[background], borderColor: colors[border] },
        ]}
      >
        <Icon name={icon} color={iconColor ?? foreground} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 2 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 1,
  },
});
