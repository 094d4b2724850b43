import { read } from './read';

test.each([
  'Lamp\nRug\nlamp',
  'Lamp 40 €\nRug\nLamp https://a.test/l',
  'Desk lamp https://a.test/l\nRug\nLamp https://www.a.test/l/',
  '- Lamp https://a.test/1\n- Rug\n- https://a.test/1?utm_source=x',
  'Item,Price\nLamp,40\nLamp,40',
])('the second mention of a wish starts unticked: %j', (text) => {
  expect(read(text).skipped).toMatchObject([{ line: 3, reason: 'Earlier in this list' }]);
});

test.each([
  'Title,Author\nPoems,Pine\nPoems,Oak',
  'Game,Platform\nHades,Switch\nHades,PC',
  'Item,Size,Link\nShirt,S,https://a.test/s\nShirt,M,https://a.test/s',
  'M3 screws https://a.test/s\nM4 screws https://a.test/s',
  'Lamp https://a.test/1\nLamp https://a.test/2',
  'Item,List\nLamp,Desk\nLamp,Hall',
])('rows that differ are two wishes: %j', (text) => {
  expect(read(text).wishes).toHaveLength(2);
});
