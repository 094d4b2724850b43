import type { Steps } from '@/domain/utils/steps';
import type { VariantEntry, VariantList } from '../../findings';
import { textAt, textsAt, toTexts, valuesAt } from '../../page/json';
import type { Json } from '../../page/looseJson';
import { getPath, type Page } from '../../page/page';
import { stockAmong } from '../../values/stock';
import { getLinkParams, matchLinkParams } from '../../values/linkParams';
import { anyWord, paddedWords, wordOverlap } from '../../values/words';
import type { Graph } from './graph';
import { readAvailability, isUsed, readOffer } from './offers';
import { readOptions, type VariantNodes } from './variantOptions';
import { ID_KEYS } from './rankOffers';

const MAX_NODES = 300;
const MAX_OFFERS_PER_VARIANT = 8;
const MAX_PRODUCTS = 4;
/** What an offer is called that differs in its terms, and not in what it sells. */
const TERMS_OF_SALE = anyWord(
  'price|pricing|(?<!final )sale|offer|rrp|msrp|members?|subscri[a-z]*|one time|rent(?:al)?|financ[a-z]*',
  'warranty|shipping|delivery|pick ?up|[a-z]*preis|angebot|prix|precio|prezzo'
);

/** The node's single offers, with those inside an AggregateOffer. */
function listOffers(node: Json, { resolve }: Graph): Json[] {
  const offers = valuesAt(node, 'offers', 'offer').map(resolve);
  const inner = offers.slice(0, MAX_PRODUCTS).flatMap((offer) => valuesAt(offer, 'offers'));
  return inner.length > 0 ? inner.map(resolve) : offers;
}

const getItem = (offer: Json, { resolve }: Graph): Json =>
  resolve(valuesAt(offer, 'itemoffered')[0]);

function isOnOtherPage(page: Page, node: Json): boolean {
  const path = getPath(textAt(node, 'url'));
  return path !== '' && !getPath(page.url).endsWith(path.slice(path.lastIndexOf('/')));
}

/** A product's offers as variants, if each names a thing of its own. */
function* findNamedOffers(page: Page, product: Json, graph: Graph): Steps<VariantNodes[]> {
  const offers = listOffers(product, graph).slice(0, MAX_NODES);
  if (offers.length < 2) return [];
  const productName = textAt(product, 'name').slice(0, 200);
  const variants = [];
  const [names, sellers] = [new Set<string>(), new Set<string | undefined>()];
  for (const offer of offers) {
    yield;
    const own = [getItem(offer, graph), offer];
    const words = own.flatMap((node) => textsAt(node, ['name', 'color', 'size'], ['name']));
    const name = words.join(' ').slice(0, 300);
    if (name === '' || TERMS_OF_SALE.test(paddedWords(name.replace(productName, '')))) continue;
    if (isOnOtherPage(page, offer) && wordOverlap(productName, name) < 0.8) continue;
    names.add(name);
    sellers.add(textsAt(offer, ['seller'], ['name'])[0]);
    variants.push({ own, parents: [product], offers: [offer] });
  }
  return names.size > 1 && sellers.size === 1 ? variants : [];
}

/** The members of a ProductGroup. A member may be a colour that holds its sizes. */
function* findGroupMembers(page: Page, group: Json, graph: Graph): Steps<VariantNodes[]> {
  const listMembers = (node: Json): Json[] => valuesAt(node, 'hasvariant').map(graph.resolve);
  const variants: VariantNodes[] = [];
  let budget = 4 * MAX_NODES;
  for (const member of listMembers(group)) {
    const inner = listMembers(member);
    for (const node of inner.length > 0 ? inner : [member]) {
      yield;
      const parents = node === member ? [group] : [member, group];
      const offers = listOffers(node, graph);
      budget -= 1 + offers.length;
      if (budget < 0) return variants;
      const named = yield* findNamedOffers(page, node, graph);
      variants.push(...named.map((each) => ({ ...each, parents: [node, ...parents] })));
      // A member that is only a link stands for a variant on another page.
      const isDescribed = offers.length > 0 || valuesAt(node, 'color', 'size').length > 0;
      if (named.length === 0 && isDescribed) {
        const own = [node, getItem(offers[0], graph), offers[0]];
        variants.push({ own, parents, offers: offers.slice(0, MAX_OFFERS_PER_VARIANT) });
      }
    }
  }
  return variants;
}

