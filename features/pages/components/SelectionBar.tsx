import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listShelfPageIds } from '@/repositories/pages';
import { deleteEntities } from '@/services/commands/entities';
import { useCommand } from '@/services/hooks/useCommand';
import { useAccountSession } from '@/services/session/SessionContext';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import type { PageSelection } from '../hooks/usePageSelection';

interface SelectionBarProps {
  selection: PageSelection;
  onExport(pageIds: string[]): void;
}

export function SelectionBar({
  selection: { selectedIds, selectPages, endSelection },
  onExport,
}: SelectionBarProps): ReactElement | null {
  const styles = useStyles();
  const { database } = useAccountSession();
  const runCommand = useCommand();
  if (!selectedIds) return null;
  const pageIds = [...selectedIds];

  function exportSelectedPages(): void {
    endSelection();
    onExport(pageIds);
  }

  async function deleteSelectedPages(): Promise<void> {
    const undoMessage = `Moved ${formatCount(pageIds.length, 'page')} to Trash`;
    if (
      await runCommand((transaction) => deleteEntities(transaction, 'page', pageIds), {
        undoMessage,
      })
    )
      endSelection();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="x" label="Stop selecting" variant="plain" onPress={endSelection} />
      <Text variant="bodyStrong" aria-live="polite" style={styles.count}>
        {pageIds.length} selected
      </Text>
      <Button
        label="All"
        accessibilityLabel="Select all"
        variant="plain"
        onPress={async () => selectPages(await listShelfPageIds(database))}
      />
      <IconButton
        icon="trash-2"
        label="Delete selected pages"
        iconColor="danger"
        isDisabled={pageIds.length === 0}
        onPress={deleteSelectedPages}
      />
      <IconButton
        icon="share"
        label="Export selected pages"
        variant="primary"
        isDisabled={pageIds.length === 0}
        onPress={exportSelectedPages}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingVertical: 6,
    paddingLeft: Spacing.xs,
    paddingRight: Spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  count: { flex: 1 },
}));
