import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import type { DateTimeInputProps } from '@/components/ui/DateTimeInput.types';
import { device } from '../../support/device';

jest.useFakeTimers({ now: new Date(2027, 2, 1, 23, 30) });

function Field({
  mode,
  value: initial,
  onChange,
}: Omit<DateTimeInputProps, 'label' | 'placeholder'>) {
  const [value, setValue] = useState(initial);
  const change = (next: string | null): void => {
    setValue(next);
    onChange(next);
  };
  return (
    <DateTimeInput {...{ mode, value }} onChange={change} label="When" placeholder="Not set" />
  );
}

async function show(mode: 'date' | 'time', value: string | null): Promise<jest.Mock> {
  const onChange = jest.fn();
  render(<Field mode={mode} value={value} onChange={onChange} />);
  // The icon's font loads after the first render.
  await act(async () => undefined);
  return onChange;
}

const field = () => screen.getByRole('button', { name: 'When' });
const inlinePicker = () => screen.UNSAFE_queryByProps({ themeVariant: 'light', enabled: true });

async function choose(date: Date): Promise<void> {
  const nativeEvent = { timestamp: date.getTime() };
  await act(async () =>
    Platform.OS === 'ios'
      ? inlinePicker()?.props.onChange({ nativeEvent })
      : device.dateDialog?.answer(date)
  );
}

beforeEach(device.reset);

test.each([
  ['date', null, 'Not set'],
  ['date', '2027-03-09', 'Mar 9, 2027'],
  ['time', '18:05', /^6:05\sPM$/],
] as const)('a %s of %s reads %s', async (mode, value, text) => {
  await show(mode, value);

  expect(field()).toHaveAccessibilityValue({ text });
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['date', '2027-03-09', new Date(2027, 11, 31, 23, 59), '2027-12-31'],
  ['date', '2027-03-09', new Date(2028, 0, 1, 0, 0), '2028-01-01'],
  ['time', '09:00', new Date(2027, 2, 1, 7, 5), '07:05'],
] as const)('a %s is reported as the local one', async (mode, value, chosen, expected) => {
  const onChange = await show(mode, value);
  fireEvent.press(field());
  await choose(chosen);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

if (Platform.OS === 'ios') {
  test('an empty field starts from today, and a second tap closes the calendar', async () => {
    const onChange = await show('date', null);
    fireEvent.press(field());
    expect(inlinePicker()).not.toBeNull();

    fireEvent.press(field());
    expect(inlinePicker()).toBeNull();
    expect(onChange.mock.calls).toEqual([['2027-03-01']]);
  });
} else {
  test('the dialog of an empty field opens on today, and Cancel changes nothing', async () => {
    const onChange = await show('date', null);
    fireEvent.press(field());
    expect(device.dateDialog?.value.toDateString()).toBe('Mon Mar 01 2027');

    await act(async () => device.dateDialog?.answer(null));
    expect(onChange).not.toHaveBeenCalled();
  });
}
