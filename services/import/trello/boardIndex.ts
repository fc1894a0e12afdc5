import { groupBy } from '@/shared/utils/collections';
import type { TrelloBoard } from './boardSchema';

type EntriesById<List extends { id: string }[]> = Map<string, List[number]>;

/** The parts of a board that its cards refer to by id. */
export interface BoardIndex {
  listsById: EntriesById<TrelloBoard['lists']>;
  labelsById: EntriesById<TrelloBoard['labels']>;
  membersById: EntriesById<TrelloBoard['members']>;
  customFieldsById: EntriesById<TrelloBoard['customFields']>;
  checklistsById: EntriesById<TrelloBoard['checklists']>;
  checklistsByCardId: Map<string, TrelloBoard['checklists']>;
  /** Oldest first. */
  commentsByCardId: Map<string | undefined, TrelloBoard['actions']>;
}

function indexById<Entry extends { id: string }>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export function sortByPosition<Entry extends { pos: number }>(entries: Entry[]): Entry[] {
  return [...entries].sort((left, right) => left.pos - right.pos);
}

export function createBoardIndex(board: TrelloBoard): BoardIndex {
  const comments = board.actions
    .filter((action) => action.type === 'commentCard' || action.type === 'copyCommentCard')
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
  return {
    listsById: indexById(board.lists),
    labelsById: indexById(board.labels),
    membersById: indexById(board.members),
    customFieldsById: indexById(board.customFields),
    checklistsById: indexById(board.checklists),
    checklistsByCardId: groupBy(board.checklists, (checklist) => checklist.idCard),
    commentsByCardId: groupBy(comments, (comment) => comment.data?.card?.id),
  };
}
