export interface FileInfo {
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/**
 * Paths are relative to the app's documents directory, whose absolute path changes when iOS
 * updates the app. Writes create missing parent directories.
 */
export interface FileStore {
  /** Resolves to null if the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Atomic: a kill leaves either the old or the new content. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Copies a file that the camera or a picker returned. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Lists the files directly inside `directory`; empty if it does not exist. */
  listFiles(directory: string): Promise<FileInfo[]>;
  /** A URI that an image, a video or the share sheet can read. */
  getUri(path: string): string;
  /** A multipart body with the file in the field `file`. */
  createUploadBody(path: string, mimeType: string): Promise<FormData>;
}

export interface SecureStorage {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
