import { useState, type ReactElement } from 'react';
import { useOpenItem } from '@/features/items/hooks/useOpenItem';
import { isCardResolved } from '@/services/companion/proposals';
import type { ChangeItemCard, ChooseItemCard, ItemChange } from '@/shared/api/generated';
import { Icon } from '@/shared/components/Icon';
import { useCardCommands } from '../../hooks/useCardCommands';
import { useCurrentItems } from '../../hooks/useCurrentItems';
import { getChangeCaption } from '../../utils/cardLabels';
import { CardFrame, type CardProps } from './CardFrame';
import { ChangeDetails } from './ChangeDetails';
import { ChangeSheet } from './ChangeSheet';
import { ItemSummaryRow } from './ItemSummaryRow';
import { ProposalFooter } from './ProposalFooter';

type ChangeCard = ChangeItemCard | ChooseItemCard;

function replaceChange(card: ChangeCard, itemId: string, change: ItemChange): ChangeCard {
  if (card.kind === 'changeItem') return { ...card, change };
  const options = card.options.map((option) =>
    option.item.id === itemId ? { ...option, change } : option,
  );
  return { ...card, options };
}

/** A change to one item. When several items match, the user first chooses which. */
export function ChangeCardView({ request, card }: CardProps<ChangeCard>): ReactElement | null {
  const options = card.kind === 'chooseItem' ? card.options : [card];
  const { editCard } = useCardCommands(request);
  const openItem = useOpenItem();
  const getCurrentItem = useCurrentItems(options.map(({ item }) => item));
  const [chosenItemId, setChosenItemId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!options[0]) return null;

  const isEditable = !isCardResolved(request, card.id);
  const option =
    card.kind === 'changeItem' ? card : options.find(({ item }) => item.id === chosenItemId);
  const isDeleted = option !== undefined && getCurrentItem(option.item).isDeleted;
  // An open card compares with the item as it is now. A resolved one keeps what it showed then.
  const proposal: ChangeItemCard | undefined = option && {
    id: card.id,
    kind: 'changeItem',
    item: isEditable ? getCurrentItem(option.item).item : option.item,
    change: option.change,
  };
  const openSheet = (): void => setIsSheetOpen(true);

  const optionRows = options.map(({ item }, index) => {
    const isChosen = item.id === chosenItemId;
    return (
      <ItemSummaryRow
        key={item.id}
        {...getCurrentItem(item)}
        role="radio"
        aria-checked={isChosen}
        trailing={
          <Icon
            name={isChosen ? 'check-circle' : 'circle'}
            color={isChosen ? 'accent' : 'controlBorder'}
          />
        }
        hasDivider={index < options.length - 1}
        onPress={() => setChosenItemId(item.id)}
      />
    );
  });

  return (
    <CardFrame
      caption={getChangeCaption((option ?? options[0]).change.action, proposal?.item.type)}
      title={proposal?.item.title ?? 'Which one do you mean?'}
      rows={card.kind === 'chooseItem' && isEditable && optionRows}
    >
      {proposal && (
        <>
          <ChangeDetails
            item={proposal.item}
            change={proposal.change}
            onEdit={isEditable && !isDeleted ? openSheet : undefined}
          />
          <ChangeSheet
            item={proposal.item}
            change={proposal.change}
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
            onChange={(change) => editCard(replaceChange(card, proposal.item.id, change))}
          />
        </>
      )}
      <ProposalFooter
        request={request}
        card={card}
        proposal={proposal}
        unavailableMessage={isDeleted ? 'This item has since been deleted.' : undefined}
        onPickDate={openSheet}
        onOpen={proposal && !isDeleted ? () => openItem(proposal.item) : undefined}
      />
    </CardFrame>
  );
}
