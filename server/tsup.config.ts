import { defineConfig } from 'tsup';

export default defineConfig({
  entry: {
    server: 'src/server.ts',
    migrate: 'src/migrate.ts',
    // extract-text.ts forks this file, and expects it beside the server's bundle.
    'extraction-process': 'src/modules/companion/documents/extraction-process.ts',
    'rotate-sync-epoch': 'src/rotate-sync-epoch.ts',
  },
  format: 'esm',
  target: 'node20',
  clean: true,
  // @dayleaf/core exports TypeScript source, which Node cannot load.
  noExternal: ['@dayleaf/core'],
});
