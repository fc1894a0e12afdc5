import type { CalendarDate } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { openQuickCapture } from '@/features/capture/quickCaptureStore';
import { ItemList } from '@/features/items/components/ItemList';
import { loadAgenda } from '@/repositories/calendar';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { ItemType } from '@/shared/api/generated';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { SectionHeader } from '@/shared/components/SectionedScreen';
import { ITEM_TYPE_APPEARANCE, ITEM_TYPES } from '@/shared/constants/itemAppearance';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { AgendaHeader } from '../components/AgendaHeader';
import { PlanMonth } from '../components/PlanMonth';

const TYPE_OPTIONS: Option<ItemType | null>[] = [
  { value: null, label: 'Everything', icon: 'layers' },
  ...ITEM_TYPES.map((type) => ({
    ...ITEM_TYPE_APPEARANCE[type],
    value: type,
    label: ITEM_TYPE_APPEARANCE[type].pluralLabel,
  })),
];

export function CalendarSection(): ReactElement {
  const { today, timeZone } = useToday();
  // Null follows today over midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const [selectedType, setSelectedType] = useState<ItemType | null>(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const date = pickedDate ?? today;
  const visibleTypes = selectedType ? [selectedType] : ITEM_TYPES;
  const filterLabel = selectedType && ITEM_TYPE_APPEARANCE[selectedType].pluralLabel;

  const { data, isError, refetch } = useLocalQuery({
    queryKey: ['agenda', date, timeZone],
    topics: ['item', 'routineLog', 'boardElement', 'project'],
    keepsPreviousData: true,
    load: (database) => loadAgenda(database, date, timeZone),
  });
  const entries = data?.filter(({ item }) => visibleTypes.includes(item.type));
  const addItem = (): void => openQuickCapture({ dueDate: date, type: selectedType ?? undefined });

  return (
    <>
      <SectionHeader
        label={filterLabel ? `${filterLabel} only` : `Today · ${formatDate(today, 'monthDay')}`}
        actions={
          <>
            <IconButton icon="calendar" label="Go to today" onPress={() => setPickedDate(null)} />
            <IconButton
              icon="sliders"
              label="Filter by type"
              variant={selectedType ? 'tinted' : 'outlined'}
              onPress={() => setIsFilterOpen(true)}
            />
          </>
        }
      />
      <ItemList
        query={{ data: entries, isError, refetch }}
        listDate={date}
        header={
          <>
            <PlanMonth
              selectedDate={date}
              visibleTypes={visibleTypes}
              onSelectDate={setPickedDate}
            />
            <AgendaHeader date={date} itemCount={entries?.length ?? 0} onAdd={addItem} />
          </>
        }
        emptyState={
          <ListRow
            icon="sun"
            title={filterLabel ? `No ${filterLabel.toLowerCase()} on this day` : 'Nothing planned'}
            subtitle="Tap to add something"
            hasDivider={false}
            onPress={addItem}
          />
        }
      />
      <OptionSheet
        title="Show on the calendar"
        isOpen={isFilterOpen}
        onClose={() => setIsFilterOpen(false)}
        options={TYPE_OPTIONS}
        selectedValue={selectedType}
        onSelect={setSelectedType}
      />
    </>
  );
}
