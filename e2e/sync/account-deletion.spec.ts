import { expect, test } from '@playwright/test';
import { deleteAccount, getAccount } from '@/shared/api/generated';
import { describeApiContract } from '../support/apiContract';

describeApiContract(({ signIn }) => {
  test("deleting an account ends its other devices' sessions", async () => {
    const phone = await signIn();
    const tablet = await signIn(phone.account.email);

    await deleteAccount({ client: phone.client });

    await expect(getAccount({ client: tablet.client })).rejects.toMatchObject({
      response: { status: 401 },
    });
  });

  test('the email address of a deleted account signs in to a new one', async () => {
    const { account, client } = await signIn();

    await deleteAccount({ client });

    expect((await signIn(account.email)).account.id).not.toBe(account.id);
  });
});
