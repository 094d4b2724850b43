import {
  useLayoutEffect,
  useImperativeHandle,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { isDay } from '@/domain/dates/dates';
import { colors, fieldBox, spacing, type } from '@/theme';
import type { DateTimeInputProps } from './DateTimeInput.types';

const YEARS = { min: '1900-01-01', max: '9999-12-31' };

/** Reported in place of an incomplete date, so that validation fails. */
const HALF_TYPED = 'half-typed';

/** The input is uncontrolled, because setting its value wipes the parts typed so far. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  ref,
}: DateTimeInputProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);

  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

  useLayoutEffect(() => {
    const field = input.current;
    if (field && value !== HALF_TYPED && field.value !== value) field.value = value ?? '';
  }, [value]);

  // On the way to 2027 the browser reports the years 2, 20 and 202, which are out of range.
  function report({ value: typed, validity }: HTMLInputElement): void {
    if (!validity.valid) return;
    if (typed === '') onChange(null);
    else if (mode === 'time' || isDay(typed)) onChange(typed);
  }

  // Erasing the last part of a date fires no change, and a half-typed one must not look saved.
  function settle(field: HTMLInputElement): void {
    if (mode === 'date' && !field.validity.valid) onChange(HALF_TYPED);
    else if (field.validity.valid && field.value === '' && value !== null) onChange(null);
    else field.value = value ?? '';
  }

  return (
    <View style={styles.field}>
      <input
        ref={input}
        type={mode}
        aria-label={label}
        {...(mode === 'date' && YEARS)}
        onChange={(event) => report(event.currentTarget)}
        onBlur={(event) => settle(event.currentTarget)}
        style={{ ...inputStyle, color: value === null ? colors.quiet : colors.ink }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: fieldBox });

const inputStyle: CSSProperties = {
  flexGrow: 1,
  boxSizing: 'border-box',
  width: '100%',
  padding: `0 ${spacing.md}px`,
  border: 'none',
  borderRadius: 'inherit',
  background: 'none',
  colorScheme: 'light',
  fontFamily: type.body.fontFamily,
  fontSize: type.body.fontSize,
};
