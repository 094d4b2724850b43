// Markdown and HTML inside one line or cell.
import { decodeHTMLStrict } from 'entities/decode';
import { readLink, readLinks, shopHost } from '../../links/links';
import { fold } from '../../text/text';
import { hasWebScheme, isPicture, LINK_WITHOUT_SCHEME } from './cells';
import { parseHyperlinkFormula } from './hyperlinkFormula';

/** Stands where a link or a price was taken out, or a title ends: a name does not run past it. */
export const CUT = '\ue000';

interface Plain {
  /** With no markup, and with cuts. */
  text: string;
  links: string[];
  /** What is no part of the text and is kept for the notes: pictures' addresses and links' titles. */
  asides: string[];
  /** Struck out from its start. */
  struck: boolean;
}

const TARGET =
  '\\(\\s*<?((?:[^\\s()<>]|\\([^\\s()]*\\)){0,9000})>?(?:\\s+["\']([^\\n]{0,200}?)["\'])?\\s*\\)';
const LABEL = '\\[((?:[^[\\]]|\\[[^[\\]]*\\]){0,500})\\]';
const PICTURE = new RegExp(`!${LABEL}${TARGET}|<img\\b[^<>]*>`, 'gi');
const LINK = new RegExp(`${LABEL} ?${TARGET}`, 'g');
const SCHEMELESS = new RegExp(`(^|[\\s(])(?=${LINK_WITHOUT_SCHEME})`, 'g');
/** In "Lamp from pine.test/lamp", the name is "Lamp". */
const LEADS_TO_LINK = / (?:from|at|via) $/;
const ANCHOR = /<a\s[^<>]*?href=["']([^"'<>]*)["'][^<>]*>(.{0,500}?)<\/a>/gi;
const WIKI_LINK = /\[\[([^[\]]*)\]\]/g;
const TAG =
  /<\/?(?:a|b|i|u|s|p|br|hr|em|del|ins|strike|strong|span|div|small|su[bp]|li|[uo]l|h\d|details|summary|center|font|kbd|code|mark)\b[^<>]*>/gi;
