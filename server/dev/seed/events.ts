import type { SeedBuilder } from './seed-builder';

export const seedEvents: (seed: SeedBuilder) => void = () => {};
