import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BoardEditing, CardItem } from '@/features/boards/boardView';
import { CardFace } from '@/features/boards/components/CardFace';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { DragState } from '../hooks/useDragState';

const MENU_ACTIONS = [{ name: 'openMenu', label: 'Move, copy or delete' }];

interface KanbanCardProps {
  cardId: string;
  item: CardItem;
  isGrouped: boolean;
  isMatch: boolean;
  isActiveMatch: boolean;
  editing: BoardEditing | null;
  dragPhase: DragState['phase'];
}

export function KanbanCard({
  cardId,
  item,
  isGrouped,
  isMatch,
  isActiveMatch,
  editing,
  dragPhase,
}: KanbanCardProps): ReactElement {
  const styles = useStyles();
  if (!editing) return <CardFace item={item} />;

  const { isSelecting, selectedIds, toggleSelected, openItem, openElementMenu } = editing;
  const isSelected = selectedIds.has(cardId);

  function handlePress(): void {
    // The release of a drag is not a tap.
    if (dragPhase.get() !== 'idle') return;
    if (isSelecting) toggleSelected(cardId);
    else openItem(item.id);
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={item.title}
      aria-checked={isSelecting ? isSelected : undefined}
      accessibilityHint={isGrouped ? 'In a group' : undefined}
      accessibilityActions={MENU_ACTIONS}
      onAccessibilityAction={() => openElementMenu(cardId)}
      onPress={handlePress}
    >
      <CardFace item={item} style={[isSelecting && styles.selectable, isMatch && styles.match]} />
      {isGrouped && <View style={styles.groupMark} />}
      {(isSelected || isActiveMatch) && (
        <View style={[styles.outline, isSelected && styles.selectedOutline]} />
      )}
      {isSelecting && (
        <View style={[styles.checkMark, isSelected && styles.selectedCheckMark]}>
          {isSelected && <Icon name="check" size={14} color="onPrimary" />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selectable: { paddingRight: 40 },
  match: { backgroundColor: colors.warningBackground },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: Radius.md,
    borderWidth: 2,
    borderColor: colors.warning,
  },
  selectedOutline: { borderColor: colors.accent },
  groupMark: {
    position: 'absolute',
    top: Spacing.md,
    bottom: Spacing.md,
    width: 4,
    borderTopRightRadius: Radius.sm,
    borderBottomRightRadius: Radius.sm,
    backgroundColor: colors.eventAccent,
  },
  checkMark: {
    position: 'absolute',
    top: 13,
    right: Spacing.md,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  selectedCheckMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
