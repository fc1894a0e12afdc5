import { NodeViewWrapper, type ReactNodeViewProps } from '@tiptap/react';
import { useEffect, useRef, useState, type MouseEvent, type ReactElement } from 'react';
import { clampWidthRatio, getMediaAttributes } from '../utils/mediaAttributes';
import { useMediaContext } from './MediaContext';
import { ResizeHandle } from './ResizeHandle';
import { useMediaUri } from './useMediaUri';

const WIDTH_RATIO_STEP = 0.25;

const MEDIA_LABELS = {
  photo: { name: 'Photo', openLabel: 'View' },
  drawing: { name: 'Drawing', openLabel: 'Edit' },
};

/**
 * A tap shows the block's controls without selecting it in the editor. A selection would raise the
 * keyboard, and the next keystroke would replace the block.
 */
export function MediaBlock({
  node,
  editor,
  getPos,
  updateAttributes,
  deleteNode,
}: ReactNodeViewProps): ReactElement {
  const { onEvent } = useMediaContext();
  const mediaType = node.type.name === 'drawing' ? 'drawing' : 'photo';
  const { name, openLabel } = MEDIA_LABELS[mediaType];
  const { attachmentId, aspectRatio, widthRatio } = getMediaAttributes(node.attrs);
  const uri = useMediaUri(mediaType, attachmentId);
  const blockRef = useRef<HTMLDivElement>(null);
  const [isActive, setIsActive] = useState(false);
  const [draggedRatio, setDraggedRatio] = useState<number | null>(null);

  useEffect(() => {
    if (!isActive) return;
    function deactivateIfOutside({ target }: Event): void {
      if (target instanceof Node && !blockRef.current?.contains(target)) setIsActive(false);
    }
    document.addEventListener('pointerdown', deactivateIfOutside);
    return () => document.removeEventListener('pointerdown', deactivateIfOutside);
  }, [isActive]);

  function activateBlock(): void {
    editor.view.dom.blur();
    setIsActive(true);
  }

  function openMedia(): void {
    const position = getPos();
    if (position !== undefined) onEvent({ type: 'mediaOpen', mediaType, attachmentId, position });
  }

  function saveWidthRatio(newRatio: number): void {
    updateAttributes({ widthRatio: clampWidthRatio(newRatio) });
    setDraggedRatio(null);
  }

  function renderResizeButton(label: string, ratioChange: number): ReactElement {
    const newRatio = clampWidthRatio(widthRatio + ratioChange);
    return (
      <button disabled={newRatio === widthRatio} onClick={() => saveWidthRatio(newRatio)}>
        {label}
      </button>
    );
  }

  return (
    <NodeViewWrapper
      ref={blockRef}
      className={`media media-${mediaType}`}
      style={{ '--width-ratio': draggedRatio ?? widthRatio, '--aspect-ratio': aspectRatio }}
      onMouseDown={(event: MouseEvent) => event.preventDefault()}
    >
      <div className="media-frame">
        <button
          className="media-content"
          aria-label={name}
          aria-expanded={isActive}
          onClick={isActive ? openMedia : activateBlock}
        >
          {uri ? (
            <img src={uri} alt="" draggable={false} />
          ) : (
            <span>{uri === null && 'Not downloaded yet'}</span>
          )}
        </button>
        {isActive && (
          <ResizeHandle
            widthRatio={widthRatio}
            getFullWidth={() => blockRef.current?.clientWidth ?? 1}
            onResize={setDraggedRatio}
            onResizeEnd={saveWidthRatio}
          />
        )}
      </div>
      {isActive && draggedRatio === null && (
        <div role="group" aria-label={`${name} actions`} className="media-actions">
          <button onClick={openMedia}>{openLabel}</button>
          {renderResizeButton('Smaller', -WIDTH_RATIO_STEP)}
          {renderResizeButton('Larger', WIDTH_RATIO_STEP)}
          <button onClick={deleteNode}>Remove</button>
        </div>
      )}
    </NodeViewWrapper>
  );
}
