import { z } from 'zod';
import { emailSchema, idSchema, timestampSchema } from '../../schemas';
import { accountSchema } from '../account/schemas';
import {
  boardElementSchema,
  elementContentSchema,
  projectSchema,
  sheetSchema,
} from '../sync/entities/board';
import { itemSchema } from '../sync/entities/item';

export const slugParamsSchema = z.object({ slug: z.string() });
export const publicAttachmentParamsSchema = slugParamsSchema.extend({ id: idSchema });

export const publicationSchema = z
  .object({ shareSlug: z.string(), url: z.string() })
  .meta({ id: 'Publication' });

// The public schemas pick their fields, so a field added to an entity stays private.
const publicItemSchema = itemSchema
  .pick({
    id: true,
    type: true,
    title: true,
    status: true,
    columnStatusId: true,
    priority: true,
    dueAt: true,
    allDay: true,
    tags: true,
  })
  .extend({ checklist: z.object({ checkedCount: z.int(), totalCount: z.int() }) })
  .meta({ id: 'PublicItem' });

const { text, color, rows, attachmentId } = elementContentSchema.shape;

const publicElementSchema = boardElementSchema
  .pick({
    id: true,
    kind: true,
    itemId: true,
    x: true,
    y: true,
    w: true,
    h: true,
    parentId: true,
    collapsed: true,
    order: true,
  })
  .extend({ content: z.object({ text, color, rows, attachmentId }) })
  .meta({ id: 'PublicElement' });

const publicSheetSchema = sheetSchema
  .pick({ id: true, title: true, mode: true, columns: true })
  .extend({
    elements: z.array(publicElementSchema).describe('In manual order'),
    items: z.array(publicItemSchema).describe('The item of each card in elements'),
  })
  .meta({ id: 'PublicSheet' });

export const publicBoardSchema = z
  .object({ title: z.string(), sheets: z.array(publicSheetSchema) })
  .meta({ id: 'PublicBoard' });

export const transferOfferSchema = z.object({ email: emailSchema });

export const outgoingTransferSchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    recipientEmail: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'OutgoingTransfer' });

const incomingTransferSchema = z
  .object({
    id: idSchema,
    createdAt: timestampSchema,
    sender: accountSchema.pick({ displayName: true, email: true }),
    project: projectSchema
      .pick({ title: true, color: true })
      .extend({ sheetCount: z.int(), itemCount: z.int() }),
  })
  .meta({ id: 'IncomingTransfer' });

export const transferListSchema = z
  .object({ incoming: z.array(incomingTransferSchema), outgoing: z.array(outgoingTransferSchema) })
  .meta({ id: 'TransferList' });

export const acceptedTransferSchema = z.object({
  projectId: idSchema.describe("The id of the project in the recipient's account"),
});

export type Publication = z.infer<typeof publicationSchema>;
export type PublicItem = z.infer<typeof publicItemSchema>;
export type PublicElement = z.infer<typeof publicElementSchema>;
export type PublicSheet = z.infer<typeof publicSheetSchema>;
export type PublicBoard = z.infer<typeof publicBoardSchema>;
export type IncomingTransfer = z.infer<typeof incomingTransferSchema>;
export type TransferList = z.infer<typeof transferListSchema>;
