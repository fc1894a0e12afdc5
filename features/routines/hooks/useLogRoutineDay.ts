import type { CalendarDate } from '@dayleaf/core';
import { logRoutineDay, type RoutineLogState } from '@/services/commands/routines';
import { useCommand } from '@/services/hooks/useCommand';
import { playLightHaptic } from '@/shared/utils/haptics';

export function useLogRoutineDay(
  itemId: string,
): (date: CalendarDate, state: RoutineLogState) => void {
  const runCommand = useCommand();
  return (date, state) => {
    playLightHaptic();
    void runCommand((database) => logRoutineDay(database, itemId, date, state));
  };
}
