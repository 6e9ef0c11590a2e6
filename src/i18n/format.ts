/** Formatters in the current language. A component that uses one also calls `useTranslation`. */
import dayjs, { type ConfigType } from 'dayjs';
import { i18n } from '.';

const KILOBYTE = 1024;

/** Both languages use a decimal comma, and a no-break space between groups of digits. */
export function formatNumber(value: number, { min = 0, max = 2 } = {}): string {
  return value.toLocaleString('ru', {
    minimumFractionDigits: min,
    maximumFractionDigits: max,
  });
}

export function formatTime(value: ConfigType): string {
  return dayjs(value).format('HH:mm');
}

/** `12-yanvar` or `12 января`, with the year unless it is the current one. */
export function formatDate(
  value: ConfigType,
  monthStyle: 'months' | 'shortMonths' = 'months',
): string {
  const date = dayjs(value);
  const month = i18n.t(`common.dates.${monthStyle}`).split(' ')[date.month()];
  const text = i18n.t('common.dates.dayMonth', { day: date.date(), month });
  return date.isSame(dayjs(), 'year')
    ? text
    : i18n.t('common.dates.withYear', { date: text, year: date.year() });
}

/** Like `formatDate`, but names yesterday, today and tomorrow. */
export function formatDay(
  value: ConfigType,
  monthStyle: 'months' | 'shortMonths' = 'months',
): string {
  const dayOffset = dayjs(value)
    .startOf('day')
    .diff(dayjs().startOf('day'), 'day');
  const name = (['yesterday', 'today', 'tomorrow'] as const)[dayOffset + 1];
  return name ? i18n.t(`common.dates.${name}`) : formatDate(value, monthStyle);
}

/** `Bugun, 09:12` or `12-yan, 09:00`. */
export function formatDateTime(value: ConfigType): string {
  return `${formatDay(value, 'shortMonths')}, ${formatTime(value)}`;
}

/** `4:07`, or `1:04:07` from one hour. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds);
  const parts = [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
    seconds % 60,
  ];
  return parts
    .slice(seconds < 3600 ? 1 : 0)
    .map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0'))
    .join(':');
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KILOBYTE ** 2) {
    return i18n.t('common.fileSize.kilobytes', {
      value: Math.ceil(sizeBytes / KILOBYTE),
    });
  }
  const [unit, exponent] =
    sizeBytes < KILOBYTE ** 3
      ? (['megabytes', 2] as const)
      : (['gigabytes', 3] as const);
  return i18n.t(`common.fileSize.${unit}`, {
    value: formatNumber(sizeBytes / KILOBYTE ** exponent, { max: 1 }),
  });
}

/** A student may join a course before entering a name. */
export function formatPersonName(person: { fullName: string }): string {
  return person.fullName || i18n.t('common.unnamed');
}
