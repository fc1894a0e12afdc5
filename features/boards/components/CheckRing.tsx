import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

interface CheckRingProps {
  isChecked: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Draws a checkbox for a control that handles the touch itself. */
export function CheckRing({ isChecked, style }: CheckRingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isChecked && styles.checkedRing, style]}>
      {isChecked && <Icon name="check" size={14} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  checkedRing: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
