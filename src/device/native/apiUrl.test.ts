import { parseApiUrl } from './apiUrl';

it('removes outer spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.test/ ')).toBe('https://api.test');
});

it.each([undefined, '', 'api.test'])(
  'rejects %j and names the setting',
  value => {
    expect(() => parseApiUrl(value)).toThrow('API_URL');
  },
);
