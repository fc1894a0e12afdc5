import { fileURLToPath } from 'node:url';

// This file stays directly in src/, so that the path is also right from the bundle in dist/.
export const VIEWS_DIRECTORY = fileURLToPath(new URL('../views', import.meta.url));
