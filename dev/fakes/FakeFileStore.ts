import type { FileInfo, FileStore } from '../../src/services/files';

export interface StoredFile {
  content: string | Blob;
  modifiedAtMs: number;
}

export class FakeFileStore implements FileStore {
  readonly entries = new Map<string, StoredFile>();
  /** While true, every write rejects. */
  isFull = false;

  async readText(path: string): Promise<string | null> {
    const content = this.entries.get(path)?.content ?? null;
    return content instanceof Blob ? content.text() : content;
  }

  async writeText(path: string, text: string): Promise<void> {
    await this.writeContent(path, text);
  }

  async appendText(path: string, text: string): Promise<void> {
    const content = this.entries.get(path)?.content ?? '';
    await this.writeContent(
      path,
      content instanceof Blob ? new Blob([content, text]) : content + text,
    );
  }

  /** Stores `sourceUri` as the content, unless it is the URI of a file in this store. */
  async importFile(sourceUri: string, path: string): Promise<void> {
    const source = [...this.entries].find(([storedPath]) => this.getUri(storedPath) === sourceUri);
    await this.writeContent(path, source?.[1].content ?? sourceUri);
  }

  async remove(path: string): Promise<void> {
    this.listPathsUnder(path).forEach((storedPath) => this.entries.delete(storedPath));
  }

  async listFiles(directory: string): Promise<FileInfo[]> {
    const prefix = `${directory}/`;
    return [...this.entries]
      .filter(([path]) => path.startsWith(prefix) && !path.includes('/', prefix.length))
      .map(([path, { content, modifiedAtMs }]) => ({
        name: path.slice(prefix.length),
        sizeBytes: new Blob([content]).size,
        modifiedAtMs,
      }));
  }

  getUri(path: string): string {
    return `file:///documents/${path}`;
  }

  async createUploadBody(path: string, mimeType: string): Promise<FormData> {
    const file = this.entries.get(path);
    if (!file) throw new Error(`No file at path ${path}`);
    const body = new FormData();
    body.append('file', new Blob([file.content], { type: mimeType }), path.split('/').at(-1));
    return body;
  }

  protected async writeContent(path: string, content: string | Blob): Promise<void> {
    if (this.isFull) throw new Error(`ENOSPC: no space left on device, path ${path}`);
    this.entries.set(path, { content, modifiedAtMs: Date.now() });
  }

  protected listPathsUnder(path: string): string[] {
    return [...this.entries.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  }
}
