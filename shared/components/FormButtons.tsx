import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/shared/constants/layout';
import { Button } from './Button';

interface FormButtonsProps {
  /** What the form edits, such as "record". It completes the labels. */
  subject: string;
  isSaving?: boolean;
  onSave(): void;
  destructiveAction: { label: string; onPress(): void } | null;
}

/** A form's Save button, beside the one that deletes what the form edits. */
export function FormButtons({
  subject,
  isSaving,
  onSave,
  destructiveAction,
}: FormButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {destructiveAction && (
        <Button
          {...destructiveAction}
          accessibilityLabel={`${destructiveAction.label} ${subject}`}
          variant="danger"
          size="large"
        />
      )}
      <Button
        label={`Save ${subject}`}
        size="large"
        isLoading={isSaving}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  saveButton: { flexGrow: 1 },
});
