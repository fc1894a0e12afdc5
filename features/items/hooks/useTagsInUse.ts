import { listTagsByUsage } from '@/repositories/itemTags';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';

/** Returns the account's tags, most used first. The list is empty while it loads. */
export function useTagsInUse(): string[] {
  const { data: tags = [] } = useLocalQuery({
    queryKey: ['tagsByUsage'],
    topics: ['item'],
    load: listTagsByUsage,
  });
  return tags;
}
