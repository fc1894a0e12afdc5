import { truncateText } from '@dayleaf/core';
import type { ReactElement } from 'react';
import type { RecordRow } from '@/repositories/records';
import type { RecordField } from '@/shared/api/generated';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListRow } from '@/shared/components/ListRow';
import type { TargetSheet } from '@/shared/hooks/useTargetSheet';
import { formatDate } from '@/shared/utils/formatDate';
import { formatRecordLines } from '../utils/formatRecords';
import type { RecordTarget } from '../utils/recordForm';
import type { TableCell } from './WeekBlock';

interface DayRecordsSheetProps {
  sheet: TargetSheet<TableCell>;
  fields: RecordField[];
  onOpenRecord(target: RecordTarget): void;
}

/** Lists the records that one cell adds up, to choose which to edit. */
export function DayRecordsSheet({
  sheet,
  fields,
  onOpenRecord,
}: DayRecordsSheetProps): ReactElement | null {
  if (!sheet.target) return null;
  const { date, records, field } = sheet.target;
  const orderedFields = field ? [field, ...fields.filter(({ id }) => id !== field.id)] : fields;

  function openRecord(record?: RecordRow): void {
    sheet.close();
    onOpenRecord({ date, record, focusedFieldId: field?.id });
  }

  return (
    <BottomSheet isOpen={sheet.isOpen} onClose={sheet.close} title={formatDate(date, 'long')}>
      {records.map((record) => {
        const [title = '', ...otherLines] = formatRecordLines(record, orderedFields);
        return (
          <ListRow
            key={record.id}
            title={title}
            subtitle={truncateText(otherLines.join(' · '))}
            icon="edit-2"
            hasChevron
            onPress={() => openRecord(record)}
          />
        );
      })}
      <ListRow
        title="Add another"
        icon="plus"
        color="accent"
        hasDivider={false}
        onPress={() => openRecord()}
      />
    </BottomSheet>
  );
}
