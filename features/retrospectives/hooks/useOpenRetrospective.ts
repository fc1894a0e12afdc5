import type { Period } from '@dayleaf/core/companion';
import { useNavigation } from '@react-navigation/native';
import { queueRetrospective } from '@/services/commands/retrospectives';
import { useCommand } from '@/services/hooks/useCommand';

/** Returns the function that opens the retrospective of a period, and has it written if `id` has none yet. */
export function useOpenRetrospective(): (period: Period & { id?: string }) => Promise<void> {
  const navigation = useNavigation();
  const runCommand = useCommand();
  return async (period) => {
    let retrospectiveId = '';
    const isQueued = await runCommand(async (database) => {
      retrospectiveId = (await queueRetrospective(database, period)).id;
    });
    if (isQueued) navigation.navigate('Retrospective', { retrospectiveId });
  };
}
