import { formatCount, getDueDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AttachmentImage } from '@/features/photos/components/AttachmentImage';
import { listAnniversaryEvents } from '@/repositories/events';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { Item } from '@/shared/api/generated';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';

interface OnThisDayProps {
  onOpenEvent(eventId: string): void;
}

function AnniversaryCard({ event, onOpenEvent }: OnThisDayProps & { event: Item }): ReactElement {
  const styles = useStyles();
  const { today, timeZone } = useToday();
  const date = getDueDate(event, timeZone) ?? today;
  const age = `${formatCount(Number(today.slice(0, 4)) - Number(date.slice(0, 4)), 'year')} ago`;
  const [photoId] = event.photos;
  return (
    <Touchable
      aria-label={`On this day, ${age}: ${event.title}`}
      onPress={() => onOpenEvent(event.id)}
      style={styles.card}
    >
      {photoId ? (
        <AttachmentImage attachmentId={photoId} label={event.title} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, styles.iconTile]}>
          <Icon name="sun" size={22} color="accent" />
        </View>
      )}
      <View style={styles.labels}>
        <Text variant="overline" color="accent">
          On this day
        </Text>
        <Text variant="bodyStrong" numberOfLines={1}>
          {event.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {event.place?.label ? `${age} · ${event.place.label}` : age}
        </Text>
      </View>
    </Touchable>
  );
}

/** The events of today's date in earlier years. It renders nothing when there are none. */
export function OnThisDay({ onOpenEvent }: OnThisDayProps): ReactElement | null {
  const styles = useStyles();
  const { today, timeZone } = useToday();
  const { data: events = [] } = useLocalQuery({
    queryKey: ['anniversaryEvents', today, timeZone],
    topics: ['item'],
    load: (database) => listAnniversaryEvents(database, today, timeZone),
  });
  if (events.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.cards}
    >
      {events.map((event) => (
        <AnniversaryCard key={event.id} event={event} onOpenEvent={onOpenEvent} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cards: { flexGrow: 1, gap: Spacing.sm, paddingHorizontal: GUTTER, paddingBottom: Spacing.md },
  card: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: Spacing.md,
    width: 290,
    padding: 10,
    borderRadius: Radius.xl,
    backgroundColor: colors.accentBackground,
  },
  thumbnail: { width: 60, height: 60, borderRadius: Radius.md },
  iconTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  labels: { flex: 1 },
}));
