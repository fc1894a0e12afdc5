import { useMutation } from '@tanstack/react-query';
import { describeRequestError } from '@/services/api/apiErrors';
import type { AccountSession } from '@/services/session/accountSession';
import { useAccountSession } from '@/services/session/SessionContext';
import { showErrorToast } from '@/shared/utils/toast';

interface SharingRequest {
  sendRequest(): void;
  isPending: boolean;
}

/** Runs `request` for a button. A failure shows as a toast, worded by `messagesByStatus`. */
export function useSharingRequest(
  request: (session: AccountSession) => Promise<void>,
  messagesByStatus: Record<number, string>,
): SharingRequest {
  const session = useAccountSession();
  const { mutate, isPending } = useMutation({
    mutationFn: () => request(session),
    onError: (error) => showErrorToast(describeRequestError(error, messagesByStatus)),
  });
  return { sendRequest: () => mutate(), isPending };
}
