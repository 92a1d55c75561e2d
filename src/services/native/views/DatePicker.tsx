import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { colors } from '../../../theme';
import type { DatePickerProps } from '../../views';

// The library's declarative component reopens the dialog on each render with a new handler.
function AndroidDatePicker(props: DatePickerProps) {
  const handleValue = useEffectEvent((value: Date) => {
    props.onChange(value);
    props.onClose();
  });
  const handleDismiss = useEffectEvent(() => props.onClose());
  const getInitialDates = useEffectEvent(() => {
    const { value, minimumDate, maximumDate } = props;
    return { value, minimumDate, maximumDate };
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialDates(),
      mode: props.mode,
      is24Hour: true,
      firstDayOfWeek: 0,
      onValueChange: (_event, value) => handleValue(value),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, locale, onChange } = props;
  // The picker opens with `value` selected, and reports no tap on it.
  const selectInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => void selectInitialValue(), []);

  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={locale}
      accentColor={colors.accentText}
      themeVariant="light"
      onValueChange={(_event, selected) => onChange(selected)}
    />
  );
}

export default function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}
