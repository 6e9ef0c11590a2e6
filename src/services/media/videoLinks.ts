/** Regular expressions, because React Native's `URL` does not implement the URL standard. */
const HTTP_URL =
  /^https?:\/\/(?:[^\s/?#@]*@)?([^\s/?#:@]+)(?::\d+)?([/?#]\S*)?$/i;
const SCHEMELESS_URL = /^[^\s/?#:@]+\.[^\s/?#:@.\d]{2,}(?:[/?#]|$)/;
const TRAILING_URL = /(?:^|\s)(https?:\/\/[^]*)/i;
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

const YOUTUBE_HOST = /^(?:(?:www|m|music)\.)?youtube(?:-nocookie)?\.com$/;
const YOUTUBE_PATH =
  /^\/(?:(?:shorts|embed|live)\/|watch\/?\?(?:[^#]*&)?v=)([\w-]{11})(?![\w-])/;
const SHORT_YOUTUBE_PATH = /^\/([\w-]{11})(?![\w-])/;
const START_TIME = /[?&#](?:t|start)=(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s?)?/;

export const MAX_LINK_LENGTH = 2000;

/**
 * Returns the http(s) URL that `text` denotes, or null. It accepts a URL without a scheme, and
 * the "title, then link" text that other apps put on the clipboard.
 */
export function parseVideoLink(text: string): string | null {
  const input = text.replace(INVISIBLE_CHARACTERS, '').trim();
  const url =
    TRAILING_URL.exec(input)?.[1] ??
    (SCHEMELESS_URL.test(input) ? `https://${input}` : '');
  return HTTP_URL.test(url) ? url : null;
}

export function getLinkHost(url: string): string {
  return (HTTP_URL.exec(url)?.[1] ?? '').toLowerCase().replace(/^www\./, '');
}

function getYouTubeId(url: string): string | undefined {
  const host = getLinkHost(url);
  const path = HTTP_URL.exec(url)?.[2] ?? '';
  if (host === 'youtu.be') {
    return SHORT_YOUTUBE_PATH.exec(path)?.[1];
  }
  return YOUTUBE_HOST.test(host) ? YOUTUBE_PATH.exec(path)?.[1] : undefined;
}

function getStartSeconds(url: string): number {
  const [, hours = 0, minutes = 0, seconds = 0] = START_TIME.exec(url) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Returns YouTube's embedded player for a YouTube video, and `url` for any other link. */
export function getPlayerUrl(url: string): string {
  const videoId = getYouTubeId(url);
  return videoId
    ? `https://www.youtube.com/embed/${videoId}?playsinline=1&rel=0&start=${getStartSeconds(url)}`
    : url;
}
