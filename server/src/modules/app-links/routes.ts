import { APP_ID, APP_LINK_PATH_PREFIX } from '@dayleaf/core/app-identity';
import { httpErrors } from '@fastify/sensible';
import { z } from 'zod';
import type { RoutesPlugin } from '../../context';
import { errorResponses } from '../../schemas';

const appleAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(
      z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ '/': z.string() })) }),
    ),
  }),
});

const androidAssetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

/** The files that iOS and Android fetch before they let the app open this server's links. */
export const appLinkRoutes: RoutesPlugin = async (app, { context }) => {
  const { APPLE_TEAM_ID, ANDROID_CERTIFICATE_FINGERPRINTS } = context.config;

  app.get(
    '/.well-known/apple-app-site-association',
    {
      schema: {
        operationId: 'getAppleAppSiteAssociation',
        security: [],
        response: { 200: appleAssociationSchema, ...errorResponses },
      },
    },
    async () => {
      if (!APPLE_TEAM_ID) throw httpErrors.notFound('APPLE_TEAM_ID is not configured');
      const components = [{ '/': `${APP_LINK_PATH_PREFIX}*` }];
      return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } };
    },
  );

  app.get(
    '/.well-known/assetlinks.json',
    {
      schema: {
        operationId: 'getAndroidAssetLinks',
        security: [],
        response: { 200: androidAssetLinksSchema, ...errorResponses },
      },
    },
    async () => {
      if (!ANDROID_CERTIFICATE_FINGERPRINTS)
        throw httpErrors.notFound('ANDROID_CERTIFICATE_FINGERPRINTS is not configured');
      const target = {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS.split(',').map((fingerprint) =>
          fingerprint.trim().toUpperCase(),
        ),
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  );
};
