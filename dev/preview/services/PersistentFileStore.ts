import { createStore, delMany, entries, set } from 'idb-keyval';

import { FakeFileStore, type StoredFile } from '../../fakes/FakeFileStore';

const store = createStore('dahara-files', 'files');

/** Mirrors the files to IndexedDB, so that a page reload behaves as a process kill. */
export class PersistentFileStore extends FakeFileStore {
  private readonly objectUrls = new WeakMap<StoredFile, string>();

  async load(): Promise<void> {
    for (const [path, file] of await entries<string, StoredFile>(store)) {
      this.entries.set(path, file);
    }
  }

  override async importFile(sourceUri: string, path: string): Promise<void> {
    await this.writeContent(path, await (await fetch(sourceUri)).blob());
  }

  override async remove(path: string): Promise<void> {
    const paths = this.listPathsUnder(path);
    await Promise.all([super.remove(path), delMany(paths, store)]);
  }

  override getUri(path: string): string {
    const file = this.entries.get(path);
    if (!file) return super.getUri(path);
    const url = this.objectUrls.get(file) ?? URL.createObjectURL(new Blob([file.content]));
    this.objectUrls.set(file, url);
    return url;
  }

  protected override async writeContent(path: string, content: string | Blob): Promise<void> {
    await super.writeContent(path, content);
    const file = this.entries.get(path);
    if (file) await set(path, file, store);
  }
}
