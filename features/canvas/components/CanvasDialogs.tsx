import { getCanvasColorName } from '@dayleaf/core/appearance';
import type { ReactElement } from 'react';
import { DrawingEditorModal } from '@/features/drawing/components/DrawingEditorModal';
import { OptionSheet, type Option } from '@/shared/components/OptionSheet';
import { listContainers, moveToContainer } from '../actions/barActions';
import { saveDrawing } from '../actions/createActions';
import type { CanvasNode } from '../canvasTypes';
import type { EditableCanvas } from '../hooks/useCanvas';
import { ELEMENT_KINDS, getElementTitle } from '../utils/elementKinds';
import { findNode } from '../utils/scene';
import { ColorSheet } from './ColorSheet';

const NO_CONTAINER: Option<null> = { value: null, label: 'Loose on the canvas', icon: 'maximize' };

interface CanvasDialogsProps {
  canvas: EditableCanvas;
  /** Keeps a sheet's content the same while it closes. */
  activeNode: CanvasNode | undefined;
}

export function CanvasDialogs({ canvas, activeNode }: CanvasDialogsProps): ReactElement {
  const { dialog, scene, writer } = canvas;
  const node = dialog ? findNode(scene, dialog.element?.id) : activeNode;
  const containers = node ? listContainers(scene, node) : [];
  const containerId = node?.parent?.id ?? null;
  const closeDialog = (): void => canvas.setDialog(null);

  return (
    <>
      <ColorSheet
        isOpen={dialog?.type === 'color'}
        selectedName={node && getCanvasColorName(node)}
        onSelect={(color) =>
          node && writer.saveChanges([{ id: node.element.id, content: { color } }])
        }
        onClose={closeDialog}
      />
      <OptionSheet<string | null>
        isOpen={dialog?.type === 'container'}
        title="Put in"
        options={[
          NO_CONTAINER,
          ...containers.map((container): Option<string> => ({
            value: container.id,
            label: getElementTitle(container),
            description: ELEMENT_KINDS[container.kind].label,
            icon: container.kind === 'section' ? 'square' : 'layers',
          })),
        ]}
        selectedValue={containerId}
        onSelect={(selectedId) => {
          const container = containers.find(({ id }) => id === selectedId) ?? null;
          if (node && selectedId !== containerId) moveToContainer(canvas, node, container);
        }}
        onClose={closeDialog}
      />
      <DrawingEditorModal
        isOpen={dialog?.type === 'drawing'}
        attachmentId={dialog?.element?.content.attachmentId ?? null}
        onSave={(drawing) => saveDrawing(canvas, dialog?.element, drawing)}
        onClose={closeDialog}
      />
    </>
  );
}
