import { DETAIL_WORDS } from '../../text/detailWords';
import { fold } from '../../text/text';
import { memoize } from '../../utils/memoize';
import type { ColumnField, PriceBasis } from '../types';

/** Where several columns could be one field, the one with the strongest heading is taken. */
export const STRENGTHS = { sure: 9, wordInHeading: 7, vague: 3 };

/** Each field's headings by their strength. They are compared folded, with _ for a space. */
const WHOLE_HEADINGS: Partial<Record<ColumnField, Record<number, string>>> = {
  name: {
    10: `title titel titre titolo titulo titol tytul nazev otsikko tittel baslik judul
      название заглавие назва タイトル 제목 标题 標題 書名 书名 商品名 商品名称 品名 상품명 item_name
      product_name product_title item_title book_title book_name game_name
      game_title card_name album_name album_title gift_name objectname part_name`,
    9: `item product gift present wish album book game movie film gift_idea artikel produkt
      geschenk wunsch buch spiel produit cadeau livre jeu souhait envie producto
      articulo regalo deseo libro juego prodotto articolo oggetto gioco desiderio
      produto presente desejo livro jogo wens prezent przedmiot darek onske onskan
      gave lahja tuote termek urun hediye produk barang san_pham товар подарок
      желание книга игра 商品 物品 产品 상품`,
    8: `name naam nom nombre nome nazwa namn navn nimi nev nume isim ad nama ten bezeichnung
      designation наименование имя 名前 名称 名稱 이름 שם الاسم model modell modele modelo
      modello модель`,
    6: `set set_name series what thing object idea article toy card record release song
      track part gear equipment tool plant fragrance perfume wishlist wish_list want
      gegenstand was objet quoi cosa objeto vad hva hvad что`,
  },
  url: {
    9: `link url uri href hyperlink website web webpage lien enlace liga collegamento lank
      lenke linkki odkaz ссылка посилання リンク 链接 連結 링크`,
  },
  price: {
    10: `current current_price sale_price price_now final_price discount_price
      discounted_price offer_price our_price new_price actual_price special_price
      latest_price aktueller_preis prix_actuel precio_actual prezzo_attuale
      preco_atual текущая_цена`,
    9: `price cost unit_price preis kosten prix cout precio costo coste prezzo preco custo
      prijs pris hinta cena ar pret fiyat harga gia preu τιμη цена ціна стоимость 価格
      値段 价格 價格 单价 가격 מחיר السعر ราคา unit_cost price_each cost_each 単価`,
    7: 'each per_unit apiece',
    6: `original_price list_price regular_price retail_price full_price old_price msrp rrp
      mrp uvp pvp retail value valor wert estimate`,
    3: `amount total subtotal betrag montant importe importo сумма 金額 金额 line_total sum
      summe gesamt totale totaal razem итого`,
  },
  priceComfort: {
    9: `price_comfort comfort budget target_price max_price maximum_price desired_price
      price_limit willing_to_pay wunschpreis presupuesto бюджет 予算`,
  },
  amountPaid: { 9: 'amount_paid price_paid paid_price purchase_price paid bezahlt' },
  currency: {
    9: `currency currency_code price_currency curr wahrung devise moneda valuta moeda waluta
      валюта 通貨 货币`,
  },
  brand: {
    9: DETAIL_WORDS.brand.join(' '),
    8: `author artist band writer creator designer autor autore auteur autorin artiste
      artista kunstler interpret forfattare автор исполнитель 著者 作者 저자`,
  },
  size: { 9: DETAIL_WORDS.size.join(' ') },
  color: { 9: DETAIL_WORDS.color.join(' ') },
  category: {
    9: `category kategorie categorie categoria kategori kategoria категория カテゴリ カテゴリー 分类 类别
      分類`,
    6: `type kind genre section department room group component typ tipo genero genere тип
      жанр area bereich raum`,
  },
  list: { 9: 'list list_name wishlist_name liste lista lijst список' },
  priority: {
    9: `priority prio importance want_level desire wishlistpriority prioritat prioritaet
      priorite prioridad priorita prioridade prioriteit prioritet priorytet
      приоритет 優先度 优先级`,
  },
  status: {
    9: 'status state statut estado stato статус 状态',
    8: `owned own have has have_it got got_it bought purchased acquired obtained received
      done gekauft erledigt achete comprado comprato acquistato gekocht kopt куплено
      購入済 ordered kupione`,
  },
  createdAt: {
    9: `date_added added added_on added_at added_date created created_at created_on
      date_created hinzugefugt добавлено`,
    3: 'date datum fecha data timestamp дата 日付 日期',
  },
  targetDate: { 9: 'target_date due due_date deadline needed_by need_by buy_by' },
  decisionDate: { 9: 'decision_date decide_by' },
  purchasedOn: {
    9: `purchased_on purchased_at purchase_date date_purchased bought_on date_bought
      kaufdatum purchased_date`,
  },
  whyIWantIt: { 9: 'why why_i_want_it reason purpose warum grund pourquoi motivo зачем 理由' },
  notes: {
    9: `note comment remark memo notiz notizen bemerkung anmerkung kommentar commentaire
      remarque nota comentario observaciones observacao observacoes commento
      opmerking uwagi заметки примечание комментарий 備考 メモ 备注`,
    7: `description desc detail info beschreibung descripcion descrizione descricao
      omschrijving beskrivning beskrivelse opis popis описание 説明 描述`,
  },
  skip: {
    9: `id # no nr num number n index idx row sno s_no sr_no sl_no position pos key uuid
      image img picture photo thumbnail cover icon bild imagen immagine imagem foto
      фото`,
  },
  quantity: {
    9: `quantity qty count anzahl menge quantite cantidad quantita quantidade количество 数量
      qnty qte qtd units how_many stuck stuckzahl stk aantal antal ilosc pocet
      adet кол_во 個数 수량`,
  },
  extra: {
    9: `store shop seller vendor retailer source where site laden magasin tienda negozio
      loja магазин year jahr annee ano anno год isbn asin sku ean upc publisher
      developer label platform console system format edition condition rating rank
      review tag for who person recipient user username owner email occasion
      shipping tax discount stock availability weight`,
  },
};

