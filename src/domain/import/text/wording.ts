// Words by which a line is about the list, and no wish on it. All are matched against folded text.
import { fold } from '../../text';

const anyOf = (...patterns: string[]): string => `(?:${patterns.join('|')})`;

const TITLE = new RegExp(
  anyOf(
    'wish ?-?list|wishes|want ?list|wants$|^to buy$|(things|stuff) (i|to|we)\\b',
    '(shopping|gift|birthday|christmas|xmas) (list|ideas)',
    'wunsch(liste|zettel)|wunsche|verlanglijst|onske(lista|liste|seddel)',
    "list[ae] (de (souhaits|cadeaux|noel|desej?os)|d'envies|dei desideri)",
    'вишлист|список (желании|покупок)|[ほ欲]しい(もの|物)|愿望|心愿'
  )
);

const TALK = new RegExp(
  `^${anyOf(
    "(this is|these are|here is|here are|here's|below|please|feel free|if you|inspired by)( \\S+){3}",
    '(last (updated?|edited|modified)|updated|see also|in no particular|p\\.?s)\\b',
    '(hi|hello|hey|thanks|thank you)($|[,!.])',
    '(grand |sub)?(total|sum|summe|gesamt|итого)$'
  )}`
);

const ASIDE = new RegExp(
  `^\\W*${anyOf(
    '(table of )?contents|toc|licen[cs]e|contributing|credits|references|disclaimer',
    'about( me)?|intro(duction)?|legend|key|notes?|faq|how (it works|to (use|buy|contribute).*)',
    '(my )?sizes|(shipping )?address'
  )}\\W*$`
);

export const isTitle = (text: string): boolean => TITLE.test(fold(text));

export const isTalk = (text: string): boolean => TALK.test(fold(text));

/** The heading of a section about the list, such as its licence. */
export const isAside = (heading: string): boolean => ASIDE.test(fold(heading));

export function isSentence(text: string, leastWords = 6): boolean {
  return text.split(' ').length >= leastWords && /[.!?…]$|[a-z]{3}[.!?] [A-Z]/.test(text);
}
