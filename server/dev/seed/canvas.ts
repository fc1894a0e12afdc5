import type { SeedBuilder } from './seed-builder';

export const seedCanvas: (seed: SeedBuilder) => void = () => {};
