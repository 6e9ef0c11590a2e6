import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { useLocale } from '../../i18n';
import { formatDate, formatTime } from '../../i18n/format';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Card, Divider } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

export interface DateTimeSheetProps {
  isVisible: boolean;
  title: string;
  /** An ISO 8601 timestamp. Without one, the picker starts at the next full hour. */
  value: string | null;
  onChange(value: string | null): void;
  onClose(): void;
}

function DateTimeEditor({
  value,
  onChange,
}: Pick<DateTimeSheetProps, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice().views;
  const locale = useLocale();
  const { isDark } = useTheme();
  const [date, setDate] = useState(() =>
    (value ? dayjs(value) : dayjs().add(1, 'hour').startOf('hour')).toDate(),
  );
  const [mode, setMode] = useState<'date' | 'time' | null>(null);
  return (
    <>
      <Card isFlush>
        <ListRow
          icon={Calendar}
          title={t('common.dates.date')}
          value={formatDate(date)}
          onPress={() => setMode('date')}
        />
        <Divider />
        <ListRow
          icon={Clock}
          title={t('common.dates.time')}
          value={formatTime(date)}
          onPress={() => setMode('time')}
        />
      </Card>
      {mode && (
        <DateTimePicker
          key={mode}
          mode={mode}
          value={date}
          locale={locale}
          isDark={isDark}
          accessibilityLabel={t(`common.dates.${mode}`)}
          onChange={setDate}
          onClose={() => setMode(null)}
        />
      )}
      <Button
        label={t('common.actions.done')}
        onPress={() => onChange(dayjs(date).startOf('minute').toISOString())}
      />
      {value ? (
        <Button
          label={t('common.actions.clear')}
          variant="secondary"
          onPress={() => onChange(null)}
        />
      ) : null}
    </>
  );
}

/** Picks a date and a time in the device's time zone. */
export function DateTimeSheet({
  isVisible,
  title,
  value,
  onChange,
  onClose,
}: DateTimeSheetProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <DateTimeEditor
        value={value}
        onChange={pickedValue => {
          onChange(pickedValue);
          onClose();
        }}
      />
    </Sheet>
  );
}
