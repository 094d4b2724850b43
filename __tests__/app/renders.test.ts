import { act, screen } from '@testing-library/react-native';
import type { ElementType } from 'react';
import { ScrollView } from 'react-native';
import { CellTexts } from '@/components/browse/CellTexts';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { changeWish } from '@/stores/actions/wishActions';
import { sampleId, sampleWish } from '../../scripts/samples/records';
import {
  DESK_ROUTE,
  storeDesk,
  launch,
  launchIntoNewWish,
  onFreshPhone,
  write,
  type Element,
} from '../support/phoneApp';

onFreshPhone();

/**
 * A component that renders hands each child a new props object, and one that React skips hands on
 * the old ones. So the elements with new props are those whose parent rendered.
 */
async function redrawnBy(change: () => Promise<unknown>, within: Element = screen.UNSAFE_root) {
  const everything = (): Element[] => within.findAll(() => true);
  const before = new Set(everything().map(({ props }) => props));
  await change();
  const redrawn = everything().filter(({ props }) => !before.has(props));
  return (type: ElementType, prop: string): unknown[] =>
    redrawn.filter((element) => element.type === type).map(({ props }) => props[prop]);
}

test.each([
  ['Name', 'La', 'Lam', ['Name']],
  ['Price', '4', '40', ['Price']],
  ['Notes', 'Br', 'Bra', ['Notes']],
])('a keystroke in %s redraws no other field, nor the form', async (label, from, to, texts) => {
  await launchIntoNewWish();
  await write(label, from);
  const redrawn = await redrawnBy(() => write(label, to));

  expect(redrawn(Field, 'label')).toEqual([label]);
  expect(redrawn(Text, 'children')).toEqual(texts);
  expect(redrawn(ScrollView, 'children')).toEqual([]);
});

test.each(['grid', 'list'] as const)(
  'a change to one wish redraws one cell of the %s',
  async (layout) => {
    storeDesk(
      [1, 2, 3, 4, 5, 6].map((number) => sampleWish(number)),
      { layout, defaultSort: 'name' }
    );
    await launch(DESK_ROUTE);
    expect(screen.getAllByRole('button', { name: /^Wish \d, / })).toHaveLength(6);

    const reprice = () => act(() => changeWish(sampleId(3), { price: 40 }));
    const redrawn = await redrawnBy(reprice, screen.getByTestId('wishes'));
    expect(redrawn(CellTexts, 'wish')).toMatchObject([{ name: 'Wish 3' }]);
  }
);
