import { ENTITY_TYPES, formatCount, getCalendarDate } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { hasEveryPart, type InspectedPart } from '@/services/backup/inspectBackup';
import { useAccount } from '@/services/session/SessionContext';
import type { EntityType } from '@/shared/api/entities';
import { Button } from '@/shared/components/Button';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { CountRows, type CountRow } from './CountRows';
import { StepBanner, StepLayout } from './StepLayout';

const NAMED_TYPES = new Map<EntityType, Omit<CountRow, 'count'>>([
  ['item', { icon: 'check-circle', title: 'Items' }],
  ['project', { icon: 'briefcase', title: 'Projects' }],
  ['page', { icon: 'book-open', title: 'Pages' }],
  ['record', { icon: 'bar-chart-2', title: 'Records' }],
]);

interface RestorePreviewStepProps {
  parts: InspectedPart[];
  onRestore(): void;
  onChooseFiles(): void;
}

function sumParts(parts: InspectedPart[], getCount: (part: InspectedPart) => number): number {
  return parts.reduce((sum, part) => sum + getCount(part), 0);
}

function listCountRows(parts: InspectedPart[]): CountRow[] {
  const countRows = (entityType: EntityType): number =>
    sumParts(parts, (part) => part.rowCounts[entityType] ?? 0);
  const otherTypes = ENTITY_TYPES.filter((entityType) => !NAMED_TYPES.has(entityType));
  return [
    ...Array.from(NAMED_TYPES, ([entityType, row]) => ({ ...row, count: countRows(entityType) })),
    {
      icon: 'image',
      title: 'Photos and files',
      count: sumParts(parts, (part) => part.manifest.attachments.length),
    },
    {
      icon: 'layers',
      title: 'Cards, days and the rest',
      count: otherTypes.reduce((sum, entityType) => sum + countRows(entityType), 0),
    },
  ];
}

export function RestorePreviewStep({
  parts,
  onRestore,
  onChooseFiles,
}: RestorePreviewStepProps): ReactElement {
  const { email } = useAccount();
  const { today, timeZone } = useToday();
  const backupDate = parts[0] ? getCalendarDate(parts[0].manifest.createdAt, timeZone) : today;
  const missingCount = sumParts(parts, (part) => part.manifest.missingAttachmentCount);
  const invalidCount = sumParts(parts, (part) => part.invalidRowCount);
  const notices = [
    hasEveryPart(parts)
      ? ''
      : 'This backup has more parts than you chose. You can restore the others afterwards, in any order.',
    missingCount === 0
      ? ''
      : `${formatCount(missingCount, 'photo or file', 'photos or files')} couldn't be included when this backup was made.`,
    invalidCount === 0
      ? ''
      : `${formatCount(invalidCount, 'entry', 'entries')} can't be read, and will be left out.`,
  ].filter(Boolean);

  return (
    <StepLayout
      icon="archive"
      title={`Backup from ${formatDate(backupDate, 'monthDayYear')}`}
      message={`It will be added to the notebook of ${email}.`}
      actions={
        <>
          <Button label="Restore" size="large" onPress={onRestore} />
          <Button label="Choose another backup" variant="plain" onPress={onChooseFiles} />
        </>
      }
    >
      {notices.map((notice) => (
        <StepBanner key={notice} tone="warning" icon="alert-triangle" message={notice} />
      ))}
      <CountRows rows={listCountRows(parts)} />
    </StepLayout>
  );
}
