const FILE_SCHEME = 'file://';

export function isHttpUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** react-native-blob-util takes plain paths, and does not decode a URI's escapes. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}
