import { getPlainText } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { useOpenItem } from '@/features/items/hooks/useOpenItem';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { isAlarmInPast } from '@/features/items/utils/alarmOptions';
import { formatSchedule } from '@/features/items/utils/formatSchedule';
import { getDraftAlarmAt } from '@/services/commands/companionProposals';
import { isCardResolved } from '@/services/companion/proposals';
import type { CreateItemCard } from '@/shared/api/generated';
import { IconButton } from '@/shared/components/IconButton';
import { useToday } from '@/shared/hooks/useToday';
import { useCardCommands } from '../../hooks/useCardCommands';
import { getCreationCaption } from '../../utils/cardLabels';
import { BodyPreview } from './BodyPreview';
import { CardNote, DueChips, PriorityChip, ValueChip, ValueRow } from './CardDetails';
import { CardFrame, type CardProps } from './CardFrame';
import { DraftSheets, type DraftSheetName } from './DraftSheets';
import { ProposalFooter } from './ProposalFooter';

export function CreateItemCardView({ request, card }: CardProps<CreateItemCard>): ReactElement {
  const { item: draft } = card;
  const { type, title, priority, routineRule, hasUnresolvedDate } = draft;
  const { today, timeZone } = useToday();
  const { editCard } = useCardCommands(request);
  const openItem = useOpenItem();
  const sheets = useSheetState<DraftSheetName>();
  const isEditable = !isCardResolved(request, card.id);
  const alarmAt = getDraftAlarmAt(draft, timeZone);
  const bodyText = getPlainText(draft.body).trim();
  const getEditHandler = (name: DraftSheetName): (() => void) | undefined =>
    isEditable ? () => sheets.openSheet(name) : undefined;

  return (
    <CardFrame
      caption={getCreationCaption(type)}
      title={title}
      action={
        isEditable && (
          <IconButton
            icon="edit-2"
            label="Edit card"
            variant="plain"
            iconColor="textSecondary"
            onPress={() => sheets.openSheet('menu')}
          />
        )
      }
    >
      <ValueRow>
        {routineRule && (
          <ValueChip
            icon="repeat"
            label={formatSchedule(routineRule, today)}
            onPress={getEditHandler('rule')}
          />
        )}
        {(hasUnresolvedDate || (!routineRule && type !== 'memo')) && (
          <DueChips
            date={draft.dueDate}
            time={draft.dueTime}
            isUnresolved={hasUnresolvedDate}
            onPress={getEditHandler('due')}
          />
        )}
        {alarmAt !== null && (
          <ValueChip icon="bell" label="Alarm" onPress={getEditHandler('alarm')} />
        )}
        {priority !== 'none' && (
          <PriorityChip priority={priority} onPress={getEditHandler('priority')} />
        )}
        {draft.tags.map((tag) => (
          <ValueChip key={tag} label={`#${tag}`} onPress={getEditHandler('tags')} />
        ))}
      </ValueRow>
      {bodyText !== '' && <BodyPreview text={bodyText} />}
      {isEditable && isAlarmInPast({ type, alarmAt }) && (
        <CardNote text="That time has passed, so this won't ring." color="warning" />
      )}
      <ProposalFooter
        request={request}
        card={card}
        proposal={card}
        onPickDate={() => sheets.openSheet('due')}
        onOpen={() => openItem({ id: card.id, type })}
      />
      <DraftSheets
        draft={draft}
        sheets={sheets}
        onChange={(changes) => editCard({ ...card, item: { ...draft, ...changes } })}
      />
    </CardFrame>
  );
}
