import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 120_000;

export async function waitForUrl(url: string): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await fetch(url).catch(() => null))?.ok) {
    if (Date.now() > deadlineMs) throw new Error(`${url} did not answer within ${TIMEOUT_MS} ms`);
    await sleep(POLL_INTERVAL_MS);
  }
}
