import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { listItemSummaries } from '@/repositories/itemLinks';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { LinkPicker } from '../LinkPicker';
import { FieldRow, type FieldProps } from './FieldRow';

export function LinksField({
  itemId,
  values: { linkedItemIds },
  onChange,
}: FieldProps): ReactElement {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: linkedItems = [] } = useLocalQuery({
    queryKey: ['itemSummaries', linkedItemIds],
    topics: ['item'],
    keepsPreviousData: true,
    load: (database) => listItemSummaries(database, linkedItemIds),
  });
  const closeSheet = (): void => setIsOpen(false);

  function openLinkedItem(linkedItemId: string): void {
    closeSheet();
    // `pop` returns to the linked item's editor when it is already open.
    navigation.navigate('ItemEditor', { itemId: linkedItemId }, { pop: true });
  }

  return (
    <>
      <FieldRow
        icon="link"
        label="Linked"
        value={linkedItems.map((item) => item.title).join(', ') || null}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} onClose={closeSheet} title="Linked items" height="85%">
        <LinkPicker
          itemId={itemId}
          linkedItems={linkedItems}
          onLink={(addedId) =>
            onChange({ linkedItemIds: [...new Set([...linkedItemIds, addedId])] })
          }
          onUnlink={(removedId) =>
            onChange({ linkedItemIds: linkedItemIds.filter((id) => id !== removedId) })
          }
          onOpenItem={openLinkedItem}
          onClose={closeSheet}
        />
      </BottomSheet>
    </>
  );
}
