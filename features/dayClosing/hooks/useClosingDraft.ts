import type { CalendarDate } from '@dayleaf/core';
import { useState } from 'react';
import { useDraftWriter } from '@/features/items/hooks/useDraftWriter';
import type { Database } from '@/repositories/database';
import { getPreference, savePreference } from '@/repositories/preferences';
import type { DayClosing } from '@/services/commands/dayClosing';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';

/** Holds only what the user changed, so everything else keeps following sync. */
export type ClosingDraft = Partial<Omit<DayClosing, 'date' | 'timeZone'>>;

function getDraftKey(date: CalendarDate): string {
  return `dayClosingDraft:${date}`;
}

export function saveClosingDraft(
  database: Database,
  date: CalendarDate,
  draft: ClosingDraft | null,
): Promise<void> {
  return savePreference(database, getDraftKey(date), draft, 'draft');
}

/** The draft survives leaving the screen and the app being killed. */
export function useClosingDraft(date: CalendarDate): {
  /** Undefined while loading. */
  draft: ClosingDraft | undefined;
  changeDraft(changes: ClosingDraft): void;
  /** Call it before removing the stored draft, which a pending write would bring back. */
  flushDraft(): void;
} {
  const draftWriter = useDraftWriter();
  const [editedDraft, setEditedDraft] = useState<ClosingDraft>();
  const {
    data: storedDraft,
    isFetching,
    isFetchedAfterMount,
  } = useLocalQuery({
    queryKey: ['dayClosingDraft', date],
    topics: ['draft'],
    load: (database) => getPreference<ClosingDraft>(database, getDraftKey(date)),
  });
  // A cached draft may predate the last keystrokes of an earlier visit.
  const isLoading = isFetching && !isFetchedAfterMount;
  const draft = editedDraft ?? (isLoading ? undefined : { ...storedDraft });

  function changeDraft(changes: ClosingDraft): void {
    const nextDraft = { ...draft, ...changes };
    setEditedDraft(nextDraft);
    draftWriter.scheduleWrite((database) => saveClosingDraft(database, date, nextDraft));
  }

  return { draft, changeDraft, flushDraft: draftWriter.flushWrite };
}
