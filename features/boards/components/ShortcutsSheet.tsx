import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { BottomSheet, SheetBody, type SheetVisibility } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { Spacing } from '@/shared/constants/layout';
import { SHORTCUTS } from '../utils/shortcuts';

const MODIFIER_LABEL = Platform.OS === 'ios' ? 'Cmd' : 'Ctrl';

export function ShortcutsSheet(visibility: SheetVisibility): ReactElement {
  return (
    <BottomSheet {...visibility} title="Keyboard shortcuts">
      <SheetBody>
        <View style={styles.rows}>
          {SHORTCUTS.map(({ label, keyLabel, hasModifier, hasShift }) => (
            <View key={label} accessible style={styles.row}>
              <Text style={styles.label}>{label}</Text>
              {hasModifier && <Badge label={MODIFIER_LABEL} color="textPrimary" />}
              {hasShift && <Badge label="Shift" color="textPrimary" />}
              <Badge label={keyLabel} color="textPrimary" />
            </View>
          ))}
        </View>
        <Button label="Close" variant="secondary" onPress={visibility.onClose} />
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: Spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: Spacing.xs },
  label: { flex: 1 },
});
