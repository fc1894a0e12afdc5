import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '@/shared/hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'hasDivider' | 'disabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={disabled ?? false}
          onValueChange={onChange}
          thumbColor={colors.onPrimary}
          trackColor={{ true: colors.primary, false: colors.controlBorder }}
        />
      }
    />
  );
}
