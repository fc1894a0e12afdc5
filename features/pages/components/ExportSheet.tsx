import { formatCount } from '@dayleaf/core';
import type { ReactElement } from 'react';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet, SheetBody } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';
import type { PageExporter } from '../hooks/usePageExport';

export function ExportSheet({ exporter }: { exporter: PageExporter }): ReactElement {
  const { isOpen, state, startExport, shareArchive, cancelExport } = exporter;
  const retryButton = (
    <Button label="Try again" size="large" onPress={() => startExport(state.pageIds)} />
  );

  return (
    <BottomSheet
      title={`Export ${formatCount(state.pageIds.length, 'page')}`}
      isOpen={isOpen}
      onClose={cancelExport}
    >
      {state.status === 'running' && (
        <SheetBody>
          <Text color="textSecondary">Gathering text, photos and drawings…</Text>
          <ProgressBar label="Export progress" fraction={state.fraction} />
          <Button label="Cancel" variant="secondary" size="large" onPress={cancelExport} />
        </SheetBody>
      )}
      {state.status === 'incomplete' && (
        <SheetBody>
          <Banner
            icon="cloud-off"
            tone="warning"
            message={`${formatCount(state.missingCount, 'picture')} couldn't be downloaded. Check your connection and try again, or export the rest now.`}
          />
          {retryButton}
          <Button
            label="Export the rest"
            variant="secondary"
            size="large"
            onPress={() => shareArchive(state.file)}
          />
        </SheetBody>
      )}
      {state.status === 'failed' && (
        <SheetBody>
          <Banner
            icon="alert-circle"
            tone="danger"
            message="Couldn't export. Check that your phone has free space, or choose fewer pages."
          />
          {retryButton}
        </SheetBody>
      )}
    </BottomSheet>
  );
}
