import { within } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { field, launchIntoNewWish, onFreshPhone } from '../support/phoneApp';

onFreshPhone();

test.each([
  [1, 'row'],
  [2, 'column'],
])('at 320 wide and font scale %i, brand and category stand in a %s', async (fontScale, line) => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  await launchIntoNewWish();

  let pair = field('Brand or author');
  while (!within(pair).queryByLabelText('Category')) pair = pair.parent;
  expect(StyleSheet.flatten(pair.props.style).flexDirection ?? 'column').toBe(line);
});
