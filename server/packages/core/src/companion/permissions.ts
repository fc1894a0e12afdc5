type CardPermission = 'createItems' | 'editItems' | 'deleteItems';

/** The fields of a CompanionCard that decide its permission. */
interface CardActions {
  kind: string;
  change?: { action: string };
  options?: { change: { action: string } }[];
}

/** Returns the permission that accepting `card` needs, or null for a card that changes nothing. */
export function getRequiredPermission(card: CardActions): CardPermission | null {
  if (card.kind === 'createItem' || card.kind === 'createRecord') return 'createItems';
  const actions = (card.options ?? [card]).flatMap(({ change }) => change?.action ?? []);
  if (actions.length === 0) return null;
  return actions.includes('delete') ? 'deleteItems' : 'editItems';
}
