import { i18n } from '.';
import {
  formatDateTime,
  formatDuration,
  formatFileSize,
  formatNumber,
} from './format';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 12) });
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  ['uz', new Date(2027, 0, 11, 9, 5), 'Bugun, 09:05'],
  ['ru', new Date(2027, 0, 10, 23, 59), 'Вчера, 23:59'],
  ['uz', new Date(2027, 0, 14, 9), '14-yan, 09:00'],
  ['ru', new Date(2026, 4, 2, 9), '2 мая 2026, 09:00'],
])('formats a time in %s', async (locale, date, expected) => {
  await i18n.changeLanguage(locale);

  expect(formatDateTime(date)).toBe(expected);
});

it('formats a number with a decimal comma', () => {
  expect(formatNumber(7.5)).toBe('7,5');
});

it.each([
  [42, '0:42'],
  [900, '15:00'],
  [3847, '1:04:07'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

it('formats a file size in the current language', async () => {
  await i18n.changeLanguage('ru');

  expect(formatFileSize(1_258_291)).toBe('1,2 МБ');
});
