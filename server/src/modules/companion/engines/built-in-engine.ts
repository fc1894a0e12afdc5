import { createId, parseItemPhrase } from '@dayleaf/core';
import type { CompanionEngine } from './engine';

export function createBuiltInEngine(): CompanionEngine {
  return {
    async complete(input) {
      const { titleWithDateText, ...phrase } = parseItemPhrase(input.text, input);
      const item = { ...phrase, body: null, hasAlarm: phrase.type === 'reminder' };
      return {
        text: 'Ready when you are.',
        cards: [{ id: createId(), kind: 'createItem', item }],
      };
    },
  };
}
