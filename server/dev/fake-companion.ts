import { addCalendarDays, getCalendarDate } from '@dayleaf/core';
import { createItemCard, createItemDraft } from '../src/modules/companion/cards';
import type { CompanionEngine } from '../src/modules/companion/engines/engine';

/** Answers every request with the same card. Pass it to `buildApp` as `companionEngine`. */
export const fakeCompanion: CompanionEngine = {
  async complete({ referenceTime, timeZone }) {
    const dueDate = addCalendarDays(getCalendarDate(referenceTime, timeZone), 1);
    const item = createItemDraft({
      type: 'todo',
      title: 'Call landlord',
      dueDate,
      dueTime: '17:00',
    });
    return { text: 'One change, ready when you are.', cards: [createItemCard(item)] };
  },
};
