import { truncateText } from '@dayleaf/core';
import type { ImportFormat } from '@/services/import/types';
import type { IconName } from '@/shared/components/Icon';
import { formatNumber } from '@/shared/utils/formatNumber';

const MAX_EXAMPLE_LENGTH = 32;

export const PICKER_MESSAGES = { failureMessage: "Couldn't open your files. Try again." };

export const IMPORT_SOURCES: Record<
  ImportFormat,
  { name: string; icon: IconName; instructions: string }
> = {
  todoist: {
    name: 'Todoist',
    icon: 'check-square',
    instructions: "In a project's menu, choose Export as CSV.",
  },
  ticktick: {
    name: 'TickTick',
    icon: 'check-circle',
    instructions: 'In Settings on the web, choose Generate Backup.',
  },
  trello: {
    name: 'Trello',
    icon: 'trello',
    instructions: "In a board's menu, choose Export as JSON.",
  },
  icalendar: {
    name: 'Calendar',
    icon: 'calendar',
    instructions: 'Export an .ics file from Google, Apple or Outlook.',
  },
};

/** Returns "Ideas · Booked · 3 more". */
export function listExamples(names: string[], maxCount: number): string {
  const examples = names.slice(0, maxCount).map((name) => truncateText(name, MAX_EXAMPLE_LENGTH));
  if (names.length > maxCount) examples.push(`${formatNumber(names.length - maxCount)} more`);
  return examples.join(' · ');
}
