import type { SeedBuilder } from './seed-builder';

export const seedRoutines: (seed: SeedBuilder) => void = () => {};
