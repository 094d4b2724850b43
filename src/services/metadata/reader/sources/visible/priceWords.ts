import { ancestry, attribute, hintsOf, runCount } from '../../page/elements';
import type { Element } from '../../page/outline';
import type { Page } from '../../page/page';
import { anyWord } from '../../values/words';

// What authors call an element, matched against `hintsOf`.

export const PRICE_HINT =
  /price|pricing|preis|prix|precio|prezzo|prijs|preco|cena| pris | amount | money /;
export const CURRENT_HINT = anyWord(
  'sales?|current|final|now|special|our|actual|new|discounted|reduced|offer|ins|main|selling|(?:sale|our|final)price'
);
const FORMER_HINT = anyWord(
  'del|s|strike[a-z]*|struck|line ?through|crossed(?:out)?|slashed|old|was|compare[a-z]*|original|before|previous',
  'rrp|msrp|uvp|list price|price list|(?:old|was|list|retail)price|priceold|barre|streich[a-z]*|tachado'
);
export const OTHER_AMOUNT_HINT = anyWord(
  'shipping|delivery|freight|versand[a-z]*|sav(?:e|ings?)|discount (?:amount|badge|label)|badge|coupon|voucher',
  'instal+ments?|financ[a-z]*|monthly|klarna|afterpay|affirm|sezzle|credit|parcel[a-z]*|cuotas?',
  'unit price|price unit|per unit|price per|ppu|grundpreis|warranty|protection|insurance|addons?|add on',
  'points|rewards?|bonus|loyalty|cashback|subtotal|deposit|fee|eco ?(?:tax|part)[a-z]*|trade in|gift wrap'
);

// What the text beside a number says, matched against `spaced`.

export const FORMER_LABEL = anyWord(
  'was|rrp|msrp|srp|uvp|mrp|m r p|list|compare(?: at| to)?|originally|orig|original price|previous(?:ly)?|retail',
  'statt|vorher|ursprunglich[a-z]*|avant|au lieu de|conseille|antes|pvpr?|listino|anziche|adviesprijs|старая'
);
export const OTHER_AMOUNT_BEFORE = anyWord(
  'valued?|worth|lowest|najnizsza|najnizsi|niedrigster|piu basso|mas bajo|plus bas|laagste|lagsta',
  'sav(?:e|ings?)|discount|sparen?|ersparnis|economi[a-z]*|ahorr[a-z]*|risparmi[a-z]*|bespaar|экономия|скидка|выгода',
  'shipping|delivery|postage|versand[a-z]*|lieferung|livraison|envio|spedizione|frete|verzend[a-z]*|frakt|dostawa|доставка',
  'over|above|orders?|spend|under|up to|as low as \\d|earn|extra|get|payments?(?: of)?|instal+ments?(?: of)?|x(?: de)?',
  'cuotas?(?: de)?|raten?|кредит|рассрочка|subtotal|deposit|fee|gift card|coupon|members?|or more|subscri[a-z]*'
);
// Chinese, Japanese and Korean labels are not set off by spaces.
export const OTHER_AMOUNT_WITHIN =
  /定価|参考価格|希望小売|送料|[原定市][價价]|建議售價|[運运][費费]|[滿满省]|折抵|分期|정가|소비자가|배송비|적립/;
export const CURRENT_LABEL_WITHIN = /価格|税込|[售特惠購路][價价]|판매가|할인가/;
export const OTHER_AMOUNT_AFTER = new RegExp(
  '^ (?:off|discount|savings?|rabatt|de (?:reduction|remise|descuento)|shipping|delivery|versand|value|credit' +
    '|cash ?back|or more|gift|coupon|reward|bonus|monthly|mtl|monatlich|в месяц|with (?:affirm|klarna|afterpay)) '
);
/** "Free shipping" and "Save 25%" say all that they mean, so they label no amount beside them. */
export const SELF_CONTAINED = /\d[.,]\d|%\W*$|^(?:free|gratis|kostenlose?r?) \S+$/i;
export const PER_UNIT =
  /^[(\s]*(?:\/|(?:per|pro|par|por|al?|je|за) )\s*(?:mo|mth|mon|mes|mês|мес|week|wk|day|k?g\b|кг|m?l\b|lit|oz|fl|ounce|count|lb|serving|meal|wash|load|$)/i;
export const WITHOUT_TAX = anyWord(
  'ex(?:cl?|cluding)? (?:vat|tax|gst|btw|moms)|(?:ohne|zzgl|exkl|ekskl|eks) (?:mwst|ust|moms|mva)|netto|ht|sin iva|iva esclusa|bez dph|без ндс|税抜き?|税別'
);
export const WITH_TAX = anyWord(
  'in[ck](?:l|luding)? (?:vat|tax|gst|btw|mwst|moms|mva)|brutto|ttc|con iva|iva inclu[a-z]*|s dph|с ндс|税込み?'
);
export const CURRENT_LABEL = anyWord(
  'price|now|sale|only|you pay|preis|jetzt|prix|precio|prezzo|prijs|preco|pris|cena|hinta|цена|ціна|מחיר'
);
export const BUY_BUTTON = anyWord(
  'add to (?:shopping )?(?:cart|bag|basket|trolley)|buy (?:it )?now|in den warenkorb|ajouter au panier',
  '(?:anadir|agregar) a(?:l| la) (?:carrito|cesta)|aggiungi al carrello|in winkel(?:wagen|mand)[a-z]*|comprar',
  'do koszyka|do kosiku|sepete ekle|в корзину|купить|купити|加入購物車|加入购物车|カートに入れる'
);

export function isStruck(page: Page, element: Element): boolean {
  return (
    FORMER_HINT.test(
      hintsOf(page, element)
        .replace(/ (?:has|with|no|show) \w+/g, '')
        .replace(/(?!^) s(?= )/g, '')
    ) || (attribute(page, element, 'style') ?? '').includes('line-through')
  );
}

/** Whether the element is, or sits closely in, one that is struck out or called an old price. */
export function isFormerPrice(page: Page, element: Element): boolean {
  const size = runCount(page, element);
  return ancestry(element, 3, (each) => size > 0 && runCount(page, each) <= size + 1).some((each) =>
    isStruck(page, each)
  );
}
