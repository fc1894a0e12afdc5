import type { SeedBuilder } from './seed-builder';

export const seedPages: (seed: SeedBuilder) => void = () => {};
