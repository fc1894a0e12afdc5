import { createId, type CalendarDate } from '@dayleaf/core';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { createNewItemEdits, loadItemEdits, type ItemEdits } from '@/services/commands/itemEdits';
import { listChangedFieldNames } from '@/services/commands/itemValues';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemType } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { ITEM_TYPES } from '@/shared/constants/itemAppearance';
import { useToday } from '@/shared/hooks/useToday';
import { ItemForm } from '../components/editor/ItemForm';
import { createInitialValues } from '../utils/valueChanges';

/** `itemId` alone opens a stored item or a draft. `type` or `dueDate` starts a new item. */
type ItemEditorParams = { itemId?: string; type?: ItemType; dueDate?: CalendarDate };

// A deep link can carry any parameters, or none.
const paramsSchema = z
  .object({ itemId: z.string(), type: z.enum(ITEM_TYPES), dueDate: z.iso.date() })
  .partial()
  .catch({});

export function ItemEditorScreen({ route }: StaticScreenProps<ItemEditorParams>): ReactElement {
  const params = paramsSchema.parse(route.params);
  const navigation = useNavigation();
  const { today, timeZone } = useToday();
  // A new id for each load keeps the query cache out of it, and doubles as the id of a new item.
  const [loadId, setLoadId] = useState(createId);
  const itemId = params.itemId ?? loadId;
  const startsNewItem = params.itemId === undefined || params.type !== undefined;

  const query = useLocalQuery({
    queryKey: ['itemEdits', itemId, loadId],
    topics: ['item'],
    load: async (database) => {
      const storedEdits = await loadItemEdits(database, itemId);
      if (storedEdits || !startsNewItem) return storedEdits;
      const values = createInitialValues(params.type ?? 'todo', params.dueDate, today, timeZone);
      return createNewItemEdits(itemId, values, values);
    },
  });
  // The query waits for an item that a sync has yet to deliver. The form keeps its first result.
  const [edits, setEdits] = useState<ItemEdits | null>(null);
  if (edits === null && query.data) setEdits(query.data);

  function reloadItem(): void {
    setEdits(null);
    setLoadId(createId());
  }

  return (
    <Screen>
      {edits ? (
        <ItemForm
          edits={edits}
          isDraftRestored={
            !startsNewItem && listChangedFieldNames(edits.baseValues, edits.values).length > 0
          }
          onReload={reloadItem}
        />
      ) : (
        <>
          <StackHeader />
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="search"
                title="This isn't in your notebook"
                message="It may have been deleted, or it hasn't reached this phone yet."
                action={{ label: 'Go back', onPress: navigation.goBack }}
              />
            )}
          </QueryView>
        </>
      )}
    </Screen>
  );
}
