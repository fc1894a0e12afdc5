import { z } from 'zod';
import { UserFacingError } from '@/shared/utils/UserFacingError';

// Exports of different years omit different fields, or write them as null.
const text = z.union([z.string(), z.number().transform(String)]).catch('');
const flag = z.boolean().catch(false);
const position = z.coerce.number().catch(0);

function createListSchema<Element>(element: z.ZodType<Element>): z.ZodType<Element[]> {
  return z
    .array(element)
    .nullish()
    .transform((elements) => elements ?? []);
}

const labelSchema = z.object({ id: text, name: text, color: text });

const checklistSchema = z.object({
  id: text,
  idCard: text,
  name: text,
  pos: position,
  checkItems: createListSchema(z.object({ name: text, state: text, due: text, pos: position })),
});

const cardSchema = z.object({
  id: text,
  idList: text,
  name: text,
  desc: text,
  pos: position,
  closed: flag,
  start: text,
  due: text,
  dueComplete: flag,
  /** Minutes before `due`; -1 for none. */
  dueReminder: z.number().catch(-1),
  dateCompleted: text,
  dateLastActivity: text,
  address: text,
  locationName: text,
  coordinates: z.object({ latitude: z.number(), longitude: z.number() }).nullable().catch(null),
  idLabels: createListSchema(text),
  idMembers: createListSchema(text),
  idChecklists: createListSchema(text),
  labels: createListSchema(labelSchema),
  checklists: createListSchema(checklistSchema),
  attachments: createListSchema(z.object({ name: text, url: text })),
  customFieldItems: createListSchema(
    z.object({ idCustomField: text, idValue: text, value: z.record(z.string(), text).catch({}) }),
  ),
});

const actionSchema = z.object({
  type: text,
  date: text,
  data: z.object({ text, card: z.object({ id: text }).nullish() }).nullish(),
  memberCreator: z.object({ fullName: text }).nullish(),
});

const customFieldSchema = z.object({
  id: text,
  name: text,
  options: createListSchema(z.object({ id: text, value: z.object({ text }).nullish() })),
});

const boardSchema = z.object({
  id: text,
  name: text,
  desc: text,
  closed: flag,
  lists: z.array(z.object({ id: text, name: text, closed: flag, pos: position })),
  cards: z.array(cardSchema),
  labels: createListSchema(labelSchema),
  checklists: createListSchema(checklistSchema),
  members: createListSchema(z.object({ id: text, fullName: text })),
  customFields: createListSchema(customFieldSchema),
  actions: createListSchema(actionSchema),
});

export type TrelloBoard = z.infer<typeof boardSchema>;
export type TrelloCard = z.infer<typeof cardSchema>;

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new UserFacingError(
      "This JSON file is incomplete or damaged, so it can't be read. Export the board from Trello again.",
    );
  }
}

export function parseBoard(json: string): TrelloBoard {
  const { data: board, error } = boardSchema.safeParse(parseJson(json));
  if (board) return board;
  const [listName, index] = error.issues[0]?.path ?? [];
  throw new UserFacingError(
    typeof index === 'number'
      ? `Entry ${index + 1} under “${String(listName)}” isn't as Trello writes it. Export the board from Trello again.`
      : "This JSON file isn't a Trello board: it has no lists and cards. In Trello, open the board's menu and choose Export as JSON.",
  );
}
