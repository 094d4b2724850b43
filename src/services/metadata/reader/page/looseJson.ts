import type { Steps } from '@/domain/utils/steps';

export type Json = unknown;
export type JsonObject = Record<string, Json>;

const TOKENS_PER_STEP = 500;
const MAX_STRING_LENGTH = 10_000;
const MAX_DEPTH = 100;
/** Of a longer text only the start is read. */
export const MAX_JSON_LENGTH = 300_000;
const TOKEN = /[{}[\]"':,]|\/[/*]|[\w$.+-]{1,200}/g;
// Shops leave inch marks and quotations unescaped, so a quote ends a string only before these.
const AFTER_STRING =
  /\s{0,200}(?:[:}\]);+.]|,\s{0,200}(?:["'{}[\]/\d-]|[\w$]{1,60}\s?:)|["']|\/[/*]|$)/y;
const ESCAPE = /\\(?:u([\da-f]{4})|x([\da-f]{2})|([\s\S]))/gi;
const BOOLEANS = new Map([
  ['true', true],
  ['false', false],
]);

export function isObject(value: Json): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function unescapeString(text: string): string {
  if (!text.includes('\\')) return text;
  return text.replace(ESCAPE, (_, long?: string, short?: string, letter: string = '') => {
    const hex = long ?? short;
    if (hex) return String.fromCharCode(parseInt(hex, 16));
    return 'nrt'.includes(letter) ? ' ' : letter;
  });
}

function endsString(text: string, at: number): boolean {
  let slashes = 0;
  while (text[at - slashes - 1] === '\\' && slashes < 16) slashes += 1;
  AFTER_STRING.lastIndex = at + 1;
  return slashes % 2 === 0 && AFTER_STRING.test(text);
}

/**
 * A tolerant JSON parser. Unlike `JSON.parse`, it accepts comments, raw newlines, stray commas,
 * single quotes, bare keys and text that is cut off.
 */
export function* parseLoosely(text: string, maxRoots = Infinity): Steps<Json[]> {
  const roots: Json[] = [];
  const stack: (Json[] | JsonObject)[] = [];
  let key: string | null = null;
  let position = 0;
  let work = 0;

  function add(value: Json): void {
    const holder = stack[stack.length - 1] ?? roots;
    if (Array.isArray(holder)) holder.push(value);
    else if (key !== null && key !== '__proto__') holder[key] = value;
    key = null;
  }

  while (stack.length > 0 || roots.length < maxRoots) {
    if (++work % TOKENS_PER_STEP === 0) yield;
    TOKEN.lastIndex = position;
    const token = TOKEN.exec(text)?.[0];
    if (token === undefined) break;
    position = TOKEN.lastIndex;

    if (token === '{' || token === '[') {
      if (stack.length === MAX_DEPTH) break;
      const container = token === '{' ? {} : [];
      add(container);
      stack.push(container);
    } else if (token === '}' || token === ']') {
      stack.pop();
      key = null;
    } else if (stack.length === 0 || token === ':' || token === ',') {
      continue;
    } else if (token === '//' || token === '/*') {
      const end = text.indexOf(token === '//' ? '\n' : '*/', position);
      position = end < 0 ? text.length : end + 1;
    } else {
      let value: Json = /^-?\d/.test(token) ? Number(token) : (BOOLEANS.get(token) ?? null);
      let word = token;
      if (token === '"' || token === "'") {
        let end = text.indexOf(token, position);
        while (end >= 0 && !endsString(text, end)) {
          if (++work % TOKENS_PER_STEP === 0) yield;
          end = text.indexOf(token, end + 1);
        }
        if (end < 0) break;
        value = word = unescapeString(
          text.slice(position, Math.min(end, position + MAX_STRING_LENGTH))
        );
        if (end - position > TOKENS_PER_STEP) yield;
        position = end + 1;
      } else if (position === text.length) {
        // The text may have been cut inside this number.
        break;
      }
      if (/^\s*:/.test(text.slice(position, position + 8))) key = word;
      else add(value);
    }
  }
  return roots;
}

/** Valid JSON of a modest size goes to the engine's parser, which is fast but cannot yield. */
export function* parseJson(text: string): Steps<Json> {
  if (text.length < MAX_JSON_LENGTH) {
    try {
      return JSON.parse(text);
    } catch {
      yield;
    }
  }
  return yield* parseLoosely(text.slice(0, MAX_JSON_LENGTH));
}

/** The JSON that starts at `from` inside an attribute, with its quotes restored. */
export function jsonInAttribute(html: string, from: number): string {
  const [written = ''] = html.slice(from, from + 2 * MAX_JSON_LENGTH).split('"', 1);
  return written.split('&quot;').join('"');
}
