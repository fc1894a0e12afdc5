import { MAX_LET_GO_REASON_LENGTH } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { DuePickerSheet } from '@/features/items/components/DuePickerSheet';
import { PrioritySheet } from '@/features/items/components/PrioritySheet';
import { useWeekStart } from '@/services/hooks/useWeekStart';
import type { ItemChange, ProposedChange } from '@/shared/api/generated';
import type { SheetVisibility } from '@/shared/components/BottomSheet';
import { DatePickerSheet } from '@/shared/components/DatePicker';
import { TextPromptSheet } from '@/shared/components/TextPromptSheet';

interface ChangeSheetProps extends ProposedChange, SheetVisibility {
  onChange(change: ItemChange): Promise<boolean>;
}

/** The sheet that edits the value of `change`, for an action that has one. */
export function ChangeSheet({
  item,
  change,
  onChange,
  ...visibility
}: ChangeSheetProps): ReactElement | null {
  const weekStartsOn = useWeekStart();

  switch (change.action) {
    case 'reschedule':
      return (
        <DuePickerSheet
          {...visibility}
          date={change.dueDate}
          time={change.dueTime}
          isDateRequired={item.type === 'event'}
          onChange={({ date, time }) =>
            onChange({ ...change, dueDate: date, dueTime: time, hasUnresolvedDate: false })
          }
        />
      );
    case 'rename':
      return (
        <TextPromptSheet
          {...visibility}
          title="New title"
          label="Title"
          initialValue={change.title}
          onSubmit={(title) => onChange({ ...change, title })}
        />
      );
    case 'reprioritize':
      return (
        <PrioritySheet
          {...visibility}
          priority={change.priority}
          onChange={(priority) => onChange({ ...change, priority })}
        />
      );
    case 'letGo':
      return (
        <TextPromptSheet
          {...visibility}
          title="Why let it go?"
          label="Reason"
          placeholder="A note for when you look back"
          initialValue={change.reason}
          maxLength={MAX_LET_GO_REASON_LENGTH}
          onSubmit={(reason) => onChange({ ...change, reason })}
        />
      );
    case 'completeRoutineDay':
    case 'skipRoutineDay':
      return (
        <DatePickerSheet
          {...visibility}
          title="Which day?"
          selectedDate={change.date}
          weekStartsOn={weekStartsOn}
          onSelect={(date) => onChange({ ...change, date })}
        />
      );
    default:
      return null;
  }
}
