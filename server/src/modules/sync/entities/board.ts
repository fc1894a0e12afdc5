import { z } from 'zod';
import { idSchema, timestampSchema } from '../../../schemas';
import { keySchema, syncedEntitySchema, titleSchema } from './common';

const archivedAt = timestampSchema.nullable();

export const folderSchema = syncedEntitySchema
  .extend({ name: titleSchema, parentId: idSchema.nullable(), archivedAt })
  .meta({ id: 'Folder' });

const projectColorSchema = z
  .enum(['clay', 'pine', 'indigo', 'plum', 'ochre', 'teal', 'rose', 'slate'])
  .meta({ id: 'ProjectColor' });

export const projectSchema = syncedEntitySchema
  .extend({
    folderId: idSchema.nullable(),
    title: titleSchema,
    color: projectColorSchema,
    isPublic: z.boolean(),
    shareSlug: z.string().nullable(),
    pendingTransferTo: z.string().nullable().describe('The email address of a pending offer'),
    lastOpenedAt: timestampSchema.nullable(),
    archivedAt,
  })
  .meta({ id: 'Project' });

const sheetColumnSchema = z
  .object({ id: keySchema, name: titleSchema, order: z.number() })
  .meta({ id: 'SheetColumn' });

export const sheetSchema = syncedEntitySchema
  .extend({
    projectId: idSchema,
    title: titleSchema,
    order: z.number(),
    columns: z.array(sheetColumnSchema).min(2),
    mode: z.enum(['kanban', 'canvas']),
    archivedAt,
  })
  .meta({ id: 'Sheet' });

export const elementContentSchema = z
  .looseObject({
    text: z
      .string()
      .optional()
      .describe('The text of a sticky or mindNode; the title of a section or collection'),
    color: keySchema.optional().describe('The name of a palette colour'),
    rows: z
      .array(z.array(z.string()))
      .optional()
      .describe('The cells of a table, header row first'),
    attachmentId: idSchema.optional().describe('The strokes of a drawing'),
  })
  .meta({ id: 'ElementContent' });

export const boardElementSchema = syncedEntitySchema
  .extend({
    sheetId: idSchema,
    kind: z
      .enum(['card', 'sticky', 'table', 'mindNode', 'drawing', 'section', 'collection'])
      .meta({ id: 'ElementKind' }),
    itemId: idSchema.nullable(),
    x: z.number(),
    y: z.number(),
    w: z.number().nonnegative(),
    h: z.number().nonnegative(),
    content: elementContentSchema,
    parentId: idSchema.nullable(),
    groupId: keySchema.nullable(),
    collapsed: z.boolean(),
    order: z.number(),
    archivedAt,
  })
  .meta({ id: 'BoardElement' });

export type Project = z.infer<typeof projectSchema>;
export type Sheet = z.infer<typeof sheetSchema>;
export type BoardElement = z.infer<typeof boardElementSchema>;
