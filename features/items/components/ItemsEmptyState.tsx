import type { ReactElement } from 'react';
import type { ItemStatus, ItemType } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';
import { ITEM_TYPE_APPEARANCE } from '@/shared/constants/itemAppearance';

const CLOSED_STATES = {
  done: {
    icon: 'check',
    title: 'Nothing completed yet',
    message: 'What you tick off is kept here.',
  },
  letGo: {
    icon: 'wind',
    title: 'Nothing let go',
    message: 'Not everything needs finishing. Swipe a row to the left to let it go.',
  },
  archived: {
    icon: 'archive',
    title: 'Nothing archived',
    message: 'Press and hold something to put it away without deleting it.',
  },
} as const;

interface ItemsEmptyStateProps {
  type: ItemType;
  status: ItemStatus;
  /** The sentence for an empty list of open items. */
  openMessage: string;
  onAdd(): void;
  onShowOpen(): void;
}

export function ItemsEmptyState({
  type,
  status,
  openMessage,
  onAdd,
  onShowOpen,
}: ItemsEmptyStateProps): ReactElement {
  const { icon, label, pluralLabel } = ITEM_TYPE_APPEARANCE[type];
  if (status !== 'open') {
    return (
      <EmptyState
        {...CLOSED_STATES[status]}
        action={{ label: `Back to your ${pluralLabel.toLowerCase()}`, onPress: onShowOpen }}
      />
    );
  }
  return (
    <EmptyState
      icon={icon}
      title={`No ${pluralLabel.toLowerCase()} right now`}
      message={openMessage}
      action={{ label: `Add a ${label.toLowerCase()}`, onPress: onAdd }}
    />
  );
}
