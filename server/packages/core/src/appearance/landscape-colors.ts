import type { ColorScheme } from './colors';

export type TimeOfDay = 'morning' | 'afternoon' | 'evening' | 'night';

export interface LandscapePalette {
  sky: [top: string, horizon: string];
  hills: [far: string, middle: string, near: string];
  tree: string;
  /** The sun, or the moon at night. */
  sun: string;
  /** The clouds, or the stars at night. */
  cloud: string;
}

// Every sky keeps a contrast of 4.5:1 with its scheme's textPrimary.
export const LandscapeColors: Record<ColorScheme, Record<TimeOfDay, LandscapePalette>> = {
  light: {
    morning: {
      sky: ['#BFE0E8', '#FBEFD3'],
      hills: ['#B5D3C3', '#9CC4AF', '#86B59E'],
      tree: '#3F7D62',
      sun: '#FFE3A3',
      cloud: '#FFFFFF',
    },
    afternoon: {
      sky: ['#A9D4F0', '#E6F4EC'],
      hills: ['#B3D6B4', '#97C69F', '#7DB58C'],
      tree: '#37795A',
      sun: '#FFF0B8',
      cloud: '#FFFFFF',
    },
    evening: {
      sky: ['#F3BCA2', '#FCE8C4'],
      hills: ['#CFA9A3', '#A9AE9B', '#84A68F'],
      tree: '#3A6B58',
      sun: '#FFF5D9',
      cloud: '#FEEBE0',
    },
    night: {
      sky: ['#AEB9E0', '#E3E1F1'],
      hills: ['#A9B7CD', '#94ABB9', '#84A3A5'],
      tree: '#3E6468',
      sun: '#FFFBEA',
      cloud: '#FFFFFF',
    },
  },
  dark: {
    morning: {
      sky: ['#16303E', '#57543F'],
      hills: ['#31503F', '#264134', '#1B3128'],
      tree: '#10231B',
      sun: '#F2CE85',
      cloud: '#4C626B',
    },
    afternoon: {
      sky: ['#14344D', '#2E5C61'],
      hills: ['#2B5744', '#214636', '#183328'],
      tree: '#0F261C',
      sun: '#F5E2A6',
      cloud: '#48697D',
    },
    evening: {
      sky: ['#1E1F3D', '#70454A'],
      hills: ['#3D3A4B', '#2A3439', '#1B2A27'],
      tree: '#101D19',
      sun: '#F6BD88',
      cloud: '#574A64',
    },
    night: {
      sky: ['#0F1C33', '#21405A'],
      hills: ['#1F434C', '#19363A', '#142927'],
      tree: '#0D201B',
      sun: '#F0E8CB',
      cloud: '#DCE6F5',
    },
  },
};
