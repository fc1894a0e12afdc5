import { createChecklist, type DocumentNode } from '@dayleaf/core';
import { createHeading, parseMarkdown } from '../markdownBlocks';
import { addDetail, type SourceItem } from '../sourceContent';
import { describeDate, parseIsoDate } from '../sourceDates';
import { sortByPosition, type BoardIndex } from './boardIndex';
import type { TrelloCard } from './boardSchema';

function describeTimestamp(timestamp: string, timeZone: string): string {
  const date = parseIsoDate(timestamp, timeZone);
  return date ? describeDate(date, timeZone) : timestamp;
}

function readChecklists(card: TrelloCard, index: BoardIndex, timeZone: string): DocumentNode[] {
  const boardChecklists =
    index.checklistsByCardId.get(card.id) ??
    card.idChecklists.flatMap((id) => index.checklistsById.get(id) ?? []);
  return sortByPosition(boardChecklists.length > 0 ? boardChecklists : card.checklists).flatMap(
    (checklist) => {
      const entries = sortByPosition(checklist.checkItems).map(({ name, state, due }) => ({
        text: due ? `${name} (due ${describeTimestamp(due, timeZone)})` : name,
        checked: state === 'complete',
      }));
      const heading = createHeading(checklist.name || 'Checklist');
      return entries.length > 0 ? [heading, createChecklist(entries)] : [heading];
    },
  );
}

function readComments(card: TrelloCard, index: BoardIndex, timeZone: string): DocumentNode[] {
  return (index.commentsByCardId.get(card.id) ?? []).flatMap(({ memberCreator, date, data }) => [
    createHeading(
      [memberCreator?.fullName || 'Comment', describeTimestamp(date, timeZone)]
        .filter(Boolean)
        .join(', '),
    ),
    ...parseMarkdown(data?.text ?? ''),
  ]);
}

export function readCardBlocks(
  card: TrelloCard,
  index: BoardIndex,
  timeZone: string,
): DocumentNode[] {
  return [
    ...parseMarkdown(card.desc),
    ...readChecklists(card, index, timeZone),
    ...readComments(card, index, timeZone),
  ];
}

export function addCardDetails(item: SourceItem, card: TrelloCard, index: BoardIndex): void {
  for (const { idCustomField, idValue, value } of card.customFieldItems) {
    const field = index.customFieldsById.get(idCustomField);
    const option = field?.options.find(({ id }) => id === idValue);
    addDetail(item, field?.name || 'Field', option?.value?.text ?? Object.values(value).join(', '));
  }
  for (const { name, url } of card.attachments)
    addDetail(item, 'Attachment', name === url ? url : `${name} ${url}`, 'attachment');
  const memberNames = card.idMembers.flatMap((id) => index.membersById.get(id)?.fullName ?? []);
  addDetail(item, 'Members', memberNames.join(', '), 'people');
}
