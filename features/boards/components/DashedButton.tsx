import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface DashedButtonProps {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** The outline at the end of a list, which adds one more entry. */
export function DashedButton({ style, ...buttonProps }: DashedButtonProps): ReactElement {
  return (
    <Button
      {...buttonProps}
      icon="plus"
      variant="plain"
      size="large"
      style={[useStyles().outline, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: {
    borderRadius: Radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
