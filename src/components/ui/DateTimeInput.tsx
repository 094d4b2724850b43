import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, Text, View } from 'react-native';
import {
  dateAtTime,
  dayToDate,
  dateToDay,
  formatDay,
  formatTime,
  dateToTime,
} from '@/domain/dates/dates';
import { deviceLocale } from '@/services/device/locale';
import { colors, fieldBox, spacing, type } from '@/theme';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MODES = {
  date: {
    icon: 'calendar-outline',
    display: 'inline',
    format: formatDay,
    toDate: dayToDate,
    fromDate: dateToDay,
  },
  time: {
    icon: 'time-outline',
    display: 'spinner',
    format: formatTime,
    toDate: dateAtTime,
    fromDate: dateToTime,
  },
} as const;

export function DateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, value, onChange, label, placeholder } = props;
  const { icon, display, format, toDate, fromDate } = MODES[mode];
  const [open, setOpen] = useState(false);
  const text = value === null ? placeholder : format(value, deviceLocale());
  const picker = {
    mode,
    value: toDate(value ?? fromDate(new Date())),
    onValueChange: (_event: unknown, date: Date) => onChange(fromDate(date)),
  };
  const expanded = open && value !== null;

  function press(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports no tap on the day already selected, so an empty field starts from today.
    if (value === null) onChange(fromDate(new Date()));
    setOpen(!expanded);
  }

  return (
    <View>
      <Touchable
        accessibilityLabel={label}
        accessibilityValue={{ text }}
        accessibilityState={Platform.OS === 'ios' ? { expanded } : undefined}
        onPress={press}
        style={styles.field}
      >
        <Text style={[styles.text, value === null && styles.placeholder]}>{text}</Text>
        <Icon name={icon} size={20} color={colors.ink} />
      </Touchable>
      {expanded && (
        <DateTimePicker
          {...picker}
          display={display}
          themeVariant="light"
          accentColor={colors.ink}
          style={styles.picker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { ...fieldBox, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  text: { ...type.body, flex: 1, color: colors.ink },
  placeholder: { color: colors.quiet },
  picker: { alignSelf: 'center' },
});
