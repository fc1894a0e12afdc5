import { ATTACHMENT_EXTENSIONS, ENTITY_TYPES } from '@dayleaf/core';
import { z } from 'zod';

export const MANIFEST_PATH = 'manifest.json';
export const BACKUP_FORMAT = 'dayleaf-backup';
export const BACKUP_VERSION = 1;

/** The fields that every version has, so that a newer backup is told apart from a damaged one. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  version: z.literal(BACKUP_VERSION),
  backupId: z.uuid(),
  createdAt: z.iso.datetime(),
  partNumber: z.int().min(1).max(10_000),
  isLastPart: z.boolean(),
  dataFiles: z.array(z.object({ path: z.string(), entityType: z.enum(ENTITY_TYPES) })),
  attachments: z.array(
    z.object({
      path: z.string(),
      id: z.uuid(),
      contentType: z.enum(Object.keys(ATTACHMENT_EXTENSIONS)),
    }),
  ),
  missingAttachmentCount: z.int().nonnegative(),
});

export type Manifest = z.infer<typeof manifestSchema>;
