import type { AppContext } from '../src/context';
import { findOrCreateAccount, updateDisplayName } from '../src/modules/account/repository';
import { seedDemoContent } from './seed';

export const DEMO_ACCOUNTS = [
  {
    email: 'mina@dayleaf.example',
    displayName: 'Mina',
    description: 'a few months of use',
    hasContent: true,
  },
  { email: 'theo@dayleaf.example', displayName: 'Theo', description: 'empty', hasContent: false },
];

/** Creates each demo account once, so that edits survive a restart of the dev server. */
export async function seedDemoAccounts(context: AppContext): Promise<void> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  for (const { email, displayName, hasContent } of DEMO_ACCOUNTS) {
    const account = await findOrCreateAccount(context.database, email);
    if (account.displayName !== '') continue;
    if (hasContent) await seedDemoContent(context, account.id, timeZone);
    await updateDisplayName(context.database, account.id, displayName);
  }
}
