import { Parser } from 'htmlparser2';
import { isCurrencyCode } from '../../../domain/currencies';
import { LIMITS } from '../../../domain/limits';
import { firstCharacters, singleLine } from '../../../domain/text';
import type { FetchedMetadata } from '../../../domain/types';
import { MetadataError } from '../errors';
import type { Steps } from './pace';

export function* readHtml(html: string, url: string, _pastedUrl?: string): Steps<FetchedMetadata> {
  const meta = new Map<string, string>();
  const parser = new Parser({
    onopentag(name, { property, content }) {
      if (name === 'meta' && property && content) meta.set(property, content);
    },
  });
  parser.end(html);
  yield;
  const title = /<title>([^<]*)/i.exec(html)?.[1];
  const name = firstCharacters(singleLine(meta.get('og:title') ?? title ?? ''), LIMITS.name);
  if (/^robot check$/i.test(name)) throw new MetadataError('failed');
  if (!name) throw new MetadataError('empty');
  const image = meta.get('og:image');
  const currency = meta.get('product:price:currency') ?? '';
  return {
    title: name,
    imageUrl: image ? new URL(image, url).href : null,
    price: Number(meta.get('product:price:amount')) || null,
    currency: isCurrencyCode(currency) ? currency : null,
    brand: null,
    siteName: meta.get('og:site_name') ?? null,
  };
}