const STRUCK = /^[\s*_[]*(?:~~|<(?:s|del|strike)>)(?!\W{0,3}\d[\d.,]*\W{0,2}~~)/i;
const STRUCK_PRICE = /~~(\D{0,4}\d[\d.,]*\D{0,4})~~(?=\s*\D{0,4}\d)/g;
const BOLD_TITLE = /^(\*\*|__|~~)(.+?)\1(?=\s*(?:[-–—:|(,]|by\s|$))/;
const AFTER_TITLE = /^[*_~\s]*(?:[-–—:|(,.@]|(?:by|from|von|par|de)\s|$)/;
const EMPHASIS = /\*\*|~~|`|(?<!\w)__|__(?!\w)|(?<![\w*\\])([*_])(?=\S)([^*_]{1,300})\1(?![\w*])/g;
const MARKUP = /[[<*_~`&\\]|:\/\/|www\.|\.[a-z]{2,6}\//i;

/** A label made of these words alone says where a link leads, not what the wish is. */
const GENERIC_LABEL_WORDS = new Set(
  'a at on to the it this here click link links url buy purchase order get view see more details info shop store site website web page product item source official option example or alternative hier lien ici enlace aqui ссылка тут リンク 链接 amazon ebay etsy steam bgg com uk us de'.split(
    ' '
  )
);

function isGenericLabel(label: string, url: string, opensLine: boolean): boolean {
  const words = fold(label).match(/\p{L}+/gu) ?? [];
  if (/^(https?:|www\.)/i.test(label)) return true;
  if (words.length === 0) return !/\d\d|\p{Sc}/u.test(label);
  if (words.every((word) => GENERIC_LABEL_WORDS.has(word))) return !/\p{Sc}|^It$/u.test(label);
  const shop = shopHost(url);
  const namesShop = [shop, ...shop.split('.')].includes(fold(label).replace(/\s/g, ''));
  // A line that opens with a maker's name and home page wishes for that maker's product.
  return namesShop && (!opensLine || label.includes('.'));
}

/** Rewrites `=HYPERLINK("link", "name")` as a Markdown link, and leaves any other text as it is. */
function formulaAsMarkdown(text: string): string {
  const link = text.startsWith('=') && parseHyperlinkFormula(text.slice(1));
  return link && link.label !== null ? `[${link.label}](${link.url.replace(/ /g, '%20')})` : text;
}

export const hasMarkup = (text: string): boolean => MARKUP.test(text);

export function stripMarkup(written: string): Plain {
  if (!hasMarkup(written)) return { text: written, links: [], asides: [], struck: false };
  const links: string[] = [];
  const asides: string[] = [];
  const setAside = (words: string): string => {
    asides.push(words);
    return '';
  };
  const keepPicture = (address = '', label?: string): string =>
    hasWebScheme(address) ? setAside(`${label || 'Picture'}: ${address}`) : '';
  let text = formulaAsMarkdown(written)
    .replace(ANCHOR, '[$2]($1)')
    .replace(WIKI_LINK, '$1')
    .replace(PICTURE, (whole, label?: string, target?: string) =>
      keepPicture(target ?? /src=["']?([^"'\s>]+)/i.exec(whole)?.[1], label)
    )
    .replace(STRUCK_PRICE, (_, price: string) => setAside(`was ${price}`))
    .trim();

  let labelledLater = false;
  text = text.replace(
    LINK,
    (whole, label: string, target: string, title, at: number, line: string) => {
      const reading = readLink(target.replace(/^www\./, 'https://www.'));
      // "Dune [Blu-ray] (2021)" holds no link.
      if (!reading.ok)
        return /^$|[/#]|\.[a-z]/.test(target) && !whole.includes('] (') ? label : whole;
      if (title && title !== label) setAside(title);
      if (isPicture(reading.url)) return label + keepPicture(reading.url);
      links.push(reading.url);
      const opensLine = !/[\p{L}\d]/u.test(line.slice(0, at));
      if (isGenericLabel(label.replace(/[*_]/g, ''), reading.url, opensLine)) return CUT;
      labelledLater ||= !opensLine;
      return opensLine && AFTER_TITLE.test(line.slice(at + whole.length)) ? label + CUT : label;
    }
  );

  text = text.replace(/<(https?:[^\s<>]+)>/gi, ' $1 ').replace(SCHEMELESS, '$1https://');
  const bare = text.includes('://') ? readLinks(text) : [];
  for (const { start, end } of [...bare].reverse())
    text = text.slice(0, start).replace(LEADS_TO_LINK, '') + CUT + text.slice(end);
  for (const { url } of bare) {
    if (isPicture(url)) keepPicture(url);
    else links.push(url);
  }

  if (!labelledLater) text = text.replace(BOLD_TITLE, `$2${CUT}`);
  text = text
    .replace(/<br\s*\/?>/gi, CUT)
    .replace(TAG, ' ')
    .replace(EMPHASIS, '$2')
    .replace(/\\([^\w\s])/g, '$1');
  return { text: decodeHTMLStrict(text), links, asides, struck: STRUCK.test(written) };
}

const LOOSE_START = /^(?:[\s\-–—:|,;/=>→)）\]]|[.#](?!\w))+/;
const LOOSE_END = /(?:[\s\-–—:|,;/=>→@~≈(（[]|\s#)$/;

function withoutLooseEnds(piece: string): string {
  let text = piece.replace(LOOSE_START, '');
  while (LOOSE_END.test(text.slice(-2))) text = text.slice(0, -1);
  return /[(（]/.test(text) ? text.replace(/^\(([^()]*)\)$/, '$1') : text.replace(/[)）]$/, '');
}

/** The stretches between cuts, without the dashes and brackets that joined them. */
export function splitAtCuts(text: string): string[] {
  return text
    .split(CUT)
    .map(withoutLooseEnds)
    .filter((piece) => /[\p{L}\p{N}]/u.test(piece));
}
