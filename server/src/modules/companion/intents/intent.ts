import type { CalendarDate, WallClockTime } from '@dayleaf/core';
import type { Period } from '@dayleaf/core/companion';
import type { Item } from '../../sync/entities/item';
import type { RecordField } from '../../sync/entities/notebook';
import type { ItemChange, ItemDraft } from '../card-schemas';
import type { DeviceSettings } from '../schemas';

export interface IntentContext extends DeviceSettings {
  today: CalendarDate;
  recordFields: RecordField[];
}

export interface LabeledPeriod extends Period {
  /** Completes "due …" and "finished …": "tomorrow", "in March". */
  label: string;
}

export interface ItemFilter {
  state: 'open' | 'overdue' | 'done' | 'letGo';
  /** Of the due date for open items, and of the closing date for the others. */
  period?: LabeledPeriod;
  type?: Item['type'];
  priority?: Item['priority'];
  tag?: string;
}

/** A change as it was asked for, before the item that it applies to is known. */
export type RequestedChange =
  | Extract<ItemChange, { action: 'reopen' | 'rename' | 'reprioritize' | 'delete' }>
  | { action: 'complete'; date: CalendarDate }
  | { action: 'letGo'; date: CalendarDate; reason: string }
  | {
      action: 'reschedule';
      date: CalendarDate | null;
      time: WallClockTime | null;
      isUnresolved: boolean;
    }
  | { action: 'shift'; months: number; days: number; minutes: number }
  | { action: 'unschedule' };

/** What a request asks for. Both engines produce intents, and `answerIntents` turns them into cards. */
export type Intent =
  | { kind: 'create'; item: ItemDraft }
  | { kind: 'record'; date: CalendarDate; values: { field: RecordField; value: number | string }[] }
  | ChangeIntent
  | { kind: 'list'; filter: ItemFilter }
  | { kind: 'find'; query: string; fallbackItem?: ItemDraft }
  | { kind: 'total'; fields: RecordField[]; period: LabeledPeriod }
  | { kind: 'retrospective'; period: Period }
  | { kind: 'notice'; title: string; message: string }
  | { kind: 'reply'; text: string };

export interface ChangeIntent {
  kind: 'change';
  /** The words that name one item, or a filter for "everything overdue". */
  target: string | ItemFilter;
  change: RequestedChange;
  /** Proposed when no item matches, for wordings such as "cancel Netflix" that may be a new to-do. */
  fallbackItem?: ItemDraft;
}
