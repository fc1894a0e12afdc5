import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CATEGORY_APPEARANCE, type Category } from '@/shared/constants/categoryAppearance';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { Icon } from './Icon';

export function CategoryIcon({ category }: { category: Category }): ReactElement {
  const styles = useStyles();
  const { icon, color } = CATEGORY_APPEARANCE[category];
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
