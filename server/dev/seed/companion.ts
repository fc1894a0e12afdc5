import { addCalendarDays, getMonthEnd, getMonthStart, getWeekStart } from '@dayleaf/core';
import type { AppContext } from '../../src/context';
import { createItemDraft } from '../../src/modules/companion/cards';
import { createRetrospective } from '../../src/modules/retrospectives/service';
import type { SeedBuilder } from './seed-builder';

const MONDAY = 1;

/** The accepted cards name items of `seedTodos`, as if they had created and moved them. */
export function seedConversation(seed: SeedBuilder): void {
  const reminderId = seed.getId('Cancel the streaming trial');
  const rescheduleCardId = seed.getId('reschedule card');

  seed.addEntity('companionRequest', 'reminder request', {
    input: 'Remind me to cancel the streaming trial in 10 days at noon',
    createdAt: seed.getTimestamp(-3, '20:15'),
    state: 'done',
    replyText: 'One change, ready when you are.',
    resultCards: [
      {
        id: reminderId,
        kind: 'createItem',
        item: createItemDraft({
          type: 'reminder',
          title: 'Cancel the streaming trial',
          dueDate: seed.getDate(7),
          dueTime: '12:00',
        }),
      },
    ],
    cardResolutions: { [reminderId]: 'accepted' },
  });

  seed.addEntity('companionRequest', 'reschedule request', {
    input: 'Push the gallery reply back two days',
    createdAt: seed.getTimestamp(-1, '09:40'),
    state: 'done',
    replyText: 'One change, ready when you are.',
    resultCards: [
      {
        id: rescheduleCardId,
        kind: 'changeItem',
        item: {
          id: seed.getId('Reply to the gallery'),
          type: 'todo',
          title: 'Reply to the gallery',
          status: 'open',
          priority: 'low',
          dueDate: seed.getDate(3),
          dueTime: null,
        },
        change: {
          action: 'reschedule',
          dueDate: seed.getDate(5),
          dueTime: null,
          hasUnresolvedDate: false,
        },
      },
    ],
    cardResolutions: { [rescheduleCardId]: 'accepted' },
  });
}

/** Runs after the other rows are stored, because a retrospective is written from them. */
export async function seedRetrospectives(
  context: AppContext,
  seed: SeedBuilder,
  ownerId: string,
  timeZone: string,
): Promise<void> {
  const monthStart = getMonthStart(seed.getDate(0), -1);
  const weekStart = getWeekStart(seed.getDate(-7), MONDAY);
  const periods = [
    { id: seed.getId('last month'), from: monthStart, to: getMonthEnd(monthStart) },
    { id: seed.getId('last week'), from: weekStart, to: addCalendarDays(weekStart, 6) },
  ];
  for (const period of periods)
    await createRetrospective(context, ownerId, { ...period, timeZone, locale: 'en-US' });
}
