import { acceptCard, setCardDiscarded, updateCard } from '@/services/commands/companionCards';
import { listUnresolvedCards, type Proposal } from '@/services/companion/proposals';
import { useCommand } from '@/services/hooks/useCommand';
import type { CompanionCard, CompanionRequest } from '@/shared/api/generated';
import { useToday } from '@/shared/hooks/useToday';
import { playLightHaptic } from '@/shared/utils/haptics';
import { describeAcceptance } from '../utils/cardLabels';

interface CardCommands {
  acceptProposals(proposals: Proposal[]): Promise<void>;
  editCard(card: CompanionCard): Promise<boolean>;
  setDiscarded(cardId: string, isDiscarded: boolean): Promise<boolean>;
}

export function useCardCommands(request: CompanionRequest): CardCommands {
  const runCommand = useCommand();
  const { timeZone } = useToday();

  async function acceptProposals(proposals: Proposal[]): Promise<void> {
    // A toast would cover the buttons of the next card.
    const hasNextCard = listUnresolvedCards(request).length > proposals.length;
    const isAccepted = await runCommand(
      async (database) => {
        for (const proposal of proposals)
          await acceptCard(database, request.id, proposal, timeZone);
      },
      { undoMessage: hasNextCard ? undefined : describeAcceptance(proposals) },
    );
    if (isAccepted) playLightHaptic();
  }

  return {
    acceptProposals,
    editCard: (card) => runCommand((database) => updateCard(database, request.id, card)),
    setDiscarded: (cardId, isDiscarded) =>
      runCommand((database) => setCardDiscarded(database, request.id, cardId, isDiscarded)),
  };
}
