/** A file that the app can read. */
export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}

export interface TransferOptions {
  url: string;
  headers?: Record<string, string>;
  /** Receives the number of bytes of this transfer that are complete. */
  onProgress?: (byteCount: number) => void;
  signal?: AbortSignal;
}

/** A transfer resolves for any HTTP status, and rejects on a network failure or an abort. */
export interface TransferResult {
  status: number;
  body: string;
}

/**
 * File transfer and the app's private file store. The store survives restarts and is excluded
 * from backups. A stored file is addressed by `key`, a single path segment that should end with
 * the file's extension: on iOS a `uri` changes when the app is updated, so never persist one.
 */
export interface Files {
  /** Sends the bytes from `start` up to, and excluding, `end` as the raw body of a PUT. */
  uploadChunk(
    options: TransferOptions & { uri: string; start: number; end: number },
  ): Promise<TransferResult>;
  /** Sends `file` as the part `file` of a multipart POST. It may be buffered in memory. */
  uploadMultipart(
    options: TransferOptions & { file: LocalFile },
  ): Promise<TransferResult>;
  /** Stores the response under `key` only if it is complete and has status 200. */
  download(options: TransferOptions & { key: string }): Promise<TransferResult>;
  /** Moves a picked or recorded file into the store, and resolves to its new URI. */
  store(uri: string, key: string): Promise<string>;
  /** Resolves to null if nothing is stored under `key`. */
  getUri(key: string): Promise<string | null>;
  list(): Promise<{ key: string; sizeBytes: number }[]>;
  /** Does nothing if nothing is stored under `key`. */
  remove(key: string): Promise<void>;
  /** Removes all stored files, temporary files and cached images. */
  clear(): Promise<void>;
  /** Rejects if no installed app opens the file. */
  openInSystemViewer(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
}
