import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { ChatRequest } from '@/repositories/companion';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { GUTTER, Radius, Shadow, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useReplyAnnouncement } from '../hooks/useReplyAnnouncement';
import { listReplyRows } from '../utils/chatRows';
import { ChatRowView } from './ChatRowView';

const MAX_ROW_COUNT = 10;

interface ReplyPanelProps {
  request: ChatRequest;
  onClose(): void;
}

/** The reply to a request that was sent from Home. */
export function ReplyPanel({ request, onClose }: ReplyPanelProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const rows = listReplyRows(request);
  useReplyAnnouncement(request);

  return (
    <View role="region" aria-label="Companion reply" style={styles.panel}>
      <View style={styles.header}>
        <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.input}>
          {request.input === '' ? 'What you attached' : `“${request.input}”`}
        </Text>
        <IconButton icon="x" label="Close reply" variant="plain" onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.rows}>
        {rows.slice(0, MAX_ROW_COUNT).map((row) => (
          <ChatRowView key={row.key} row={row} />
        ))}
        {rows.length > MAX_ROW_COUNT && (
          <Button
            label="See the whole reply"
            variant="plain"
            onPress={() => navigation.navigate('Companion')}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    maxHeight: 480,
    marginHorizontal: Spacing.md,
    marginBottom: Spacing.sm,
    paddingBottom: 6,
    borderRadius: Radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: Shadow.floating,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: Spacing.xs,
    paddingLeft: GUTTER,
    paddingRight: Spacing.xs,
  },
  input: { flex: 1 },
  rows: { flexGrow: 0 },
}));
