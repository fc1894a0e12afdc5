import { formatCount } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { useOpenItem } from '@/features/items/hooks/useOpenItem';
import type { ItemListCard } from '@/shared/api/generated';
import { Button } from '@/shared/components/Button';
import { useCurrentItems } from '../../hooks/useCurrentItems';
import { CardNote } from './CardDetails';
import { CardFrame } from './CardFrame';
import { ItemSummaryRow } from './ItemSummaryRow';

const COLLAPSED_ITEM_COUNT = 5;

export function ItemListCardView({ card }: { card: ItemListCard }): ReactElement {
  const { title, items, totalCount } = card;
  const openItem = useOpenItem();
  const getCurrentItem = useCurrentItems(items);
  const [isExpanded, setIsExpanded] = useState(items.length <= COLLAPSED_ITEM_COUNT + 1);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  return (
    <CardFrame
      caption={{ label: formatCount(totalCount, 'item'), icon: 'list', color: 'accent' }}
      title={title}
      rows={visibleItems.map((snapshot, index) => {
        const currentItem = getCurrentItem(snapshot);
        return (
          <ItemSummaryRow
            key={snapshot.id}
            {...currentItem}
            hasChevron
            hasDivider={index < visibleItems.length - 1}
            onPress={() => openItem(currentItem.item)}
          />
        );
      })}
    >
      {!isExpanded && (
        <Button
          label={`Show ${items.length - visibleItems.length} more`}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && totalCount > items.length && (
        <CardNote text={`These are the first ${items.length}. Plan and Search have the rest.`} />
      )}
    </CardFrame>
  );
}
