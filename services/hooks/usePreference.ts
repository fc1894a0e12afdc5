import { getPreference, savePreference } from '@/repositories/preferences';
import { useCommand } from './useCommand';
import { useLocalQuery } from './useLocalQuery';

interface Preference<Value> {
  /** `defaultValue` while loading and while nothing is stored. */
  value: Value;
  isLoaded: boolean;
  setValue(value: Value): void;
}

/** A setting of the active account that stays on this device. */
export function usePreference<Value>(key: string, defaultValue: Value): Preference<Value> {
  const runCommand = useCommand();
  const { data, isPending } = useLocalQuery({
    queryKey: ['preference', key],
    topics: ['preference'],
    load: (database) => getPreference<Value>(database, key),
  });
  return {
    value: data ?? defaultValue,
    isLoaded: !isPending,
    setValue: (value) => runCommand((database) => savePreference(database, key, value)),
  };
}
