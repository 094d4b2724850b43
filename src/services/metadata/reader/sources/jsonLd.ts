import { decodeHTML } from 'entities/decode';
import type { Source } from '../findings';
import { attribute } from '../page/elements';
import { parseJson, type Json } from '../page/looseJson';
import type { Outline, RawText } from '../page/outline';
import { readSchema } from './schema/product';

const MOST_ESCAPED = 100_000;

function isJsonLd(outline: Outline, script: RawText): boolean {
  return /ld\+json/i.test(attribute(outline, script.element, 'type') ?? '');
}

export const jsonLd: Source = {
  gives: ['name', 'image', 'price', 'brand'],
  *read(page, name) {
    const roots: Json[] = [];
    for (const script of page.scripts) {
      if (isJsonLd(page, script)) {
        const text = page.html.slice(script.start, script.end);
        const isEscaped = /^[^"]{0,200}&(?:quot|#34);/.test(text);
        roots.push(yield* parseJson(isEscaped ? decodeHTML(text.slice(0, MOST_ESCAPED)) : text));
      }
      yield;
    }
    return yield* readSchema(page, roots, name, false);
  },
};
