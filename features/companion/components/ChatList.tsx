import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import type { ChatRequest } from '@/repositories/companion';
import { useToday } from '@/shared/hooks/useToday';
import { listChatRows, type ChatRow } from '../utils/chatRows';
import { ChatRowView } from './ChatRowView';

const END_TOLERANCE = 24;

interface ChatListProps {
  /** Newest first. */
  requests: ChatRequest[];
  onStartReached(): void;
}

export function ChatList({ requests, onStartReached }: ChatListProps): ReactElement {
  const { timeZone } = useToday();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const scrollStateRef = useRef({ offset: 0, followsEnd: true });
  const isTouchedRef = useRef(false);
  const { id: latestId, state: latestState } = requests[0] ?? {};

  /** Keeps the latest reply in view as it grows or the keyboard opens, until the user scrolls up. */
  function followEnd(): void {
    if (scrollStateRef.current.followsEnd)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  /** A card that the user expands stays where it is. */
  function handleContentSizeChange(): void {
    if (!isTouchedRef.current) followEnd();
  }

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { offset, followsEnd } = scrollStateRef.current;
    const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < END_TOLERANCE;
    scrollStateRef.current = {
      offset: contentOffset.y,
      followsEnd: isAtEnd || (followsEnd && contentOffset.y >= offset),
    };
  }

  useEffect(() => {
    scrollStateRef.current.followsEnd = true;
    isTouchedRef.current = false;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [latestId, latestState]);

  return (
    <View
      onLayout={followEnd}
      onTouchStart={() => {
        isTouchedRef.current = true;
      }}
      style={styles.list}
    >
      <FlashList
        ref={listRef}
        data={listChatRows(requests, timeZone)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.kind === 'card' ? row.card.kind : row.kind)}
        renderItem={({ item }) => <ChatRowView row={item} />}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        onContentSizeChange={handleContentSizeChange}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
