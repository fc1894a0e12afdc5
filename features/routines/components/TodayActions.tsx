import { getRoutineDayState } from '@dayleaf/core/routines';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrackedRoutine } from '@/repositories/routines';
import { reopenItem } from '@/services/commands/items';
import { useCommand } from '@/services/hooks/useCommand';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { GUTTER, Spacing } from '@/shared/constants/layout';
import { useToday } from '@/shared/hooks/useToday';
import { useLogRoutineDay } from '../hooks/useLogRoutineDay';

export function TodayActions({
  routine: { item, history },
}: {
  routine: TrackedRoutine;
}): ReactElement {
  const runCommand = useCommand();
  const { today } = useToday();
  const logDay = useLogRoutineDay(item.id);
  const state = getRoutineDayState(history, today, today);
  const undoAction = { label: 'Undo', onPress: () => logDay(today, 'open') };

  if (item.status !== 'open') {
    const resumeAction = {
      label: 'Resume',
      onPress: () => runCommand((database) => reopenItem(database, item.id)),
    };
    return (
      <Banner
        icon="archive"
        message="This routine is archived."
        action={resumeAction}
        style={styles.footer}
      />
    );
  }
  if (state === 'done')
    return (
      <Banner
        tone="accent"
        icon="check-circle"
        message="Done for today."
        action={undoAction}
        style={styles.footer}
      />
    );
  if (state === 'skipped')
    return (
      <Banner
        tone="warning"
        icon="skip-forward"
        message="Skipped today. Your streak is safe."
        action={undoAction}
        style={styles.footer}
      />
    );
  return (
    <View style={[styles.footer, styles.buttons]}>
      {state === 'due' && (
        <Button
          label="Skip today"
          icon="skip-forward"
          variant="secondary"
          size="large"
          onPress={() => logDay(today, 'skipped')}
          style={styles.button}
        />
      )}
      <Button
        label="Done today"
        icon="check"
        variant={state === 'due' ? 'primary' : 'secondary'}
        size="large"
        onPress={() => logDay(today, 'done')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 52, marginHorizontal: GUTTER, marginVertical: Spacing.md },
  buttons: { flexDirection: 'row', gap: Spacing.sm },
  button: { flex: 1 },
});
