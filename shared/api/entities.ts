import type { EntityChange } from './generated';

export type EntityType = EntityChange['entityType'];

export type Entity<Type extends EntityType = EntityType> = {
  [Change in EntityChange as Change['entityType']]: NonNullable<Change['entity']>;
}[Type];
