import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BoardEditing, CardItem } from '@/features/boards/boardView';
import { CardFace } from '@/features/boards/components/CardFace';
import { CheckRing } from '@/features/boards/components/CheckRing';
import { listCardBadges } from '@/features/boards/utils/cardBadges';
import { Touchable } from '@/shared/components/Touchable';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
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
  const { today, timeZone } = useToday();
  // Focusable, so that a keyboard can scroll a read-only column.
  if (!editing)
    return (
      <View accessible tabIndex={0}>
        <CardFace item={item} />
      </View>
    );

  const { isSelecting, selectedIds, toggleSelected, openItem, openElementMenu } = editing;
  const isSelected = selectedIds.has(cardId);
  // The label hides the card's own text from a screen reader.
  const details = listCardBadges(item, today, timeZone).map(({ label }) => label);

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
      accessibilityValue={{ text: details.join(', ') }}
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
      {isSelecting && <CheckRing isChecked={isSelected} style={styles.checkMark} />}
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
  checkMark: { position: 'absolute', top: 13, right: Spacing.md },
}));
