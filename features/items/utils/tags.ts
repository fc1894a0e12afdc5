import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@dayleaf/core';
import { z } from 'zod';

export const tagsSchema = z
  .array(z.string())
  .max(MAX_TAG_COUNT, `An item can have up to ${MAX_TAG_COUNT} tags.`)
  .refine(
    (tags) => tags.every((tag) => tag.length <= MAX_TAG_LENGTH),
    `A tag can have up to ${MAX_TAG_LENGTH} characters.`,
  );

export function hasTag(tags: string[], tag: string): boolean {
  return tags.some((existingTag) => existingTag.toLowerCase() === tag.toLowerCase());
}

/** Appends the tags in `text`, which commas or `#` separate, in lower case and without duplicates. */
export function appendTags(tags: string[], text: string): string[] {
  const typedTags = text
    .normalize('NFC')
    .toLowerCase()
    .split(/,|(?:^|\s)#/)
    .map((tag) => tag.trim().replace(/^#+/, ''));
  return [...tags, ...new Set(typedTags.filter((tag) => tag !== '' && !hasTag(tags, tag)))];
}
