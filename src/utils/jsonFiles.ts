import type { FileStore } from '../services/files';

/** Null if the file is missing or unreadable, which must not stop the app's start. */
export function readJsonFile<Content>(files: FileStore, path: string): Promise<Content | null> {
  return files
    .readText(path)
    .then((text) => (text ? (JSON.parse(text) as Content) : null))
    .catch(() => null);
}

/** Parses each JSON file in `directory`. An unreadable one is skipped and stays on disk. */
export async function readJsonFiles<Content>(
  files: FileStore,
  directory: string,
): Promise<Content[]> {
  const contents: Content[] = [];
  for (const { name } of await files.listFiles(directory)) {
    if (!name.endsWith('.json')) continue;
    try {
      const text = await files.readText(`${directory}/${name}`);
      if (text !== null) contents.push(JSON.parse(text) as Content);
    } catch (error) {
      console.warn(`File ${directory}/${name} is unreadable and stays on disk`, error);
    }
  }
  return contents;
}
