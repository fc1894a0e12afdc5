import { formatCount, getDueDate } from '@dayleaf/core';
import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlacedEvent } from '@/repositories/events';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListRow } from '@/shared/components/ListRow';
import type { TargetSheet } from '@/shared/hooks/useTargetSheet';
import { useToday } from '@/shared/hooks/useToday';
import { formatShortDate } from '@/shared/utils/formatDate';
import type { Pin } from '../utils/clusterPins';
import { formatPlace } from '../utils/formatPlace';
import { openInMaps } from '../utils/openInMaps';

interface PinEventListProps {
  pin: Pin;
  onOpenEvent(eventId: string): void;
}

function PinEventList({ pin, onOpenEvent }: PinEventListProps): ReactElement {
  const { today, timeZone } = useToday();
  const insets = useSafeAreaInsets();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const latestPlace = pin.events[0]?.place;

  function describeEvent(event: PlacedEvent): string {
    const date = getDueDate(event, timeZone);
    const dateText = date === null ? 'No date' : formatShortDate(date, today);
    return pin.placeLabel === '' ? `${dateText} · ${formatPlace(event.place)}` : dateText;
  }

  return (
    <FlashList
      data={pin.events}
      keyExtractor={(event) => event.id}
      renderScrollComponent={SheetScrollView}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        latestPlace && (
          <ListRow
            title="Open in Maps"
            icon="navigation"
            color="accent"
            onPress={() => openInMaps(latestPlace)}
          />
        )
      }
      renderItem={({ item: event }) => (
        <ListRow
          title={event.title}
          subtitle={describeEvent(event)}
          icon="map-pin"
          hasChevron
          onPress={() => onOpenEvent(event.id)}
        />
      )}
    />
  );
}

/** Lists the events of a pin that zooming in would not separate. */
export function PinEventsSheet({
  sheet,
  onOpenEvent,
}: Pick<PinEventListProps, 'onOpenEvent'> & { sheet: TargetSheet<Pin> }): ReactElement | null {
  if (!sheet.target) return null;
  const { events, placeLabel } = sheet.target;
  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={placeLabel || `${formatCount(events.length, 'event')} here`}
      height="50%"
    >
      <PinEventList
        pin={sheet.target}
        onOpenEvent={(eventId) => {
          sheet.close();
          onOpenEvent(eventId);
        }}
      />
    </BottomSheet>
  );
}
