import { getAncestors, attribute, getHints, runCount } from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { anyWord, paddedWords } from '../../values/words';

// What authors call an element, matched against `getHints`.

export const PRICE_HINT =
  /price|pricing|preis|prix|precio|prezzo|prijs|preco|cena| pris | amount | money /;
export const CURRENT_HINT = anyWord(
  'sales?|current|final|now|special|our|actual|new|discounted|reduced|offer|ins|main|selling|(?:sale|our|final)price'
);
/**
 * A class or a label for the usual price. That is the former price only if a lower one is beside
 * it.
 */
export const REGULAR = anyWord(
  'reg|regular[a-z]*|regulier|normal[a-z]*|standard|usual(?:ly)?|habitu[ae]l|abituale|ordinari[eo]|обычная'
);
const FORMER_HINT = anyWord(
  'del|s|strike[a-z]*|struck|line ?through|crossed(?:out)?|slashed|old|was|compare[a-z]*|before|previous',
  'rrp|msrp|uvp|(?:old|was)price|priceold|barred?|streich[a-z]*|tachado'
);
export const LIST_HINT = anyWord('list ?price|price list|retailprice|original');
export const OTHER_AMOUNT_HINT = anyWord(
  'shipping|delivery|freight|versand[a-z]*|sav(?:e|ings?)|discount (?:amount|badge|label)|badge|coupon|voucher',
  'instal+ments?|financ[a-z]*|monthly|klarna|afterpay|affirm|sezzle|credit|parcel[a-z]*|cuotas?',
  'unit price|price unit|per unit|price per|ppu|grundpreis|warranty|protection|insurance|addons?|add on',
  'points|rewards?|bonus|loyalty|cashback|subtotal|deposit|fee|eco ?(?:tax|part)[a-z]*|trade in|gift wrap'
);

// What the text beside a number says, matched against `paddedWords`.

export const FORMER_LABEL = anyWord(
  'was|rrp|msrp|srp|uvp|compare(?: at| to)?|originally|orig|previous(?:ly)?',
  'statt|vorher|ursprunglich[a-z]*|avant|au lieu de|conseille|antes|pvpr|anziche|adviesprijs|старая'
);
export const LIST_LABEL = anyWord('list|retail|original|mrp|m r p|pvp|listino');
/** A label with this ending marks the current price, whatever words come before. */
export const CURRENT_ENDING = / (?:now|you pay|(?:discount(?:ed)?|sale|special|our|your) price) $/;
export const OTHER_AMOUNT_BEFORE = anyWord(
  'valued?|worth|lowest|najnizsza|najnizsi|niedrigster|piu basso|mas bajo|plus bas|laagste|lagsta',
  'sav(?:e|ings?)|discount|sparen?|ersparnis|economi[a-z]*|ahorr[a-z]*|risparmi[a-z]*|bespaar|экономия|скидка|выгода',
  'shipping|delivery|postage|versand[a-z]*|lieferung|livraison|envio|spedizione|frete|verzend[a-z]*|frakt|dostawa|доставка',
  'over|above|orders?|spend|under|up to|as low as \\d|earn|extra|get|payments?(?: of)?|instal+ments?(?: of)?|\\d*x(?: de)?',
  'cuotas?(?: de)?|raten?|кредит|рассрочка|subtotal|deposit|fee|gift card|coupon|members?|or more|subscri[a-z]*'
);
// Chinese, Japanese and Korean labels are not set off by spaces.
export const OTHER_AMOUNT_WITHIN =
  /定価|参考価格|希望小売|送料|[原定市][價价]|建議售價|[運运][費费]|[滿满省]|折抵|分期|정가|소비자가|배송비|적립/;
const CURRENT_LABEL_WITHIN = /価格|税込|[售特惠購路][價价]|판매가|할인가/;
export const OTHER_AMOUNT_AFTER = new RegExp(
  '^ (?:off|discount|savings?|rabatt|de (?:reduction|remise|descuento)|shipping|delivery|versand|value|credit' +
    '|cash ?back|or more|gift|coupon|reward|bonus|monthly|mtl|monatlich|в месяц|with (?:affirm|klarna|afterpay)) '
);
/** "Free shipping" and "Save 25%" are complete phrases, and not labels of the next amount. */
export const SELF_CONTAINED =
  /\d[.,]\d|%\W*$|^(?:free|gratis|kostenlose?r?) (?!.*\b(?:over|above|from|orders?|spend|of|ab|vanaf)\b)/i;
