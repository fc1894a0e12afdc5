import { getWeekStart, type CalendarDate } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import type { RecordField } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import type { Option } from '@/shared/components/OptionSheet';
import { QueryView } from '@/shared/components/QueryView';
import { SectionHeader } from '@/shared/components/SectionedScreen';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useTargetSheet } from '@/shared/hooks/useTargetSheet';
import { useToday } from '@/shared/hooks/useToday';
import { DayRecordsSheet } from '../components/DayRecordsSheet';
import { FieldFormSheet } from '../components/FieldFormSheet';
import { FieldListSheet } from '../components/FieldListSheet';
import { FieldMenuSheet } from '../components/FieldMenuSheet';
import { RecordChart } from '../components/RecordChart';
import { RecordSheet } from '../components/RecordSheet';
import { StarterFields } from '../components/StarterFields';
import type { TableCell } from '../components/WeekBlock';
import { WeekTable } from '../components/WeekTable';
import { useRecordFields, useTableWeeks } from '../hooks/useRecordQueries';
import { formatWeek, selectRecordsWithValue } from '../utils/formatRecords';
import type { RecordTarget } from '../utils/recordForm';

type ViewName = 'weeks' | 'chart';

const VIEW_OPTIONS: Option<ViewName>[] = [
  { value: 'weeks', label: 'Weeks' },
  { value: 'chart', label: 'Chart' },
];

interface RecordBookProps {
  fields: RecordField[];
  onAddField(): void;
  onSelectField(field: RecordField): void;
}

function RecordBook({ fields, onAddField, onSelectField }: RecordBookProps): ReactElement {
  const { today } = useToday();
  const weekStartsOn = useWeekStart();
  const weeksQuery = useTableWeeks();
  const recordSheet = useTargetSheet<RecordTarget>();
  const daySheet = useTargetSheet<TableCell>();
  const [viewName, setViewName] = useState<ViewName>('weeks');
  const [focusedDate, setFocusedDate] = useState<CalendarDate | null>(null);
  const [isFieldListOpen, setIsFieldListOpen] = useState(false);
  const focusedWeekStart = getWeekStart(focusedDate ?? today, weekStartsOn);
  // These two are stable, so opening a sheet does not render the table's cells again.
  const openRecord = recordSheet.open;
  const openDay = daySheet.open;

  function openCell({ date, field, records: dayRecords }: TableCell): void {
    const records = selectRecordsWithValue(dayRecords, field ? [field] : fields);
    if (records.length > 1) openDay({ date, field, records });
    else openRecord({ date, record: records[0], focusedFieldId: field?.id });
  }

  function selectView(name: ViewName): void {
    if (name !== viewName) setFocusedDate(null);
    setViewName(name);
  }

  return (
    <>
      <SectionHeader
        label={formatWeek(focusedWeekStart, today)}
        actions={
          <>
            <IconButton icon="sliders" label="Fields" onPress={() => setIsFieldListOpen(true)} />
            <IconButton
              icon="plus"
              label="Add record"
              onPress={() => openRecord({ date: today, focusedFieldId: fields[0]?.id })}
            />
          </>
        }
      />
      <View style={styles.viewControl}>
        <SegmentedControl options={VIEW_OPTIONS} selectedValue={viewName} onSelect={selectView} />
      </View>
      {viewName === 'chart' ? (
        <RecordChart
          fields={fields}
          selectedWeekStart={focusedWeekStart}
          onSelectWeek={setFocusedDate}
          onAddField={onAddField}
        />
      ) : (
        <QueryView query={weeksQuery}>
          {(weekStarts) => (
            <WeekTable
              fields={fields}
              weekStarts={weekStarts}
              onChangeVisibleWeek={setFocusedDate}
              onSelectCell={openCell}
              onSelectField={onSelectField}
            />
          )}
        </QueryView>
      )}
      <RecordSheet sheet={recordSheet} />
      <DayRecordsSheet sheet={daySheet} fields={fields} onOpenRecord={openRecord} />
      <FieldListSheet
        isOpen={isFieldListOpen}
        fields={fields}
        onClose={() => setIsFieldListOpen(false)}
        onSelectField={onSelectField}
        onAddField={onAddField}
      />
    </>
  );
}

function EmptyRecordBook({ onAddField }: Pick<RecordBookProps, 'onAddField'>): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.emptyContent}>
      <EmptyState
        icon="bar-chart-2"
        title="What would you like to track?"
        message="Each field is a column in your record book, added up week by week."
        action={{ label: 'Add a field', onPress: onAddField }}
      />
      <StarterFields fields={[]} />
    </ScrollView>
  );
}

export function RecordsSection(): ReactElement {
  const fieldsQuery = useRecordFields();
  const formSheet = useTargetSheet<RecordField | null>();
  const menuSheet = useTargetSheet<RecordField>();
  const fields = fieldsQuery.data ?? [];
  const addField = (): void => formSheet.open(null);

  return (
    <>
      {fields.length > 0 ? (
        <RecordBook fields={fields} onAddField={addField} onSelectField={menuSheet.open} />
      ) : (
        <>
          <SectionHeader label="Record book" />
          <QueryView query={fieldsQuery}>
            {() => <EmptyRecordBook onAddField={addField} />}
          </QueryView>
        </>
      )}
      <FieldFormSheet key={formSheet.openCount} sheet={formSheet} fields={fields} />
      {menuSheet.target && (
        <FieldMenuSheet
          isOpen={menuSheet.isOpen}
          field={menuSheet.target}
          fields={fields}
          onClose={menuSheet.close}
          onEdit={formSheet.open}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: GUTTER, paddingTop: Spacing.md, paddingBottom: Spacing.xs },
  emptyContent: { flexGrow: 1 },
});
