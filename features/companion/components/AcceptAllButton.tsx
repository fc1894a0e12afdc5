import { getRequiredPermission } from '@dayleaf/core/companion';
import type { ReactElement } from 'react';
import { isProposal, listUnresolvedCards, needsDate } from '@/services/companion/proposals';
import type { CompanionRequest } from '@/shared/api/generated';
import { Button } from '@/shared/components/Button';
import { useCardCommands } from '../hooks/useCardCommands';
import { useCurrentItems } from '../hooks/useCurrentItems';
import { usePermissions } from '../hooks/usePermissions';

/** Accepts every card of `request` that shows an enabled Accept of its own. */
export function AcceptAllButton({ request }: { request: CompanionRequest }): ReactElement | null {
  const { acceptProposals } = useCardCommands(request);
  const { data: permissions } = usePermissions();
  const cards = listUnresolvedCards(request);
  const getCurrentItem = useCurrentItems(
    cards.flatMap((card) => (card.kind === 'changeItem' ? card.item : [])),
  );
  const proposals = cards.filter(isProposal).filter((proposal) => {
    const permission = getRequiredPermission(proposal);
    const isDeleted = proposal.kind === 'changeItem' && getCurrentItem(proposal.item).isDeleted;
    return permission && permissions?.[permission] && !needsDate(proposal) && !isDeleted;
  });
  if (proposals.length < 2) return null;

  return (
    <Button
      label={
        proposals.length === cards.length
          ? `Accept all ${proposals.length}`
          : `Accept the ${proposals.length} that are ready`
      }
      icon="check"
      variant="tinted"
      onPress={() => acceptProposals(proposals)}
    />
  );
}
