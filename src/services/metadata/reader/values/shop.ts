import { shopOf } from '../../../../domain/links';
import type { Page } from '../page/page';
import { keyOf, wordsOf } from './words';

const FILLER = new Set(
  `www com co org net the and official site website online shop store onlineshop webshop boutique
  tienda loja sklep eshop inc ltd llc gmbh us usa uk eu ca au nz de fr it es nl ru jp united states
  kingdom canada australia ireland europe india deutschland france wholesale интернет магазин
  公式 通販`.split(/\s+/)
);

function essence(text: string): string {
  return wordsOf(text)
    .filter((word) => !FILLER.has(word))
    .join('');
}

/** Whether the text is only the shop's name: "Pine", "Pine.test" or "The Pine Online Store". */
export function isShopName(page: Page, text: string): boolean {
  const host = shopOf(page.url).replace(/:\d+$/, '');
  const labels = host.split('.');
  const names = [
    host,
    ...labels.slice(0, -1),
    page.siteName,
    page.siteName.split(/ [|–-] /)[0] ?? '',
  ];
  const [key, core] = [keyOf(text), essence(text)];
  return names.some(
    (name) => name !== '' && (keyOf(name) === key || (core !== '' && essence(name) === core))
  );
}

/** Whether the shop's name is among the words of the text. */
export function mentionsShop(page: Page, text: string): boolean {
  const key = keyOf(text);
  return [...shopOf(page.url).split('.').slice(0, -1), page.siteName]
    .map(essence)
    .some((name) => name.length > 2 && key.includes(name));
}
