import type {
  ChangeItemCard,
  CompanionCard,
  CompanionRequest,
  CreateItemCard,
  CreateRecordCard,
} from '@/shared/api/generated';

/** A card that names exactly one change. A choice becomes one when an option is selected. */
export type Proposal = CreateItemCard | CreateRecordCard | ChangeItemCard;

export function isProposal(card: CompanionCard): card is Proposal {
  return card.kind === 'createItem' || card.kind === 'createRecord' || card.kind === 'changeItem';
}

export function needsDate(proposal: Proposal): boolean {
  if (proposal.kind === 'createItem') return proposal.item.hasUnresolvedDate;
  if (proposal.kind === 'createRecord') return false;
  return proposal.change.action === 'reschedule' && proposal.change.hasUnresolvedDate;
}

export function isCardResolved({ cardResolutions }: CompanionRequest, cardId: string): boolean {
  return cardId in cardResolutions;
}

/** Returns the cards that are waiting for Accept or Discard. */
export function listUnresolvedCards(request: CompanionRequest): CompanionCard[] {
  return request.resultCards.filter(
    (card) => (isProposal(card) || card.kind === 'chooseItem') && !isCardResolved(request, card.id),
  );
}
