import { wishesAsText, wishesToShare } from '@/domain/export/text';
import { runSteps } from '@/domain/utils/steps';
import { sampleWish } from '../../../scripts/samples/records';
import { readFields } from '../import/read';

const STOOL = {
  name: 'Stool',
  size: 'M',
  color: 'oak',
  price: 1045.5,
  currency: 'EUR',
  url: 'https://a.test/s',
};
const WISHES = [
  sampleWish(1, { name: 'Socks', notes: 'secret', whyIWantIt: 'secret', priceComfort: 7 }),
  sampleWish(2, { ...STOOL, priority: 3, status: 'considering' }),
  sampleWish(3, { name: 'Kettle', status: 'purchased' }),
  sampleWish(4, { name: 'Drone', status: 'paused' }),
];

test('a list tells its open wishes, most wanted first, and nothing private', () => {
  expect(runSteps(wishesAsText(wishesToShare(WISHES), 'Birthday', 'de-DE'))).toBe(
    'Birthday\n\n• Stool (size: M, colour: oak) – 1.045,50 EUR\nhttps://a.test/s\n\n• Socks'
  );
});

test('one wish is told without a bullet, whatever its status', () => {
  expect(runSteps(wishesAsText([WISHES[2]], null, 'en-US'))).toBe('Kettle');
});

test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH'])(
  'whoever gets the text in %s can import it',
  (locale) => {
    const text = runSteps(wishesAsText(wishesToShare(WISHES), 'Birthday', locale));
    expect(readFields(text)).toMatchObject([STOOL, { name: 'Socks' }]);
  }
);

test('a quantity is told with the price of one, and notes only when asked for', () => {
  const notes = 'Ask for\nfelt pads';
  const chairs = [sampleWish(5, { ...STOOL, price: 59, quantity: 6, notes, whyIWantIt: 'secret' })];
  const plain = 'Stool (size: M, colour: oak, quantity: 6) – 59.00 EUR each\nhttps://a.test/s';
  expect(runSteps(wishesAsText(chairs, null, 'en-US'))).toBe(plain);
  expect(runSteps(wishesAsText(chairs, null, 'en-US', true))).toBe(
    `${plain}\nNote: Ask for felt pads`
  );
  expect(readFields(runSteps(wishesAsText(chairs, 'Flat', 'en-US', true)))).toMatchObject([
    { ...STOOL, price: 59, quantity: 6, notes: 'Ask for felt pads' },
  ]);
});
