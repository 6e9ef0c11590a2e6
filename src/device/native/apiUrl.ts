import { isHttpUrl } from './uris';

export function parseApiUrl(value: string | undefined): string {
  const url = value?.trim() ?? '';
  if (!isHttpUrl(url)) {
    throw new Error(
      `API_URL must be an http(s) URL, but is "${url}". Set it in .env and rebuild the app.`,
    );
  }
  return url.replace(/\/+$/, '');
}
