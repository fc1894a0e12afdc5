import type { ReactElement } from 'react';
import { CategoryIcon } from '@/shared/components/CategoryIcon';
import { ListRow, type ListRowProps } from '@/shared/components/ListRow';
import { useToday } from '@/shared/hooks/useToday';
import type { CurrentItem } from '../../hooks/useCurrentItems';
import { describeItem } from '../../utils/cardLabels';

export function ItemSummaryRow({
  item,
  isDeleted,
  ...rowProps
}: CurrentItem & Partial<ListRowProps>): ReactElement {
  const { today } = useToday();
  return (
    <ListRow
      title={item.title}
      subtitle={isDeleted ? 'Deleted' : describeItem(item, today)}
      leading={<CategoryIcon category={item.type} />}
      disabled={isDeleted}
      {...rowProps}
    />
  );
}
