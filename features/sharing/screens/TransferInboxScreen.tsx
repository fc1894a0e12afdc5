import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/shared/components/EmptyState';
import { StackHeader } from '@/shared/components/Header';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { RequestErrorBanner } from '../components/RequestErrorBanner';
import { RequestErrorState } from '../components/RequestErrorState';
import { TransferCard } from '../components/TransferCard';
import { useIncomingTransfers } from '../hooks/useIncomingTransfers';

export function TransferInboxScreen(): ReactElement {
  const { data: transfers = [], error, isPending, refetch } = useIncomingTransfers();

  function renderEmptyList(): ReactElement {
    if (error) return <RequestErrorState subject="your offers" error={error} onRetry={refetch} />;
    if (isPending) return <Skeleton />;
    return (
      <EmptyState
        icon="inbox"
        title="No offers waiting"
        message="When someone hands you a project, it waits here for you to accept or decline."
      />
    );
  }

  return (
    <Screen>
      <StackHeader title="Transfer Inbox" subtitle="Projects offered to you" />
      {error && transfers.length > 0 && (
        <RequestErrorBanner error={error} onRetry={refetch} style={styles.banner} />
      )}
      <FlashList
        data={transfers}
        keyExtractor={(transfer) => transfer.id}
        renderItem={({ item }) => <TransferCard key={item.id} transfer={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginTop: Spacing.sm },
  list: { paddingBottom: Spacing.lg },
});
