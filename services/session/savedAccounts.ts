import type { SecureStorage } from '@/services/platform/secureStorage';
import type { Account } from '@/shared/api/generated';

const ACCOUNT_INDEX_KEY = 'accountIndex';

export interface SavedAccount {
  account: Account;
  /** Null after a 401, until the user signs in again. */
  token: string | null;
}

export interface SavedAccounts {
  savedAccounts: SavedAccount[];
  activeAccountId: string | null;
}

interface AccountIndex {
  accountIds: string[];
  activeAccountId: string | null;
}

// Each account has its own entry, because the keychain is meant for values under 2 KB.
function getAccountKey(accountId: string): string {
  return `account.${accountId}`;
}

export async function loadSavedAccounts(storage: SecureStorage): Promise<SavedAccounts> {
  const indexJson = await storage.getItem(ACCOUNT_INDEX_KEY);
  if (indexJson === null) return { savedAccounts: [], activeAccountId: null };
  const { accountIds, activeAccountId }: AccountIndex = JSON.parse(indexJson);
  const accountJsons = await Promise.all(
    accountIds.map((accountId) => storage.getItem(getAccountKey(accountId))),
  );
  return {
    savedAccounts: accountJsons.flatMap((json) => (json === null ? [] : [JSON.parse(json)])),
    activeAccountId,
  };
}

export async function storeSavedAccounts(
  storage: SecureStorage,
  { savedAccounts, activeAccountId }: SavedAccounts,
): Promise<void> {
  for (const savedAccount of savedAccounts)
    await storage.setItem(getAccountKey(savedAccount.account.id), JSON.stringify(savedAccount));
  const index: AccountIndex = {
    accountIds: savedAccounts.map(({ account }) => account.id),
    activeAccountId,
  };
  await storage.setItem(ACCOUNT_INDEX_KEY, JSON.stringify(index));
}

export function deleteSavedAccount(storage: SecureStorage, accountId: string): Promise<void> {
  return storage.deleteItem(getAccountKey(accountId));
}
