import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '@/shared/api/generated';
import { Checkbox } from '@/shared/components/Checkbox';
import { Icon } from '@/shared/components/Icon';
import { ITEM_TYPE_APPEARANCE, PRIORITY_APPEARANCE } from '@/shared/constants/itemAppearance';
import { MIN_TOUCH_TARGET } from '@/shared/constants/layout';
import type { RowCompletion } from '../hooks/useRowCompletion';

const STATUS_ICONS = { open: null, done: null, letGo: 'wind', archived: 'archive' } as const;

interface ItemRowMarkerProps {
  item: Item;
  completion: RowCompletion;
}

/** A row's checkbox, or the icon of its status or type when it cannot be ticked. */
export function ItemRowMarker({ item, completion }: ItemRowMarkerProps): ReactElement {
  if (completion.isCompletable) {
    return (
      <Checkbox
        label={item.title}
        isChecked={completion.isChecked}
        onToggle={completion.toggleCompletion}
        ringColor={
          item.priority === 'none' || completion.isChecked
            ? undefined
            : PRIORITY_APPEARANCE[item.priority].color
        }
      />
    );
  }
  const statusIcon = STATUS_ICONS[item.status];
  const { icon, color } = ITEM_TYPE_APPEARANCE[item.type];
  return (
    <View style={styles.iconFrame}>
      <Icon name={statusIcon ?? icon} color={statusIcon ? 'textSecondary' : color} />
    </View>
  );
}

const styles = StyleSheet.create({ iconFrame: { width: MIN_TOUCH_TARGET, alignItems: 'center' } });
