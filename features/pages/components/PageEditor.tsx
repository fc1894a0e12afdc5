import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RichBody } from '@/features/editor/components/RichBody';
import { RichBodyScrollView } from '@/features/editor/components/RichBodyScrollView';
import type { Page } from '@/shared/api/generated';
import { Screen } from '@/shared/components/Screen';
import { getPaperTheme } from '@/shared/constants/paperThemes';
import { ColorSchemeContext } from '@/shared/hooks/useTheme';
import { usePageEditor } from '../hooks/usePageEditor';
import { PageEditorHeader } from './PageEditorHeader';
import { PageHeading } from './PageHeading';
import { PageNotices } from './PageNotices';
import { Paper } from './Paper';

/** What the header, heading and toolbar take. An empty body's ruling fills the rest of the screen. */
const RESERVED_HEIGHT = 202;

/** The paper fills the screen, and the controls on it follow the paper's tone, not the app's. */
export function PageEditor({
  pageId,
  storedPage,
}: {
  pageId: string;
  storedPage: Page | null;
}): ReactElement {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const pageEditor = usePageEditor(pageId, storedPage);
  const theme = getPaperTheme(pageEditor.draft.themeId);

  return (
    <ColorSchemeContext value={theme.tone}>
      {isScreenFocused && <StatusBar style={theme.tone === 'dark' ? 'light' : 'dark'} />}
      <Screen background={<Paper theme={theme} />}>
        <PageEditorHeader pageEditor={pageEditor} />
        <PageNotices pageEditor={pageEditor} isInTrash={Boolean(storedPage?.deletedAt)} />
        <RichBodyScrollView editor={pageEditor.bodyEditor} isToolbarPinned>
          <PageHeading pageEditor={pageEditor} theme={theme} createdAt={storedPage?.createdAt} />
          <RichBody
            editor={pageEditor.bodyEditor}
            label="Page text"
            placeholder="Start writing…"
            minHeight={height - insets.top - insets.bottom - RESERVED_HEIGHT}
            textStyle={theme}
          />
        </RichBodyScrollView>
      </Screen>
    </ColorSchemeContext>
  );
}
