// Words that show a line to be about the list, and not a wish. All are matched against folded text.
import { DETAIL_WORDS } from '../../text/detailWords';
import { fold } from '../../text/text';

function matcher(before: string, patterns: string[], after = ''): (text: string) => boolean {
  const pattern = new RegExp(`${before}(?:${patterns.join('|')})${after}`);
  return (text) => pattern.test(fold(text.slice(0, 200)));
}

export const isTitle = matcher('', [
  'wish ?-?list|wishes|want ?list|wants$|^to buy$|(things|stuff) (i|to|we)\\b',
  '(shopping|gift|birthday|christmas|xmas) (list|ideas)',
  'wunsch(liste|zettel)|wunsche|verlanglijst|onske(lista|liste|seddel)',
  "list[ae] (de (souhaits|cadeaux|noel|desej?os)|d'envies|dei desideri)",
  'вишлист|список (желании|покупок)|[ほ欲]しい(もの|物)|愿望|心愿',
]);

export const isCommentary = matcher('^', [
  "(this is|these are|here is|here are|here's|below|please|feel free|if you|inspired by)( \\S+){3}",
  '(last (updated?|edited|modified)|updated|see also|in no particular|p\\.?s)\\b',
  '(hi|hello|hey|thanks|thank you)($|[,!.])|(tb[ad]|none|nothing( \\w+)?)\\W*$',
]);

export const isDetail = matcher(
  '^',
  [
    'needs?|must|should|prefer\\w*|ideally|any|not?|with|for|or|i',
    ...[...DETAIL_WORDS.size, ...DETAIL_WORDS.color].map(fold),
  ],
  ' '
);

export const isSumLabel = matcher(
  '^[^\\w\\u0400-\\u9fff]*(?:(?:grand|sub|running|final|overall|est\\.?|sous|estimated|zwischen|ins) ?-?)?',
  ['tota+l[est]?|sum(me|m?a)?|somme|gesamt\\w*|razem|toplam|итого|всего|[合小总][計计]'],
  '(?: estimated| project)?(?: (?:costs?|price|amount|value|items|spent|general))?[^\\w\\u0400-\\u9fff]*(?:\\(.*\\)|(?:in )?(?:usd|eur|gbp|cad|aud|inr)|(?:incl?|excl?|with|w/|without|before|after)\\b.{0,30}(?:tax|vat|shipping))?[\\s*_:]*$'
);

export const mentionsSum = matcher('', [
  'tota+l|\\bsum|\\boverall|altogether|somme|gesamt|zusammen|razem|итого|всего|[合小总][計计]',
]);

/** The heading of a section about the list, such as its licence. */
export const isAboutTheList = matcher(
  '^\\W*',
  [
    '(table of )?contents|toc|licen[cs]e|contributing|credits|references|disclaimer|about( me)?',
    'intro(duction)?|read ?me|instructions|legend|faq|how (it works|to (use|buy|contribute).*)|(my )?sizes|(shipping )?address',
  ],
  '\\W*$'
);

export function isSentence(text: string, leastWords = 6): boolean {
  return text.split(' ').length >= leastWords && /[.!?…]$|[a-z]{3}[.!?] [A-Z]/.test(text);
}

/** A sentence, or five small words in a row, which few names have. */
export const isRemark = (text: string): boolean =>
  isSentence(text) || /(?: \p{Ll}\S*){5}/u.test(text);
