export { LandscapeColors, type LandscapePalette, type TimeOfDay } from '@dayleaf/core/appearance';
