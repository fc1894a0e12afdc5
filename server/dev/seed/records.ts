import type { SeedBuilder } from './seed-builder';

export const seedRecords: (seed: SeedBuilder) => void = () => {};
