import { test } from '@playwright/test';
import { createFakeApi } from '@/dev/fakeApi';
import { createApiClient } from '@/services/api/createApiClient';
import { createSession, requestSignInCode } from '@/shared/api/generated';
import { API_URL } from './environment';
import { createEmail, getSignInCode } from './testApi';

function createApiUnderTest(fakeApi?: ReturnType<typeof createFakeApi>) {
  function createClient(token?: string) {
    const client = createApiClient({ apiUrl: API_URL, token });
    if (fakeApi) client.instance.defaults.adapter = fakeApi.adapter;
    return client;
  }

  async function signIn(email = createEmail()) {
    await requestSignInCode({ client: createClient(), body: { email } });
    const code = fakeApi ? fakeApi.getSignInCode(email)! : await getSignInCode(email);
    const { data } = await createSession({ client: createClient(), body: { email, code } });
    return { account: data.account, client: createClient(data.token) };
  }

  return { createClient, signIn };
}

/** Defines the same tests for the real server and for dev/fakeApi.ts. */
export function describeApiContract(
  defineTests: (api: ReturnType<typeof createApiUnderTest>) => void,
) {
  test.describe('real server', () => defineTests(createApiUnderTest()));
  test.describe('fake API', () => defineTests(createApiUnderTest(createFakeApi())));
}
