import type { EntityType } from '@dayleaf/core';
import type { z } from 'zod';
import { boardElementSchema, folderSchema, projectSchema, sheetSchema } from './board';
import {
  companionPermissionsSchema,
  companionRequestSchema,
  retrospectiveSchema,
} from './companion';
import { dayCloseSchema, itemSchema, routineLogSchema } from './item';
import { pageSchema, recordFieldSchema, recordSchema } from './notebook';

export const ENTITY_SCHEMAS = {
  item: itemSchema,
  routineLog: routineLogSchema,
  folder: folderSchema,
  project: projectSchema,
  sheet: sheetSchema,
  boardElement: boardElementSchema,
  page: pageSchema,
  recordField: recordFieldSchema,
  record: recordSchema,
  dayClose: dayCloseSchema,
  retrospective: retrospectiveSchema,
  companionRequest: companionRequestSchema,
  companionPermissions: companionPermissionsSchema,
} satisfies Record<EntityType, z.ZodObject>;

export type EntityByType = { [Type in EntityType]: z.infer<(typeof ENTITY_SCHEMAS)[Type]> };
