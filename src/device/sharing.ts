import type { LocalFile } from './files';

/** Closing the share sheet without sharing is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** The recipient receives the file under `file.name`. */
  shareFile(file: Omit<LocalFile, 'sizeBytes'>): Promise<void>;
  /** Opens the phone's SMS composer. */
  composeSms(phoneNumbers: string[], text: string): Promise<void>;
  /** Opens an http(s) URL in the browser. */
  openUrl(url: string): Promise<void>;
  copyText(text: string): void;
  readClipboardText(): Promise<string>;
}