/** For longer headings, such as "Amazon link": the first of these rules with a word in it decides. */
const WORDS_IN_HEADINGS = [
  'skip: id image img picture photo thumbnail cover',
  'url: link url lien enlace ссылка',
  'extra: shipping delivery tax fee drop change difference diff saving saved percent % # history',
  'extra: date updated checked code number no count rating year versand weight stock',
  'price: price cost msrp value preis prix precio prezzo preco prijs pris cena harga valor цена стоимость',
  'extra: pack package min minimum available',
  'status: status owned bought purchased',
  'quantity: qty quantity',
  'brand: brand author artist manufacturer',
  'category: category type categoria',
  'priority: priority',
  'notes: note comment description detail',
  'extra: store shop seller vendor user customer first last console platform file list',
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
        .split(/\s+/)
        .map((key) => [key, { field, strength: +strength } as Meaning] as const)
    )
  )
);

const LONGEST_HEADING = 60;
const mayBeHeading = (text: string): boolean =>
  text.length <= LONGEST_HEADING && !text.includes('://');
const singular = (word: string): string => word.replace(/s$/, '');

/** Some languages join their words: Einzelpreis, Artikelname. Postage and totals are no price. */
const lastWordIn = (word: string): string =>
  /^(?!versand|verzend|frakt|gesamt|total).+?(preis|prijs|pris|name)$/.exec(word)?.[1] ?? word;

function splitWords(heading: string): string[] {
  return fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[\p{L}\p{M}]+|[#%]|\d+/gu) ?? [];
}

/** The meaning of text that is nothing but a known heading, apart from a remark in brackets. */
export function matchWholeHeading(heading: string): Meaning | undefined {
  if (!mayBeHeading(heading)) return undefined;
  const key = splitWords(heading.replace(/[([（][^%]*$/, '')).join('');
  return MEANINGS.get(key) ?? MEANINGS.get(singular(key));
}

export function matchHeading(heading: string): Meaning | undefined {
  const whole = matchWholeHeading(heading);
  if (whole || !mayBeHeading(heading)) return whole;
  const words = splitWords(heading).flatMap((word) => [word, singular(word), lastWordIn(word)]);
  const rule = WORDS_IN_HEADINGS.find((each) =>
    each.some((word, at) => at > 0 && words.includes(word))
  );
  return rule && { field: rule[0], strength: STRENGTHS.wordInHeading };
}

/** The headings of names that say nothing of the thing itself, as "Book" and "Perfume" do. */
const GENERIC_NAMES = new Set(
  fold(`title titel titre titolo titulo titol tytul nazev otsikko tittel baslik judul название
    заглавие назва タイトル 제목 标题 標題 商品名 商品名称 品名 상품명 itemname productname
    producttitle itemtitle giftname giftidea item product gift present wish want thing idea what
    artikel article produkt geschenk wunsch produit cadeau souhait producto articulo regalo deseo
    prodotto articolo desiderio produto presente desejo wens prezent товар подарок желание 商品
    产品 상품 name naam nom nombre nome nazwa namn navn nimi nev nume isim nama bezeichnung
    designation наименование имя 名前 名称 名稱 이름 שם الاسم`).split(/\s+/)
);

export const isGenericName = (label: string): boolean =>
  GENERIC_NAMES.has(singular(splitWords(label).join('')));

const FOR_ONE =
  /\b(?:unit\w*|each|ea|apiece|per (?:item|piece|part|stuk))\b|einzel|stuckpreis|jedn|за (?:шт|ед)|[单単][价価]/;
const FOR_ALL = /tota+l|\b(?:sum|ext|extended)\b|summe|gesamt|razem|сумма|итого|[合小总][計计价]/;

/** What a price's heading, such as "Unit price" or "Total", says of it. */
export const basisInHeading = memoize((heading: string): PriceBasis | undefined => {
  const words = splitWords(heading).join(' ');
  return FOR_ALL.test(words) ? 'all' : FOR_ONE.test(words) ? 'one' : undefined;
});

/** The words that leave "Bought" or "Owned" meaning what it says, as "not" and "to be" do not. */
const PLAIN_STATUS_WORDS = new Set(
  `status owned bought purchased purchase order already yet is has have been i we it item gift
  qty quantity amount total units copies how many y n yes`.split(/\s+/)
);

/** Under a heading such as "Pre-owned OK?" or "Not bought yet", a yes is no purchase. */
export function qualifiesStatus(heading: string): boolean {
  if (matchWholeHeading(heading) || matchHeading(heading)?.field !== 'status') return false;
  return splitWords(heading).some((word) => !PLAIN_STATUS_WORDS.has(word));
}

export const headingStrength = (heading: string): number => matchHeading(heading)?.strength ?? 0;
