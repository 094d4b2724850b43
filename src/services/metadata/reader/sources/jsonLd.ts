import { decodeHTML } from 'entities/decode';
import { pageSource } from '../findings';
import { MAX_JSON_LENGTH, parseJson, type Json } from '../page/looseJson';
import { findOffsets } from '../page/search';
import { readSchema } from './schema/product';

const MAX_MENTIONS = 200;
const MAX_ESCAPED = 50_000;
const MAX_CHARACTERS = 2 * MAX_JSON_LENGTH;
// A script this short is still read when long ones have used up the rest.
const SHORT_SCRIPT = 3000;
const TAG_REACH = 400;
// Some templates write the plus of "ld+json" as an entity. A search is fastest from a rare
// character.
const TYPES = ['+json', '&#x2B;json', '+JSON'];

/** The text of the script whose start tag holds this offset, unless it is commented out. */
function scriptAt(html: string, at: number, longest: number): string | null {
  const before = html.slice(Math.max(0, at - TAG_REACH), at);
  const tag = before.lastIndexOf('<');
  if (!/^<script\s[^>]*ld$/i.test(before.slice(tag))) return null;
  if (before.lastIndexOf('<!--', tag) > before.lastIndexOf('-->', tag)) return null;
  const start = html.indexOf('>', at) + 1;
  const text = html.slice(start, start + longest);
  const end = text.search(/<\/script/i);
  return start === 0 ? null : end < 0 ? text : text.slice(0, end);
}

/** Searches the raw HTML, so that it finds scripts that the parser has not reached. */
export const jsonLd = pageSource('JSON-LD', function* (page) {
  const roots: Json[] = [];
  let left = MAX_CHARACTERS;
  for (const at of TYPES.flatMap((type) => findOffsets(page.html, type, MAX_MENTIONS))) {
    const text = scriptAt(page.html, at, Math.max(SHORT_SCRIPT, Math.min(left, MAX_JSON_LENGTH)));
    if (text === null) continue;
    left -= text.length;
    if (left < -MAX_JSON_LENGTH) break;
    const isEscaped = /^[^"]{0,200}&(?:quot|#34);/.test(text);
    roots.push(yield* parseJson(isEscaped ? decodeHTML(text.slice(0, MAX_ESCAPED)) : text));
    yield;
  }
  return yield* readSchema(page, roots, 'script');
});
