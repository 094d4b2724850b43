import type { PageField, PageSource } from '../findings';
import { jsonLd } from '../sources/jsonLd';
import { documentTitle, openGraph, productTags, twitterCard } from '../sources/metaTags';
import { microdata } from '../sources/microdata';
import { scriptBrand } from '../sources/scriptBrand';
import { scriptData } from '../sources/scriptData';
import { scriptPrice } from '../sources/scriptPrice';
import { shopify } from '../sources/shopify';
import { largeShops } from '../sources/largeShops';
import { brandByHeading, brandLink, brandRow, ownBrand } from '../sources/visible/brand';
import { breadcrumbs, detailRows } from '../sources/visible/details';
import { heading } from '../sources/visible/heading';
import { shownPicture } from '../sources/visible/picture';
import { shownPrice } from '../sources/visible/price';
import { wooCommerce } from '../sources/wooCommerce';

/** Sources that mark each detail explicitly. Open Graph and JSON-LD always come first. */
export const STRUCTURED_SOURCES = [
  openGraph,
  jsonLd,
  largeShops,
  microdata,
  wooCommerce,
  productTags,
  shopify,
  twitterCard,
];

/** The sources that state whether the product can be ordered. */
export const STOCK_SOURCES = [wooCommerce, jsonLd, largeShops, microdata, productTags, shopify];

/** The sources that list variants. A shop system's own data has the words that shoppers see. */
export const VARIANT_SOURCES = [wooCommerce, shopify, jsonLd, microdata];

/** Each field's sources, in order of trust. */
export const SOURCES_BY_FIELD: Record<PageField, PageSource[]> = {
  names: [openGraph, jsonLd, largeShops, microdata, heading, twitterCard, documentTitle],
  images: [...STRUCTURED_SOURCES, shownPicture, scriptData],
  prices: [...STRUCTURED_SOURCES, shownPrice, scriptData, scriptPrice],
  brands: [
    ...STRUCTURED_SOURCES,
    brandByHeading,
    brandRow,
    scriptData,
    brandLink,
    scriptBrand,
    ownBrand,
  ],
  colors: [wooCommerce, shopify, jsonLd, largeShops, microdata, productTags, detailRows],
  sizes: [wooCommerce, shopify, jsonLd, largeShops, microdata, productTags, detailRows],
  categories: [jsonLd, microdata, breadcrumbs, productTags, shopify],
};
