import type { PaperTexture, RichTextStyle } from './richTextStyles';

export interface PaperTheme extends RichTextStyle {
  /** Stored in `Page.themeId`. */
  id: string;
  name: string;
  paperColor: string;
  /** A texture of the paper itself, which text need not align with. */
  grain: PaperTexture | null;
  marginLineColor: string | null;
}

export const PAPER_SHADOW = '0 0 1px rgba(20, 28, 25, 0.25), 0 3px 10px rgba(20, 28, 25, 0.12)';

const BASE_THEME = {
  tone: 'light',
  lineHeight: 32,
  textColor: '#23211C',
  mutedColor: '#625E54',
  accentColor: '#2C6C54',
  paddingLeft: 22,
  paddingRight: 22,
  ruling: null,
  grain: null,
  marginLineColor: null,
  hasPhotoFrames: true,
} as const;

/** Returns a path of zero-length segments, which round line caps paint as dots. */
function createDotPath(coordinates: string): string {
  return coordinates
    .split(' ')
    .map((point) => `M${point}h0.01`)
    .join('');
}

// The y coordinate of each ruling is just below the baseline of its font in a 32-point line.
const LINED_THEME: PaperTheme = {
  ...BASE_THEME,
  id: 'lined',
  name: 'Lined',
  paperColor: '#FFFDF5',
  fontFamily: 'Caveat_500Medium',
  boldFontFamily: 'Caveat_700Bold',
  fontSize: 25,
  paddingLeft: 40,
  paddingRight: 16,
  marginLineColor: '#EBB4AC',
  ruling: {
    tileSize: 32,
    linesPerTile: 1,
    layers: [{ path: 'M0 25.5H32', color: '#CFDDE6', strokeWidth: 1 }],
  },
};

export const PAPER_THEMES: PaperTheme[] = [
  LINED_THEME,
  {
    ...BASE_THEME,
    id: 'dotGrid',
    name: 'Dot grid',
    paperColor: '#FFFFFF',
    fontFamily: 'Outfit_400Regular',
    boldFontFamily: 'Outfit_700Bold',
    fontSize: 17,
    ruling: {
      tileSize: 32,
      linesPerTile: 2,
      layers: [{ path: createDotPath('6,9 22,9 6,25 22,25'), color: '#C9D1CD', strokeWidth: 1.7 }],
    },
  },
  {
    ...BASE_THEME,
    id: 'kraft',
    name: 'Kraft',
    paperColor: '#E3CDA6',
    fontFamily: 'PatrickHand_400Regular',
    boldFontFamily: null,
    fontSize: 21,
    textColor: '#33261A',
    mutedColor: '#5E4B34',
    accentColor: '#1F5440',
    grain: {
      tileSize: 64,
      layers: [
        {
          path: createDotPath(
            '5,7 19,3 33,12 52,6 11,24 27,30 44,22 59,31 4,44 20,51 37,43 49,56 30,60 58,47',
          ),
          color: '#C9AF82',
          strokeWidth: 1.5,
        },
        {
          path: 'M8 15l6 2M40 33l5-3M13 38l3 5M55 15l4 4M39 53l-6-1M6 58l5-2',
          color: '#D3BA8E',
          strokeWidth: 0.8,
        },
        { path: 'M23 19l6-2M48 41l5 2M24 41l-2 4M42 4l3 4', color: '#EEDDBC', strokeWidth: 1 },
      ],
    },
  },
  {
    ...BASE_THEME,
    id: 'linen',
    name: 'Linen',
    paperColor: '#F3EEE4',
    fontFamily: 'SpecialElite_400Regular',
    boldFontFamily: null,
    fontSize: 17,
    lineHeight: 30,
    grain: {
      tileSize: 16,
      layers: [
        {
          path: 'M0 1.5H11M4 5.5H16M0 9.5H7M10 9.5H16M2 13.5H14',
          color: '#E8E1D3',
          strokeWidth: 1,
        },
        { path: 'M1.5 3V16M5.5 0V10M9.5 5V16M13.5 0V12', color: '#ECE6D9', strokeWidth: 1 },
      ],
    },
  },
  {
    ...BASE_THEME,
    id: 'graph',
    name: 'Graph',
    paperColor: '#F6FAF7',
    fontFamily: 'IBMPlexMono_400Regular',
    boldFontFamily: 'IBMPlexMono_600SemiBold',
    fontSize: 15,
    textColor: '#1B2E2A',
    mutedColor: '#52645E',
    ruling: {
      tileSize: 32,
      linesPerTile: 2,
      layers: [
        { path: 'M0 7.5H32M0 23.5H32M5.5 0V32M21.5 0V32', color: '#D8E9DF', strokeWidth: 1 },
      ],
    },
  },
  {
    ...BASE_THEME,
    id: 'night',
    name: 'Night',
    tone: 'dark',
    paperColor: '#1D2540',
    fontFamily: 'Lora_400Regular',
    boldFontFamily: 'Lora_700Bold',
    fontSize: 17,
    lineHeight: 29,
    textColor: '#F0E9D6',
    mutedColor: '#AEB4C9',
    accentColor: '#F2C25E',
    grain: {
      tileSize: 160,
      layers: [
        {
          path: createDotPath('12,20 58,8 97,41 140,17 33,74 121,88 71,112 15,139 149,131 104,152'),
          color: '#3D4870',
          strokeWidth: 1.6,
        },
        { path: createDotPath('80,66 152,58 47,148'), color: '#5B6690', strokeWidth: 2.2 },
      ],
    },
  },
];

export const DEFAULT_PAPER_THEME_ID = LINED_THEME.id;

/** An unknown `themeId`, as from a newer version of the app, gets the default theme. */
export function getPaperTheme(themeId: string): PaperTheme {
  return PAPER_THEMES.find((theme) => theme.id === themeId) ?? LINED_THEME;
}
