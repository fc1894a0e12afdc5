import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MetadataLine } from '@/features/items/components/MetadataLine';
import { useItemActions, type ItemSheetName } from '@/features/items/hooks/useItemActions';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { getAccessibilityActionProps } from '@/features/items/utils/accessibilityActions';
import type { RoutineProgress } from '@/repositories/routines';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER, MIN_TOUCH_TARGET, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { describeNextOccurrence, describeSchedule } from '../utils/describeSchedule';
import { WeekStrip } from './WeekStrip';

export function RoutineRow({ routine }: { routine: RoutineProgress }): ReactElement {
  const { item, streak } = routine;
  const styles = useStyles();
  const navigation = useNavigation();
  const sheets = useSheetState<ItemSheetName>(item.id);
  const actions = useItemActions(routine, sheets.openSheet);
  const { today } = useToday();
  const isActive = item.status === 'open';
  const schedule = [describeSchedule(item, today), isActive && describeNextOccurrence(item, today)]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${item.title}, ${schedule}, streak of ${streak}`}
        {...getAccessibilityActionProps(actions)}
        onPress={() => navigation.navigate('Routine', { itemId: item.id })}
        onLongPress={() => sheets.openSheet('menu')}
        style={styles.summary}
      >
        <View style={styles.labels}>
          <Text variant="bodyMedium" numberOfLines={2}>
            {item.title}
          </Text>
          <MetadataLine segments={[{ text: schedule, icon: 'repeat' }]} />
        </View>
        {isActive && streak > 0 && <Badge icon="zap" color="warning" label={String(streak)} />}
        <Icon name="chevron-right" size={18} color="textSecondary" />
      </Touchable>
      {isActive && <WeekStrip routine={routine} />}
      <MenuSheet {...sheets.getVisibility('menu')} title={item.title} actions={actions} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: Spacing.xs,
    marginLeft: GUTTER,
    paddingVertical: 10,
    paddingRight: GUTTER,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
  },
  labels: { flex: 1 },
}));
