import InlinePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps } from '../../views';

const IOS_LOCALES = { uz: 'uz_Latn_UZ', ru: 'ru_RU' };

/** The library's component would reopen the dialog whenever a callback or `value` changes. */
function AndroidDialog({
  value,
  mode,
  onChange,
  onClose,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value,
      mode,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  if (Platform.OS === 'android') {
    return <AndroidDialog {...props} />;
  }
  return (
    <InlinePicker
      value={props.value}
      mode={props.mode}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      locale={IOS_LOCALES[props.locale]}
      themeVariant={props.isDark ? 'dark' : 'light'}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(date)}
    />
  );
}
