import type { SeedBuilder } from './seed-builder';

export const seedMemos: (seed: SeedBuilder) => void = () => {};
