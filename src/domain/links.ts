import { LIMITS } from './limits';
import type { Wish } from './types';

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

// A link ends at a space, an invisible mark, an emoji, or punctuation that belongs to prose.
const LINK =
  /https?:\/\/[^\s<>"`“”«»—،\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u2600-\u27bf\ud83c-\ud83e。，、；！？「」『』【】]+/i;
const BARE_ADDRESS =
  /(?:^|[\s(])((?:[\p{L}\p{N}-]{1,63}\.){1,8}\p{L}{2,24}(?::\d+)?(?:[/?#]\S*)?)(?=[\s).,!]|$)/u;
const SENTENCE_MARKS = ".,;:!?…'’*";
const OPENER_OF: Record<string, string> = { ')': '(', ']': '[', '}': '{', '）': '（' };
const TRACKER =
  /^(utm_\w*|fbclid|gclid|gclsrc|gad_source|gad_campaignid|gbraid|wbraid|dclid|msclkid|yclid|ysclid|ttclid|twclid|igshid|igsh|srsltid|mc_cid|mc_eid|mkt_tok|_hsenc|_hsmi|_ga|_gl|li_fat_id|epik|irclickid)(=|$)/i;

export function isWebLink(text: string): boolean {
  if (!/^https?:\/\/[^\s/]\S*$/i.test(text)) return false;
  try {
    return new URL(text).hostname !== '';
  } catch {
    return false;
  }
}

/** Drops what the sentence around a link left on its end, but keeps brackets that it opened. */
function withoutSentenceEnd(text: string): string {
  let link = (text.split('](')[0] ?? text).replace(/（[^（/]*）$/, '');
  for (;;) {
    const last = link.slice(-1);
    const opener = OPENER_OF[last];
    const stray = opener
      ? link.split(last).length > link.split(opener).length
      : last !== '' && SENTENCE_MARKS.includes(last);
    if (!stray) return link;
    link = link.slice(0, -1);
  }
}

function withoutTrackers(link: string): string {
  const [, base, query, fragment] = /^([^?#]*)\?([^#]*)(.*)$/.exec(link) ?? [];
  if (!query) return link;
  const kept = query
    .split('&')
    .filter((pair) => !TRACKER.test(pair))
    .join('&');
  const clean = `${base}${kept && `?${kept}`}${fragment}`;
  // "/Hello!?utm_x=1" would leave an ending that a second reading takes for a sentence's.
  return withoutSentenceEnd(clean) === clean ? clean : `${clean}#`;
}

/** Finds the first web link in pasted text. Apart from click trackers, it stays as pasted. */
export function readLink(text: string): LinkReading {
  const found = LINK.exec(text)?.[0];
  if (found === undefined) {
    const bare = text.length <= LIMITS.link ? BARE_ADDRESS.exec(text)?.[1] : undefined;
    const completed = bare ? readLink(`https://${bare}`) : null;
    return { ok: false, message: NOT_A_WEB_LINK, suggestion: completed?.ok ? completed.url : null };
  }
  const tooLong: LinkReading = { ok: false, message: LINK_TOO_LONG, suggestion: null };
  if (found.length > 2 * LIMITS.link) return tooLong;
  const url = withoutTrackers(withoutSentenceEnd(found));
  if (url.length > LIMITS.link) return tooLong;
  return isWebLink(url)
    ? { ok: true, url }
    : { ok: false, message: NOT_A_WEB_LINK, suggestion: null };
}

const ORIGIN = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)/i;

/** The shop as people name it: "pine.test" for "https://www.Pine.test/stool". */
export function shopOf(link: string): string {
  return (ORIGIN.exec(link)?.[1] ?? '').toLowerCase();
}

/** Equal for links that differ only in scheme, "www.", the host's case or a closing slash. */
function linkKey(link: string): string {
  return shopOf(link) + link.replace(ORIGIN, '').replace(/\/(?=$|[?#])/, '');
}

export function findByLink(wishes: readonly Wish[], link: string): Wish[] {
  const key = linkKey(link);
  // Most links are ruled out by their last few characters, which is far cheaper than their key.
  const ending = /^[^/?#]*[/?#].*?([^/?#]{0,12})$/.exec(key)?.[1] ?? '';
  return wishes.filter(({ url }) => url !== null && url.includes(ending) && linkKey(url) === key);
}
