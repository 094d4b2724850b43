import type { Quote } from '../../findings';
import { isScalar, textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';

export interface Offer {
  quote: Quote;
  /** The addresses and ids by which a link can name it. */
  links: string[];
  ids: string[];
  /** 0 for new goods in stock, and more for sold-out or used ones. */
  drawbacks: number;
}

const NOT_THE_CURRENT_PRICE =
  /list|strike|msrp|srp|regular|retail|invoice|minimumadvertised|installment/i;
const ID_KEYS = ['sku', 'productid', 'mpn', 'gtin', 'gtin13', 'gtin12', 'color', 'size'];

function identifiersOf(node: Json): Pick<Offer, 'links' | 'ids'> {
  return { links: textsAt(node, ['url', '@id']), ids: textsAt(node, ID_KEYS) };
}

function isCurrent(specification: Json): boolean {
  return (
    !NOT_THE_CURRENT_PRICE.test(textAt(specification, 'pricetype', 'pricecomponenttype')) &&
    valuesAt(specification, 'validformembertier', 'billingduration').length === 0
  );
}

function quoteOf(offer: Json): Quote | undefined {
  const isPerUnit = (node: Json): number => valuesAt(node, 'referencequantity').length;
  const specifications = valuesAt(offer, 'pricespecification')
    .slice(0, 8)
    .filter(isCurrent)
    .sort((a, b) => isPerUnit(a) - isPerUnit(b));
  for (const holder of [offer, ...specifications]) {
    const amount = valuesAt(holder, 'price', 'lowprice', 'minprice')
      .flatMap((value) => (isScalar(value) ? [value] : valuesAt(value, '@value', 'value')))
      .filter(isScalar)
      .find((value) => /[1-9]/.test(String(value).slice(0, 80)));
    if (amount === undefined) continue;
    const currencies = [holder, offer, ...specifications].map((node) =>
      textAt(node, 'pricecurrency', 'currency')
    );
    return { amount, currency: currencies.find(Boolean) };
  }
  return undefined;
}

/** The price of an Offer, an AggregateOffer or a product that states its own. */
export function offerOf(node: Json, owners: Json[]): Offer | undefined {
  const quote = quoteOf(node);
  if (!quote) return undefined;
  const identifiers = [node, ...valuesAt(node, 'itemoffered').slice(0, 1), ...owners].map(
    identifiersOf
  );
  const inherited = owners.map((owner) => textAt(owner, 'pricecurrency')).find(Boolean);
  return {
    quote: { ...quote, currency: quote.currency ?? inherited },
    links: identifiers.flatMap(({ links }) => links),
    ids: identifiers.flatMap(({ ids }) => ids),
    drawbacks:
      Number(/out_?of|soldout|discontinued/i.test(textAt(node, 'availability'))) +
      2 * Number(/used|refurb|damaged/i.test(textAt(node, 'itemcondition'))),
  };
}
