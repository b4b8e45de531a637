type StoredFile = { name: string; byteCount: number };

export type DownloadOptions = { signal: AbortSignal; onProgress(byteCount: number): void };

/** One flat directory that the system never purges. */
export interface FileDirectory {
  listFiles(): Promise<StoredFile[]>;
  readText(name: string): Promise<string>;
  writeText(name: string, text: string): Promise<void>;
  /** May leave a partial file when it rejects. */
  downloadFile(url: string, name: string, options: DownloadOptions): Promise<void>;
  /** Returns the SHA-256 of the file in lower-case hexadecimal. */
  hashFile(name: string): Promise<string>;
  /** Replaces any file at `destinationName`. */
  moveFile(sourceName: string, destinationName: string): Promise<void>;
  /** Does nothing if the file is absent. */
  deleteFile(name: string): Promise<void>;
  /** Never persist the result: it changes when iOS updates the app. */
  getUri(name: string): string;
}

export interface FileStorage {
  openDirectory(name: string): FileDirectory;
  /** Returns null if the system does not say. */
  getFreeByteCount(): number | null;
}
