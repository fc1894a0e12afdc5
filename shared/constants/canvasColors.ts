export {
  CANVAS_COLOR_LABELS,
  CANVAS_COLOR_NAMES,
  CanvasColors,
  GridDotColors,
  STICKY_INK_COLOR,
  STICKY_PLACEHOLDER_COLOR,
  STICKY_SHADOW,
  type CanvasColorName,
} from '@dayleaf/core/appearance';
