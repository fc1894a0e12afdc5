import { expect, it } from 'vitest';
import { createTestApp } from './helpers/test-app';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

const { app } = await createTestApp({
  environment: { APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERTIFICATE_FINGERPRINTS: 'aa:01, BB:02' },
});
const { app: unconfiguredApp } = await createTestApp();

it('associates public board links with the iOS app', async () => {
  const response = await app.inject(APPLE_PATH);

  expect(response.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.app.dayleaf.notebook'], components: [{ '/': '/p/*' }] },
  ]);
});

it('lists each Android certificate fingerprint in upper case', async () => {
  const response = await app.inject(ANDROID_PATH);

  expect(response.json()[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.dayleaf.notebook',
    sha256_cert_fingerprints: ['AA:01', 'BB:02'],
  });
});

it.each([APPLE_PATH, ANDROID_PATH])('returns 404 for %s without its setting', async (path) => {
  const response = await unconfiguredApp.inject(path);

  expect(response.statusCode).toBe(404);
});
