import { useState, type ReactElement } from 'react';
import { CloseDayCard } from '@/features/dayClosing/components/CloseDayCard';
import { ItemList } from '@/features/items/components/ItemList';
import { UnsavedDraftBanner } from '@/features/items/components/UnsavedDraftBanner';
import { ProjectHeroCard } from '@/features/projects/components/ProjectHeroCard';
import { ITEM_LIST_TOPICS } from '@/repositories/items';
import { loadTodayItems } from '@/repositories/today';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemType } from '@/shared/api/generated';
import { useToday } from '@/shared/hooks/useToday';
import { HomeHeader } from '../components/HomeHeader';
import { SyncBanner } from '../components/SyncBanner';
import { TodayEmptyState } from '../components/TodayEmptyState';
import { TodayFilter } from '../components/TodayFilter';

export function HomeScreen(): ReactElement {
  const { today, timeZone } = useToday();
  const [selectedType, setSelectedType] = useState<ItemType | null>(null);
  const {
    data: entries,
    isError,
    refetch,
  } = useLocalQuery({
    queryKey: ['todayItems', today, timeZone],
    topics: [...ITEM_LIST_TOPICS, 'routineLog'],
    load: (database) => loadTodayItems(database, today, timeZone),
  });
  const visibleEntries = selectedType
    ? entries?.filter(({ item }) => item.type === selectedType)
    : entries;

  return (
    <ItemList
      query={{ data: visibleEntries, isError, refetch }}
      listDate={today}
      header={
        <>
          <HomeHeader />
          <ProjectHeroCard />
          <TodayFilter
            totalCount={entries?.length}
            selectedType={selectedType}
            onSelect={setSelectedType}
          />
          <SyncBanner />
          <UnsavedDraftBanner />
        </>
      }
      emptyState={<TodayEmptyState selectedType={selectedType} />}
      footer={<CloseDayCard />}
    />
  );
}
