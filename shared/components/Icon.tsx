import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorName } from '@/shared/constants/colors';
import { useTheme } from '@/shared/hooks/useTheme';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
