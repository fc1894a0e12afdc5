import type { EntityType, FieldValues } from './entity-definitions';

/** A validated mutation whose `updatedAt` is on the server's clock. */
export interface ResolvedMutation {
  entityType: EntityType;
  entityId: string;
  operation: 'upsert' | 'purge';
  changedFields: FieldValues;
  deviceId: string;
  baseRevision: number;
  updatedAt: string;
}

/** The most recent write of each merge unit in `units`. */
export interface FieldWrite {
  deviceId: string;
  revision: number;
  updatedAt: string;
  units: string[];
}

/** An entity with its merge metadata. `fields` is null for a tombstone. */
export interface StoredEntity {
  entityType: EntityType;
  entityId: string;
  revision: number;
  fields: FieldValues | null;
  fieldWrites: FieldWrite[];
}

export interface MutationOutcome {
  status: 'applied' | 'rejected' | 'purged';
  message?: string;
  /** The entity to store; absent when nothing changes. */
  nextEntity?: StoredEntity;
  /** A further mutation that preserves text which this one would otherwise lose. */
  copyMutation?: ResolvedMutation;
}

/** The Socket.IO events that the server sends to an account's devices. They carry no content. */
export interface AccountEventMap {
  revision(revision: number): void;
  profileChanged(): void;
  transfersChanged(): void;
}
