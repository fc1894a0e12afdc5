import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { deleteEntities } from '@/services/commands/entities';
import { isDraftBlank } from '@/services/commands/pages';
import { useCommand } from '@/services/hooks/useCommand';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { getPaperTheme } from '@/shared/constants/paperThemes';
import { useBackButton } from '@/shared/hooks/useBackButton';
import type { PageEditorState } from '../hooks/usePageEditor';
import { usePageExport } from '../hooks/usePageExport';
import { ExportSheet } from './ExportSheet';
import { ThemeSheet } from './ThemeSheet';

type SheetName = 'theme' | 'menu';

export function PageEditorHeader({ pageEditor }: { pageEditor: PageEditorState }): ReactElement {
  const { pageId, draft, bodyEditor, saveChanges, flushPage } = pageEditor;
  const navigation = useNavigation();
  const runCommand = useCommand();
  const exporter = usePageExport();
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheetName(null);

  function openSheet(sheetName: SheetName): void {
    bodyEditor.runCommand({ type: 'blur' });
    setOpenSheetName(sheetName);
  }

  async function leavePage(): Promise<void> {
    await flushPage();
    // A second tap during the flush must not also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  useBackButton(useIsFocused(), leavePage);

  async function exportPage(): Promise<void> {
    if (await flushPage()) await exporter.startExport([pageId]);
  }

  async function deletePage(): Promise<void> {
    await flushPage();
    const isDeleted = await runCommand((database) => deleteEntities(database, 'page', [pageId]), {
      undoMessage: 'Moved to Trash',
    });
    if (isDeleted) navigation.goBack();
  }

  return (
    <>
      <StackHeader
        onBack={leavePage}
        actions={
          <>
            <IconButton icon="droplet" label="Theme" onPress={() => openSheet('theme')} />
            <IconButton
              icon="more-horizontal"
              label="Page menu"
              isDisabled={isDraftBlank(draft)}
              onPress={() => openSheet('menu')}
            />
          </>
        }
      />
      <ThemeSheet
        isOpen={openSheetName === 'theme'}
        selectedThemeId={getPaperTheme(draft.themeId).id}
        document={draft.content}
        onSelect={(themeId) => saveChanges({ themeId })}
        onClose={closeSheet}
      />
      <MenuSheet
        title={draft.title.trim() || 'Page'}
        isOpen={openSheetName === 'menu'}
        actions={[
          {
            label: 'Export',
            description: 'A ZIP of its text, photos and drawings',
            icon: 'share',
            onPress: exportPage,
          },
          { label: 'Delete', icon: 'trash-2', isDestructive: true, onPress: deletePage },
        ]}
        onClose={closeSheet}
      />
      <ExportSheet exporter={exporter} />
    </>
  );
}
