import { getPlayerUrl, parseVideoLink } from './videoLinks';

const PLAYER_URL =
  'https://www.youtube.com/embed/aB3_dE6-gH9?playsinline=1&rel=0';

describe('parseVideoLink', () => {
  it.each([
    ['  https://example.com/video \n', 'https://example.com/video'],
    ['https://пример.рф/урок-1', 'https://пример.рф/урок-1'],
    ['Http://example.com', 'Http://example.com'],
    ['youtu.be/aB3_dE6-gH9', 'https://youtu.be/aB3_dE6-gH9'],
    ['\u200ehttps://example.com/a', 'https://example.com/a'],
    ['Смотрите урок: https://example.com/a', 'https://example.com/a'],
  ])('accepts %j', (text, expected) => {
    expect(parseVideoLink(text)).toBe(expected);
  });

  it.each([
    // eslint-disable-next-line no-script-url
    'javascript:alert(1)',
    'file:///sdcard/video.mp4',
    'ftp://example.com/video',
    'https://',
    'kvadrat funksiya',
    'https://example.com/a https://example.com/b',
    'https://example.com/урок 1.mp4',
  ])('refuses %j', text => {
    expect(parseVideoLink(text)).toBeNull();
  });
});

describe('getPlayerUrl', () => {
  it.each([
    'https://www.youtube.com/watch?v=aB3_dE6-gH9',
    'https://m.youtube.com/watch?app=desktop&v=aB3_dE6-gH9&list=PL1',
    'https://youtu.be/aB3_dE6-gH9?si=abc',
    'https://youtube.com/shorts/aB3_dE6-gH9?feature=share',
    'https://www.youtube.com/live/aB3_dE6-gH9',
  ])('embeds %s', url => {
    expect(getPlayerUrl(url)).toBe(`${PLAYER_URL}&start=0`);
  });

  it.each([
    ['90', 90],
    ['1m30s', 90],
    ['1h2s', 3602],
  ])('keeps the start time %s', (time, expected) => {
    expect(getPlayerUrl(`https://youtu.be/aB3_dE6-gH9?t=${time}`)).toBe(
      `${PLAYER_URL}&start=${expected}`,
    );
  });

  it.each([
    'https://www.youtube.com/playlist?list=PL1',
    'https://youtube.com.example.com/watch?v=aB3_dE6-gH9',
  ])('leaves %s unchanged', url => {
    expect(getPlayerUrl(url)).toBe(url);
  });
});
