import { TRASH_RETENTION_DAYS } from '@dayleaf/core';
import type { ReactElement } from 'react';
import type { ProposedChange } from '@/shared/api/generated';
import { PRIORITY_APPEARANCE, STATUS_LABELS } from '@/shared/constants/itemAppearance';
import { useToday } from '@/shared/hooks/useToday';
import { formatDateAndTime } from '@/shared/utils/formatDate';
import {
  CardNote,
  DueChips,
  PreviousValue,
  PriorityChip,
  ValueChip,
  ValueRow,
} from './CardDetails';

interface ChangeDetailsProps extends ProposedChange {
  onEdit: (() => void) | undefined;
}

/** Shows the value that `change` replaces, and the new one. */
export function ChangeDetails({ item, change, onEdit }: ChangeDetailsProps): ReactElement {
  const { today } = useToday();

  switch (change.action) {
    case 'reschedule': {
      const previousTime = item.dueTime === change.dueTime ? null : item.dueTime;
      return (
        <ValueRow>
          <PreviousValue
            label={item.dueDate ? formatDateAndTime(item.dueDate, previousTime, today) : 'No date'}
          />
          <DueChips
            date={change.dueDate}
            time={change.dueTime}
            isUnresolved={change.hasUnresolvedDate}
            onPress={onEdit}
          />
        </ValueRow>
      );
    }
    case 'rename':
      return (
        <ValueRow>
          <PreviousValue label={item.title} />
          <ValueChip label={change.title} color="textPrimary" onPress={onEdit} />
        </ValueRow>
      );
    case 'reprioritize':
      return (
        <ValueRow>
          <PreviousValue label={PRIORITY_APPEARANCE[item.priority].label} />
          <PriorityChip priority={change.priority} onPress={onEdit} />
        </ValueRow>
      );
    case 'complete':
    case 'reopen':
      return (
        <ValueRow>
          <PreviousValue label={STATUS_LABELS[item.status]} />
          <ValueChip label={STATUS_LABELS[change.action === 'complete' ? 'done' : 'open']} />
        </ValueRow>
      );
    case 'letGo':
      return (
        <ValueRow>
          <PreviousValue label={STATUS_LABELS[item.status]} />
          <ValueChip label={STATUS_LABELS.letGo} />
          <ValueChip icon="message-square" label={change.reason || 'No reason'} onPress={onEdit} />
        </ValueRow>
      );
    case 'completeRoutineDay':
    case 'skipRoutineDay':
      return (
        <ValueRow>
          <DueChips date={change.date} time={null} onPress={onEdit} />
        </ValueRow>
      );
    case 'delete':
      return <CardNote text={`Moves to Trash, where it stays for ${TRASH_RETENTION_DAYS} days.`} />;
  }
}
