import { screen } from '@testing-library/react-native';
import { allWishes } from '@/stores/library/libraryStore';
import { useMessageStore } from '@/stores/screen/messageStore';
import { sampleWish } from '../../scripts/samples/records';
import {
  button,
  currentPath,
  DESK_ROUTE,
  fire,
  launch,
  onFreshPhone,
  readLinksLocally,
  storeDesk,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();

const SOFAS = [
  { name: 'Cord', price: 650, size: '180 cm' },
  { name: 'Velvet', price: 1200, size: '220 cm', priority: 3 },
  { name: 'Futon', price: 90_000, currency: 'JPY', status: 'considering' },
].map((fields, at) => sampleWish(at, { ...fields, alternativeGroup: 'sofas' }));
const [CORD, VELVET] = SOFAS;

const choose = (name) => fire(screen.getByRole('radio', { name }), 'press');
const sees = (words) => expect(screen.getByText(words)).toBeOnTheScreen();

test('a wish shows its whole group, the differences, and why one counts', async () => {
  storeDesk(SOFAS);
  await launch(`/wish/${CORD.id}`);
  sees('This wish');
  expect(
    button('Velvet, 1,200.00 EUR, 220 cm, 550.00 EUR more, Counts: Wanted, highest score')
  ).toBeOnTheScreen();
  expect(button('Futon, 90,000 JPY, Considering')).toBeOnTheScreen();

  await tap('Priority, Medium');
  await choose('High');
  expect(button(/^Velvet, .*Counts: same score, first in My order$/)).toBeOnTheScreen();
  await choose('Considering');
  expect(button(/^Velvet, .*Counts: the only one marked Wanted$/)).toBeOnTheScreen();
  await choose('Purchased');
  sees('Counts: you bought it');
  expect(button('Velvet, 1,200.00 EUR, 220 cm, 550.00 EUR more')).toBeOnTheScreen();
});

test('a wish that is open twice leaves no screen behind when it is deleted', async () => {
  storeDesk(SOFAS);
  await launch(DESK_ROUTE);
  for (const step of [/^Cord, /, /^Velvet, /, /^Cord, /, 'More', 'Delete', 'Delete wish'])
    await tap(step);
  expect(currentPath()).toBe(`/wish/${VELVET.id}`);
  await tap('Back');
  expect(currentPath()).toBe(DESK_ROUTE);
});

test('"Add an alternative" makes a group on Save, also after a restart', async () => {
  storeDesk([{ ...CORD, alternativeGroup: null }]);
  await launch(`/wish/${CORD.id}`);
  for (const step of ['More', 'Add an alternative', 'Enter manually']) await tap(step);
  await write('Name', 'Linen');
  const editor = currentPath();
  screen.unmount();
  await launch(editor);
  sees('This will be an alternative to “Cord”.');
  expect(allWishes()).toMatchObject([{ alternativeGroup: null }]);

  await tap('Save');
  expect(button('Cord, 650.00 EUR, 180 cm')).toBeOnTheScreen();
});

test('an alternative from a link joins the group that there is', async () => {
  storeDesk(SOFAS);
  readLinksLocally().replyWith({ title: 'Linen', price: 899, currency: 'EUR' });
  await launch(`/wish/${CORD.id}`);
  await tap('More');
  await tap('Add an alternative');
  await write('Link or name', 'https://pine.test/linen');
  await tap('Load details');
  await tap('Save');
  expect(allWishes().map(({ alternativeGroup }) => alternativeGroup)).toEqual(
    Array(4).fill('sofas')
  );
});

test('"Add an alternative" offers no import, whose wishes would not join the group', async () => {
  storeDesk(SOFAS);
  await launch(`/wish/${CORD.id}`);
  for (const step of ['More', 'Add an alternative']) await tap(step);
  expect(screen.queryByText('Import a list')).toBeNull();
  await write('Link or name', 'https://pine.test/linen https://pine.test/wool');
  sees('This text holds 2 links. Load details takes the first.');
  expect(screen.queryByText('Import them all')).toBeNull();
});

async function beginLinen(cord = {}) {
  storeDesk([sampleWish(0, { name: 'Cord', price: 650, ...cord })]);
  await launch(`/wish/${CORD.id}`);
  for (const step of ['More', 'Add an alternative', 'Enter manually']) await tap(step);
  await write('Name', 'Linen');
}

test('"Save and add another" goes on adding alternatives', async () => {
  await beginLinen();
  await tap('Save and add another');
  sees('This will be an alternative to “Cord”.');
  await write('Name', 'Wool');
  await tap('Save');
  const groups = allWishes().map(({ alternativeGroup }) => alternativeGroup);
  expect(groups).toEqual([expect.any(String), groups[0], groups[0]]);
});

test('an alternative to a purchase is saved like any new wish, with no Undo to delete it', async () => {
  await beginLinen({ status: 'purchased', paid: { amount: 650, currency: 'EUR' } });
  await tap('Save');
  expect(allWishes()).toHaveLength(2);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('an alternative that is saved as bought is named, and offers to pause the other', async () => {
  await beginLinen();
  await choose('Purchased');
  await tap('Save');
  expect(useMessageStore.getState().message).toMatchObject({
    text: 'Saved “Linen”',
    actions: [{ label: 'Pause the other one' }],
  });
});
