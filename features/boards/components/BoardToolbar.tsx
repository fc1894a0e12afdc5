import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import type { Board } from '../hooks/useBoard';
import { isFilterActive } from '../utils/boardFilter';
import { FloatingBar } from './FloatingBar';

/** The narrowest window in which the bar keeps its margins when Redo joins it. */
const MIN_INSET_BAR_WIDTH = 388;

export type BoardPanelName = 'filter' | 'sort' | 'drawer' | 'add' | 'actions' | 'move';

interface BoardToolbarProps {
  board: Board;
  onOpenPanel(name: BoardPanelName): void;
}

function getVariant(isActive: boolean): 'tinted' | 'plain' {
  return isActive ? 'tinted' : 'plain';
}

function SelectionBar({ board, onOpenPanel }: BoardToolbarProps): ReactElement {
  const selectedIds = board.selectedElements.map(({ id }) => id);
  const buttonProps = { variant: 'plain', isDisabled: selectedIds.length === 0 } as const;
  return (
    <FloatingBar label="Selection">
      <IconButton
        icon="x"
        label="Stop selecting"
        variant="tinted"
        onPress={board.selection.clearSelection}
      />
      <Text
        aria-live="polite"
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {selectedIds.length} selected
      </Text>
      <IconButton
        {...buttonProps}
        icon="arrow-right-circle"
        label="Move to"
        onPress={() => onOpenPanel('move')}
      />
      <IconButton
        {...buttonProps}
        icon="copy"
        label="Copy"
        onPress={() => board.actions.copyElements(selectedIds)}
      />
      <IconButton
        {...buttonProps}
        icon="trash-2"
        label="Delete"
        iconColor="danger"
        onPress={() => board.actions.deleteElements(selectedIds)}
      />
      <IconButton
        icon="more-horizontal"
        label="More actions"
        variant="plain"
        onPress={() => onOpenPanel('actions')}
      />
    </FloatingBar>
  );
}

export function BoardToolbar({ board, onOpenPanel }: BoardToolbarProps): ReactElement {
  const { width } = useWindowDimensions();
  const { find, filter, sortOrder, history, selection, selectedElements } = board;
  if (selection.isSelecting || selectedElements.length > 1)
    return <SelectionBar board={board} onOpenPanel={onOpenPanel} />;

  const isFinding = find.searchText !== null;
  // Redo joins with the first edit, so that no button moves between two taps on Undo.
  const hasHistory = history.canUndo || history.canRedo;
  return (
    <FloatingBar label="Board tools" isWide={hasHistory && width < MIN_INSET_BAR_WIDTH}>
      <IconButton
        icon="search"
        label="Find"
        variant={getVariant(isFinding)}
        onPress={() => find.setSearchText(isFinding ? null : '')}
      />
      <IconButton
        icon="filter"
        label="Filter"
        variant={getVariant(isFilterActive(filter))}
        onPress={() => onOpenPanel('filter')}
      />
      <IconButton
        icon="bar-chart"
        label="Sort"
        variant={getVariant(sortOrder !== 'manual')}
        onPress={() => onOpenPanel('sort')}
      />
      <IconButton
        icon="check-square"
        label="Select"
        variant="plain"
        onPress={() => selection.startSelecting([...selection.selectedIds])}
      />
      <IconButton
        icon="corner-up-left"
        label="Undo"
        variant="plain"
        isDisabled={!history.canUndo}
        onPress={history.undo}
      />
      {hasHistory && (
        <IconButton
          icon="corner-up-right"
          label="Redo"
          variant="plain"
          isDisabled={!history.canRedo}
          onPress={history.redo}
        />
      )}
      <IconButton
        icon="inbox"
        label="Item drawer"
        variant="plain"
        onPress={() => onOpenPanel('drawer')}
      />
      <IconButton
        icon="plus"
        label="Add to board"
        variant="primary"
        onPress={() => onOpenPanel('add')}
      />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({ count: { flex: 1, paddingLeft: 6 } });
