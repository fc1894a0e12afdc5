import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { listRetrospectives } from '@/repositories/retrospectives';
import { usePagedLocalQuery } from '@/services/hooks/useLocalQuery';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { IconButton } from '@/shared/components/IconButton';
import { QueryView } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { PeriodSheet } from '../components/PeriodSheet';
import { RetrospectiveRow } from '../components/RetrospectiveRow';
import { useOpenRetrospective } from '../hooks/useOpenRetrospective';

export function RetrospectivesScreen(): ReactElement {
  const openRetrospective = useOpenRetrospective();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const query = usePagedLocalQuery({
    queryKey: ['retrospectives'],
    topics: ['retrospective'],
    load: listRetrospectives,
  });

  return (
    <Screen>
      <StackHeader
        title="Retrospectives"
        subtitle="Written from your own days"
        actions={
          <IconButton icon="plus" label="New retrospective" variant="primary" onPress={openSheet} />
        }
      />
      <FlashList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RetrospectiveRow retrospective={item} />}
        onEndReached={query.loadNextPage}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="clock"
                title="No retrospectives yet"
                message="Pick a week, a month or any stretch of days, and see what you finished, let go and felt."
                action={{ label: 'Look back', onPress: openSheet }}
              />
            )}
          </QueryView>
        }
      />
      <PeriodSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={openRetrospective}
      />
    </Screen>
  );
}
