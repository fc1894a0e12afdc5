import { isCompletableType } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { findItemBoard } from '@/repositories/itemBoards';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { STATUS_LABELS } from '@/shared/constants/itemAppearance';
import { useSheetState } from '../../hooks/useSheetState';
import { listStatusOptions } from '../../utils/statusOptions';
import { LetGoSheet } from '../LetGoSheet';
import { FieldRow, type FieldProps } from './FieldRow';

export function StatusField({ itemId, values, onChange }: FieldProps): ReactElement | null {
  const sheets = useSheetState<'status' | 'letGo'>();
  const { data: board = null } = useLocalQuery({
    queryKey: ['itemBoard', itemId],
    topics: ['boardElement', 'sheet', 'project', 'folder'],
    load: (database) => findItemBoard(database, itemId),
  });
  const options = listStatusOptions(values, board);
  if (isCompletableType(values.type))
    options.push({
      label: STATUS_LABELS.letGo,
      isSelected: values.status === 'letGo',
      changes: { status: 'letGo' },
    });
  if (options.length === 0) return null;
  const selectedIndex = options.findIndex((option) => option.isSelected);

  function selectOption(index: number): void {
    const changes = options[index]?.changes ?? {};
    if (changes.status === 'letGo') sheets.openSheet('letGo');
    else onChange(changes);
  }

  return (
    <>
      <FieldRow
        icon="columns"
        label="Status"
        value={options[selectedIndex]?.label ?? STATUS_LABELS[values.status]}
        note={values.letGoReason ?? board?.projectTitle}
        onPress={() => sheets.openSheet('status')}
      />
      <OptionSheet
        {...sheets.getVisibility('status')}
        title={board ? `Status in ${board.projectTitle}` : 'Status'}
        options={options.map(({ label }, index) => ({ value: index, label }))}
        selectedValue={selectedIndex}
        onSelect={selectOption}
      />
      <LetGoSheet
        {...sheets.getVisibility('letGo')}
        itemTitle={values.title}
        initialReason={values.letGoReason ?? ''}
        onConfirm={(reason) => onChange({ status: 'letGo', letGoReason: reason || null })}
      />
    </>
  );
}
