import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateFieldProps, DatePicker } from '../date-picker';

function NativeDateField(props: DateFieldProps) {
  const options = {
    mode: 'date',
    value: props.value,
    minimumDate: props.minimumDate,
    timeZoneName: props.timeZone,
    onValueChange: (_event: unknown, value: Date) => props.onChange(value),
  } as const;

  if (Platform.OS === 'android') {
    return props.renderButton(() => DateTimePickerAndroid.open(options));
  }
  return (
    <DateTimePicker
      {...options}
      display="compact"
      accessibilityLabel={props.label}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}

export const nativeDatePicker: DatePicker = { Field: NativeDateField };
