import type { ReactElement } from 'react';
import { cancelProjectOffer } from '@/services/sharing/projectSharing';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { showToast } from '@/shared/utils/toast';
import { useSharingRequest } from '../hooks/useSharingRequest';
import { OFFER_REFUSALS } from '../utils/refusalMessages';

interface PendingOfferRowProps {
  projectId: string;
  recipientEmail: string;
  isOffline: boolean;
}

export function PendingOfferRow({
  projectId,
  recipientEmail,
  isOffline,
}: PendingOfferRowProps): ReactElement {
  const { sendRequest, isPending } = useSharingRequest(async (session) => {
    await cancelProjectOffer(session, projectId);
    showToast('Offer cancelled');
  }, OFFER_REFUSALS);

  return (
    <ListRow
      icon="clock"
      title="Transfer pending"
      subtitle={`It stays yours until ${recipientEmail} accepts.`}
      hasDivider={false}
      trailing={
        <Button
          label="Cancel"
          accessibilityLabel="Cancel transfer"
          variant="danger"
          isDisabled={isOffline}
          isLoading={isPending}
          onPress={sendRequest}
        />
      }
    />
  );
}
