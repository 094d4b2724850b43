import { HEADING, jsonLd, offer, product, read, STOOL_URL, tags } from './pages';

const at = (availability: string, members = {}): object =>
  offer(29, { availability: `https://schema.org/${availability}`, ...members });
const offers = (...list: object[]): string => jsonLd(product({ offers: list }));
const readStock = async (html: string, query = ''): Promise<boolean | null> =>
  (await read(HEADING + html, { url: STOOL_URL + query })).inStock;

describe('stock in the data', () => {
  it.each([
    ['InStock', true],
    ['PreOrder', true],
    ['BackOrder', true],
    ['OutOfStock', false],
    ['SoldOut', false],
    ['Discontinued', false],
    ['Whatever', null],
  ])('%s is %s', async (term, inStock) => {
    expect(await readStock(offers(at(term)))).toBe(inStock);
  });

  it('leaves a sold-out product its price', async () => {
    expect(await read(HEADING + offers(at('OutOfStock')))).toMatchObject({
      price: 29,
      inStock: false,
    });
  });

  it.each([
    ['every offer is', offers(at('OutOfStock'), at('SoldOut')), false],
    ['its offer is, and has no price', offers(at('OutOfStock', { price: 0 })), false],
    ['every offer of a range is', offers({ lowPrice: 29, offers: [at('SoldOut')] }), false],
    ['a second description is silent', offers(at('SoldOut')) + offers(offer(29)), false],
    ['a tag says so', tags({ 'product:availability': 'oos' }), false],
    ['one offer of two is', offers(at('OutOfStock'), at('InStock')), true],
    ['one offer is, and one is silent', offers(at('OutOfStock'), offer(29)), null],
    ['the first 300 offers are', offers(...Array(300).fill(at('SoldOut')), at('InStock')), null],
    ['a tag differs', offers(at('OutOfStock')) + tags({ 'og:availability': 'instock' }), null],
    ['the page differs', `${offers(at('OutOfStock'))}<p>In stock</p>`, null],
  ])('where "sold out": %s', async (_, html, inStock) => {
    expect(await readStock(html)).toBe(inStock);
  });

  it.each([
    ['<button>Add to your basket</button>', null],
    ['<button><i>cart</i> Ajouter au panier</button>', null],
    ['<p>Out of stock</p><button>Backorder</button>', null],
    ['<button>Add to cart</button><div class="related"><p>Sold out</p></div>', null],
    ['<p>Sold out</p><button>Add to cart</button>', false],
    ['<button disabled>Add to cart</button>', false],
    ['<div hidden><button>Pre-order</button></div>', false],
    ['<a href="#help">How to pre-order</a>', false],
  ])('that says "sold out" beside %s is %s', async (html, inStock) => {
    expect(await readStock(offers(at('OutOfStock')) + html)).toBe(inStock);
  });

  it.each([
    ['<p>Out of stock</p><button disabled>Add to cart</button>', false],
    ['<button class="add-to-cart" disabled>Sold out</button>', false],
    ['<p>Out of stock</p><button>Add to cart</button>', true],
    ['<p>Out of stock</p>', true],
    ['<button disabled>Add to cart</button>', true],
  ])('that says "in stock" beside %s is %s', async (html, inStock) => {
    expect(await readStock(offers(at('InStock')) + html)).toBe(inStock);
    expect(await readStock(offers(at('OutOfStock'), at('InStock')) + html)).toBe(true);
  });

  it.each([
    ['', false],
    ['<button>Add to cart</button>', null],
  ])('in markup gives way to a buy button: "%s"', async (button, inStock) => {
    const html = `<div itemscope itemtype="https://schema.org/Product"><b itemprop="name">Oak stool</b>
      <link itemprop="availability" href="https://schema.org/OutOfStock">${button}</div>`;
    expect(await readStock(html)).toBe(inStock);
  });
});

describe("the link's variant", () => {
  const SHOPIFY = `<script>var meta = {"product":{"variants":[{"id":1,"price":2900},{"id":2,"price":2900}]}};
    theme = [{"id":1,"title":"Low","available":false},{"id":2,"title":"Tall","available":true}]</script>`;
  const variations = [false, true].map((is_in_stock, index) => ({
    attributes: { attribute_size: String(index + 1) },
    is_in_stock,
  }));
  const WOO = `<form data-product_variations="${JSON.stringify(variations).replace(/"/g, '&quot;')}">`;

  it.each([
    ['JSON-LD', offers(at('OutOfStock', { sku: '1' }), at('InStock', { sku: '2' })), 'sku'],
    ['Shopify', SHOPIFY, 'variant'],
    ['WooCommerce', WOO + offers(at('InStock')), 'attribute_size'],
  ])('decides in %s', async (_, html, key) => {
    expect(await readStock(html, `?${key}=1`)).toBe(false);
    expect(await readStock(html, `?${key}=2`)).toBe(true);
    expect(await readStock(html)).toBe(true);
  });

  it('is not sold out because another is', async () => {
    const first = offers(at('OutOfStock', { url: `${STOOL_URL}?variant=1` }));
    expect(await readStock(first, '?variant=2')).toBeNull();
    expect(await readStock(first + SHOPIFY)).toBeNull();
  });
});

describe('stock on show', () => {
  it.each([
    ['<p>Only 3 left in stock</p>', true],
    ['<p>Sorry, this item is currently out of stock.</p>', false],
    ['<p>Derzeit nicht verfügbar.</p>', false],
    ['<p>在庫切れ</p>', false],
    ['<p>품절</p>', false],
    ['<button class="add-to-cart" disabled>Sold out</button>', false],
    ['<p>Sold out</p><button disabled>Add to cart</button>', false],
    ['<p>Sold out</p><button>Add to cart</button>', null],
    ['<p>Sold out</p><button class="add-to-cart">Lisää koriin</button>', null],
    ['<p>Sold out</p><input type="submit" value="Add to basket">', null],
    ['<p>Sold out</p><p>In stock</p>', null],
    ['<p>Sold out</p><button>Pre-order</button>', null],
    ['<i>Sold out</i><button class="product-form__submit">Lisää koriin</button>', null],
    ['<button><b>S</b><i>Out of stock</i></button><button>M</button>', null],
    ['<button disabled>Unavailable</button>', null],
    ['<p hidden>Sold out</p>', null],
    ['<label>XL <i>Sold out</i></label>', null],
    ['<div class="store-pickup"><p>Out of stock</p></div>', null],
    ['<h3>Pickup</h3><p>Out of stock</p>', null],
    ['<i>Sold out</i><button name="add">Lisää koriin</button>', null],
    ['<div class="related"><p>Sold out</p></div>', null],
    ['<p>The first batch sold out in a day</p>', null],
    ['<button>Add to cart</button>', null],
  ])('in %s is %s', async (html, inStock) => {
    expect(await readStock(html)).toBe(inStock);
  });

  it.each([
    ['', false],
    ['<input id="add-to-cart-button" type="submit">', true],
  ])('on Amazon is a back order if it has a buy button: "%s"', async (button, inStock) => {
    const html = `${HEADING}<div id="availability">Temporarily out of stock.</div>${button}`;
    expect((await read(html, { url: 'https://www.amazon.test/dp/B1' })).inStock).toBe(inStock);
  });

  it("gives a sold-out product no other product's price", async () => {
    const html = `<p>Currently unavailable.</p>
      <div><h2>Consider these</h2><a href="/dp/B2">Ash bench</a><span class="price">$23.99</span></div>`;
    expect(await read(HEADING + html)).toMatchObject({ price: null, inStock: false });
  });
});
