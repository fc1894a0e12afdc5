import type { SeedBuilder } from './seed-builder';

export const seedDayCloses: (seed: SeedBuilder) => void = () => {};
