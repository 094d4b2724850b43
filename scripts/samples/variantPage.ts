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

/** As many as a page may give: 10 colours in 25 sizes, each at a price of its own. */
export function manyVariants(): Variant[] {
  return Array.from({ length: 250 }, (_, at) => ({
    color: `Shade ${1 + Math.floor(at / 25)}`,
    size: `W${24 + (at % 25)}`,
    price: 50 + at,
    currency: 'EUR',
    inStock: at % 25 < 20,
    imageUrl: `https://pine.test/cdn/shop/files/straight-jeans-front-${at}.jpg?v=1712345678&width=1200`,
  }));
}
