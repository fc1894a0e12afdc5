import type { CompanionCard } from '../card-schemas';
import type { DeviceSettings } from '../schemas';

export interface CompanionInput extends DeviceSettings {
  ownerId: string;
  text: string;
  /** Aborts when the server shuts down. */
  signal: AbortSignal;
}

export interface CompanionAttachment {
  contentType: string;
  bytes: Buffer;
}

export interface CompanionReply {
  text: string;
  cards: CompanionCard[];
}

/** An engine only proposes. The app applies a card after the user accepts it. */
export interface CompanionEngine {
  complete(input: CompanionInput, attachments: CompanionAttachment[]): Promise<CompanionReply>;
}
