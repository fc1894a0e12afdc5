import type { ColorScheme } from './colors';

export const MapColors: Record<ColorScheme, Record<'water' | 'land' | 'outline', string>> = {
  light: { water: '#D6E7EC', land: '#F3F0E4', outline: '#CBC5B0' },
  dark: { water: '#15232A', land: '#272E2A', outline: '#47514B' },
};