/** Products that stand side by side, and each point to the group that they belong to. */
function findSiblings(products: Json[], graph: Graph): VariantNodes[] {
  const getGroupId = (node: Json): string | undefined =>
    textsAt(node, ['inproductgroupwithid', 'isvariantof'], ['@id', 'productgroupid', 'name'])[0];
  const [main] = products;
  const ids = [getGroupId(main), ...textsAt(main, ['@id', 'productgroupid'])].filter(Boolean);
  const parents = getGroupId(main) ? valuesAt(main, 'isvariantof').map(graph.resolve) : [main];
  return (ids.length > 0 ? graph.products : [])
    .filter((node) => ids.includes(getGroupId(node)))
    .map((node) => {
      const offers = listOffers(node, graph).slice(0, MAX_OFFERS_PER_VARIANT);
      return { own: [node, offers[0]], parents: parents.slice(0, 1), offers };
    });
}

function toEntry(
  page: Page,
  { own, parents, offers }: VariantNodes,
  graph: Graph,
  choices: string[]
): VariantEntry {
  // The last parent is the whole product, whose picture and address are no variant's.
  const nodes = [...own, ...parents.slice(0, -1)];
  const links = nodes.flatMap((node) => textsAt(node, ['url', '@id']));
  const codes = nodes.flatMap((node) => ID_KEYS.map((key) => textAt(node, key)));
  const newOffers = offers.filter((offer) => !isUsed(offer));
  const owners = [...own, valuesAt(parents[0], 'offers')[0]];
  const pictures = nodes.map((node) => graph.resolve(valuesAt(node, 'image')[0]));
  const isAtThisPath = nodes.some((node) => textAt(node, 'url') && !isOnOtherPage(page, node));
  return {
    ids: [
      ...links.flatMap((link) => /[?&]variant=(\d+)/.exec(link)?.[1] ?? []),
      ...own.flatMap((node) => textsAt(node, ['sku'])),
    ],
    prices: newOffers.flatMap((offer) => readOffer(offer, owners)?.rawPrice ?? []),
    inStock: stockAmong(newOffers.map(readAvailability))?.inStock,
    image: toTexts(pictures, ['contenturl', 'url'])[0],
    // A query is more exact than a path, which often stays that of the first colour.
    linkMatches: 2 * matchLinkParams(choices, links, codes).length + Number(isAtThisPath),
  };
}

function* findVariantNodes(page: Page, products: Json[], graph: Graph): Steps<VariantNodes[]> {
  for (const find of [findGroupMembers, findNamedOffers]) {
    for (const product of products.slice(0, MAX_PRODUCTS)) {
      const group = graph.resolve(valuesAt(product, 'isvariantof')[0]);
      for (const node of group ? [product, group] : [product]) {
        const variants = yield* find(page, node, graph);
        if (variants.length > 1) return variants;
      }
    }
  }
  return findSiblings(products, graph);
}

/** Offers without names are no choice, but they have the stock of a shop system's variants. */
function findUnnamedOffers(products: Json[], graph: Graph): VariantNodes[] {
  const offers = products.slice(0, MAX_PRODUCTS).map((product) => listOffers(product, graph));
  return (offers.find(({ length }) => length > 1) ?? []).map((offer) => ({
    own: [offer],
    parents: [],
    offers: [offer],
  }));
}

/** The variants of the page's product: a group's members, or offers with names of their own. */
export function* readVariantList(
  page: Page,
  products: Json[],
  graph: Graph
): Steps<VariantList | undefined> {
  const named = yield* findVariantNodes(page, products, graph);
  const isChoice = named.length > 1;
  const variants = (isChoice ? named : findUnnamedOffers(products, graph))
    .slice(0, MAX_NODES)
    .filter(({ own, offers }) => !isUsed(own[0]) && !(offers.length > 0 && offers.every(isUsed)));
  if (variants.length < 2) return undefined;
  const choices = getLinkParams(page);
  const entries = [];
  for (const variant of variants) {
    entries.push(toEntry(page, variant, graph, choices));
    yield;
  }
  return { options: isChoice ? yield* readOptions(page, variants) : [], entries };
}
