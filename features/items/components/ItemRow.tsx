import type { CalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ItemListEntry } from '@/repositories/items';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import type { MenuAction } from '@/shared/components/MenuSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { PRIORITY_APPEARANCE } from '@/shared/constants/itemAppearance';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { playLightHaptic } from '@/shared/utils/haptics';
import { useOpenItem } from '../hooks/useOpenItem';
import { useItemActions, type ItemSheetName } from '../hooks/useItemActions';
import { useRowCompletion } from '../hooks/useRowCompletion';
import { useSheetState } from '../hooks/useSheetState';
import { getAccessibilityActionProps } from '../utils/accessibilityActions';
import { listMetadataSegments, type MetadataSegment } from '../utils/itemMetadata';
import { CollapsibleRow } from './CollapsibleRow';
import { ItemActionSheets } from './ItemActionSheets';
import { ItemRowMarker } from './ItemRowMarker';
import { MetadataLine } from './MetadataLine';
import { SwipeableRow } from './SwipeableRow';

interface ItemRowProps {
  entry: ItemListEntry;
  /** The day that the list is about. A row due on it shows only its time. */
  listDate?: CalendarDate;
}

function describeEntry({ item, occurrence }: ItemListEntry, segments: MetadataSegment[]): string {
  return [
    item.title,
    ...segments.map((segment) => segment.accessibilityLabel ?? segment.text),
    item.priority !== 'none' && `${PRIORITY_APPEARANCE[item.priority].label} priority`,
    occurrence?.streak && `streak of ${occurrence.streak}`,
    item.letGoReason,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Brings its own swipes, menu and sheets, so it works in any list. */
export function ItemRow({ entry, listDate }: ItemRowProps): ReactElement {
  const { item, occurrence } = entry;
  const styles = useStyles();
  const openItem = useOpenItem();
  const { today, timeZone } = useToday();
  const sheets = useSheetState<ItemSheetName>(item.id);
  const completion = useRowCompletion(entry);
  const itemActions = useItemActions(entry, sheets.openSheet);

  const toggleAction: MenuAction | undefined = completion.isCompletable
    ? {
        label: completion.isChecked ? 'Reopen' : 'Mark as done',
        icon: completion.isChecked ? 'rotate-ccw' : 'check',
        onPress: completion.toggleCompletion,
      }
    : undefined;
  const menuActions = toggleAction ? [toggleAction, ...itemActions] : itemActions;
  const swipeActions = itemActions.flatMap((action) =>
    action.swipeLabel ? [{ ...action, label: action.swipeLabel }] : [],
  );
  const segments = listMetadataSegments(entry, { today, timeZone, listDate });
  const isClosed = completion.isChecked || item.status !== 'open' || occurrence?.isSkipped;

  function openMenu(): void {
    playLightHaptic();
    sheets.openSheet('menu');
  }

  return (
    <CollapsibleRow isCollapsed={completion.isCompleting}>
      <SwipeableRow
        contentKey={item.id}
        leadingAction={toggleAction}
        trailingActions={swipeActions}
      >
        <View style={styles.row}>
          <ItemRowMarker item={item} completion={completion} />
          <Touchable
            aria-label={describeEntry(entry, segments)}
            {...getAccessibilityActionProps(menuActions)}
            onPress={() => openItem(item)}
            onLongPress={openMenu}
            style={styles.content}
          >
            <View style={styles.labels}>
              <Text
                variant="bodyMedium"
                color={isClosed ? 'textSecondary' : 'textPrimary'}
                numberOfLines={2}
              >
                {item.title}
              </Text>
              {item.letGoReason ? (
                <Text variant="handwriting" numberOfLines={3}>
                  {item.letGoReason}
                </Text>
              ) : null}
              <MetadataLine segments={segments} />
            </View>
            {occurrence && occurrence.streak > 0 && (
              <Badge icon="zap" color="warning" label={String(occurrence.streak)} />
            )}
            {item.priority !== 'none' && !isClosed && (
              <Icon name="flag" size={16} color={PRIORITY_APPEARANCE[item.priority].color} />
            )}
          </Touchable>
        </View>
      </SwipeableRow>
      <View style={styles.divider} />
      <ItemActionSheets item={item} actions={menuActions} sheets={sheets} />
    </CollapsibleRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The 24-point ring in its 44-point target lines up with the gutter.
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xxs, paddingLeft: GUTTER - 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    minHeight: 60,
    paddingVertical: 10,
    paddingRight: GUTTER,
  },
  labels: { flex: 1 },
  divider: { height: 1, marginLeft: 52, backgroundColor: colors.border },
}));
