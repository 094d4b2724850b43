import { isObject, type Json, type JsonObject } from './looseJson';

const MAX_ITEMS = 500;
const MAX_KEYS = 200;
const MAX_TEXTS = 10;

/** Wraps a single value in an array, and cuts a long array short. */
export function toArray(value: Json): Json[] {
  // Some themes wrap a list in another.
  if (Array.isArray(value))
    return (value.length === 1 && Array.isArray(value[0]) ? value[0] : value).slice(0, MAX_ITEMS);
  return value === undefined || value === null ? [] : [value];
}

const lowerCased = new WeakMap<JsonObject, Map<string, Json>>();

/** The object's members by lower-case name, without underscores or a prefix such as "schema:". */
export function getMembers(node: JsonObject): Map<string, Json> {
  let members = lowerCased.get(node);
  if (!members) {
    members = new Map();
    for (const key of Object.keys(node).slice(0, MAX_KEYS)) {
      members.set(
        key
          .slice(key.lastIndexOf(':') + 1)
          .replace(/_/g, '')
          .toLowerCase(),
        node[key]
      );
    }
    lowerCased.set(node, members);
  }
  return members;
}

/** The values under these lower-case keys, whatever case the page wrote them in. */
export function valuesAt(node: Json, ...keys: string[]): Json[] {
  if (!isObject(node)) return [];
  const members = getMembers(node);
  let values: Json[] = [];
  for (const key of keys) if (members.has(key)) values = values.concat(toArray(members.get(key)));
  return values;
}

export function isScalar(value: Json): value is string | number {
  return typeof value === 'number' || (typeof value === 'string' && value !== '');
}

/** The texts under these keys. An object there stands for the text under one of its `inner` keys. */
export function textsAt(node: Json, keys: string[], inner: string[] = ['@value']): string[] {
  return toTexts(valuesAt(node, ...keys), inner);
}

/** The first few of these values as texts, in the same way. */
export function toTexts(values: Json[], inner: string[]): string[] {
  return values
    .slice(0, MAX_TEXTS)
    .map((value) => (isObject(value) ? valuesAt(value, ...inner)[0] : value))
    .filter(isScalar)
    .map((value) => String(value).slice(0, 10_000));
}

export function textAt(node: Json, ...keys: string[]): string {
  return textsAt(node, keys)[0] ?? '';
}

export function booleanAt(node: Json, key: string): boolean | undefined {
  return valuesAt(node, key).find((value) => typeof value === 'boolean');
}
