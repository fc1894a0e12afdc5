import { createDueFields, type CalendarDate, type ParsedItemPhrase } from '@dayleaf/core';
import { dequal } from 'dequal';
import type { DueSelection } from '@/features/items/utils/dueSelection';
import { appendTags, hasTag } from '@/features/items/utils/tags';
import type { ItemValues } from '@/repositories/itemDrafts';
import { getDefaultAlarmAt } from '@/services/commands/itemAlarms';
import { EMPTY_ITEM_VALUES } from '@/services/commands/itemValues';
import { createDailyRule } from '@/services/commands/routineRules';
import type { ItemType, Priority, RoutineRule } from '@/shared/api/generated';
import type { CaptureDefaults } from '../quickCaptureStore';

const REMINDER_WORDING = /\bremind(?: me|er)\b/i;

/** The typed text, and the choices made on the chips, which take precedence over it. */
export interface CaptureDraft {
  text: string;
  type?: ItemType;
  priority?: Priority;
  routineRule?: RoutineRule;
  addedTags?: string[];
  removedTags?: string[];
  /** `parsedDue` is what the text said at the time of the choice. Typing another date replaces the choice. */
  due?: { selection: DueSelection; parsedDue: DueSelection };
}

export interface ResolvedCapture {
  values: ItemValues;
  /** The text names a date that could not be resolved, and none has been picked. */
  needsDate: boolean;
}

interface CaptureContext {
  defaults: CaptureDefaults;
  today: CalendarDate;
  timeZone: string;
}

export function getParsedDue({ dueDate, dueTime }: ParsedItemPhrase): DueSelection {
  return { date: dueDate, time: dueTime };
}

function getPickedDue({ due }: CaptureDraft, phrase: ParsedItemPhrase): DueSelection | undefined {
  const isCurrent = phrase.dueDate === null || dequal(due?.parsedDue, getParsedDue(phrase));
  return isCurrent ? due?.selection : undefined;
}

/** Combines the chips, the parsed text and the defaults, in that order of precedence. */
export function resolveCapture(
  draft: CaptureDraft,
  phrase: ParsedItemPhrase,
  { defaults, today, timeZone }: CaptureContext,
): ResolvedCapture {
  const { addedTags = [], removedTags = [] } = draft;
  // The parser answers `todo` when the text names no type.
  const type = draft.type ?? (phrase.type === 'todo' ? (defaults.type ?? 'todo') : phrase.type);
  const date = phrase.dueDate ?? defaults.dueDate ?? today;
  const undatedValues: ItemValues = {
    ...EMPTY_ITEM_VALUES,
    type,
    title: phrase.titleWithDateText,
    priority: draft.priority ?? phrase.priority,
    tags: appendTags(
      [],
      [...phrase.tags.filter((tag) => !hasTag(removedTags, tag)), ...addedTags].join(','),
    ),
  };

  if (type === 'memo') return { values: undatedValues, needsDate: false };
  if (type === 'routine') {
    const routineRule = draft.routineRule ??
      phrase.routineRule ?? { ...createDailyRule(date), time: phrase.dueTime };
    // A reminder that repeats is a routine with its alarm on.
    const isReminder = defaults.type === 'reminder' || REMINDER_WORDING.test(draft.text);
    const alarmAt =
      isReminder && routineRule.time
        ? createDueFields(date, routineRule.time, timeZone).dueAt
        : null;
    return {
      values: { ...undatedValues, title: phrase.title, routineRule, alarmAt },
      needsDate: false,
    };
  }

  const pickedDue = getPickedDue(draft, phrase);
  const needsDate = phrase.hasUnresolvedDate && pickedDue === undefined;
  if (needsDate || pickedDue?.date === null) return { values: undatedValues, needsDate };

  const due = pickedDue ?? { date, time: phrase.dueTime };
  const dueFields = createDueFields(due.date, due.time, timeZone);
  // Only a routine uses words such as "every day", so other types keep them in the title.
  const title = phrase.routineRule ? phrase.titleWithDateText : phrase.title;
  const alarmAt = getDefaultAlarmAt({ type, ...dueFields });
  return { values: { ...undatedValues, ...dueFields, title, alarmAt }, needsDate };
}

/** Returns the fields of a draft in which the chips show exactly `tags`. */
export function getTagChoices(tags: string[], phrase: ParsedItemPhrase): Partial<CaptureDraft> {
  return {
    addedTags: tags.filter((tag) => !hasTag(phrase.tags, tag)),
    removedTags: phrase.tags.filter((tag) => !hasTag(tags, tag)),
  };
}
