import type { FieldValues } from '@dayleaf/core';
import { getRequiredPermission } from '@dayleaf/core/companion';
import { getPermissions } from '@/repositories/companion';
import type { Database } from '@/repositories/database';
import { isCardResolved, needsDate, type Proposal } from '@/services/companion/proposals';
import type { CompanionCard } from '@/shared/api/generated';
import { UserFacingError } from '@/shared/utils/UserFacingError';
import { applyProposal } from './companionProposals';
import { getEntity, updateEntity } from './entities';

async function saveResolution(
  database: Database,
  requestId: string,
  cardId: string,
  resolution: 'accepted' | 'discarded' | null,
): Promise<void> {
  // Null removes the key. A stored request never holds it, so this is not a CompanionRequest.
  const changedFields: FieldValues = { cardResolutions: { [cardId]: resolution } };
  await updateEntity(database, 'companionRequest', requestId, changedFields);
}

/** Stores the user's edit of an unresolved card, so that it survives a restart and reaches other devices. */
export function updateCard(
  database: Database,
  requestId: string,
  editedCard: CompanionCard,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const request = await getEntity(transaction, 'companionRequest', requestId);
    if (isCardResolved(request, editedCard.id)) return;
    const resultCards = request.resultCards.map((card) =>
      card.id === editedCard.id ? editedCard : card,
    );
    await updateEntity(transaction, 'companionRequest', requestId, { resultCards });
  });
}

/** Applies `proposal` and records it as accepted, in one transaction. A resolved card changes nothing. */
export function acceptCard(
  database: Database,
  requestId: string,
  proposal: Proposal,
  timeZone: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const request = await getEntity(transaction, 'companionRequest', requestId);
    if (isCardResolved(request, proposal.id)) return;
    const permission = getRequiredPermission(proposal);
    if (permission && !(await getPermissions(transaction))[permission])
      throw new UserFacingError("The companion isn't allowed to do this. Check its settings.");
    if (needsDate(proposal)) throw new UserFacingError('Pick a date first.');

    await applyProposal(transaction, proposal, timeZone);
    await updateCard(transaction, requestId, proposal);
    await saveResolution(transaction, requestId, proposal.id, 'accepted');
  });
}

/** Discards a card or brings it back. An accepted card stays accepted. */
export function setCardDiscarded(
  database: Database,
  requestId: string,
  cardId: string,
  isDiscarded: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { cardResolutions } = await getEntity(transaction, 'companionRequest', requestId);
    if (cardResolutions[cardId] !== 'accepted')
      await saveResolution(transaction, requestId, cardId, isDiscarded ? 'discarded' : null);
  });
}
