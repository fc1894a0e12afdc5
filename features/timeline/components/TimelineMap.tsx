import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { EventFilter } from '@/repositories/events';
import { Banner } from '@/shared/components/Banner';
import { GUTTER } from '@/shared/constants/layout';
import { useBackButton } from '@/shared/hooks/useBackButton';
import { usePlacedEvents } from '../hooks/useEventQueries';
import { createPinIndex } from '../utils/clusterPins';
import { EventMap } from './EventMap';

interface TimelineMapProps {
  filter: EventFilter;
  isExpanded: boolean;
  onToggleExpanded(): void;
  onOpenEvent(eventId: string): void;
}

/** Loads and clusters the places that match `filter`. */
export function TimelineMap({ filter, ...mapProps }: TimelineMapProps): ReactElement | null {
  const { data: events, isError, refetch } = usePlacedEvents(filter);
  useBackButton(useIsFocused() && mapProps.isExpanded, mapProps.onToggleExpanded);

  if (events) return <EventMap {...mapProps} events={events} pinIndex={createPinIndex(events)} />;
  if (!isError) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message="Couldn't load the places for the map."
      action={{ label: 'Retry', onPress: refetch }}
      style={{ marginHorizontal: GUTTER }}
    />
  );
}
