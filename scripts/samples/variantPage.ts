import type { Variant } from '@/domain/types';

/** A shop's page whose JSON-LD lists these variants of one product, in euros. */
export function variantPage(name: string, variants: Partial<Variant>[]): string {
  const hasVariant = variants.map(({ size, color, imageUrl, price, inStock = true }) => ({
    '@type': 'Product',
    name,
    size,
    color,
    image: imageUrl,
    offers: {
      '@type': 'Offer',
      price,
      priceCurrency: 'EUR',
      availability: `https://schema.org/${inStock ? 'InStock' : 'OutOfStock'}`,
    },
  }));
  const group = { '@context': 'https://schema.org', '@type': 'ProductGroup', name, hasVariant };
  return `<!doctype html><script type="application/ld+json">${JSON.stringify(group)}</script><h1>${name}</h1>`;
}
