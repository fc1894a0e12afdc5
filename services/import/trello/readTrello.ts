import { parseMarkdown } from '../markdownBlocks';
import {
  addDetail,
  createProjectMemo,
  createSourceItem,
  setPlace,
  type SourceContent,
  type SourceItem,
  type SourceProject,
} from '../sourceContent';
import {
  addIsoDuration,
  describeDate,
  parseIsoDate,
  readIsoDate,
  toTimestamp,
} from '../sourceDates';
import type { ImportContext } from '../types';
import { createWarning } from '../warnings';
import { createBoardIndex, sortByPosition, type BoardIndex } from './boardIndex';
import { parseBoard, type TrelloCard } from './boardSchema';
import { addCardDetails, readCardBlocks } from './cardBody';

/** A Trello id starts with its creation time in hexadecimal seconds. */
function getCreationTime(id: string): string | null {
  return /^[\da-f]{24}$/.test(id) ? toTimestamp(parseInt(id.slice(0, 8), 16) * 1000) : null;
}

/** A label without a name is known by its colour. */
function readTags(card: TrelloCard, { labelsById }: BoardIndex): string[] {
  const labels = [...card.labels, ...card.idLabels.flatMap((id) => labelsById.get(id) ?? [])];
  return labels.map(({ name, color }) => name || color.replace('_', ' '));
}

function applySchedule(item: SourceItem, card: TrelloCard, timeZone: string): void {
  item.due = readIsoDate(item, 'Due', card.due, timeZone);
  const start = readIsoDate(item, 'Starts', card.start, timeZone);
  if (start) addDetail(item, 'Starts', describeDate(start, timeZone), 'secondDate');
  const alarmAt = card.dueReminder >= 0 && addIsoDuration(item.due, `-PT${card.dueReminder}M`);
  if (alarmAt) item.alarmTimes.push(alarmAt);
}

function readCard(
  card: TrelloCard,
  projectId: string,
  index: BoardIndex,
  timeZone: string,
): SourceItem {
  const item = createSourceItem({
    id: `${projectId}:${card.id || card.name}`,
    title: card.name,
    blocks: readCardBlocks(card, index, timeZone),
    tags: readTags(card, index),
    status: card.dueComplete ? 'done' : 'open',
    isArchived: card.closed || index.listsById.get(card.idList)?.closed,
    createdAt: getCreationTime(card.id),
    closedAt: parseIsoDate(card.dateCompleted || card.dateLastActivity, 'UTC')?.dueAt,
    projectId,
    columnId: card.idList,
  });
  applySchedule(item, card, timeZone);
  setPlace(item, {
    lat: card.coordinates?.latitude ?? NaN,
    lng: card.coordinates?.longitude ?? NaN,
    label: card.locationName || card.address,
  });
  if (card.locationName) addDetail(item, 'Address', card.address);
  addCardDetails(item, card, index);
  return item;
}

export function readTrello(text: string, { timeZone }: ImportContext): SourceContent {
  const board = parseBoard(text);
  const index = createBoardIndex(board);
  const project: SourceProject = {
    id: `trello:${board.id || board.name}`,
    title: board.name,
    isArchived: board.closed,
    columns: sortByPosition(board.lists).filter((list) => !list.closed),
  };
  const getListPosition = (card: TrelloCard): number => index.listsById.get(card.idList)?.pos ?? 0;
  const items = sortByPosition(board.cards)
    .sort((left, right) => getListPosition(left) - getListPosition(right))
    .map((card) => readCard(card, project.id, index, timeZone));
  if (board.desc.trim())
    items.unshift({
      ...createProjectMemo(project, parseMarkdown(board.desc)),
      columnId: project.columns[0]?.id,
    });
  const warnings = board.lists
    .filter((list) => list.closed)
    .map((list) => createWarning('archivedList', list.name));
  return { format: 'trello', projects: [project], items, warnings };
}
