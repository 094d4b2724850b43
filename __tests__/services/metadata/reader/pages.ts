import type { FetchedMetadata } from '@/domain/types';
import { readPage, type LoadedPage } from '@/services/metadata/reader';

export const STOOL_URL = 'https://pine.test/p/stool';
export const TITLE = '<title>Oak stool | Pine</title>';
export const HEADING = `${TITLE}<h1>Oak stool</h1>`;

export function read(html: string, page: Partial<LoadedPage> = {}): Promise<FetchedMetadata> {
  return readPage({ bytes: Buffer.from(html), contentType: 'text/html', url: STOOL_URL, ...page });
}

export function tags(contents: Record<string, string>): string {
  return Object.entries(contents)
    .map(([property, content]) => `<meta property="${property}" content="${content}">`)
    .join('');
}

export function priceTags(amount: string, currency = ''): string {
  return tags({ 'product:price:amount': amount, 'product:price:currency': currency });
}

/** A JSON-LD script. A string goes in as it is. */
export function jsonLd(data: unknown): string {
  const text = typeof data === 'string' ? data : JSON.stringify(data);
  return `<script type="application/ld+json">${text}</script>`;
}

export function product(members: object = {}): object {
  return { '@type': 'Product', name: 'Oak stool', ...members };
}

export function offer(price: string | number, members: object = {}): object {
  return { '@type': 'Offer', price, priceCurrency: 'EUR', ...members };
}

/** Lines of text that are about nothing, to set things apart. */
export function lines(count: number): string {
  return '<p>Oiled by hand</p>'.repeat(count);
}
