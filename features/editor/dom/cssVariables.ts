import { Colors } from '@/shared/constants/colors';
import { MIN_TOUCH_TARGET } from '@/shared/constants/layout';
import {
  HEADING_SCALES,
  PHOTO_FRAME,
  type PaperTexture,
  type RichTextStyle,
} from '@/shared/constants/richTextStyles';
import { FontFamily, Typography } from '@/shared/constants/typography';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** Makes a checklist entry as high as a touch target. On ruled paper it grows downwards, by whole lines. */
function getChecklistPadding(
  { ruling }: RichTextStyle,
  rowHeight: number,
): { top: number; bottom: number } {
  const missingHeight = Math.max(0, MIN_TOUCH_TARGET - rowHeight);
  if (!ruling) return { top: missingHeight / 2, bottom: missingHeight / 2 };
  const lineSpacing = rowHeight / ruling.linesPerTile;
  return { top: 0, bottom: Math.ceil(missingHeight / lineSpacing) * lineSpacing };
}

function createTileUrl({ tileSize, layers }: PaperTexture): string {
  const paths = layers.map(
    ({ path, color, strokeWidth }) =>
      `<path d="${path}" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${tileSize} ${tileSize}">${paths.join('')}</svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

/** Android's WebView multiplies font sizes and line heights by the system's font scale; iOS's does not. */
function getTextZoom(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** Returns the custom properties that editor.css and media.css read. */
export function getCssVariables(
  style: RichTextStyle,
  fontScale: number,
  minHeight: number,
): Record<string, string | number> {
  const colors = Colors[style.tone];
  const textZoom = getTextZoom();
  // WebKit rounds line heights to whole pixels, and the ruling must repeat at the same distance.
  const rowHeight = Math.round(style.lineHeight * fontScale);
  const checklistPadding = getChecklistPadding(style, rowHeight);
  return {
    '--font': style.fontFamily,
    '--bold-font': style.boldFontFamily ?? style.fontFamily,
    '--bold-weight': style.boldFontFamily ? 'normal' : 'bold',
    '--font-size': `${(style.fontSize * fontScale) / textZoom}px`,
    '--line-height': `${rowHeight / textZoom}px`,
    '--row-height': `${rowHeight}px`,
    '--primary-heading-scale': HEADING_SCALES.primary,
    '--secondary-heading-scale': HEADING_SCALES.secondary,
    '--min-height': `${minHeight}px`,
    '--padding-left': `${style.paddingLeft}px`,
    '--padding-right': `${style.paddingRight}px`,
    '--checklist-padding-top': `${checklistPadding.top}px`,
    '--checklist-padding-bottom': `${checklistPadding.bottom}px`,
    '--touch-target': `${MIN_TOUCH_TARGET}px`,
    '--ruling': style.ruling ? createTileUrl(style.ruling) : 'none',
    '--text-color': style.textColor,
    '--muted-color': style.mutedColor,
    '--accent-color': style.accentColor,
    '--on-accent-color': colors.surface,
    '--placeholder-background': colors.surfaceMuted,
    '--control-font': `${Typography.detail.fontSize / textZoom}px ${FontFamily.regular}, sans-serif`,
    '--control-background': colors.toastBackground,
    '--control-color': colors.toastText,
    '--frame-color': PHOTO_FRAME.color,
    '--frame-shadow': PHOTO_FRAME.shadow,
  };
}
