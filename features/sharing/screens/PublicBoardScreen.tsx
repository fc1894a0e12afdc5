import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { loadPublicBoard } from '@/services/sharing/publicBoard';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { GUTTER } from '@/shared/constants/layout';
import { PublicSheets } from '../components/PublicSheets';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
import { RequestErrorState } from '../components/RequestErrorState';

/** A viewer has no socket to the owner's account, so edits and the end of the link are polled for. */
const REFRESH_INTERVAL_MS = 30_000;

export function PublicBoardScreen({ route }: StaticScreenProps<{ slug: string }>): ReactElement {
  const { slug } = route.params;
  const navigation = useNavigation();
  const { apiUrl } = usePlatform();
  const {
    data: board,
    error,
    isPending,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['publicBoard', slug],
    queryFn: () => loadPublicBoard(apiUrl, slug),
    refetchInterval: REFRESH_INTERVAL_MS,
    staleTime: 0,
    // A board that has become private must not reappear from the cache.
    gcTime: 0,
  });

  function leaveScreen(): void {
    // A link opened while signed out has no screen below it. The first route is the app's start.
    const [startRouteName] = navigation.getState()?.routeNames ?? [];
    if (navigation.canGoBack()) navigation.goBack();
    else if (startRouteName) navigation.dispatch(StackActions.replace(startRouteName));
  }

  function renderMissingBoard(): ReactElement {
    if (error) return <RequestErrorState subject="this board" error={error} onRetry={refetch} />;
    if (isPending) return <Skeleton />;
    return (
      <EmptyState
        icon="lock"
        title="This project is private"
        message="Its owner has stopped sharing it, or the link isn't complete. Ask them for a new one."
        action={{ label: 'Go to Dayleaf', onPress: leaveScreen }}
      />
    );
  }

  if (!board) {
    return (
      <Screen>
        <StackHeader onBack={leaveScreen} />
        <ScrollView contentContainerStyle={styles.missingBoard}>{renderMissingBoard()}</ScrollView>
      </Screen>
    );
  }
  return (
    <Screen isFullWidth>
      <StackHeader
        title={board.title}
        subtitle="Public board · View only"
        onBack={leaveScreen}
        actions={
          <IconButton icon="refresh-cw" label="Refresh" isDisabled={isFetching} onPress={refetch} />
        }
      />
      {error && <RequestErrorBanner error={error} onRetry={refetch} style={styles.banner} />}
      <PublicSheets key={slug} slug={slug} sheets={board.sheets} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  missingBoard: { flexGrow: 1 },
  banner: { marginHorizontal: GUTTER },
});
