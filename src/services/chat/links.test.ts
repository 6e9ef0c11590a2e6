import { splitLinks } from './links';

const getUrls = (text: string) =>
  splitLinks(text).flatMap(segment => segment.url ?? []);

it.each([
  ['Qarang: https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(ziyonet.uz/kitob)', 'https://ziyonet.uz/kitob'],
  [
    'https://ru.wikipedia.org/wiki/Парабола, прочитайте',
    'https://ru.wikipedia.org/wiki/Парабола',
  ],
])('finds the link in %s', (text, expected) => {
  expect(getUrls(text)).toEqual([expected]);
});

it.each([
  'file:///etc/hosts',
  'ftp://example.com',
  'x = 2.5',
  'ali@example.com',
])('leaves %s as text', text => {
  expect(getUrls(text)).toEqual([]);
});

it('keeps every character of the text', () => {
  const text = '😀 example.com\nva example.org ';

  expect(
    splitLinks(text)
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});
