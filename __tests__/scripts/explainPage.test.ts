import { explainPage } from '../../scripts/explainPage';
import {
  HEADING,
  jsonLd,
  offer,
  priceTags,
  product,
  read,
  STOOL_URL,
  tags,
} from '../services/metadata/reader/pages';

const HTML = `${tags({ 'og:image': '/logo.png', 'twitter:title': 'Seat' })}${priceTags('40', 'EUR')}${HEADING}
  ${jsonLd(product({ image: '/a.jpg', offers: offer(40) }))}<s>€40</s> <b class="price">€29</b>`;

it("gives the reader's own answer, with each field's source and the candidates that lost", async () => {
  const { explanation, ...details } = await explainPage({
    bytes: Buffer.from(HTML),
    contentType: 'text/html',
    url: STOOL_URL,
  });

  expect(details).toEqual(await read(HTML));
  expect(explanation.fields).toMatchObject({
    title: {
      source: 'JSON-LD',
      lost: [{ source: 'Twitter card', written: 'Seat', why: 'outranked' }],
    },
    imageUrl: {
      source: 'JSON-LD',
      lost: [{ source: 'Open Graph', written: '/logo.png', why: 'not valid' }],
    },
    price: {
      source: 'price on show',
      note: 'the page strikes out 40',
      lost: expect.arrayContaining([
        { source: 'Open Graph', written: '40 EUR', why: 'passed over' },
      ]),
    },
    brand: { source: null, lost: [] },
  });
  expect(explanation.amountsOnShow).toEqual([
    { amount: '€ 29', weight: 1.6, clues: ['far from the name', 'named as a price'] },
    { amount: '€ 40', weight: null, clues: ['struck out'] },
  ]);
});
