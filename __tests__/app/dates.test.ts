import { screen } from '@testing-library/react-native';
import {
  button,
  launchIntoNewWish,
  onFreshPhone,
  pickMoment,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

beforeEach(async () => {
  await launchIntoNewWish();
  await pickMoment('Decision date', new Date(2027, 2, 9, 23, 59));
});

test("a day from the system's picker is scored and saved as that day", async () => {
  expect(screen.getByText('Wish score 69')).toBeOnTheScreen();

  await write('Name', 'Lamp');
  await tap('Save');
  await tap('No thanks');
  expect(screen.getByText('Mar 9, 2027')).toBeOnTheScreen();
  expect(screen.getByText('Decide: In 8 days')).toBeOnTheScreen();
});

test('a picked day can be cleared', async () => {
  await tap('Clear the day to decide');
  expect(button('Decision date')).toHaveAccessibilityValue({ text: 'When to decide by' });
  expect(screen.getByText('Wish score 52')).toBeOnTheScreen();
});
