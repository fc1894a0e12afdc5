// The server of the end-to-end tests: the real app on a temporary database, with two test routes.
import closeWithGrace from 'close-with-grace';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { updateDisplayName } from '../src/modules/account/repository';
import { createSession } from '../src/modules/auth/service';
import { runEntryPoint } from '../src/startup-error';
import { seedDemoContent } from './seed';
import { createTemporaryApp } from './temporary-app';

const testSessionSchema = z.object({
  email: z.string(),
  displayName: z.string(),
  demoTimeZone: z.string().optional(),
});

await runEntryPoint(async () => {
  const { app, mailer, destroyApp } = await createTemporaryApp();
  const { config, database } = app.appContext;
  const routes = app.withTypeProvider<ZodTypeProvider>();

  routes.get(
    '/test/codes/:email',
    { schema: { security: [], params: z.object({ email: z.string() }) } },
    (request) => ({ code: mailer.getLatestCode(request.params.email) }),
  );

  routes.post(
    '/test/sessions',
    { schema: { security: [], body: testSessionSchema } },
    async ({ body }) => {
      const { token, account } = await createSession(database, body.email);
      if (body.demoTimeZone) await seedDemoContent(app.appContext, account.id, body.demoTimeZone);
      return { token, account: await updateDisplayName(database, account.id, body.displayName) };
    },
  );

  closeWithGrace(async ({ err }) => {
    if (err) console.error(err);
    await destroyApp();
  });
  await app.listen({ host: config.HOST, port: config.PORT });
});
