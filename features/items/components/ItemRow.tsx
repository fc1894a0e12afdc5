import type { CalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import type { ItemListEntry } from '@/repositories/items';
import { completeItem, reopenItem } from '@/services/commands/items';
import { useCommand } from '@/services/hooks/useCommand';
import { Checkbox } from '@/shared/components/Checkbox';
import { ListRow } from '@/shared/components/ListRow';

export function ItemRow({
  entry: { item },
}: {
  entry: ItemListEntry;
  listDate?: CalendarDate;
}): ReactElement {
  const runCommand = useCommand();
  const isDone = item.status === 'done';
  return (
    <ListRow
      title={item.title}
      leading={
        <Checkbox
          label={item.title}
          isChecked={isDone}
          onToggle={() =>
            runCommand((database) => (isDone ? reopenItem : completeItem)(database, item.id), {
              undoMessage: 'Done',
            })
          }
        />
      }
    />
  );
}
