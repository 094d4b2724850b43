import { SEPARATOR } from './values/name';
import { toFoldedWords } from './values/words';

const REFUSING = [
  'robot check|robot or human|are you (?:a )?(?:robot|human)|(?:human|bot) verification|(?:re|h)?captcha(?: \\w+)?',
  '(?:please )?verify(?:ing)? (?:that )?(?:you are|you re|your) .*|just a moment|one moment please|one more step',
  'attention required|checking your browser.*|security (?:check(?:point)?|verification|challenge|measure)|client challenge',
  'pardon (?:our|the) interruption|ddos guard|hang tight.*|(?:request|access) (?:rejected|blocked|unsuccessful.*)',
  '(?:.* )?access (?:to .* )?(?:denied|restricted)|(?:sorry )?you (?:have been|ve been|are) blocked|blocked|forbidden',
  'too many requests|service (?:temporarily )?unavailable|the request could not be satisfied|site maintenance',
  'unauthorized|(?:sign|log) ?in|(?:virtual )?waiting room|you are (?:now )?in (?:line|the queue)|before you continue.*',
  'zugriff verweigert|nur einen moment|tut uns leid|acces refuse|un instant|acceso denegado',
  'доступ (?:ограничен|запрещен)|вы не робот|ои|访问被拒绝|安全验证',
];
const GONE = [
  'bad (?:gateway|request)|(?:internal )?server error|error(?: page)?|(?:sorry |oops )?something went wrong',
  '(?:\\w+ )?(?:(?:the|this|that) )?(?:(?:page|product|item|file|document) )?(?:was |could )?not (?:be )?found',
  '.*page .*(?:(?:can t|cannot|could not|couldn t) be found|(?:does not|doesn t) exist|no longer exists).*',
  '.*(?:can t|cannot|couldn t|could not) find (?:the|that|this) page.*|page (?:unavailable|not available)',
  '.*(?:seite|produkt|artikel) (?:wurde )?nicht gefunden|.*page (?:est )?(?:introuvable|non trouvee)',
  '.*pagina (?:no encontrada|non trovata|nao encontrada|niet gevonden)|nie znaleziono strony',
  'sidan (?:hittades inte|kunde inte hittas)|stranka nenalezena|sayfa bulunamadi|.*(?:страница|товар) не наиден.?',
  '.*ページが見つかりません.*|页面不存在|頁面不存在|找不到(?:页面|網頁|頁面)',
];

function wholeTitle(statuses: string, phrases: string[]): RegExp {
  const status = `(?:(?:http |error |fehler |erreur |ошибка )?(?:${statuses})(?: error| page)?)`;
  return new RegExp(`^(?:${status}|(?:${status} )?(?:${phrases.join('|')})(?: ${status})?)$`);
}

const ERROR_TITLES = [
  ['refused', wholeTitle('40[13]|429|503', REFUSING)],
  ['failed', wholeTitle('404|410|50[02]', GONE)],
] as const;

/** The failure that a title or a heading announces, in the commonest wordings. */
export function failureInTitle(title: string): 'refused' | 'failed' | undefined {
  const parts = title
    .slice(0, 200)
    .split(SEPARATOR)
    .map((part) => toFoldedWords(part).join(' ').normalize('NFC'));
  return ERROR_TITLES.find(([, pattern]) => parts.some((part) => pattern.test(part)))?.[0];
}
