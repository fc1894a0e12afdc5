import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { DrawingEditorModal } from '@/features/drawing/components/DrawingEditorModal';
import { usePhotoPicker, type PhotoSource } from '@/features/photos/hooks/usePhotoPicker';
import type { MediaSource } from '@/services/platform/richEditor';
import { Banner } from '@/shared/components/Banner';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { Spacing } from '@/shared/constants/layout';
import type { RichBodyController } from '../utils/richBodyController';
import { LinkSheet } from './LinkSheet';

const LIMIT_MESSAGES = {
  size: "That wasn't added, because the text would be over 1 MB. Continue in a new page or memo.",
  depth: "Lists can't be nested any deeper.",
};

/** The sheets that the toolbar opens, and the notices that appear above it. */
export function RichBodyDialogs({ editor }: { editor: RichBodyController }): ReactElement {
  const { store, runCommand, closeDialog } = editor;
  const dialog = useStore(store, (state) => state.dialog);
  const linkUrl = useStore(store, (state) => state.selection.linkUrl);
  const exceededLimit = useStore(store, (state) => state.exceededLimit);
  const { pickPhotos, isImporting } = usePhotoPicker();

  async function insertPhotos(source: PhotoSource): Promise<void> {
    const sources = await pickPhotos(source);
    if (sources.length > 0) runCommand({ type: 'insertMedia', mediaType: 'photo', sources });
  }

  function saveDrawing(source: MediaSource): void {
    if (dialog?.type === 'editDrawing')
      runCommand({ type: 'replaceMedia', position: dialog.position, source });
    else runCommand({ type: 'insertMedia', mediaType: 'drawing', sources: [source] });
  }

  function saveLink(url: string | null): void {
    closeDialog();
    runCommand({ type: 'setLink', url });
  }

  return (
    <>
      {isImporting && <Banner icon="image" message="Adding photos…" style={styles.notice} />}
      {exceededLimit && (
        <Banner
          icon="alert-circle"
          tone="warning"
          message={LIMIT_MESSAGES[exceededLimit]}
          style={styles.notice}
        />
      )}
      <LinkSheet
        isOpen={dialog?.type === 'link'}
        currentUrl={linkUrl}
        onSubmit={saveLink}
        onClose={closeDialog}
      />
      <MenuSheet
        title="Add a photo"
        isOpen={dialog?.type === 'photoSource'}
        actions={[
          { label: 'Choose from library', icon: 'image', onPress: () => insertPhotos('library') },
          { label: 'Take a photo', icon: 'camera', onPress: () => insertPhotos('camera') },
        ]}
        onClose={closeDialog}
      />
      <DrawingEditorModal
        isOpen={dialog?.type === 'newDrawing' || dialog?.type === 'editDrawing'}
        attachmentId={dialog?.type === 'editDrawing' ? dialog.attachmentId : null}
        onSave={saveDrawing}
        onClose={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { margin: Spacing.sm } });
