import type { CalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CompanionRequest } from '@/shared/api/generated';
import { Text } from '@/shared/components/Text';
import { Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { AttachmentTile } from './AttachmentTile';

interface MessageBubbleProps {
  request: CompanionRequest;
  /** Set on the first message of a day. */
  headingDate: CalendarDate | null;
}

export function MessageBubble({ request, headingDate }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const { today } = useToday();
  return (
    <View style={styles.message}>
      {headingDate !== null && (
        <Text role="heading" variant="footnote" color="textSecondary" style={styles.heading}>
          {formatRelativeDate(headingDate, today)}
        </Text>
      )}
      {request.attachments.map((attachmentId) => (
        <AttachmentTile key={attachmentId} attachmentId={attachmentId} />
      ))}
      {request.input !== '' && (
        <View style={styles.bubble}>
          <Text selectable color="onPrimary">
            {request.input}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { alignItems: 'flex-end', gap: 6, paddingTop: Spacing.md, paddingBottom: Spacing.xs },
  heading: { alignSelf: 'center', paddingBottom: 6 },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: Radius.xl,
    borderBottomRightRadius: Spacing.xs,
    backgroundColor: colors.primary,
  },
}));
