import type { CalendarDate } from '@dayleaf/core';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { DayReview } from '@/repositories/dayCloses';
import { closeDay, type TodoDecision } from '@/services/commands/dayClosing';
import { useCommand } from '@/services/hooks/useCommand';
import { Button } from '@/shared/components/Button';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { TextField } from '@/shared/components/TextField';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { formatDate } from '@/shared/utils/formatDate';
import { playSuccessHaptic } from '@/shared/utils/haptics';
import { saveClosingDraft, type ClosingDraft } from '../hooks/useClosingDraft';
import { getDayNames } from '../utils/dayNames';
import { NEUTRAL_MOOD } from '../utils/moods';
import { ClosingLayout } from './ClosingLayout';
import type { ClosingResult } from './ClosingSummary';
import { MoodPicker } from './MoodPicker';
import { OpenTodos } from './OpenTodos';

interface ClosingFormProps {
  date: CalendarDate;
  review: DayReview;
  draft: ClosingDraft;
  onChangeDraft(changes: ClosingDraft): void;
  onBeforeSave(): void;
  onClosed(result: ClosingResult): void;
}

export function ClosingForm({
  date,
  review,
  draft,
  onChangeDraft,
  onBeforeSave,
  onClosed,
}: ClosingFormProps): ReactElement {
  const runCommand = useCommand();
  const { today, timeZone } = useToday();
  const [isSaving, setIsSaving] = useState(false);
  const { dayClose, doneCount } = review;
  const todos = review.openTodos.map(({ item }) => item);
  const decisionsByItemId = draft.decisionsByItemId ?? {};
  const mood = draft.mood ?? dayClose?.mood ?? NEUTRAL_MOOD;
  const note = draft.note ?? dayClose?.note ?? '';
  const baseRevision = draft.baseRevision ?? dayClose?.revision ?? 0;
  const countDecisions = (action: TodoDecision['action']): number =>
    todos.filter(({ id }) => decisionsByItemId[id]?.action === action).length;

  async function finishDay(): Promise<void> {
    setIsSaving(true);
    onBeforeSave();
    const isSaved = await runCommand(async (database) => {
      await closeDay(database, { ...draft, date, timeZone, decisionsByItemId, mood });
      await saveClosingDraft(database, date, null);
    });
    setIsSaving(false);
    if (!isSaved) return;
    Keyboard.dismiss();
    playSuccessHaptic();
    onClosed({
      mood,
      note,
      doneCount: doneCount + countDecisions('done'),
      movedCount: countDecisions('move'),
      letGoCount: countDecisions('letGo'),
    });
  }

  return (
    <ClosingLayout
      subtitle={formatDate(date, 'long') + (doneCount > 0 ? ` · ${doneCount} done` : '')}
      footer={
        <Button
          label={dayClose ? 'Save changes' : 'Finish the day'}
          size="large"
          isLoading={isSaving}
          onPress={finishDay}
        />
      }
    >
      <SectionLabel label="Still open" />
      <View style={styles.section}>
        <OpenTodos
          date={date}
          todos={todos}
          decisionsByItemId={decisionsByItemId}
          onChange={(decisions) => onChangeDraft({ decisionsByItemId: decisions })}
        />
      </View>
      <SectionLabel label={`How was ${getDayNames(date, today).dayName}?`} />
      <View style={styles.section}>
        <MoodPicker
          selectedMood={mood}
          onSelect={(selectedMood) => onChangeDraft({ mood: selectedMood })}
        />
        <TextField
          label="Note"
          placeholder="What would you like to remember?"
          multiline
          value={note}
          onChangeText={(text) => onChangeDraft({ note: text, baseRevision })}
          style={styles.note}
        />
      </View>
    </ClosingLayout>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.md, paddingTop: Spacing.sm, paddingHorizontal: GUTTER },
  note: { minHeight: 132 },
});
