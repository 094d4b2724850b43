import { act, screen } from '@testing-library/react-native';
import { openImport } from '@/components/import/openImport';
import { endImportEdits } from '@/stores/screen/importEditsStore';
import { usePastedListStore } from '@/stores/screen/pastedListStore';
import { allLists, allWishes } from '@/stores/library/libraryStore';
import { changeWish } from '@/stores/actions/wishActions';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import { workbookOf } from '../support/workbooks';
import {
  currentPath,
  DESK,
  DESK_ROUTE,
  field,
  fire,
  launch,
  launchIntoNewWish,
  onFreshPhone,
  readLinksLocally,
  relaunch,
  settle,
  storeDesk,
  tap,
  write,
} from '../support/phoneApp';

onFreshPhone();
beforeEach(() => {
  usePastedListStore.setState(usePastedListStore.getInitialState());
  endImportEdits();
});

const BOX = 'Or type one wish on each line';
const names = (): string[] => allWishes().map(({ name }) => name);
const tickBox = (name: RegExp) => screen.getByRole('checkbox', { name });
const choose = (name: string) => fire(screen.getByRole('radio', { name }), 'press');

async function openOn(text: string): Promise<void> {
  await launch(DESK_ROUTE);
  act(() => openImport({ text, listId: DESK.id }));
  await settle();
  await settle();
}

async function chooseFile(name: string, bytes: Uint8Array): Promise<void> {
  device.nextFile = { name, bytes };
  await tap('Choose a file');
}

test('a pasted note is previewed, stored in its order in a new list, and undone to Lists home', async () => {
  storeDesk();
  await launch('/import?text=Drone');
  expect(field(BOX)).toHaveDisplayValue('');
  device.clipboard.text = '- Lamp, 40 €\n- Socks\n- Rug';
  await tap('Paste');
  await fire(tickBox(/^Socks/), 'press');
  expect(names()).toEqual([]);

  await tap('Import 2 wishes');
  expect(allWishes()).toMatchObject([
    { name: 'Lamp', price: 40, currency: 'EUR' },
    { name: 'Rug' },
  ]);
  expect(allLists().map(({ name }) => name)).toEqual(['Desk', 'Imported wishes']);
  expect(currentPath()).toBe(`/list/${allLists()[1].id}`);
  await tap('Undo');
  expect([names(), allLists().length, currentPath()]).toEqual([[], 1, '/']);
});

test('a file on a fresh install gets a list of its name, and its working copy goes', async () => {
  await launch('/import');
  await chooseFile('Garden_tools.csv', Buffer.from('Item,Price\nSpade,20'));
  await tap('Import 1 wish');
  expect(allLists()).toMatchObject([{ name: 'Garden tools' }]);
  expect(device.temporaryFiles()).toEqual([]);
});

