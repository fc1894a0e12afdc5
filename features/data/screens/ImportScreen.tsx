import type { ReactElement } from 'react';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { ImportPreviewStep } from '../components/ImportPreviewStep';
import { ImportReportStep } from '../components/ImportReportStep';
import { StepLayout } from '../components/StepLayout';
import { TaskScreen } from '../components/TaskScreen';
import { useDataTask } from '../hooks/useDataTask';
import { useImport } from '../hooks/useImport';
import { IMPORT_SOURCES } from '../utils/wording';

export function ImportScreen(): ReactElement {
  const task = useDataTask();
  const { preview, result, chooseFile, startImport } = useImport(task);

  return (
    <TaskScreen title="Import" task={task}>
      {!preview && (
        <StepLayout
          icon="download"
          title="Bring your plans with you"
          message="Choose a file from another app. You'll see what it holds before anything is added."
          actions={<Button label="Choose a file" size="large" onPress={chooseFile} />}
        >
          {Object.values(IMPORT_SOURCES).map(({ name, icon, instructions }) => (
            <ListRow key={name} icon={icon} title={name} subtitle={instructions} />
          ))}
        </StepLayout>
      )}
      {preview && !result && (
        <ImportPreviewStep
          preview={preview}
          onImport={() => startImport(preview.content)}
          onChooseFile={chooseFile}
        />
      )}
      {preview && result && (
        <ImportReportStep
          result={result}
          warnings={preview.content.warnings}
          onChooseFile={chooseFile}
        />
      )}
    </TaskScreen>
  );
}
