import type { RawPrice } from '../../findings';
import { isScalar, textAt, textsAt, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { stockAmong, stockInTerm } from '../../values/stock';

export interface SchemaOffer {
  rawPrice: RawPrice;
  formerPrices: RawPrice[];
  /** 0 for new goods in stock, and more for sold-out or used ones. */
  drawbacks: number;
}

const MAX_SPECIFICATIONS = 6;
const FORMER_PRICE = /list|strike|msrp|srp|regular|retail/i;
const NOT_THE_PRICE = /invoice|minimumadvertised|installment|downpayment|delivery|subscription/i;

const getPriceType = (specification: Json): string =>
  textAt(specification, 'pricetype', 'pricecomponenttype', '@type').slice(-40);

function isForEveryone(specification: Json): boolean {
  return (
    !NOT_THE_PRICE.test(getPriceType(specification)) &&
    valuesAt(specification, 'validformembertier', 'billingduration').length === 0
  );
}

function readAmount(holder: Json, ...keys: string[]): string | number | undefined {
  return valuesAt(holder, ...keys)
    .slice(0, 4)
    .map((value) => (isScalar(value) ? value : valuesAt(value, '@value', 'value')[0]))
    .filter(isScalar)
    .find((value) => /[1-9]/.test(String(value).slice(0, 80)));
}

/** Whether an offer can be ordered, where it says. */
export function readAvailability(node: Json): boolean | undefined {
  return stockAmong(textsAt(node, ['availability'], ['@id', '@value']).map(stockInTerm))?.inStock;
}

export function isUsed(node: Json): boolean {
  return /used|refurb|damaged/i.test(textAt(node, 'itemcondition').slice(-40));
}

/** The price of an Offer, an AggregateOffer or a product that states its own. */
export function readOffer(node: Json, owners: Json[], inStock?: boolean): SchemaOffer | undefined {
  const specifications = valuesAt(node, 'pricespecification')
    .slice(0, MAX_SPECIFICATIONS)
    .filter(isForEveryone);
  const isPerUnit = (holder: Json): number => valuesAt(holder, 'referencequantity').length;
  const former = specifications.filter((each) => FORMER_PRICE.test(getPriceType(each)));
  const current = specifications
    .filter((each) => !former.includes(each))
    .sort((a, b) => isPerUnit(a) - isPerUnit(b));
  const sale = current.filter((each) => /saleprice/i.test(getPriceType(each)) && !isPerUnit(each));

  function readPrices(holder: Json): RawPrice[] {
    const amount = readAmount(holder, 'price', 'lowprice', 'minprice');
    if (amount === undefined) return [];
    const stating = [holder, node, ...current, ...owners].find((each) =>
      textAt(each, 'pricecurrency', 'currency')
    );
    const upTo =
      amount === readAmount(holder, 'price')
        ? undefined
        : readAmount(holder, 'highprice', 'maxprice');
    return [{ amount, currency: textAt(stating, 'pricecurrency', 'currency'), upTo }];
  }

  const [rawPrice] = [...sale, node, ...current].flatMap(readPrices);
  if (!rawPrice) return undefined;
  const availability = textAt(node, 'availability').slice(-40);
  return {
    rawPrice: {
      ...rawPrice,
      soldOut: inStock === false,
      discontinued: /discontinued/i.test(availability),
    },
    formerPrices: former.flatMap(readPrices),
    drawbacks: Number(inStock === false) + 2 * Number(isUsed(node)),
  };
}
