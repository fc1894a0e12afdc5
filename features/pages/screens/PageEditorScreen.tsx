import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { useState, type ReactElement } from 'react';
import { findEntity } from '@/repositories/entities';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { RICH_TEXT_FONTS } from '@/shared/constants/richTextFonts';
import { PageEditor } from '../components/PageEditor';

type PageEditorParams = {
  pageId: string;
  /** The page is stored under `pageId` once something is written on it. */
  isNew?: boolean;
};

function PageLoader({ pageId, isNew }: PageEditorParams): ReactElement {
  const navigation = useNavigation();
  const [areFontsLoaded, fontError] = useFonts(RICH_TEXT_FONTS);
  const {
    data: page,
    isFetching,
    isError,
    refetch,
  } = useLocalQuery({
    queryKey: ['page', pageId],
    topics: ['page'],
    load: (database) => findEntity(database, 'page', pageId),
  });
  // A cached row may predate the last save, so the editor waits for the query to settle.
  const isLoaded = !isFetching && !isError && (areFontsLoaded || fontError !== null);

  // Once open, the editor stays open even if its row goes, so that the text on screen is not lost.
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  if (!isEditorOpen && isLoaded && (page || isNew)) setIsEditorOpen(true);
  if (isEditorOpen) return <PageEditor pageId={pageId} storedPage={page ?? null} />;

  return (
    <Screen>
      <StackHeader />
      <QueryView query={{ data: isLoaded ? page : undefined, isError, refetch }}>
        {() => (
          <EmptyState
            icon="file-text"
            title="This page isn't in your notebook"
            message="It was deleted forever, or it hasn't reached this phone yet."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function PageEditorScreen({ route }: StaticScreenProps<PageEditorParams>): ReactElement {
  return <PageLoader key={route.params.pageId} {...route.params} />;
}
