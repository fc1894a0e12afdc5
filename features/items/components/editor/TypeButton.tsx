import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ItemType } from '@/shared/api/generated';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';
import { MIN_TOUCH_TARGET, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

export function TypeButton({ type, onPress }: { type: ItemType; onPress(): void }): ReactElement {
  const styles = useStyles();
  const { label, icon } = ITEM_TYPE_APPEARANCE[type];
  return (
    <Touchable aria-label={`Type, ${label}`} onPress={() => onPress()} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={icon} size={15} color="accent" />
        <Text variant="label" color="accent" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
        <Icon name="chevron-down" size={15} color="accent" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.pill,
    backgroundColor: colors.accentBackground,
  },
}));
