import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, FlatList, PixelRatio, Platform, ScrollView, StyleSheet } from 'react-native';
import { measureCell } from '@/components/browse/cellSize';
import { sampleWish } from '../../scripts/samples/records';
import {
  button,
  DESK_ROUTE,
  fire,
  launch,
  onFreshPhone,
  settle,
  storeDesk,
  tap,
  testOn,
} from '../support/phoneApp';

onFreshPhone();

const wishes = (count) =>
  Array.from({ length: count }, (_, at) => sampleWish(count - 1 - at, { name: `N${at}` }));
const scrolled = (y) => ({ nativeEvent: { contentOffset: { y } } });

test('a switch of layout keeps the top wish where the first scroll stops at the old height', async () => {
  const { width, fontScale } = Dimensions.get('window');
  const [row, tile] = (['list', 'grid'] as const).map((layout) =>
    measureCell(layout, false, width, fontScale)
  );
  storeDesk(wishes(200), { layout: 'list' });
  await launch(DESK_ROUTE);
  await fire(screen.getByTestId('wishes'), 'scroll', scrolled(180 * row.cellHeight));
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  scrollTo.mockClear();

  fireEvent.press(button('Show as grid'));
  act(() => fireEvent.scroll(screen.getByTestId('wishes'), scrolled(1000)));
  expect(button(/^N180,/)).toBeOnTheScreen();
  expect(scrollTo).toHaveBeenCalledTimes(1);
  await settle();
  const y = (180 / tile.columns) * (tile.cellHeight + tile.gap) - tile.gap / 2;
  expect(scrollTo.mock.calls).toEqual([[{ y, animated: false }], [{ y, animated: false }]]);
  expect(button(/^N180,/)).toBeOnTheScreen();
});

test("with text at 200%, a caption's line grows only as far as its letters", async () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
  storeDesk(wishes(1));
  await launch(DESK_ROUTE);
  const {
    style,
    allowFontScaling = true,
    maxFontSizeMultiplier,
  } = screen.getByText('No price').props;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const letters = allowFontScaling ? maxFontSizeMultiplier : 1;
  const line = allowFontScaling && Platform.OS === 'android' ? 2 : letters;
  expect([fontSize * letters, lineHeight * line]).toEqual([14 * 1.4, 20 * 1.4]);
  jest.mocked(PixelRatio.getFontScale).mockRestore();
});

testOn('ios', 'nothing in a reorder sheet scrolls or bounces under a drag', async () => {
  storeDesk(wishes(3));
  await launch(DESK_ROUTE);
  await fire(button(/^N1,/), 'longPress');
  await tap('Reorder');
  const handle = screen.getByTestId('handle of N1', { includeHiddenElements: true });
  await act(async () => handle.props.onResponderGrant({ nativeEvent: { pageY: 300 } }));
  const around = [];
  for (let at = handle; at; at = at.parent)
    if (at.type === ScrollView || at.type === FlatList) around.push(at.props);
  expect(around).not.toEqual([]);
  for (const props of around)
    expect(props).toMatchObject({ scrollEnabled: false, alwaysBounceVertical: false });
});
