import { screen } from '@testing-library/react-native';
import { device } from '../support/device';
import type { LocalMetadataSource, LocalReply } from '../support/localMetadataSource';
import {
  button,
  currentPath,
  DESK_ROUTE,
  field,
  heading,
  storeDesk,
  launch,
  onFreshPhone,
  readLinksLocally,
  settle,
  tap,
} from '../support/phoneApp';

onFreshPhone();

const LINK = 'https://shop.test/oak-chair';
const CHAIR = { title: 'Oak Chair', price: 120, currency: 'EUR' };

let source: LocalMetadataSource;

beforeEach(async () => {
  source = readLinksLocally();
  device.clipboard.text = `Look: ${LINK}`;
  storeDesk();
  await launch(DESK_ROUTE);
  await tap('Add wish');
  await tap('Paste from clipboard');
});

test('loaded details open the editor filled in and marked', async () => {
  source.replyWith(CHAIR);
  await tap('Load details');

  expect(source.requests).toEqual([LINK]);
  expect(field('Name')).toHaveDisplayValue('Oak Chair');
  expect(field('Price')).toHaveDisplayValue('120');
  expect(button('Currency: EUR')).toBeOnTheScreen();
  expect(screen.getAllByText('from website')).toHaveLength(2);
});

test.each([
  ['offline', "You're offline — enter details manually."],
  ['timeout', "Couldn't load details."],
  ['empty', 'No details found.'],
] as const)('%s says so, and opens the editor with only the link', async (reply, message) => {
  source.replyWith(reply);
  await tap('Load details');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getAllByDisplayValue(/./).map(({ props }) => props.value)).toEqual(['1', LINK]);
  expect(field('Link')).toHaveDisplayValue(LINK);
  expect(heading('New wish')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 'stays on the sheet', true],
  ['Close', 'stays on the list', false],
])('%s %s, and a late reply is ignored', async (control, _where, sheetStays) => {
  let answer!: (reply: LocalReply) => void;
  source.replyWith(new Promise((resolve) => (answer = resolve)));
  await tap('Load details');
  expect(screen.getByText('Reading shop.test…')).toBeOnTheScreen();

  await tap(control);
  answer(CHAIR);
  await settle();
  expect(currentPath()).toBe(DESK_ROUTE);
  expect(screen.queryByRole('button', { name: 'Load details' }) !== null).toBe(sheetStays);
});
