import { DETAIL_WORDS } from '../../text/detailWords';
import { fold } from '../../text/text';
import type { ColumnField } from '../types';

/** Where several columns could be one field, the one with the strongest heading is taken. */
export const STRENGTHS = { sure: 9, wordInHeading: 7, vague: 3 };

/** Each field's headings by their strength. They are compared folded, with _ for a space. */
const WHOLE_HEADINGS: Partial<Record<ColumnField, Record<number, string>>> = {
  name: {
    10: 'title titel titre titolo titulo tytul nazev название タイトル 제목 标题 書名 书名 商品名 商品名称 品名 상품명 item_name product_name product_title book_title book_name game_name card_name gift_name',
    9: 'item product gift present wish album book game movie film artikel produkt geschenk wunsch produit cadeau producto articulo regalo prodotto produto presente urun produk товар подарок 商品 物品',
    8: 'name naam nom nombre nome nazwa namn navn nimi nama bezeichnung designation наименование 名前 名称 이름 model',
    6: 'set set_name series what thing object idea article card part gear plant wishlist was',
  },
  url: { 9: 'link url uri href website lien enlace ссылка リンク 链接' },
  price: {
    10: 'current current_price sale_price final_price discount_price discounted_price offer_price our_price new_price',
    9: 'price cost unit_price preis kosten prix cout precio costo prezzo preco prijs pris hinta cena ar pret fiyat harga gia цена ціна стоимость 価格 値段 价格 價格 单价 가격',
    6: 'original_price list_price regular_price retail_price full_price old_price msrp rrp mrp uvp retail value valor',
    3: 'amount total subtotal betrag montant importe сумма 金額 金额',
  },
  priceComfort: { 9: 'price_comfort comfort budget target_price max_price desired_price' },
  amountPaid: { 9: 'amount_paid price_paid purchase_price paid bezahlt' },
  currency: { 9: 'currency currency_code price_currency wahrung devise moneda valuta' },
  brand: {
    9: DETAIL_WORDS.brand.join(' '),
    8: 'author artist band creator designer autor autore auteur artiste artista автор 作者',
  },
  size: { 9: DETAIL_WORDS.size.join(' ') },
  color: { 9: DETAIL_WORDS.color.join(' ') },
  category: {
    9: 'category kategorie categorie categoria kategori категория カテゴリ 分类',
    6: 'type kind genre section room group component typ tipo area bereich raum',
  },
  list: { 9: 'list list_name wishlist_name liste lista' },
  priority: { 9: 'priority prio importance prioritat priorite prioridad prioridade' },
  status: {
    9: 'status state statut estado stato',
    8: 'owned own have got got_it bought purchased acquired received done gekauft achete comprado',
  },
  createdAt: {
    9: 'date_added added added_on added_at created created_at',
    3: 'date datum fecha data',
  },
  targetDate: { 9: 'target_date due due_date deadline needed_by' },
  purchasedAt: { 9: 'purchased_on purchase_date date_purchased kaufdatum' },
  whyIWantIt: { 9: 'why why_i_want_it reason' },
  notes: {
    9: 'note comment remark memo notiz notizen bemerkung kommentar commentaire nota',
    7: 'description desc detail info beschreibung descripcion descrizione descricao omschrijving',
  },
  skip: { 9: 'id # no nr number index sno pos image img picture photo thumbnail cover bild foto' },
  quantity: {
    9: 'quantity qty anzahl menge quantite cantidad quantita quantidade количество 数量 aantal',
  },
  extra: {
    9: 'count store shop seller vendor retailer source where site tienda loja year isbn asin sku publisher label platform console system format condition rating rank tag for who person user username owner shipping tax discount stock weight',
  },
};

/** For longer headings, such as "Amazon link": the first of these rules with a word in it decides. */
const WORDS_IN_HEADINGS = [
  'skip: id image img picture photo thumbnail cover',
  'url: link url',
  'extra: shipping delivery tax drop change difference saving % # date code number no count qty quantity rating year',
  'price: price cost msrp value preis prix precio prezzo preco prijs pris cena harga valor цена стоимость',
  'brand: brand author artist manufacturer',
  'category: category type',
  'priority: priority',
  'status: status owned bought purchased',
  'notes: note comment description detail',
  'extra: store shop seller user customer first last console platform list',
  'name: name title item product gift wish model album book game nombre nome nom titulo titolo titel название',
].map((rule) => fold(rule).split(/:? /) as [ColumnField, ...string[]]);

interface Meaning {
  field: ColumnField;
  strength: number;
}

const MEANINGS = new Map(
  Object.entries(WHOLE_HEADINGS).flatMap(([field, byStrength]) =>
    Object.entries(byStrength).flatMap(([strength, headings]) =>
      fold(headings)
        .replace(/_/g, '')
        .split(' ')
        .map((key) => [key, { field, strength: +strength } as Meaning] as const)
    )
  )
);

const LONGEST_HEADING = 60;
const singular = (word: string): string => word.replace(/s$/, '');

/** Some languages join their words: Einzelpreis, Artikelname. Postage and totals are no price. */
const lastWordIn = (word: string): string =>
  /^(?!versand|verzend|frakt|gesamt|total).+?(preis|prijs|pris|name)$/.exec(word)?.[1] ?? word;

function wordsOf(heading: string): string[] {
  return fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[\p{L}\p{M}]+|[#%]|\d+/gu) ?? [];
}

/** The meaning of text that is nothing but a known heading, apart from a remark in brackets. */
export function matchWholeHeading(heading: string): Meaning | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const key = wordsOf(heading.replace(/[([（][^%]*$/, '')).join('');
  return MEANINGS.get(key) ?? MEANINGS.get(singular(key));
}

export function matchHeading(heading: string): Meaning | undefined {
  const whole = matchWholeHeading(heading);
  if (whole || heading.length > LONGEST_HEADING) return whole;
  const words = wordsOf(heading).flatMap((word) => [word, singular(word), lastWordIn(word)]);
  const rule = WORDS_IN_HEADINGS.find((each) =>
    each.some((word, at) => at > 0 && words.includes(word))
  );
  return rule && { field: rule[0], strength: STRENGTHS.wordInHeading };
}

export const headingStrength = (heading: string): number => matchHeading(heading)?.strength ?? 0;
