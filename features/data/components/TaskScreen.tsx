import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { StackHeader } from '@/shared/components/Header';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Screen } from '@/shared/components/Screen';
import { Spacing } from '@/shared/constants/layout';
import { useTheme } from '@/shared/hooks/useTheme';
import type { DataTask } from '../hooks/useDataTask';
import { StepBanner, StepLayout } from './StepLayout';

interface TaskScreenProps {
  title: string;
  task: DataTask;
  children: ReactNode;
}

/** Shows the progress of `task` while it runs, and otherwise `children` below any error. */
export function TaskScreen({ title, task, children }: TaskScreenProps): ReactElement {
  const { colors } = useTheme();
  const { progress, errorMessage, stopTask } = task;
  return (
    <Screen>
      <StackHeader title={title} />
      {errorMessage !== null && (
        <StepBanner tone="danger" icon="alert-circle" message={errorMessage} />
      )}
      {progress ? (
        <StepLayout
          icon="clock"
          title={`${progress.label}…`}
          message="Keep Dayleaf open until this finishes."
          actions={<Button label="Stop" variant="secondary" size="large" onPress={stopTask} />}
        >
          <View style={styles.progress}>
            <ProgressBar fraction={progress.fraction} label={progress.label} />
            <ActivityIndicator aria-hidden color={colors.accent} />
          </View>
        </StepLayout>
      ) : (
        children
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: Spacing.xxl, paddingHorizontal: Spacing.xxxl },
});
