/** Holds every file of one account, and is removed at sign-out. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}
