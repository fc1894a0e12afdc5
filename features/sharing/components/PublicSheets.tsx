import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SheetBar } from '@/features/boards/components/SheetBar';
import { CanvasView } from '@/features/canvas/components/CanvasView';
import { DrawingLoaderContext } from '@/features/drawing/hooks/useDrawing';
import { KanbanView } from '@/features/kanban/components/KanbanView';
import { usePlatform } from '@/services/platform/PlatformAdapters';
import { createQueryClient } from '@/services/session/accountSession';
import { loadPublicDrawing } from '@/services/sharing/publicBoard';
import type { PublicSheet } from '@/shared/api/generated';
import { EmptyState } from '@/shared/components/EmptyState';

interface PublicSheetsProps {
  slug: string;
  sheets: PublicSheet[];
}

export function PublicSheets({ slug, sheets }: PublicSheetsProps): ReactElement {
  const { apiUrl } = usePlatform();
  // Attachment ids are unique only per owner, so another owner's drawings get a cache of their own.
  const [drawingQueryClient] = useState(createQueryClient);
  const [selectedSheetId, setSelectedSheetId] = useState<string>();
  const [modesBySheetId, setModesBySheetId] = useState<Record<string, PublicSheet['mode']>>({});

  const selectedSheet = sheets.find(({ id }) => id === selectedSheetId) ?? sheets[0];
  if (!selectedSheet) return <EmptyState icon="columns" title="This project has no sheets yet" />;

  const sheet = { ...selectedSheet, mode: modesBySheetId[selectedSheet.id] ?? selectedSheet.mode };
  const BoardView = sheet.mode === 'kanban' ? KanbanView : CanvasView;
  return (
    <QueryClientProvider client={drawingQueryClient}>
      <SheetBar
        sheets={sheets}
        selectedSheet={sheet}
        onSelectSheet={setSelectedSheetId}
        onSelectMode={(mode) => setModesBySheetId({ ...modesBySheetId, [sheet.id]: mode })}
      />
      <DrawingLoaderContext value={(id) => loadPublicDrawing(apiUrl, slug, id)}>
        <BoardView
          key={sheet.id}
          sheet={sheet}
          elements={sheet.elements}
          itemsById={Object.fromEntries(sheet.items.map((item) => [item.id, item]))}
          editing={null}
        />
      </DrawingLoaderContext>
    </QueryClientProvider>
  );
}
