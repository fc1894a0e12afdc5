import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { updateEntity } from '@/services/commands/entities';
import { useCommand } from '@/services/hooks/useCommand';
import { Banner } from '@/shared/components/Banner';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import type { PageEditorState } from '../hooks/usePageEditor';

interface PageNoticesProps {
  pageEditor: PageEditorState;
  isInTrash: boolean;
}

/** Says when the page is in Trash or could not be saved, and asks before unsaved text is left behind. */
export function PageNotices({
  pageEditor: { pageId, hasSaveFailed, flushPage },
  isInTrash,
}: PageNoticesProps): ReactElement {
  const navigation = useNavigation();
  const runCommand = useCommand();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasSaveFailed, ({ data }) => setBlockedAction(data.action));

  function restorePage(): void {
    void runCommand((database) => updateEntity(database, 'page', pageId, { deletedAt: null }));
  }

  return (
    <>
      {isInTrash && (
        <Banner
          icon="trash-2"
          tone="warning"
          message="This page is in Trash."
          action={{ label: 'Restore', onPress: restorePage }}
          style={styles.banner}
        />
      )}
      {hasSaveFailed && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message="Your latest changes aren't saved."
          action={{ label: 'Retry', onPress: flushPage }}
          style={styles.banner}
        />
      )}
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title="Leave without saving?"
        message="Your latest changes couldn't be saved, and will be lost if you leave now."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: Spacing.sm },
});
