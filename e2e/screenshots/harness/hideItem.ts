import { createAccount } from '../../support/ApiClient';
import type { Account } from '../../support/ApiClient';

const HIDING_FLAG_COUNT = 3;

/** Flags an item from enough new accounts to hide it. `prepare` gives each one access to it. */
export async function hideItem(
  targetType: string,
  targetId: string,
  prepare?: (account: Account) => Promise<unknown>,
): Promise<void> {
  for (let count = 0; count < HIDING_FLAG_COUNT; count++) {
    const account = await createAccount();
    await prepare?.(account);
    await account.api.post('/content-flags', { targetType, targetId, reason: 'offensive' });
  }
}
