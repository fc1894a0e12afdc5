import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/shared/components/Banner';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import type { Board } from '../hooks/useBoard';
import { EMPTY_FILTER, isFilterActive } from '../utils/boardFilter';

function getMessage({ filter, shownElements }: Board): string {
  if (filter.isArchived)
    return shownElements.length === 0 ? 'Nothing archived here' : 'Showing what is archived';
  const cardCount = shownElements.filter(({ kind }) => kind === 'card').length;
  return cardCount === 0
    ? 'No cards match the filter'
    : `Filtered to ${formatCount(cardCount, 'card')}`;
}

export function FilterBanner({ board }: { board: Board }): ReactElement | null {
  if (!isFilterActive(board.filter)) return null;
  return (
    <Banner
      icon={board.filter.isArchived ? 'archive' : 'filter'}
      tone="accent"
      message={getMessage(board)}
      action={{ label: 'Clear', onPress: () => board.setFilter(EMPTY_FILTER) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginTop: Spacing.sm } });
