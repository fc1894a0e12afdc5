import { createRequire } from 'node:module';
import path from 'node:path';
import staticFiles from '@fastify/static';
import { z } from 'zod';
import type { RoutesPlugin } from '../../../context';
import { VIEWS_DIRECTORY } from '../../../views-directory';

const FONT_FAMILIES = ['outfit', 'caveat'];

function resolveFontDirectory(family: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`@fontsource/${family}/package.json`));
}

/** The page's stylesheets, fonts and icon. Serving the fonts keeps a viewer's address from third parties. */
export const assetRoutes: RoutesPlugin = async (app) => {
  await app.register(staticFiles, { root: VIEWS_DIRECTORY, serve: false });
  const schema = { hide: true, security: [] };

  function serveDirectory(prefix: string, directory: string): void {
    app.get(
      `${prefix}/*`,
      { schema: { ...schema, params: z.object({ '*': z.string().regex(/\.(css|woff2?)$/) }) } },
      ({ params }, reply) => reply.sendFile(params['*'], directory),
    );
  }

  serveDirectory('/public/styles', path.join(VIEWS_DIRECTORY, 'styles'));
  for (const family of FONT_FAMILIES)
    serveDirectory(`/public/fonts/${family}`, resolveFontDirectory(family));

  app.get('/public/icon.svg', { schema }, (_request, reply) =>
    reply.type('image/svg+xml').view('leaf-mark'),
  );
};
