import type { VisibleElement } from '@/features/boards/boardView';
import type { ElementKind } from '@/shared/api/generated';
import { buildElement } from '../utils/elementKinds';
import { createScene } from '../utils/scene';

/** Builds a scene whose element ids are the keys of `fieldsById`, ordered as they are written. */
export function buildScene(
  fieldsById: Record<string, Partial<VisibleElement> & { kind: ElementKind }>,
) {
  return createScene(
    Object.entries(fieldsById).map(([id, fields], order) =>
      buildElement(fields.kind, { id, order, ...fields }),
    ),
  );
}
