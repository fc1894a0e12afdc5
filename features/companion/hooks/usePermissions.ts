import type { UseQueryResult } from '@tanstack/react-query';
import { getPermissions, type PermissionName } from '@/repositories/companion';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';

export function usePermissions(): UseQueryResult<Record<PermissionName, boolean>> {
  return useLocalQuery({
    queryKey: ['companionPermissions'],
    topics: ['companionPermissions'],
    load: getPermissions,
  });
}
