import { decodeHTML } from 'entities/decode';
import { fold, tidyName, capCombiningMarks } from '@/domain/text/text';

const MAX_TEXT_LENGTH = 500;
const MARKUP = /<\/?(?:a|b|br|div|em|font|h\d|i|p|small|span|strong|su[bp])(?:\s[^<>]*)?\/?>/gi;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\ufeff\ufffd]/g;
const BROKEN_PAIR = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const PUNCTUATION =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u00d7\u2000-\u206f\u2190-\u27bf\u3000-\u3004\u3008-\u301f\u30fb]+/g;
const BEYOND_ASCII = /[^ -~]/;
const ASCII_WORD = /[a-z0-9]+/g;
const UNSPACED = /[\u3041-\u9fff]/;
const UNSPACED_PAIR = /[\u3041-\u9fff]{1,2}/g;
const UNFILLED = /\{\{|\$\{|^(?:undefined|null|none|n\/a|\[object object\])$/i;

/** One clean line from text that may hold entities, escaped twice over, and tags. */
export function plainText(written: string): string {
  let text = written.slice(0, MAX_TEXT_LENGTH);
  for (let round = 0; round < 2 && /&#?\w+;/.test(text); round += 1) {
    text = text.replace(/&#?\w+;/g, (entity) => decodeHTML(entity));
  }
  text = text.replace(MARKUP, ' ').replace(INVISIBLE, '').replace(BROKEN_PAIR, '$1');
  text = tidyName(capCombiningMarks(text));
  return UNFILLED.test(text) ? '' : text;
}

/** Folded words, for comparing two spellings of a name. */
export function toFoldedWords(text: string): string[] {
  // Most text is ASCII, which needs no folding but for its case.
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase().match(ASCII_WORD) ?? [];
  return fold(text.replace(/[®™©]/g, '')).split(PUNCTUATION).filter(Boolean);
}

/** The letters and digits alone. */
export function toKey(text: string): string {
  return toFoldedWords(text).join('');
}

/** How much of `text`, from 0 to 1, is made of words that `other` has too. */
export function wordOverlap(text: string, other: string): number {
  // Chinese and Japanese set no spaces, so pairs of letters stand in for their words.
  const words = toFoldedWords(UNSPACED.test(text) ? text.replace(UNSPACED_PAIR, ' $& ') : text);
  const key = toKey(other);
  const length = (some: string[]): number => some.join('').length;
  return length(words.filter((word) => key.includes(word))) / (length(words) || 1);
}

/** A pattern for any of these alternatives as whole words, in text with a space around each word. */
export function anyWord(...lists: string[]): RegExp {
  return new RegExp(` (?:${lists.join('|')}) `);
}

/** Folded words in the form that `anyWord` patterns expect. */
export function paddedWords(text: string): string {
  return ` ${toFoldedWords(text).join(' ')} `;
}
