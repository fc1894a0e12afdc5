import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Radius } from '@/shared/constants/layout';
import { createThemedStyles } from '@/shared/hooks/useTheme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 5,
    overflow: 'hidden',
    borderRadius: Radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: Radius.pill, backgroundColor: colors.accent },
}));
