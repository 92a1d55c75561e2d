import { v5 as hashToUuid } from 'uuid';

import type { FileStore } from '../services/files';
import { getAccountDirectory } from '../utils/accountPaths';

const MAX_SIZE_BYTES = 30 * 1024 * 1024;
const MAX_ENTRY_COUNT = 1000;
const WRITES_BETWEEN_EVICTIONS = 50;

/** The latest response for each account and URL. A storage failure is only a cache miss. */
export class ResponseCache {
  private writeCount = 0;

  constructor(private readonly files: FileStore) {}

  async read(accountId: string, url: string): Promise<unknown> {
    try {
      const text = await this.files.readText(getEntryPath(accountId, url));
      return text === null ? undefined : JSON.parse(text);
    } catch {
      return undefined;
    }
  }

  async write(accountId: string, url: string, data: unknown): Promise<void> {
    try {
      await this.files.writeText(getEntryPath(accountId, url), JSON.stringify(data));
      if (this.writeCount++ % WRITES_BETWEEN_EVICTIONS === 0) await this.evictOldest(accountId);
    } catch (error) {
      console.warn('ResponseCache.write failed', error);
    }
  }

  remove(accountId: string, url: string): Promise<void> {
    return this.files
      .remove(getEntryPath(accountId, url))
      .catch((error: unknown) => console.warn('ResponseCache.remove failed', error));
  }

  private async evictOldest(accountId: string): Promise<void> {
    const directory = getCacheDirectory(accountId);
    const entries = await this.files.listFiles(directory);
    entries.sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);
    let totalBytes = 0;
    for (const [index, entry] of entries.entries()) {
      totalBytes += entry.sizeBytes;
      if (totalBytes > MAX_SIZE_BYTES || index >= MAX_ENTRY_COUNT) {
        await this.files.remove(`${directory}/${entry.name}`);
      }
    }
  }
}

function getCacheDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/responses.v1`;
}

function getEntryPath(accountId: string, url: string): string {
  return `${getCacheDirectory(accountId)}/${hashToUuid(url, hashToUuid.URL)}.json`;
}
