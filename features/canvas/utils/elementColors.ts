import {
  CANVAS_COLOR_NAMES,
  CanvasColors,
  STICKY_INK_COLOR,
  STICKY_PLACEHOLDER_COLOR,
  type CanvasColorName,
} from '@/shared/constants/canvasColors';
import { Colors, type ColorScheme } from '@/shared/constants/colors';
import type { CanvasNode } from '../canvasTypes';
import { isMindBranch } from './elementKinds';

export interface ElementColors {
  /** The colour behind the element's text. */
  fill: string;
  text: string;
  placeholder: string;
  stroke: string;
}

/** A name that this version does not know falls back to the default of the element's kind. */
export function getColorName({ element, color }: CanvasNode): CanvasColorName {
  const defaultName = element.kind === 'sticky' ? 'yellow' : 'green';
  return CANVAS_COLOR_NAMES.find((name) => name === color) ?? defaultName;
}

export function getElementColors(node: CanvasNode, colorScheme: ColorScheme): ElementColors {
  const { paper, tint, stroke } = CanvasColors[colorScheme][getColorName(node)];
  const { surface, textPrimary, textSecondary } = Colors[colorScheme];
  const { kind } = node.element;
  if (kind === 'sticky')
    return { fill: paper, text: STICKY_INK_COLOR, placeholder: STICKY_PLACEHOLDER_COLOR, stroke };
  if (kind === 'mindNode' && !isMindBranch(node))
    return { fill: stroke, text: surface, placeholder: tint, stroke };
  const fill = kind === 'section' || kind === 'collection' ? tint : surface;
  return { fill, text: textPrimary, placeholder: textSecondary, stroke };
}
