import { textOf } from './page/elements';
import type { Page } from './page/page';
import { SEPARATOR } from './values/name';
import { wordsOf } from './values/words';

const REFUSALS = [
  'robot check|robot or human|are you (?:a )?(?:robot|human)|(?:human|bot) verification|(?:re|h)?captcha(?: \\w+)?',
  '(?:please )?verify(?:ing)? (?:that )?(?:you are|you re|your) .*|just a moment|one moment please|one more step',
  'attention required|checking your browser.*|security (?:check(?:point)?|verification|challenge|measure)|client challenge',
  'pardon (?:our|the) interruption|ddos guard|hang tight.*|(?:request|access) (?:rejected|blocked|unsuccessful.*)',
  '(?:.* )?access (?:to .* )?(?:denied|restricted)|(?:sorry )?you (?:have been|ve been|are) blocked|blocked|forbidden',
  'too many requests|service (?:temporarily )?unavailable|bad (?:gateway|request)|(?:internal )?server error|error(?: page)?',
  'the request could not be satisfied|(?:sorry |oops )?something went wrong|site maintenance|unauthorized',
  '(?:\\w+ )?(?:(?:the|this|that) )?(?:(?:page|product|item|file|document) )?(?:was |could )?not (?:be )?found',
  '.*page .*(?:(?:can t|cannot|could not|couldn t) be found|(?:does not|doesn t) exist|no longer exists).*',
  '.*(?:can t|cannot|couldn t|could not) find (?:the|that|this) page.*|page (?:unavailable|not available)',
  '.*(?:seite|produkt|artikel) (?:wurde )?nicht gefunden|zugriff verweigert|nur einen moment|tut uns leid',
  '.*page (?:est )?(?:introuvable|non trouvee)|acces refuse|un instant|.*pagina no encontrada|acceso denegado',
  '.*pagina (?:non trovata|nao encontrada|niet gevonden)|nie znaleziono strony|sidan (?:hittades inte|kunde inte hittas)',
  'stranka nenalezena|sayfa bulunamadi|.*(?:страница|товар) не наиден.?|доступ (?:ограничен|запрещен)|вы не робот|ои',
  '.*ページが見つかりません.*|页面不存在|頁面不存在|找不到(?:页面|網頁|頁面)|访问被拒绝|安全验证',
];
const STATUS =
  '(?:(?:http |error |fehler |erreur |ошибка )?(?:40[134]|429|50[023])(?: error| page)?)';
const REFUSAL = new RegExp(
  `^(?:${STATUS}|(?:${STATUS} )?(?:${REFUSALS.join('|')})(?: ${STATUS})?)$`
);

// The scripts of bot walls. Shops also load them on real pages, which have far more text.
const WALLS =
  /captcha-delivery|px-captcha|validateCaptcha|_Incapsula_Resource|cf[-_]chl|awsWaf|bm-verify|sec-if-cpt|KPSDK/;
const MOST_RUNS_OF_A_WALL = 25;
const WALL_REACH = 100_000;

function refuses(text: string): boolean {
  return text
    .slice(0, 200)
    .split(SEPARATOR)
    .some((part) => REFUSAL.test(wordsOf(part).join(' ').normalize('NFC')));
}

/** Whether this is a robot check, a block page or a not-found page. */
export function isRefusal(page: Page): boolean {
  // Among several headings, "Something went wrong" is a dialog that waits hidden.
  const headings = page.byTag.h1.length === 1 ? page.byTag.h1 : [];
  return (
    [page.title, ...headings.map((heading) => textOf(page, heading))].some(refuses) ||
    (page.runs.length <= MOST_RUNS_OF_A_WALL &&
      !page.tags.has('og:title') &&
      WALLS.test(page.html.slice(0, WALL_REACH)))
  );
}
