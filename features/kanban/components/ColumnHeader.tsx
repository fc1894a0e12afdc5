import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import type { ColorName } from '@/shared/constants/colors';
import { Radius, Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import { COLUMN_HEADER_HEIGHT } from '../utils/dragGeometry';

interface ColumnHeaderProps {
  name: string;
  cardCount: number;
  dotColor: ColorName;
  onOpenMenu?(): void;
}

export function ColumnHeader({
  name,
  cardCount,
  dotColor,
  onOpenMenu,
}: ColumnHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
      <Text role="heading" variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text variant="detail" color="textSecondary" style={styles.count}>
        {cardCount}
      </Text>
      {onOpenMenu && (
        <IconButton
          icon="more-horizontal"
          label={`Options for ${name}`}
          variant="plain"
          iconColor="textSecondary"
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    height: COLUMN_HEADER_HEIGHT,
    paddingLeft: 14,
  },
  dot: { width: 9, height: 9, borderRadius: Radius.pill },
  name: { flexShrink: 1 },
  count: { flexGrow: 1, flexShrink: 0, paddingRight: Spacing.sm },
});
