import type { Steps } from '@/domain/utils/steps';
import { toArray, getMembers, textAt, textsAt } from '../../page/json';
import { isObject, type Json, type JsonObject } from '../../page/looseJson';

export interface Graph {
  products: JsonObject[];
  breadcrumbs: JsonObject[];
  /** The node that a reference such as `{ "@id": "#brand" }` points to, or else the value itself. */
  resolve: (value: Json) => Json;
}

const MAX_NODES = 3000;
const MAX_PRODUCTS = 100;
const PRODUCT = /(?:^|[/:#])(?:(?:individual|some)?product(?:s|group|model)?|book|vehicle|car)$/i;
const OTHER_PRODUCTS = /^(?:itemlistelement|is\w+(?:to|for)|hasoffercatalog)$/;

function isProduct(node: JsonObject): boolean {
  const members = getMembers(node);
  return (
    textsAt(node, ['@type', 'type']).some((type) => PRODUCT.test(type.slice(-40).trim())) ||
    (members.has('offers') && members.has('name') && !members.has('itemlistelement'))
  );
}

/** Finds the products in schema.org data of any shape, leaving out lists of other products. */
export function* buildGraph(roots: Json[]): Steps<Graph> {
  const products: JsonObject[] = [];
  const breadcrumbs: JsonObject[] = [];
  const byId = new Map<string, JsonObject>();
  const queue = roots.slice(0, MAX_NODES);
  for (let next = 0; next < queue.length && products.length < MAX_PRODUCTS; next += 1) {
    const node = queue[next];
    let children = Array.isArray(node) && queue.length < MAX_NODES ? toArray(node) : [];
    if (isObject(node)) {
      const members = getMembers(node);
      if (members.size > 2 && members.has('@id')) byId.set(textAt(node, '@id'), node);
      const [offered] = toArray(members.get('itemoffered'));
      if (isProduct(node)) products.push(node);
      else if (/breadcrumblist$/i.test(textAt(node, '@type'))) breadcrumbs.push(node);
      else if (isObject(offered)) products.push({ offers: node, ...offered });
      else
        children = [...members].flatMap(([key, value]) =>
          OTHER_PRODUCTS.test(key) ? [] : [value]
        );
    }
    if (queue.length < MAX_NODES)
      queue.push(...children.filter((child) => typeof child === 'object'));
    yield;
  }
  return {
    products,
    breadcrumbs,
    resolve: (value) =>
      (isObject(value) && getMembers(value).size <= 2 && byId.get(textAt(value, '@id'))) || value,
  };
}
