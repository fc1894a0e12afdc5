import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/shared/components/ListRow';
import { formatNumber } from '@/shared/utils/formatNumber';

export interface CountRow extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  count: number;
}

/** Leaves out the rows whose `count` is 0. */
export function CountRows({ rows }: { rows: CountRow[] }): ReactElement {
  return (
    <>
      {rows
        .filter(({ count }) => count > 0)
        .map(({ count, ...row }) => (
          <ListRow key={row.title} {...row} value={formatNumber(count)} />
        ))}
    </>
  );
}
