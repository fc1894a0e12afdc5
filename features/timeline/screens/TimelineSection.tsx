import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { usePreference } from '@/services/hooks/usePreference';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { SectionHeader } from '@/shared/components/SectionedScreen';
import { useToday } from '@/shared/hooks/useToday';
import { EventList, formatEntryMonth } from '../components/EventList';
import { OnThisDay } from '../components/OnThisDay';
import { TimelineFilters } from '../components/TimelineFilters';
import { TimelineMap } from '../components/TimelineMap';
import { useEventFilter, useTimelineEntries } from '../hooks/useEventQueries';

export function TimelineSection(): ReactElement {
  const navigation = useNavigation();
  const { today } = useToday();
  const { facets, filter, isFiltered, setFilter, clearFilter, refetchFacets } = useEventFilter();
  const query = useTimelineEntries(filter);
  const { value: isMapShown, setValue: setIsMapShown } = usePreference('isTimelineMapShown', false);
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [topIndex, setTopIndex] = useState(0);
  const topEntry = query.data?.[topIndex] ?? query.data?.[0];

  const addEvent = (): void => navigation.navigate('ItemEditor', { type: 'event', dueDate: today });
  const openEvent = (itemId: string): void => navigation.navigate('ItemEditor', { itemId });

  function toggleMap(): void {
    setIsMapShown(!isMapShown);
    setIsMapExpanded(false);
  }

  function refetchTimeline(): void {
    query.refetch();
    refetchFacets();
  }

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      title="No events match"
      message="Try other words or another tag."
      action={{ label: 'Show all events', onPress: clearFilter }}
    />
  ) : (
    <EmptyState
      icon="map-pin"
      title="Your timeline starts here"
      message="Keep the days worth remembering, with their photos and places."
      action={{ label: 'Add an event', onPress: addEvent }}
    />
  );

  return (
    <>
      <SectionHeader
        label={topEntry && !isMapExpanded ? formatEntryMonth(topEntry) : 'Days and places'}
        actions={
          <>
            <IconButton
              icon="map"
              label={isMapShown ? 'Hide map' : 'Show map'}
              variant={isMapShown ? 'tinted' : 'outlined'}
              onPress={toggleMap}
            />
            <IconButton icon="plus" label="Add event" onPress={addEvent} />
          </>
        }
      />
      {facets && (facets.scopes.length > 0 || isMapShown) && (
        <TimelineFilters facets={facets} filter={filter} onChange={setFilter} />
      )}
      {isMapShown && (
        <TimelineMap
          filter={filter}
          isExpanded={isMapExpanded}
          onToggleExpanded={() => setIsMapExpanded(!isMapExpanded)}
          onOpenEvent={openEvent}
        />
      )}
      {!isMapExpanded && (
        <EventList
          // Another chip starts from the top of its list.
          key={`${filter.scope} ${filter.tag?.name}`}
          query={{ ...query, refetch: refetchTimeline }}
          header={isFiltered ? null : <OnThisDay onOpenEvent={openEvent} />}
          emptyState={emptyState}
          onChangeTopIndex={setTopIndex}
          onOpenEvent={openEvent}
        />
      )}
    </>
  );
}
