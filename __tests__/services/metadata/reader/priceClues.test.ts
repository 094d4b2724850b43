import type { FetchedMetadata } from '@/domain/types';
import { PRICE_CLUES } from '@/services/metadata/reader/sources/visible/priceClues';
import { PRICE_THRESHOLDS } from '@/services/metadata/reader/sources/visible/priceThresholds';
import { HEADING, lines, priceTags, read, tags } from './pages';

const BUY_BOX = '<p class="sale-price">€29</p><button>Add to cart</button>';

/** For each clue, what follows the heading and the right price. */
const PAGE_OF_CLUE: Record<string, [string, number | null]> = {
  'struck out': ['<del>€40</del>', null],
  'labelled as former': ['<p>RRP €40</p>', null],
  'undercut list price': [`<p>List price €40</p>${lines(6)}<p>€29</p>`, 29],
  'labelled as another amount': ['<p>Shipping: €4.90</p>', null],
  'named as another amount': ['<p class="delivery">€4.90</p>', null],
  'per unit': ['<p>€5.80 / kg</p>', null],
  'in another part of the page': ['<footer><p>€9</p></footer>', null],
  'links away': ['<a href="/p/bench">€90</a>', null],
  'under a linked name': ['<div><h2>Try this</h2><a href="/p/bench">Ash bench</a> €90</div>', null],
  'linked, below "sold out"': [
    '<p>Sold out</p><div><a href="/p/bench">Ash bench</a> €90</div>',
    null,
  ],
  'in a choice that is not selected': [
    '<label><input type="checkbox"> Oil <b>€9</b></label>',
    null,
  ],
  'for a subscription': [
    '<label><input type="radio" checked><b>€25</b> Autoship</label>' +
      lines(5) +
      '<label><input type="radio"> Buy once <b>€29</b></label>',
    29,
  ],
  'an instalment of another amount': [`<p>12 taksit €9</p>${lines(2)}<p>€108</p>`, 108],
  'for a used copy': [`<p>Used from €12</p>${lines(2)}<p>€29</p>`, 29],
  'far from the name': [`<p>€29</p>${lines(30)}<p class="price">€9</p>`, 29],
  'named as a price': [`<p>€5</p>${lines(5)}<p class="price">€29</p>`, 29],
  'called current': [`<p>€5</p>${lines(1)}<p>Now €29</p>`, 29],
  'before the buy button': [`${lines(40)}<p>€29</p><button>Add to cart</button>`, 29],
  hidden: [`<p hidden>€35</p>${lines(5)}<p>€29</p>`, 29],
  'no currency': [`<p class="amount">3</p>${lines(1)}<p class="price">€29</p>`, 29],
  'before tax': ['<p>€24.17 excl. VAT</p><p>€29</p>', 29],
  'in a tile': [`<div><a href="/p/bench"><img src="/b.jpg"></a>€90</div>${lines(5)}<p>€29</p>`, 29],
  'among other words': ['<p>Toimitus yli €20</p><p>€29</p>', 29],
  'in a sentence': ['<p>The first one cost us just €12 to make.</p>', null],
};

type Side = [string, Partial<FetchedMetadata>];

const STALE = tags({ 'og:price:amount': '12' });
const struck = (gap: number): string =>
  `${priceTags('40', 'EUR')}${HEADING}<s>€40</s>${lines(gap)}<p class="price">€29</p>`;

/** For each threshold, a page on either side of it. */
const PAGES_OF_THRESHOLD: Record<keyof typeof PRICE_THRESHOLDS, [Side, Side]> = {
  runsBefore: [
    [BUY_BOX + lines(75) + HEADING, { price: 29 }],
    [BUY_BOX + lines(85) + HEADING, { price: null }],
  ],
  runsAfter: [
    [HEADING + lines(195) + BUY_BOX, { price: 29 }],
    [HEADING + lines(205) + BUY_BOX, { price: null }],
  ],
  enough: [
    [`${HEADING}${lines(28)}<p>€29</p>`, { price: 29 }],
    [`${HEADING}${lines(34)}<p>€29</p>`, { price: null }],
  ],
  sure: [
    [`${STALE}${HEADING}${lines(8)}<p class="price">€29</p>`, { price: 29 }],
    [`${STALE}${HEADING}${lines(10)}<p class="price">€29</p>`, { price: 12 }],
  ],
  alternativeWithin: [
    [
      `${HEADING}<p>€29</p>${lines(4)}<p>€35</p>`,
      { otherPrices: [{ price: 35, currency: 'EUR' }] },
    ],
    [`${HEADING}<p>€29</p>${lines(5)}<p>€35</p>`, { otherPrices: [] }],
  ],
  sideBySide: [
    [struck(3), { price: 29 }],
    [struck(4), { price: 40 }],
  ],
  deepestCut: [
    [`${HEADING}<p><b>€40</b> <b>€10</b></p>`, { price: 10 }],
    [`${HEADING}<p><b>€40</b> <b>€9</b></p>`, { price: 40 }],
  ],
};

afterEach(() => jest.restoreAllMocks());

it.each(PRICE_CLUES)('a page is misread without the clue "$name"', async (clue) => {
  const [body, price] = PAGE_OF_CLUE[clue.name] ?? [];
  expect((await read(HEADING + body)).price).toBe(price);

  jest.replaceProperty(clue, 'weight', 0);
  expect((await read(HEADING + body)).price).not.toBe(price);
});

it.each(Object.entries(PAGES_OF_THRESHOLD))(
  'the threshold %s parts two pages',
  async (_, sides) => {
    for (const [html, details] of sides) expect(await read(html)).toMatchObject(details);
  }
);
