import { getDayOfMonth, getPlainText, truncateText } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ItemActionSheets } from '@/features/items/components/ItemActionSheets';
import { MetadataLine } from '@/features/items/components/MetadataLine';
import { useItemActions, type ItemSheetName } from '@/features/items/hooks/useItemActions';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { getAccessibilityActionProps } from '@/features/items/utils/accessibilityActions';
import type { MetadataSegment } from '@/features/items/utils/itemMetadata';
import type { MenuAction } from '@/shared/components/MenuSheet';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { GUTTER, Radius, Spacing } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate, formatShortDate, formatTime } from '@/shared/utils/formatDate';
import { formatPlace } from '../utils/formatPlace';
import { openInMaps } from '../utils/openInMaps';
import type { TimelineEntry } from '../utils/timelineEntries';
import { EventPhotos, type EventPhotosProps } from './EventPhotos';

const DATE_WIDTH = 36;
const DOT_SIZE = 10;

interface EventRowProps extends Pick<EventPhotosProps, 'onOpenPhoto'> {
  entry: TimelineEntry;
  /** Only the first event of a day shows the date. */
  startsDay: boolean;
  onOpenEvent(eventId: string): void;
}

function listMetadata({ event, date, time }: TimelineEntry): MetadataSegment[] {
  const untimedText = date === null ? 'No date' : 'All day';
  const segments: MetadataSegment[] = [{ text: time === null ? untimedText : formatTime(time) }];
  if (event.place) segments.push({ text: formatPlace(event.place), icon: 'map-pin' });
  if (event.tags.length > 0) segments.push({ text: event.tags.map((tag) => `#${tag}`).join(' ') });
  return segments;
}

export function EventRow({
  entry,
  startsDay,
  onOpenEvent,
  onOpenPhoto,
}: EventRowProps): ReactElement {
  const { event, date } = entry;
  const { place } = event;
  const styles = useStyles();
  const { today } = useToday();
  const { fontScale } = useWindowDimensions();
  const sheets = useSheetState<ItemSheetName>(event.id);
  const itemActions = useItemActions({ item: event, projectTitle: null }, sheets.openSheet);
  const placeActions: MenuAction[] = place
    ? [{ label: 'Open in Maps', icon: 'navigation', onPress: () => openInMaps(place) }]
    : [];
  const actions: MenuAction[] = [
    ...placeActions,
    { label: 'Pick a date', icon: 'calendar', onPress: () => sheets.openSheet('due') },
    ...itemActions,
  ];
  const metadata = listMetadata(entry);
  const excerpt = truncateText(getPlainText(event.body).trim()).replace(/\s+/g, ' ');
  const spokenParts = [
    event.title,
    date && formatShortDate(date, today),
    ...metadata.map(({ text }) => text),
  ];

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.date, { width: DATE_WIDTH * Math.min(fontScale, 2) }]}>
        {startsDay && date !== null && (
          <>
            <Text variant="heading" color={date === today ? 'accent' : 'textPrimary'}>
              {getDayOfMonth(date)}
            </Text>
            <Text
              variant="footnote"
              color={date === today ? 'accent' : 'textSecondary'}
              numberOfLines={1}
            >
              {formatDate(date, 'weekdayShort')}
            </Text>
          </>
        )}
      </View>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={[styles.dot, (date === null || date > today) && styles.hollowDot]} />
      </View>
      <View style={styles.content}>
        <Touchable
          aria-label={spokenParts.filter(Boolean).join(', ')}
          {...getAccessibilityActionProps(actions)}
          onPress={() => onOpenEvent(event.id)}
          onLongPress={() => sheets.openSheet('menu')}
          style={styles.summary}
        >
          <Text variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </Text>
          <MetadataLine segments={metadata} />
          {excerpt !== '' && (
            <Text variant="detail" numberOfLines={2}>
              {excerpt}
            </Text>
          )}
        </Touchable>
        {event.photos.length > 0 && <EventPhotos event={event} onOpenPhoto={onOpenPhoto} />}
      </View>
      <ItemActionSheets item={event} actions={actions} sheets={sheets} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: Spacing.sm, paddingHorizontal: GUTTER },
  date: { alignItems: 'center', paddingTop: 6 },
  rail: { width: DOT_SIZE, alignItems: 'center' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.accentBackground,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: 14,
    borderRadius: Radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  hollowDot: { backgroundColor: colors.background },
  content: { flex: 1, paddingLeft: Spacing.xs },
  summary: { gap: Spacing.xxs, paddingVertical: Spacing.sm },
}));
