import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findEntity } from '@/repositories/entities';
import type { ItemEdits } from '@/services/commands/itemEdits';
import { listChangedFieldNames } from '@/services/commands/itemValues';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { Banner } from '@/shared/components/Banner';
import { GUTTER, Spacing } from '@/shared/constants/layout';

interface StoredItemBannerProps {
  edits: ItemEdits;
  hasChanges: boolean;
  /** The editor's own save also changes the stored item. */
  isSaving: boolean;
  onReload(): void;
}

/** Says what has happened to the stored item since the editor loaded it. */
export function StoredItemBanner({
  edits,
  hasChanges,
  isSaving,
  onReload,
}: StoredItemBannerProps): ReactElement | null {
  const { itemId, baseValues } = edits;
  const {
    data: item,
    isFetchedAfterMount,
    isStale,
  } = useLocalQuery({
    queryKey: ['storedItem', itemId],
    topics: ['item'],
    load: (database) => findEntity(database, 'item', itemId),
  });
  // A result cached by an earlier visit may be older than `baseValues`.
  if (item === undefined || (isStale && !isFetchedAfterMount) || isSaving) return null;

  if (item === null || item.deletedAt !== null) {
    const message = item
      ? 'This is in Trash. Save to bring it back.'
      : 'This was deleted for good. Save to keep it as a new one.';
    return <Banner tone="warning" icon="trash-2" message={message} style={styles.banner} />;
  }
  const storedValues = { ...item, linkedItemIds: baseValues.linkedItemIds };
  if (listChangedFieldNames(baseValues, storedValues).length === 0) return null;
  return (
    <Banner
      icon="refresh-cw"
      message={
        hasChanges
          ? 'This also changed elsewhere. If the notes differ, both are kept.'
          : 'This changed since you opened it.'
      }
      action={hasChanges ? undefined : { label: 'Refresh', onPress: onReload }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: Spacing.xs },
});
