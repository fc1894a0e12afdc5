import { TRASH_RETENTION_DAYS } from '@dayleaf/core';
import { getTrashCutoff } from '@dayleaf/core/trash';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { Database } from '@/repositories/database';
import { findEntities } from '@/repositories/entities';
import { listTrashEntries, TRASH_ENTITY_TYPES, type TrashEntry } from '@/repositories/trash';
import { restoreFromTrash } from '@/services/commands/trash';
import { useCommand } from '@/services/hooks/useCommand';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { useTargetSheet } from '@/shared/hooks/useTargetSheet';
import { useToday } from '@/shared/hooks/useToday';
import { getPageTitle } from '@/shared/utils/pageTitle';
import { DeleteForeverSheet } from '../components/DeleteForeverSheet';
import { TrashRow, type ListedTrashEntry } from '../components/TrashRow';
import { countRemainingDays } from '../utils/remainingDays';

/** The device's clock only hides entries. Purging them is left to the server's clock. */
async function loadEntries(database: Database): Promise<ListedTrashEntry[]> {
  const cutoff = getTrashCutoff(new Date().toISOString());
  const entries = await listTrashEntries(database, cutoff);
  const untitledIds = entries.filter(({ title }) => !title).map(({ entityId }) => entityId);
  const untitledPages = await findEntities(database, 'page', untitledIds);
  const contentsById = new Map(untitledPages.map(({ id, content }) => [id, content]));
  return entries.map((entry) => ({
    ...entry,
    title: getPageTitle(entry.title, contentsById.get(entry.entityId) ?? null),
    remainingDayCount: countRemainingDays(entry.deletedAt, cutoff),
  }));
}

export function TrashScreen(): ReactElement {
  const runCommand = useCommand();
  const { today } = useToday();
  const query = useLocalQuery({
    queryKey: ['trash', today],
    topics: TRASH_ENTITY_TYPES,
    load: loadEntries,
  });
  const deletionSheet = useTargetSheet<TrashEntry[]>();
  const entries = query.data ?? [];

  function restoreEntry(entry: TrashEntry): void {
    void runCommand((database) => restoreFromTrash(database, entry), {
      undoMessage: entry.projectTitle ? `Restored to ${entry.projectTitle}` : 'Restored',
    });
  }

  return (
    <Screen>
      <StackHeader
        title="Trash"
        subtitle={`Kept for ${TRASH_RETENTION_DAYS} days`}
        actions={
          entries.length > 0 && (
            <Button
              label="Empty"
              accessibilityLabel="Empty Trash"
              variant="danger"
              onPress={() => deletionSheet.open(entries)}
            />
          )
        }
      />
      <QueryView query={query}>
        {() => (
          <FlashList
            data={entries}
            keyExtractor={(entry) => entry.entityId}
            renderItem={({ item: entry }) => (
              <TrashRow
                entry={entry}
                onRestore={() => restoreEntry(entry)}
                onDelete={() => deletionSheet.open([entry])}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <EmptyState
                icon="trash-2"
                title="Trash is empty"
                message={`What you delete waits here for ${TRASH_RETENTION_DAYS} days, in case you change your mind.`}
              />
            }
          />
        )}
      </QueryView>
      <DeleteForeverSheet
        entries={deletionSheet.target ?? []}
        isOpen={deletionSheet.isOpen}
        onClose={deletionSheet.close}
      />
    </Screen>
  );
}
