import { createStore, del, entries, set } from 'idb-keyval';

import { FakeSecureStorage } from '../../fakes/FakeSecureStorage';

const store = createStore('dahara-secure-storage', 'values');

export class PersistentSecureStorage extends FakeSecureStorage {
  async load(): Promise<void> {
    for (const [key, value] of await entries<string, string>(store)) this.values.set(key, value);
  }

  override async write(key: string, value: string): Promise<void> {
    await Promise.all([super.write(key, value), set(key, value, store)]);
  }

  override async remove(key: string): Promise<void> {
    await Promise.all([super.remove(key), del(key, store)]);
  }
}
