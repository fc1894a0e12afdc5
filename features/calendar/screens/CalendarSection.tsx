import type { CalendarDate } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { openQuickCapture } from '@/features/capture/quickCaptureStore';
import { ItemList } from '@/features/items/components/ItemList';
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
import { useCalendar } from '../hooks/useCalendar';

type CalendarFilter = 'all' | 'moods' | ItemType;

const FILTER_OPTIONS: Option<CalendarFilter>[] = [
  { value: 'all', label: 'Everything', icon: 'layers' },
  { value: 'moods', label: 'Moods', description: 'How each closed day felt', icon: 'smile' },
  ...ITEM_TYPES.map((type) => ({
    ...ITEM_TYPE_APPEARANCE[type],
    value: type,
    label: ITEM_TYPE_APPEARANCE[type].pluralLabel,
  })),
];

export function CalendarSection(): ReactElement {
  const { today } = useToday();
  // Null follows today over midnight.
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const [filter, setFilter] = useState<CalendarFilter>('all');
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const date = pickedDate ?? today;
  const showsMoods = filter === 'moods';
  const selectedType = filter === 'all' || showsMoods ? undefined : filter;
  const visibleTypes = selectedType ? [selectedType] : ITEM_TYPES;
  const filterLabel = selectedType && ITEM_TYPE_APPEARANCE[selectedType].pluralLabel;

  const { daysByDate, agendaQuery } = useCalendar(date);
  const entries = agendaQuery.data?.filter(({ item }) => visibleTypes.includes(item.type));
  const addItem = (): void => openQuickCapture({ dueDate: date, type: selectedType });

  return (
    <>
      <SectionHeader
        label={filterLabel ? `${filterLabel} only` : `Today · ${formatDate(today, 'monthDay')}`}
        actions={
          <>
            <IconButton icon="calendar" label="Go to today" onPress={() => setPickedDate(null)} />
            <IconButton
              icon="sliders"
              label="Filter the calendar"
              variant={filter === 'all' ? 'outlined' : 'tinted'}
              onPress={() => setIsFilterOpen(true)}
            />
          </>
        }
      />
      <ItemList
        query={{ ...agendaQuery, data: entries }}
        listDate={date}
        header={
          <>
            <PlanMonth
              selectedDate={date}
              daysByDate={daysByDate}
              visibleTypes={visibleTypes}
              showsMoods={showsMoods}
              onSelectDate={(newDate) => setPickedDate(newDate === today ? null : newDate)}
            />
            <AgendaHeader
              date={date}
              offersClosing={showsMoods && date <= today}
              itemCount={entries?.length ?? 0}
              onAdd={addItem}
            />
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
        options={FILTER_OPTIONS}
        selectedValue={filter}
        onSelect={setFilter}
      />
    </>
  );
}
