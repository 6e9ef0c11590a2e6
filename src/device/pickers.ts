import type { LocalFile } from './files';

/** Each method resolves to null or an empty list when the user cancels. */
export interface Pickers {
  /** The caller requests the camera permission first. */
  pickPhoto(source: 'camera' | 'gallery'): Promise<LocalFile | null>;
  pickVideo(): Promise<LocalFile | null>;
  pickDocuments(options: { multiple: boolean }): Promise<LocalFile[]>;
}
