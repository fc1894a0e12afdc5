import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MetadataLine } from '@/features/items/components/MetadataLine';
import type { TrashEntry } from '@/repositories/trash';
import { CategoryIcon } from '@/shared/components/CategoryIcon';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { CATEGORY_APPEARANCE } from '@/shared/constants/categoryAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useIsLargeText } from '@/shared/hooks/useIsLargeText';
import { createThemedStyles } from '@/shared/hooks/useTheme';

const WARNING_DAY_COUNT = 3;

export interface ListedTrashEntry extends TrashEntry {
  remainingDayCount: number;
}

interface TrashRowProps {
  entry: ListedTrashEntry;
  onRestore(): void;
  onDelete(): void;
}

export function TrashRow({ entry, onRestore, onDelete }: TrashRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { category, title, projectTitle, remainingDayCount } = entry;
  const { label } = CATEGORY_APPEARANCE[category];
  return (
    <View style={styles.row}>
      <CategoryIcon category={category} />
      <View style={styles.body}>
        <View style={[styles.labels, isLargeText && styles.fullWidthLabels]}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {title}
          </Text>
          <MetadataLine
            segments={[
              { text: projectTitle ? `${label} in ${projectTitle}` : label },
              {
                text: `${formatCount(remainingDayCount, 'day')} left`,
                color: remainingDayCount <= WARNING_DAY_COUNT ? 'danger' : undefined,
              },
            ]}
          />
        </View>
        <Chip
          label="Restore"
          accessibilityLabel={`Restore ${title}`}
          color="accent"
          onPress={onRestore}
        />
        <IconButton
          icon="trash-2"
          label={`Delete ${title} forever`}
          variant="plain"
          iconColor="textSecondary"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.md, marginLeft: GUTTER },
  labels: { flex: 1, paddingVertical: Spacing.md, paddingRight: Spacing.sm },
  fullWidthLabels: { minWidth: '100%' },
  body: {
    flex: 1,
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: Spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
