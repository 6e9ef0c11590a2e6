import { find } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** Set if the segment is an http(s) link. */
  url?: string;
}

export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const link of find(text, 'url', { defaultProtocol: 'https' })) {
    if (/^https?:\/\//i.test(link.href)) {
      segments.push(
        { text: text.slice(index, link.start) },
        { text: link.value, url: link.href },
      );
      index = link.end;
    }
  }
  return [...segments, { text: text.slice(index) }].filter(
    segment => segment.text,
  );
}
