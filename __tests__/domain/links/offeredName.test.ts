import fc from 'fast-check';
import { nameToOffer } from '@/domain/links/offeredName';
import { nameSchema } from '@/schemas/forms';

const CODE = 'https://www.pine.test/dp/B0C1234567';

test.each([
  [`Check out this Alder Oak Side Table on Pine! ${CODE}`, 'Alder Oak Side Table'],
  [`Check out Alder Oak Side Table for $45.00 on Pine.test ${CODE}`, 'Alder Oak Side Table'],
  [`Check this out on Pine: Alder Stool ${CODE}`, 'Alder Stool'],
  [`Look what I found on Pine: “Alder Stool”\n${CODE}`, 'Alder Stool'],
  [`I just found this on Pine: $12.50 | Alder Stool ${CODE}`, 'Alder Stool'],
  [`Take a look at this Alder Stool 😍 ${CODE} what do you think?`, 'Alder Stool'],
  [`${CODE}\nAlder Stool - Red, 45 cm | Pine`, 'Alder Stool - Red, 45 cm'],
  [`Pine.test: Alder Stool ${CODE}`, 'Alder Stool'],
  [`Schau dir Erle Hocker bei Pine an! ${CODE}`, 'Erle Hocker'],
  [`Regarde cet article sur Pine : Tabouret Aulne ${CODE}`, 'Tabouret Aulne'],
  ['Check out this Alder Stool on Alderwood https://aldw.test/d/x7Kp2Qa', 'Alder Stool'],
  [`Print on Canvas ${CODE}`, 'Print on Canvas'],
  [`Pine Shelf ${CODE}`, 'Pine Shelf'],
  [`Look Keo Pedals ${CODE}`, 'Look Keo Pedals'],
  [`Miracle Mop ${CODE}`, 'Miracle Mop'],
  [`木製スツール ${CODE}`, '木製スツール'],
  ['Look at this! https://pine.test/p/alder-stool-2000/1234567', 'Alder stool 2000'],
  ['https://pine.test/stool', 'Stool'],
  [`Check out this product on Pine! ${CODE}`, null],
  [`Look (${CODE})!`, null],
  [`What do you think? ${CODE}`, null],
  [CODE, null],
  ['https://pine.test/', null],
  ['https://s.test/xKpQa', null],
  ['https://s.test/k', null],
  ['https://pine.test/search?q=stool', null],
  ['No link here', null],
])('%j offers %j', (text, name) => {
  expect(nameToOffer(text)).toBe(name);
});

test.each([
  ['linen-table-runner-88213.html', 'Linen table runner'],
  ['88213-linen-table-runner.html', 'Linen table runner'],
  ['linen-table-runner-p-88213', 'Linen table runner'],
  ['linen-table-runner-p04387251.html', 'Linen table runner'],
  ['linen-table-runner-s49123456/', 'Linen table runner'],
  ['Linen-Table-Runner-i.1234567.7654321', 'Linen Table Runner'],
  ['linen-table-runner-5f3a9c1e', 'Linen table runner'],
  ['linen-table-runner-x7Kp2Qa', 'Linen table runner'],
  ['linen-table-runner-3f2b8c1a-9d4e-4f6a-8b7c-1a2b3c4d5e6f', 'Linen table runner'],
  ['linen-table-runner/dp/B0CXK7M2QP', 'Linen table runner'],
  ['heron-wh-1000xm5-headphones', 'Heron wh 1000xm5 headphones'],
  ['Heron-SMS46KI01E-Dishwasher-4471902', 'Heron SMS46KI01E Dishwasher'],
  ['cordless-drill-dhp484z', 'Cordless drill dhp484z'],
  ['power-bank-20000mAh', 'Power bank 20000mAh'],
  ['bricks-75192-star-freighter', 'Bricks 75192 star freighter'],
  ['graphics-card-4070', 'Graphics card 4070'],
])('the path %s keeps its model number, and loses its article number', (path, name) => {
  expect(nameToOffer(`https://pine.test/${path}`)).toBe(name);
});

test('whatever is offered is a name that Save takes as it is', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), fc.webPath(), (words, path) => {
      const name = nameToOffer(`${words} https://pine.test${path}`);
      if (name !== null) expect(nameSchema.parse(name)).toBe(name);
    }),
    { seed: 12 }
  );
});
