// Suggests a name for a wish whose page could not be read, from the words shared with its link or
// else from the link. It suggests nothing rather than a shop's greeting or a short link's code.
import { readLinks, shopHost } from './links';
import { toWishName, nameInPath } from './nameFromLink';
import { fold } from '../text/text';

/** Only this much of the words around a link can be a name. */
const MAX_CONTEXT_LENGTH = 600;

const LEAD_IN =
  /^(?:(?:hey|hi|wow|omg)[\s,!]+)?(?:(?:check (?:out|this out|it out)|(?:take a |have a )?look(?: at| what i (?:just )?found)?(?=\s+(?:this|these|the|what|on|at)\b|\s*[:!,]|\s*$)|see what i found|i (?:just )?found|i(?:'d| would)? (?:want|love|like)|i (?:thought|think) you(?:'d| would| might| will)? (?:like|love)|what i found|(?:schau|sieh|guck)(?: dir| mal)+|ich habe|regarde[sz]?|découvre[sz]?|mira(?: lo que encontré)?|echa un vistazo a|guarda|dai un'occhiata a|kijk eens naar|bekijk|confira|olha)(?![\p{L}\d])[\s,:!]*)+(?:(?:this|these|the|that|das|dies(?:e[nrs]?)?|ce(?:t|tte|s)?|est[aeo]|quest[aeo]|dit|deze)(?![\p{L}\d])[\s,:!]*)?(?:(?:great |cool )?(?:product|item|listing|deal|find|artikel|produkt|article|produit|producto|artículo)(?: i(?:'ve)? found)?(?=\s*(?:$|[:!.,]|(?:on|at|from|bei|auf|sur|en)\s))[\s,:!.]*)?/iu;
const GERMAN_ENDING = /(?:^|\s)(?:mal )?(?:an|gefunden)(?:[:!.]\s*|$)/;
const CHATTER =
  /^(?:what do you think|how about (?:this|that)|(?:this|that|here|it)(?: is|'s)?(?: one| it| nice| cool)?|see|look|link|for you|please|thanks|nice|cool|wow|via|sent from .*|shared (?:via|from|with) .*|(?:download|get|open in) the .*app.*|(?:shop|buy) (?:it )?now.*)$/i;
const QUOTED = /^["“„«']\s*(.+?)\s*["”“»']$/;
const PRICE =
  /(?:^|\s)(?:(?:for|only|für|pour|por|at) )*(?:(?:US ?)?\p{Sc} ?\d[\d.,]*|\d[\d.,]* ?(?:\p{Sc}|EUR|USD|GBP))(?=[\s!.]*$)/u;
const SHOP_SUFFIX =
  /(?:^|\s)(?:on|at|from|via|bei|auf|sur|chez|en|su|op|na) ((?:[^\s!:,]+ ?){1,3})$/i;
/** Between the parts of a title or the sentences of a message. */
const BREAK = /\s+[|·•–—-]\s+|[:!?]\s+|(?<=\p{Ll}{3})\.\s+(?=\p{Lu})/gu;
const EDGE_MARKS = /^[\s:;,.!?|·•–—_*)\]>-]+|[\s:;,.!?|·•–—_*([<-]+$/g;
const EMOJI = /[\u2190-\u2bff]\ufe0f?|[\ud83c-\ud83e][\udc00-\udfff]\ufe0f?\u200d?/g;
/** A path's only word, where it names a kind of page or is a short link's code. */
const NO_PRODUCT_WORD =
  /^(?:search|cart|share|home|login|sale|offers?|ads?|posts?|pin|reel|goods|buy|link|artikel|produit|producto)$/i;
const PLAIN_WORD = /^(?=.*[aeiouy\u00c0-\uffff])\p{L}[\p{Ll}\p{Lo}]{2,}$/u;

const onlyLetters = (text: string): string => fold(text).replace(/[^\p{L}\d]/gu, '');

/** "Pine", "Pine.test" and "Pine app" for pine.test, and "Amazon" for its short links' amzn.eu. */
function isShopName(words: string, url: string): boolean {
  const name = onlyLetters(words.replace(/^the | app$|\.[a-z.]{2,7}$/gi, ''));
  const labels = shopHost(url).split('.').slice(0, -1).map(onlyLetters);
  const shortens = (label: string): boolean =>
    label.length <= 4 && !/\s/.test(words) && new RegExp(`^${[...label].join('.*')}`).test(name);
  return name !== '' && (labels.includes(name) || (labels.length === 1 && labels.some(shortens)));
}

/** Removes the greeting, the price and the shop's name from one sentence or part of a title. */
function stripChatter(part: string, url: string): string {
  const bare = part.replace(/’/g, "'").replace(EDGE_MARKS, '');
  const lead = LEAD_IN.exec(bare)?.[0] ?? '';
  let name = part.replace(EDGE_MARKS, '').slice(lead.length);
  if (/^(?:schau|sieh|guck|ich)/i.test(lead)) name = name.replace(GERMAN_ENDING, '');
  name = name.replace(PRICE, '');
  const [suffix = '', shop] = SHOP_SUFFIX.exec(name) ?? [];
  if (shop && isShopName(shop, url)) name = name.slice(0, -suffix.length);
  name = name.replace(PRICE, '').replace(EDGE_MARKS, '');
  return isShopName(name, url) || CHATTER.test(name) ? '' : name;
}

function nameInLine(line: string, url: string): string | null {
  const breaks = line.match(BREAK) ?? [];
  let name = '';
  for (const [at, part] of line.split(BREAK).entries()) {
    const kept = stripChatter(part, url);
    if (name === '') name = kept;
    // A title goes on after a dash or a colon, and a message does after its sentence.
    else if (kept !== '' && !/[.!?|]/.test(breaks[at - 1] ?? '')) name += breaks[at - 1] + kept;
    else break;
  }
  name = QUOTED.exec(name)?.[1] ?? name;
  return /\p{L}{2}/u.test(name) ? toWishName(name) : null;
}

function nameInLink(url: string): string | null {
  const name = nameInPath(url);
  if (name === null || isShopName(name, url)) return null;
  return name.includes(' ') || (PLAIN_WORD.test(name) && !NO_PRODUCT_WORD.test(name)) ? name : null;
}

/** The name that a text holds for its first link, if it holds one. */
export function nameToOffer(text: string): string | null {
  const [first, second] = readLinks(text);
  if (!first) return null;
  const { url, start, end } = first;
  const before = text.slice(0, start).slice(-MAX_CONTEXT_LENGTH);
  const after = text.slice(end, second?.start).slice(0, MAX_CONTEXT_LENGTH);
  for (const line of `${before}\n${after}`.replace(EMOJI, ' ').split('\n')) {
    const name = nameInLine(line.replace(/\s+/g, ' '), url);
    if (name !== null) return name;
  }
  return nameInLink(url);
}
