import { useQueryClient } from '@tanstack/react-query';
import { getPreference, savePreference } from '@/repositories/preferences';
import { useCommand } from '@/services/hooks/useCommand';
import { useLocalQuery } from '@/services/hooks/useLocalQuery';
import type { BoardViewport, BoardViewProps, VisibleSheet } from '../boardView';

type ViewportsByMode = Partial<Record<VisibleSheet['mode'], BoardViewport>>;

export type ViewportProps = Pick<BoardViewProps, 'initialViewport' | 'onViewportChange'>;

/** Remembers a sheet's viewport in each mode, on this device. Returns null while loading. */
export function useSheetViewport({ id, mode }: VisibleSheet): ViewportProps | null {
  const runCommand = useCommand();
  const queryClient = useQueryClient();
  const preferenceKey = `sheetViewports.${id}`;
  const { data: viewports, isPending } = useLocalQuery({
    queryKey: [preferenceKey],
    topics: [],
    load: (database) => getPreference<ViewportsByMode>(database, preferenceKey),
  });

  function saveViewport(viewport: BoardViewport): void {
    const newViewports = { ...viewports, [mode]: viewport };
    // A view reads its viewport once, from the cache, so the cache cannot wait for the write.
    queryClient.setQueryData([preferenceKey], newViewports);
    void runCommand((database) => savePreference(database, preferenceKey, newViewports));
  }

  if (isPending) return null;
  return { initialViewport: viewports?.[mode], onViewportChange: saveViewport };
}
