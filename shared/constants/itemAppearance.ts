import { ITEM_TYPE_APPEARANCE as CORE_ITEM_TYPE_APPEARANCE } from '@dayleaf/core/appearance';
import type { ItemType, Priority } from '@/shared/api/generated';
import type { IconName } from '@/shared/components/Icon';
import type { ColorName } from './colors';

export { PRIORITY_APPEARANCE, STATUS_LABELS } from '@dayleaf/core/appearance';

export const ITEM_TYPES: ItemType[] = ['todo', 'routine', 'memo', 'reminder', 'event'];

export const ITEM_TYPE_APPEARANCE: Record<
  ItemType,
  { label: string; pluralLabel: string; icon: IconName; color: ColorName }
> = CORE_ITEM_TYPE_APPEARANCE;

export const PRIORITIES: Priority[] = ['high', 'medium', 'low', 'none'];
