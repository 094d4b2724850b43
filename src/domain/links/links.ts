import { LIMITS } from '../limits';
import type { Wish } from '../types';

export const NOT_A_WEB_LINK = 'Only web links are supported';
export const LINK_TOO_LONG = 'This link is longer than 8,192 characters';

export type LinkReading =
  | { ok: true; url: string }
  | {
      ok: false;
      message: string;
      /** The text with https:// in front, where that makes it a link. */
      suggestion: string | null;
    };

/** A link, and where it starts and ends in the text. */
export interface LinkInText {
  url: string;
  start: number;
  end: number;
}

const WHITESPACE = '\\s\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060-\\u2069';
const EMOJI = '[\\d#*]\\ufe0f?\\u20e3|[‼⁉〰〽㊗㊙\\u2190-\\u2bff\\ud83c-\\ud83e]|\\ufe0f';
const CHAT_MARK = `${EMOJI}|[\`،。，、；！？「」『』【】]`;
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[', '}': '{', '）': '（' };
const SENTENCE_MARKS = ".,;:!?'’*";
const EMPHASIS_MARKS = ['_', '~', '|'];
/** How far before a link its emphasis may have been opened. */
const EMPHASIS_LOOKBEHIND = 200;

/** A link may be this long with its trackers still on it. */
const MAX_CANDIDATE_LENGTH = 2 * LIMITS.link;

const WORD = new RegExp(`[^${WHITESPACE}]+`, 'g');
const SCHEME = /https?:\/\/(?=\S)/gi;
// A bracket, the next link of a list, or a mark that a link among words ends at.
const BOUNDARY = new RegExp(
  `([([{（])|([)\\]}）])|([,;|]https?://)|[${WHITESPACE}<>"“”«»—]|${CHAT_MARK}`,
  'gi'
);
const CHAT_SUFFIX = new RegExp(`${CHAT_MARK}|[!-~]（`);
const SECOND_LINK = new RegExp(`^[^?]*?[,;|(]https?://|(?:${CHAT_MARK})https?://`, 'i');
const RUN_ON_SENTENCE = /\.\.\.|…|[!?]{2}|（[^（]*）$/;
const BARE_ADDRESS =
  /(^|[\s(])(?=(?:[\p{L}\p{N}-]{1,63}\.){1,8}\p{L}{2,24}(?::\d+)?(?:[/?#\s).,!]|$))/u;
const TRACKER =
  /^(utm_\w*|fbclid|gclid|gclsrc|gad_source|gad_campaignid|gbraid|wbraid|dclid|msclkid|yclid|ysclid|ttclid|twclid|igshid|igsh|srsltid|mc_cid|mc_eid|mkt_tok|_hsenc|_hsmi|_ga|_gl|li_fat_id|epik|irclickid)(=|$)/i;

/** A host that every URL parser accepts: ASCII labels, with no punycode, number, port or user. */
const PLAIN_HOST = /^https?:\/\/(?:(?!xn--)[a-z\d-]{1,63}\.){1,8}[a-z]{2,24}(?:[/?#]|$)/i;

export function isWebLink(text: string): boolean {
  if (!/^https?:\/\/[^\s/]\S*$/i.test(text)) return false;
  // Only its host can make a link invalid, and a phone's `URL` is too slow for an import's thousands.
  if (PLAIN_HOST.test(text)) return true;
  try {
    return new URL(text).hostname !== '';
  } catch {
    return false;
  }
}

/** The start of a link's last path segment or query value, where following text may be attached. */
function lastPartIndex(link: string): number {
  return Math.max(link.lastIndexOf('/'), link.lastIndexOf('=')) + 1;
}

/** Whether a word is a link from its first character to its last. */
function isWholeLink(word: string): boolean {
  return (
    /^https?:\/\/[^/?#]+[/?#]/i.test(word) &&
    !SECOND_LINK.test(word) &&
    (word.endsWith('#') || !CHAT_SUFFIX.test(word.slice(lastPartIndex(word))))
  );
}

/** Where a link among words stops: at a mark of prose, or a bracket that it did not open. */
function findLinkEnd(text: string, start: number): number {
  const open: Record<string, number> = {};
  let inQuery = false;
  let seen = start;
  BOUNDARY.lastIndex = start;
  for (let mark = BOUNDARY.exec(text); mark; mark = BOUNDARY.exec(text)) {
    if (mark.index - start > MAX_CANDIDATE_LENGTH) return mark.index;
    const [, opener, closer, nextLink] = mark;
    const closed = OPENING_BRACKETS[closer ?? ''] ?? '';
    inQuery ||= text.slice(seen, mark.index).includes('?');
    seen = mark.index;
    if (opener) open[opener] = (open[opener] ?? 0) + 1;
    else if (open[closed]) open[closed] -= 1;
    else if (!(nextLink && inQuery)) return mark.index;
  }
  return text.length;
}

/** Drops the punctuation or emphasis marks of the surrounding sentence from a link's end. */
function withoutSentenceEnd(link: string, before: string): string {
  const opened = EMPHASIS_MARKS.filter(
    (mark) => ` ${before}`.includes(` ${mark}`) || before.endsWith(mark)
  );
  const strays = SENTENCE_MARKS + opened.join('');
  const lastPart = lastPartIndex(link);
  const runOn = link.slice(lastPart).search(RUN_ON_SENTENCE);
  let end = runOn < 0 ? link.length : lastPart + runOn;
  while (strays.includes(link.charAt(end - 1))) end -= 1;
  return link.slice(0, end);
}

/** Each part of the text that starts with http:// or https://, up to where the link ends. */
function* findCandidates(text: string): Generator<{ written: string; start: number }> {
  const [first, second] = text.matchAll(WORD);
  if (first && !second && isWholeLink(first[0]))
    return yield { written: first[0], start: first.index };
  let boundary = 0;
  for (const { index: start } of text.matchAll(SCHEME)) {
    if (start < boundary) continue;
    boundary = findLinkEnd(text, start);
    const before =
      text
        .slice(Math.max(0, start - EMPHASIS_LOOKBEHIND), start)
        .split('\n')
        .pop() ?? '';
    yield { written: withoutSentenceEnd(text.slice(start, boundary), before), start };
  }
}

function withoutTrackers(link: string): string {
  const [, base, query, fragment] = /^([^?#]*)\?([^#]*)(.*)$/.exec(link) ?? [];
  const pairs = query?.split('&') ?? [];
  const kept = pairs.filter((pair) => !TRACKER.test(pair));
  if (kept.length === pairs.length) return link;
  const clean = `${base}${kept.length > 0 ? `?${kept.join('&')}` : ''}${fragment}`;
  // Without its query, "/⭐?utm_x=1" would lose the emoji when it is read again. A "#" protects it.
  return CHAT_SUFFIX.test(clean.slice(lastPartIndex(clean))) ? `${clean}#` : clean;
}

function readCandidate(written: string): LinkReading {
  const url = written.length > MAX_CANDIDATE_LENGTH ? written : withoutTrackers(written);
  if (url.length > LIMITS.link) return { ok: false, message: LINK_TOO_LONG, suggestion: null };
  return isWebLink(url)
    ? { ok: true, url }
    : { ok: false, message: NOT_A_WEB_LINK, suggestion: null };
}

/**
 * Finds the first web link in pasted text. Apart from click trackers, it stays as pasted, and
 * text that is one link and nothing else keeps its ending too.
 */
export function readLink(text: string): LinkReading {
  const [first] = findCandidates(text);
  if (first) return readCandidate(first.written);
  const [bare] =
    text.length > LIMITS.link ? [] : findCandidates(text.replace(BARE_ADDRESS, '$1https://'));
  const completed = bare && readCandidate(bare.written);
  return { ok: false, message: NOT_A_WEB_LINK, suggestion: completed?.ok ? completed.url : null };
}

/** Every web link in a text, in order, each as `readLink` would give it. */
export function readLinks(text: string): LinkInText[] {
  return [...findCandidates(text)].flatMap(({ written, start }) => {
    const reading = readCandidate(written);
    return reading.ok ? [{ url: reading.url, start, end: start + written.length }] : [];
  });
}

const ORIGIN = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)/i;

/** The shop as people name it: "pine.test" for "https://www.Pine.test/stool". */
export function shopHost(link: string): string {
  return (ORIGIN.exec(link)?.[1] ?? '').toLowerCase();
}

/** Equal for links that differ only in scheme, "www.", the host's case or a closing slash. */
export function linkKey(link: string): string {
  return shopHost(link) + link.replace(ORIGIN, '').replace(/\/(?=$|[?#])/, '');
}

/** Whether two texts, as a Link field holds them, lead to one page. */
export function isSameLink(one: string, other: string): boolean {
  if (one === other) return true;
  const [first, second] = [readLink(one), readLink(other)];
  return first.ok && second.ok && linkKey(first.url) === linkKey(second.url);
}

export function findByLink(wishes: readonly Wish[], link: string): Wish[] {
  const key = linkKey(link);
  // Most links are ruled out by their last few characters, which is far cheaper than their key.
  const ending = /^[^/?#]*[/?#].*?([^/?#]{0,12})$/.exec(key)?.[1] ?? '';
  return wishes.filter(({ url }) => url !== null && url.includes(ending) && linkKey(url) === key);
}
