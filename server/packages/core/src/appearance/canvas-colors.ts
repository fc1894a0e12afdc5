import type { LayoutNode } from '../board/types';
import type { ColorScheme } from './colors';

export const CANVAS_COLOR_NAMES = ['yellow', 'orange', 'pink', 'purple', 'blue', 'green'] as const;

export type CanvasColorName = (typeof CANVAS_COLOR_NAMES)[number];

export const CANVAS_COLOR_LABELS: Record<CanvasColorName, string> = {
  yellow: 'Yellow',
  orange: 'Orange',
  pink: 'Pink',
  purple: 'Purple',
  blue: 'Blue',
  green: 'Green',
};

/** `paper` fills a sticky note, `tint` a section, and `stroke` draws a mind map's lines. */
export const CanvasColors: Record<
  ColorScheme,
  Record<CanvasColorName, { paper: string; tint: string; stroke: string }>
> = {
  light: {
    yellow: { paper: '#FCE9A3', tint: '#FAF2D4', stroke: '#8F6410' },
    orange: { paper: '#FDD3B0', tint: '#FAE9DF', stroke: '#B5533A' },
    pink: { paper: '#FACDD8', tint: '#FAE7EC', stroke: '#B0446B' },
    purple: { paper: '#DFD3F8', tint: '#EAE6F8', stroke: '#8A5A9E' },
    blue: { paper: '#C6E0F8', tint: '#E4EDF9', stroke: '#4A5BB8' },
    green: { paper: '#CBEBCB', tint: '#E4F0EA', stroke: '#2C6C54' },
  },
  dark: {
    yellow: { paper: '#DCC87E', tint: '#2F2A17', stroke: '#DDB45F' },
    orange: { paper: '#DEB08A', tint: '#35241C', stroke: '#E8937A' },
    pink: { paper: '#D9A6B4', tint: '#35202A', stroke: '#E891B0' },
    purple: { paper: '#BBADDC', tint: '#29243D', stroke: '#C29FD6' },
    blue: { paper: '#9FBEDB', tint: '#1C283B', stroke: '#94A4F0' },
    green: { paper: '#A3C9A6', tint: '#192D25', stroke: '#6CC3A0' },
  },
};

/** Sticky notes are light paper in both colour schemes. */
export const STICKY_INK_COLOR = '#26231A';
export const STICKY_PLACEHOLDER_COLOR = '#484334';
export const STICKY_SHADOW = '0 4px 10px rgba(20, 28, 25, 0.16)';

export const GridDotColors: Record<ColorScheme, string> = { light: '#D3D9D5', dark: '#2E3532' };

/** A name that this version does not know falls back to the default of the element's kind. */
export function getCanvasColorName({ element, color }: LayoutNode): CanvasColorName {
  const defaultName = element.kind === 'sticky' ? 'yellow' : 'green';
  return CANVAS_COLOR_NAMES.find((name) => name === color) ?? defaultName;
}
