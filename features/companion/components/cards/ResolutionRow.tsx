import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { MIN_TOUCH_TARGET } from '@/shared/constants/layout';

const RESOLUTION_APPEARANCE = {
  accepted: { label: 'Accepted', icon: 'check', color: 'accent', actionLabel: 'Open' },
  discarded: { label: 'Discarded', icon: 'x', color: 'textSecondary', actionLabel: 'Bring back' },
} as const;

interface ResolutionRowProps {
  resolution: keyof typeof RESOLUTION_APPEARANCE;
  onPress?(): void;
}

export function ResolutionRow({ resolution, onPress }: ResolutionRowProps): ReactElement {
  const { label, icon, color, actionLabel } = RESOLUTION_APPEARANCE[resolution];
  return (
    <View aria-live="polite" style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {onPress && (
        <Touchable onPress={() => onPress()} style={styles.action}>
          <Text variant="label" color="accent" align="right">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_TARGET },
  label: { flex: 1 },
  action: { alignSelf: 'stretch', justifyContent: 'center', minWidth: MIN_TOUCH_TARGET },
});
