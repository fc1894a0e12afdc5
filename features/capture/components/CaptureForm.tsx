import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetState } from '@/features/items/hooks/useSheetState';
import { isAlarmInPast } from '@/features/items/utils/alarmOptions';
import { joinLines } from '@/features/items/utils/joinLines';
import type { ItemType } from '@/shared/api/generated';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';
import { TextInput } from '@/shared/components/TextField';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useCapture, type Capture } from '../hooks/useCapture';
import type { CaptureDefaults } from '../quickCaptureStore';
import type { CaptureDraft } from '../utils/resolveCapture';
import { CaptureChips, type CaptureSheetName } from './CaptureChips';

const PLACEHOLDERS: Record<ItemType, string> = {
  todo: 'Try “Book the dentist Friday 3pm #health”',
  routine: 'Try “Stretch every weekday at 7am”',
  memo: 'What do you want to remember?',
  reminder: 'Try “Pay rent next Monday 9am”',
  event: 'Try “Dinner with Sam tomorrow 7pm”',
};

function getHint({ text, phrase, values, needsDate }: Capture): string | undefined {
  if (needsDate && phrase.hasUnsupportedRecurrence)
    return "A routine can't repeat that way. Pick a date, or choose Routine and set its days.";
  if (needsDate) return "That date isn't clear. Pick one, or remove it.";
  if (values.title === '') return undefined;
  if (isAlarmInPast(values)) return "That time has passed, so this won't ring.";
  if (values.type === 'reminder' && values.alarmAt === null)
    return 'Add a time and this reminder will ring.';
  return values.title.toLowerCase() === text.trim().toLowerCase()
    ? undefined
    : `Saves as “${values.title}”`;
}

interface CaptureFormProps {
  initialDraft: CaptureDraft;
  defaults: CaptureDefaults;
}

export function CaptureForm({ initialDraft, defaults }: CaptureFormProps): ReactElement {
  const capture = useCapture(initialDraft, defaults);
  const sheets = useSheetState<CaptureSheetName>();

  function submitCapture(): void {
    if (capture.needsDate) sheets.openSheet('due');
    else void capture.addItem();
  }

  return (
    <View style={styles.form}>
      <TextInput
        label="What do you want to add?"
        placeholder={PLACEHOLDERS[capture.values.type]}
        variant="subheading"
        value={capture.text}
        autoFocus
        multiline
        readOnly={capture.isSubmitting}
        enterKeyHint="done"
        blurOnSubmit
        onChangeText={(text) => capture.updateDraft({ text: joinLines(text) })}
        onSubmitEditing={submitCapture}
        style={styles.input}
      />
      {capture.error ? (
        <Text role="alert" variant="detail" color="danger">
          {capture.error}
        </Text>
      ) : (
        <Text variant="detail" color="textSecondary" numberOfLines={2} style={styles.hint}>
          {getHint(capture)}
        </Text>
      )}
      <CaptureChips capture={capture} sheets={sheets} />
      <View style={styles.buttons}>
        <Button
          label="More details"
          icon="maximize-2"
          variant="secondary"
          onPress={capture.openInEditor}
        />
        <Button label="Add" icon="plus" onPress={submitCapture} style={styles.addButton} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: Spacing.xs, paddingHorizontal: GUTTER },
  input: { maxHeight: 140, paddingVertical: 10 },
  // Holds its line while empty, so that the sheet keeps its height during typing.
  hint: { minHeight: Spacing.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm, paddingTop: Spacing.sm },
  addButton: { flexGrow: 1 },
});
