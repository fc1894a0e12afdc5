import type { SeedBuilder } from './seed-builder';

export const seedProjects: (seed: SeedBuilder) => void = () => {};
