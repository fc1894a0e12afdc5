export {
  Colors,
  type ColorName,
  type ColorScheme,
  type ThemeColors,
} from '@dayleaf/core/appearance';
