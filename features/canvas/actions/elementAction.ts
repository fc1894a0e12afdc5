import type { IconName } from '@/shared/components/Icon';

/** A button of the bar that belongs to the selected element. */
export interface ElementAction {
  label: string;
  /** Says in full what `label` and `icon` say together. */
  accessibilityLabel?: string;
  icon: IconName;
  onPress(): void;
  isDisabled?: boolean;
  isHidden?: boolean;
}
