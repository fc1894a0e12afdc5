import { useRef, useState } from 'react';
import { exportPages, type PageExport } from '@/services/export/exportPages';
import type { SharedFile } from '@/services/platform/files';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { useAccountSession } from '@/services/session/SessionContext';

type ExportState = { pageIds: string[] } & (
  | { status: 'running'; fraction: number }
  | ({ status: 'incomplete' } & PageExport)
  | { status: 'failed' }
);

export interface PageExporter {
  isOpen: boolean;
  state: ExportState;
  /** Builds the archive, then opens the share sheet unless something is missing from it. */
  startExport(pageIds: string[]): Promise<void>;
  shareArchive(file: SharedFile): Promise<void>;
  cancelExport(): void;
}

export function usePageExport(): PageExporter {
  const session = useAccountSession();
  const { crashReporter } = usePlatform();
  const abortControllerRef = useRef<AbortController>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [state, setState] = useState<ExportState>({ pageIds: [], status: 'running', fraction: 0 });

  function showFailure(error: unknown): void {
    crashReporter.reportError(error);
    setState(({ pageIds }) => ({ pageIds, status: 'failed' }));
    setIsOpen(true);
  }

  function shareArchive(file: SharedFile): Promise<void> {
    setIsOpen(false);
    return session.files.shareFile(file).catch(showFailure);
  }

  async function startExport(pageIds: string[]): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    function showProgress(fraction: number): void {
      if (!signal.aborted) setState({ pageIds, status: 'running', fraction });
    }

    showProgress(0);
    setIsOpen(true);
    try {
      const result = await exportPages(session, pageIds, { signal, onProgress: showProgress });
      if (signal.aborted) return;
      if (result.missingCount === 0) await shareArchive(result.file);
      else setState({ pageIds, status: 'incomplete', ...result });
    } catch (error) {
      if (!signal.aborted) showFailure(error);
    }
  }

  function cancelExport(): void {
    abortControllerRef.current?.abort();
    setIsOpen(false);
  }

  return { isOpen, state, startExport, shareArchive, cancelExport };
}
