import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/shared/constants/layout';
import { BottomSheet, SheetBody, type SheetVisibility } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetVisibility {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  cancelLabel?: string;
}

/** For what cannot be undone. Everything else acts at once and offers Undo. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <BottomSheet {...sheetProps}>
      <SheetBody>
        <Text color="textSecondary">{message}</Text>
        <View style={styles.buttons}>
          <Button label={confirmLabel} variant="danger" size="large" onPress={handleConfirm} />
          <Button
            label={cancelLabel}
            variant="secondary"
            size="large"
            onPress={sheetProps.onClose}
          />
        </View>
      </SheetBody>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: Spacing.sm } });
