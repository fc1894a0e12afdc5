import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET, Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** An icon, or characters for a format that Feather has no icon for. */
export type ToolbarSymbol = { icon: IconName } | { text: string };

interface ToolbarButtonProps {
  label: string;
  symbol: ToolbarSymbol;
  /** Makes the button a toggle. */
  isActive?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function ToolbarButton({
  label,
  symbol,
  isActive,
  isDisabled,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'accent' : 'textPrimary';
  return (
    <Touchable
      role={isActive === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isActive}
      disabled={isDisabled}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View style={[styles.face, isActive && styles.activeFace]}>
        {'icon' in symbol ? (
          <Icon name={symbol.icon} size={19} color={color} />
        ) : (
          <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.2}>
            {symbol.text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: 3 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill },
  activeFace: { backgroundColor: colors.accentBackground },
}));
