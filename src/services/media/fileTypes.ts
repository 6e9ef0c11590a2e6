import type { Schemas } from '../api/types';

export type Media = Schemas['MediaResponse'];

// The server stores other image formats, such as TIFF and DjVu, as documents.
const IMAGE_TYPE = /^image\/(jpeg|a?png|gif|webp|bmp|hei[cf]|avif)$/;
const EXTENSION = /(?!^)\.[a-z\d]{1,8}$/i;

export function getMediaKind(contentType: string): Media['kind'] {
  const [group] = contentType.split('/');
  if (group === 'video' || group === 'audio') {
    return group;
  }
  return IMAGE_TYPE.test(contentType) ? 'image' : 'document';
}

/** Returns the extension with its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return EXTENSION.exec(fileName)?.[0].toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION, '');
}

/** `offline` files are kept, `upload` files await sending, and `temporary` ones last a session. */
export type FilePurpose = 'offline' | 'upload' | 'temporary';

export function getFileKey(
  purpose: FilePurpose,
  file: { id: string; fileName: string },
): string {
  return `${purpose}-media-${file.id}${getExtension(file.fileName)}`;
}

export function hasPurpose(key: string, purpose: FilePurpose): boolean {
  return key.startsWith(`${purpose}-media-`);
}