export const PER_UNIT =
  /^[(\s]*(?:\/|(?:per|pro|par|por|al?|je|за) )\s*(?:mo|mth|mon|mes|mês|мес|week|wk|day|k?g\b|кг|m?l\b|lit|oz|fl|ounce|count|lb|serving|meal|wash|load)/i;
// These two also match class names.
export const WITHOUT_TAX = anyWord(
  '(?:ex(?:cl?|cluding)?|without) ?(?:vat|tax|gst|btw|moms)|(?:ohne|zzgl|exkl|ekskl|eks) (?:mwst|ust|moms|mva)|netto|ht|sin iva|iva esclusa|bez dph|без ндс|税抜き?|税別'
);
export const WITH_TAX = anyWord(
  '(?:in[ck](?:l|luding)?|with) ?(?:vat|tax|gst|btw|mwst|moms|mva)|brutto|ttc|con iva|iva inclu[a-z]*|s dph|с ндс|税込み?'
);
export const COUNT_BEFORE = /(?:^|[^\d.,])(\d\d?)\D{0,24}$/;
export const USED_LABEL = anyWord(
  'used|pre owned|refurbished|renewed|open box|second hand|gebraucht|b ware|occasion|reconditionne|usados?|usato|tweedehands'
);
export const SUBSCRIPTION_LABEL = anyWord(
  'subscri[a-z]*|auto ?(?:ship|deliver[a-z]*)|repeat delivery|(?:spar)?abo|ab+onn?[aei][a-z]*|suscri[a-z]*|assinatura'
);
export const ONE_TIME_LABEL = anyWord(
  'one ?(?:time|off)|buy once|single purchase|einmal[a-z]*|achat (?:unique|ponctuel)|compra unica|acquisto singolo|eenmalige?'
);
export const TAX_NOTE = /^\W*in[ck]l.*/i;
const CURRENT_LABEL = anyWord(
  'price|now|sale|only|you pay|preis|jetzt|prix|precio|prezzo|prijs|preco|pris|cena|hinta|цена|ціна|מחיר'
);
/** Longer than a currency's code or a unit, or in a script whose words are short. */
export const WORD = /\p{L}{4}|[\u3041-\ud7af]{2}/u;
export const BUY_BUTTON = anyWord(
  'add to (?:my |your )?(?:shopping )?(?:cart|bag|basket|trolley)|buy (?:it )?now|in den warenkorb|ajouter au panier',
  '(?:anadir|agregar) a(?:l| la) (?:carrito|cesta)|aggiungi al carrello|in winkel(?:wagen|mand)[a-z]*|comprar',
  'do koszyka|do kosiku|sepete ekle|в корзину|купить|купити|加入購物車|加入购物车|カートに入れる'
);

export function isPriceLabel(label: string): boolean {
  return CURRENT_LABEL.test(paddedWords(label)) || CURRENT_LABEL_WITHIN.test(label);
}

/** The element's hints without modifiers: "price--with-savings" is a price, not a saving. */
function getOwnHints(page: Page, element: Element): string {
  return getHints(page, element)
    .replace(/ (?:has|with|no|show) \w+/g, '')
    .replace(/(?!^) s(?= )/g, '');
}

export function isNamedAs(page: Page, elements: Element[], hint: RegExp): boolean {
  return elements.some(
    (element) => hint.test(getHints(page, element)) && hint.test(getOwnHints(page, element))
  );
}

export function isStruck(page: Page, element: Element): boolean {
  return (
    isNamedAs(page, [element], FORMER_HINT) ||
    (attribute(page, element, 'style') ?? '').includes('line-through')
  );
}

/** Whether the element is, or sits closely in, one that is struck out or called an old price. */
export function isFormerPrice(page: Page, element: Element): boolean {
  const size = runCount(page, element);
  return getAncestors(element, 3, (each) => size > 0 && runCount(page, each) <= size + 1).some(
    (each) => isStruck(page, each) || isNamedAs(page, [each], LIST_HINT)
  );
}
