import { useState } from 'react';
import {
  getEventFacets,
  listEvents,
  listPlacedEvents,
  type EventFacets,
  type EventFilter,
  type PlacedEvent,
} from '@/repositories/events';
import {
  useLocalQuery,
  usePagedLocalQuery,
  type PagedQueryState,
} from '@/services/hooks/useLocalQuery';
import type { QueryState } from '@/shared/components/QueryView';
import { useToday } from '@/shared/hooks/useToday';
import {
  createTimelineEntry,
  sortTimelineEntries,
  type TimelineEntry,
} from '../utils/timelineEntries';

const DEFAULT_FILTER: EventFilter = { scope: 'current', tag: null, searchText: '' };

interface EventFilterState {
  facets: EventFacets | undefined;
  filter: EventFilter;
  isFiltered: boolean;
  setFilter(filter: EventFilter): void;
  clearFilter(): void;
  refetchFacets(): void;
}

/** A chosen tag or scope that loses its last event, and so its chip, stops filtering. */
export function useEventFilter(): EventFilterState {
  const [chosenFilter, setFilter] = useState(DEFAULT_FILTER);
  const { data: facets, refetch: refetchFacets } = useLocalQuery({
    queryKey: ['eventFacets'],
    topics: ['item'],
    load: getEventFacets,
  });
  const scope = facets?.scopes.includes(chosenFilter.scope) ? chosenFilter.scope : 'current';
  const tag = facets?.tags.find(({ name }) => name === chosenFilter.tag?.name) ?? null;
  const { searchText } = chosenFilter;
  return {
    facets,
    filter: { scope, tag, searchText },
    isFiltered: scope !== 'current' || tag !== null || searchText.trim() !== '',
    setFilter,
    refetchFacets,
    clearFilter: () => setFilter(DEFAULT_FILTER),
  };
}

export function useTimelineEntries(filter: EventFilter): PagedQueryState<TimelineEntry> {
  const { timeZone } = useToday();
  const query = usePagedLocalQuery({
    queryKey: ['timelineEntries', filter, timeZone],
    topics: ['item'],
    keepsPreviousData: true,
    load: async (database, page) => {
      const events = await listEvents(database, filter, page);
      return events.map((event) => createTimelineEntry(event, timeZone));
    },
  });
  return { ...query, data: query.data && sortTimelineEntries(query.data) };
}

export function usePlacedEvents(filter: EventFilter): QueryState<PlacedEvent[]> {
  return useLocalQuery({
    queryKey: ['placedEvents', filter],
    topics: ['item'],
    keepsPreviousData: true,
    load: (database) => listPlacedEvents(database, filter),
  });
}
