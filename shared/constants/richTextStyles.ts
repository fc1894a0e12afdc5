import { Colors, type ColorScheme } from './colors';
import { GUTTER } from './layout';
import { FontFamily } from './typography';

/** A square tile of stroked SVG paths that repeats over a sheet of paper. */
export interface PaperTexture {
  tileSize: number;
  layers: { path: string; color: string; strokeWidth: number }[];
}

/** Lines or dots that text sits on. Its `tileSize` equals the text's line height. */
interface Ruling extends PaperTexture {
  linesPerTile: number;
}

/** How a document looks, in the editor and in previews. It crosses to the WebView as JSON. */
export interface RichTextStyle {
  tone: ColorScheme;
  fontFamily: string;
  /** Null for a typeface without a bold weight, which is then synthesized. */
  boldFontFamily: string | null;
  fontSize: number;
  lineHeight: number;
  textColor: string;
  mutedColor: string;
  accentColor: string;
  paddingLeft: number;
  paddingRight: number;
  ruling: Ruling | null;
  hasPhotoFrames: boolean;
}

/** Multiples of `fontSize`. A heading keeps the body's line height, and so stays on the ruling. */
export const HEADING_SCALES = { primary: 1.35, secondary: 1.15 };

export const PHOTO_FRAME = { color: '#FFFFFF', shadow: '0 2px 6px rgba(20, 28, 25, 0.22)' };

/** The style of a body that is written on the app's own background. */
export function getPlainRichTextStyle(tone: ColorScheme): RichTextStyle {
  const colors = Colors[tone];
  return {
    tone,
    fontFamily: FontFamily.regular,
    boldFontFamily: FontFamily.bold,
    fontSize: 16,
    lineHeight: 26,
    textColor: colors.textPrimary,
    mutedColor: colors.textSecondary,
    accentColor: colors.accent,
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
    ruling: null,
    hasPhotoFrames: false,
  };
}
