import { getCanvasColorName } from '@dayleaf/core/appearance';
import {
  CanvasColors,
  STICKY_INK_COLOR,
  STICKY_PLACEHOLDER_COLOR,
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

export function getElementColors(node: CanvasNode, colorScheme: ColorScheme): ElementColors {
  const { paper, tint, stroke } = CanvasColors[colorScheme][getCanvasColorName(node)];
  const { surface, textPrimary, textSecondary } = Colors[colorScheme];
  const { kind } = node.element;
  if (kind === 'sticky')
    return { fill: paper, text: STICKY_INK_COLOR, placeholder: STICKY_PLACEHOLDER_COLOR, stroke };
  if (kind === 'mindNode' && !isMindBranch(node))
    return { fill: stroke, text: surface, placeholder: tint, stroke };
  const fill = kind === 'section' || kind === 'collection' ? tint : surface;
  return { fill, text: textPrimary, placeholder: textSecondary, stroke };
}