test('a cancelled, failing, empty or foreign file changes nothing, and typed text stays', async () => {
  await launch('/import');
  await write(BOX, 'Lamp');
  await tap('Choose a file');
  expect(screen.queryByRole('alert')).toBeNull();
  device.nextFile = new Error('Provider gone');
  await tap('Choose a file');
  expect(screen.getByText(/^Couldn't read that/)).toBeOnTheScreen();
  await chooseFile('a.csv', new Uint8Array());
  expect(screen.getByText(/^No wishes were found/)).toBeOnTheScreen();
  await chooseFile('a.xlsx', Buffer.from('PK\x03\x04'));
  expect(screen.getByText(/isn't an .xlsx/)).toBeOnTheScreen();
  expect(field(BOX)).toHaveDisplayValue('Lamp');
  expect(device.temporaryFiles()).toEqual([]);
});

test('the file’s lists are matched or made, unless the user chooses one', async () => {
  const text = 'List,Item\ndesk,Lamp\nBooks,Dune';
  storeDesk();
  await openOn(text);
  await tap('Import 2 wishes');
  expect(allWishes().map(({ wishlistId }) => wishlistId)).toEqual(allLists().map(({ id }) => id));
  await tap('Undo');

  act(() => openImport({ text }));
  await settle();
  await tap('List, Desk, Books (new)');
  await choose('Desk');
  await tap('Import 2 wishes');
  expect(allLists()).toHaveLength(1);
  expect(allWishes()[1]).toMatchObject({ wishlistId: DESK.id, notes: 'List: Books' });
});

test('a column can become another field, and a question can be answered', async () => {
  storeDesk();
  await openOn('Title\tOther\tDue\nLampe\tLamp\t01/03/2028');
  await choose('Mar 1, 2028');
  await tap(/^Columns/);
  await tap(/^Other/);
  await choose('Name');
  await fire(tickBox(/in the notes$/), 'press');
  await tap('Close');
  await tap('Import 1 wish');
  expect(allWishes()).toMatchObject([{ name: 'Lamp', targetDate: '2028-03-01', notes: null }]);
});

test('a saved link starts unticked, and pages load only when asked for', async () => {
  storeDesk([sampleWish(1, { name: 'Rug', url: 'https://www.a.test/rug/' })]);
  const source = readLinksLocally();
  source.replyWith({ title: 'Oak Bench 120', price: 80, currency: 'GBP' });
  await openOn(
    'https://a.test/rug\nhttps://a.test/bench\n\nPorch seat, $5 https://a.test/porch-seat'
  );
  expect(tickBox(/Already saved/)).not.toBeChecked();
  await tap('Import 2 wishes');
  await tap('Undo import');
  await tap('Import 2 wishes');
  expect(source.requests).toEqual([]);

  await tap('Load details');
  expect(allWishes()).toMatchObject([
    { name: 'Oak Bench 120', price: 80, currency: 'GBP' },
    { name: 'Porch seat', price: 5, currency: 'USD' },
    { name: 'Rug' },
  ]);
  expect(screen.getByText('Loaded details for 2 wishes')).toBeOnTheScreen();
});

test('Cancel stops loading and keeps the wishes', async () => {
  storeDesk();
  const source = readLinksLocally();
  source.replyWith('hang');
  await openOn('https://a.test/lamp\nhttps://a.test/bench');
  await tap('Import 2 wishes');
  await tap('Load details');
  await tap('Cancel');
  await tap('Done');
  expect([source.requests.length, names(), currentPath()]).toEqual([
    1,
    ['Lamp', 'Bench'],
    DESK_ROUTE,
  ]);
});

test('an import that opens over an editor returns to it', async () => {
  await launchIntoNewWish();
  await write('Name', 'Half a thought');
  act(() => openImport({ text: 'Lamp\nRug' }));
  await settle();
  await settle();
  await tap('Import 2 wishes');
  expect(names()).toEqual(['Lamp', 'Rug']);
  expect(field('Name')).toHaveDisplayValue('Half a thought');
  expect(screen.queryByRole('dialog')).toBeNull();
});

async function fillDiskDuringImport(): Promise<void> {
  storeDesk();
  await openOn(Array.from({ length: 200 }, (_, at) => `- Wish ${at}`).join('\n'));
  device.fillDiskAtWrite(50);
  await tap('Import 200 wishes');
  expect(screen.getByText(/^[1-9]\d of 200 imported/)).toBeOnTheScreen();
  device.freeDisk();
}

test('after a full disk a second try adds no wish twice, and Undo takes back both', async () => {
  await fillDiskDuringImport();
  await tap('Import 200 wishes');
  expect([names().length, new Set(names()).size]).toEqual([200, 200]);
  await tap('Undo');
  expect(names()).toEqual([]);
});

test('the part that a full disk let in can be undone', async () => {
  await fillDiskDuringImport();
  await tap('Undo');
  expect(names()).toEqual([]);
});

test('a row is corrected by a tap, and one that seemed no wish can be ticked', async () => {
  await launch('/import');
  await chooseFile('a.md', Buffer.from('# Winter\n- Jeans 501 120€\n  - blue'));
  await tap(/^Correct Jeans 501, 120.00 EUR, blue, Its price may be/);
  await write('Name', '');
  await write('Price for one (EUR)', '$40');
  await tap('Save');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  expect(screen.getByText(/but the wish is in EUR$/)).toBeOnTheScreen();
  await write('Name', 'Jeans');
  await write('Price for one (EUR)', '£40');
  await write('Quantity', '2');
  await tap('Save');
  await choose('Wishes');
  await fire(tickBox(/^Winter, The title/), 'press');
  await tap('Import 3 wishes');
  expect(allWishes()).toMatchObject([
    { name: 'Winter' },
    { name: 'Jeans', price: 40, currency: 'GBP', quantity: 2, notes: null },
    { name: 'blue', category: 'Jeans 501' },
  ]);
  expect(allLists()).toMatchObject([{ name: 'Winter' }]);
});

test('a workbook’s sheets become lists, and a wish with a saved name starts unticked', async () => {
  storeDesk([sampleWish(1, { name: 'Lamp' })]);
  await launch('/import');
  await chooseFile(
    'a.xlsx',
    workbookOf({ Desk: [['Item'], ['lamp'], ['Pen']], Shed: [['Item'], ['Saw']] })
  );
  expect(tickBox(/^lamp, Already saved/)).not.toBeChecked();
  await tap('Import 2 wishes');
  expect(allLists().map(({ name }) => name)).toEqual(['Desk', 'Shed']);
  expect(names()).toEqual(['Pen', 'Saw', 'Lamp']);
});

test('a row added on a day that no calendar has is there after a restart', async () => {
  storeDesk();
  await openOn('Item,Added\nLamp,2026-02-30T10:00:00.000Z');
  await tap('Import 1 wish');
  await relaunch();
  expect(names()).toEqual(['Lamp']);
});

test('a page that arrives after its wish got another link fills nothing', async () => {
  storeDesk();
  let arrive: (details: object) => void;
  readLinksLocally().replyWith(new Promise((resolve) => (arrive = resolve)));
  await openOn('https://a.test/lamp');
  await tap('Import 1 wish');
  await tap('Load details');
  act(() => void changeWish(allWishes()[0].id, { url: 'https://a.test/rug' }));
  await settle();
  arrive({ title: 'Brass Lamp', price: 80 });
  await settle();
  expect(allWishes()).toMatchObject([{ name: 'Lamp', price: null, url: 'https://a.test/rug' }]);
});

test('a sign with several meanings is asked about, and answered from the currencies', async () => {
  storeDesk();
  await openOn('- Saw, 40 kr\n- Axe, 90 kr');
  await tap('Which currency is kr?, SEK');
  await write('Search by code or name', 'NOK');
  await fire(screen.getByRole('radio', { name: /^NOK/ }), 'press');
  await settle();
  await tap('Import 2 wishes');
  expect(allWishes().map(({ currency }) => currency)).toEqual(['NOK', 'NOK']);
});

test('text with only commas is a note until the user reads it as a table', async () => {
  storeDesk();
  await openOn('Kettle,Pine,20.00\nWhisk,Alder,6.00');
  expect(tickBox(/^Kettle,Pine, 20.00 USD/)).toBeChecked();
  await fire(tickBox(/^Whisk/), 'press');
  await choose('Table');
  await settle();
  await tap('Import 1 wish');
  expect(allWishes()).toMatchObject([{ name: 'Kettle', price: 20, notes: 'Pine' }]);
});

test('a text that cannot be a table says why, and stays a note', async () => {
  storeDesk();
  await openOn(`Seeds${',a'.repeat(101)}\nTrowel`);
  await choose('Table');
  await settle();
  expect(screen.getByText(/more than 100 columns/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Note' })).toBeChecked();
});

test('the sum follows the ticks, and an answer that a sum row gave can be overruled', async () => {
  storeDesk();
  await openOn('Part,Qty,Cost\nHinges,4,18\nMotor,1,42\nTotal,,60');
  expect(screen.getByText(/add up to 60.00\sUSD/)).toBeOnTheScreen();
  await tap(/^Columns/);
  await choose('For one');
  await tap('Close');
  await fire(tickBox(/^Motor/), 'press');
  expect(screen.getByText(/add up to 72.00\sUSD/)).toBeOnTheScreen();
});

test('a correction holds only its own field, through a change of column and a step Back', async () => {
  storeDesk();
  await launch('/import');
  await write(BOX, 'Item;Price;Offer\nLmap;40;35');
  await tap('Preview');
  await tap(/^Correct Lmap/);
  await write('Name', 'Lamp');
  await write('Link', 'ftp://a.test/lamp');
  await tap('Save');
  expect(screen.getByText('Only web links are supported')).toBeOnTheScreen();
  await write('Link', 'https://a.test/lamp');
  await tap('Save');
  await tap(/^Columns/);
  await tap(/^Offer/);
  await choose('Price');
  await tap('Close');

  await tap('Back');
  await write(BOX, 'Item;Price;Offer\nRug;30;25\nLmap;40;35');
  await tap('Preview');
  await tap('Import 2 wishes');
  expect(allWishes()).toMatchObject([
    { name: 'Rug', price: 25, url: null },
    { name: 'Lamp', price: 35, url: 'https://a.test/lamp' },
  ]);
});

test('a row shows the amounts and dates that its lines gave it', async () => {
  storeDesk();
  await openOn('Lamp $40\nBudget: $50\nDeadline: Dec 20 2027\nRug\nPaid: $80');
  expect(tickBox(/^Lamp.*Comfort 50.00\sUSD, Target Dec 20, 2027/)).toBeChecked();
  expect(tickBox(/^Rug, Purchased, Paid 80.00\sUSD/)).toBeChecked();
});

test('Currency starts at the list’s own, and can be set back to the default', async () => {
  storeDesk();
  await openOn('Item,Price (£),Sale price\nCoat,225,\nLoafers,175,122.50');
  expect(screen.getByText(/add up to 347.50\sGBP/)).toBeOnTheScreen();
  await tap(/^Currency.*GBP/);
  await write('Search by code or name', 'USD');
  await fire(screen.getByRole('radio', { name: /^USD/ }), 'press');
  await settle();
  await tap('Import 2 wishes');
  expect(allWishes().map(({ currency }) => currency)).toEqual(['GBP', 'USD']);
});

test('Undo import returns the typed list to the box', async () => {
  const text = 'Lamp https://a.test/lamp\nRug\nMug';
  await launch('/import');
  await write(BOX, text);
  await tap('Preview');
  await tap('Import 3 wishes');
  await tap('Undo import');
  await tap('Back');
  expect(field(BOX)).toHaveDisplayValue(text);
});

test('an import clears the box, and its message’s Undo fills it again', async () => {
  await launch('/import');
  await write(BOX, 'Lamp\nRug');
  await tap('Preview');
  await tap('Import 2 wishes');
  expect(usePastedListStore.getState().typed).toBe('');
  await tap('Undo');
  act(() => openImport());
  await settle();
  expect(field(BOX)).toHaveDisplayValue('Lamp\nRug');
});

test('a paste replaces an earlier paste in the box, but nothing typed', async () => {
  const pasteAndReturn = async (text: string): Promise<void> => {
    device.clipboard.text = text;
    await tap('Paste');
    await tap('Back');
  };
  await launch('/import');
  await pasteAndReturn('Lamp');
  await pasteAndReturn('Rug');
  expect(field(BOX)).toHaveDisplayValue('Rug');
  await write(BOX, 'Rug, red');
  await pasteAndReturn('Mug');
  expect(field(BOX)).toHaveDisplayValue('Rug, red');
});
