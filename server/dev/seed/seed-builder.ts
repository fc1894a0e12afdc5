import {
  addCalendarDays,
  createDueFields,
  deriveId,
  getCalendarDate,
  toInstant,
  type CalendarDate,
  type DueFields,
  type EntityType,
  type WallClockTime,
} from '@dayleaf/core';
import type { EntityByType } from '../../src/modules/sync/entities';
import type { ServerChange } from '../../src/modules/sync/server-changes';

export interface SeedAttachment {
  id: string;
  contentType: string;
  bytes: Buffer;
}

/** Collects demo rows. Every `dayOffset` is relative to today, so the demo never looks stale. */
export interface SeedBuilder {
  changes: ServerChange[];
  attachments: SeedAttachment[];
  /** Returns the id of the row or attachment added under `key`, before or after it is added. */
  getId(key: string): string;
  getDate(dayOffset: number): CalendarDate;
  getTimestamp(dayOffset: number, time: WallClockTime): string;
  getDueFields(dayOffset: number, time?: WallClockTime): DueFields;
  addEntity<Type extends EntityType>(
    entityType: Type,
    key: string,
    fields: Partial<EntityByType[Type]>,
  ): string;
  addAttachment(key: string, contentType: string, bytes: Buffer): string;
}

export function createSeedBuilder(accountId: string, timeZone: string): SeedBuilder {
  const today = getCalendarDate(new Date(), timeZone);
  const changes: ServerChange[] = [];
  const attachments: SeedAttachment[] = [];
  const getId = (key: string): string => deriveId(accountId, key);
  const getDate = (dayOffset: number): CalendarDate => addCalendarDays(today, dayOffset);

  return {
    changes,
    attachments,
    getId,
    getDate,
    getTimestamp: (dayOffset, time) => toInstant(getDate(dayOffset), time, timeZone).toISOString(),
    getDueFields: (dayOffset, time) => createDueFields(getDate(dayOffset), time ?? null, timeZone),
    addEntity: (entityType, key, changedFields) => {
      // TypeScript cannot relate a generic entityType to its member of the ServerChange union.
      changes.push({ entityType, entityId: getId(key), changedFields } as ServerChange);
      return getId(key);
    },
    addAttachment: (key, contentType, bytes) => {
      attachments.push({ id: getId(key), contentType, bytes });
      return getId(key);
    },
  };
}
