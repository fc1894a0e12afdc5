import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/shared/constants/layout';
import type { ChatRow } from '../utils/chatRows';
import { AcceptAllButton } from './AcceptAllButton';
import { CardView } from './cards/CardView';
import { MessageBubble } from './MessageBubble';
import { Reply } from './Reply';

export function ChatRowView({ row }: { row: ChatRow }): ReactElement {
  const { request } = row;
  return (
    <View style={styles.row}>
      {row.kind === 'message' && <MessageBubble request={request} headingDate={row.headingDate} />}
      {row.kind === 'reply' && <Reply request={request} />}
      {/* The key keeps a recycled row from carrying a choice or an open sheet to another card. */}
      {row.kind === 'card' && <CardView key={row.key} request={request} card={row.card} />}
      {row.kind === 'acceptAll' && <AcceptAllButton request={request} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GUTTER, paddingBottom: 10 } });
