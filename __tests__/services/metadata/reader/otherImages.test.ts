import { HEADING, jsonLd, lines, product, read, tags } from './pages';

const MAIN = tags({ 'og:image': '/media/a.jpg' });
const gallery = (...files: string[]): string =>
  `<div class="gallery">${files.map((file) => `<img src="${file}">`).join('')}</div>`;

async function othersIn(html: string, url?: string): Promise<string[]> {
  const { otherImages } = await read(html, { otherImages: true, ...(url && { url }) });
  return otherImages.map((address) => address.replace('https://pine.test', ''));
}

it('are found only when asked for, and change no other field', async () => {
  const html = MAIN + gallery('/media/a.jpg', '/media/b.jpg') + HEADING + lines(400);
  const details = await read(html);
  expect(details.otherImages).toEqual([]);
  expect(await read(html, { otherImages: true })).toEqual({
    ...details,
    otherImages: ['https://pine.test/media/b.jpg'],
  });
});

it("are the data's and then the gallery's, without logos, icons or other products", async () => {
  const html = `${MAIN}${jsonLd(product({ image: ['/media/c.jpg', '/media/b.jpg'] }))}
    <header><img src="/top.png" class="logo"></header>
    ${gallery('/media/b.jpg?width=200', '/media/d.jpg', '/themes/wood/zoom.png', '/arrow.svg')}${HEADING}
    <div><img src="/visa.png"></div><a href="/p/vase"><img src="/vase.jpg" alt="Vase for the Oak stool"></a>`;
  expect(await othersIn(html)).toEqual(['/media/c.jpg', '/media/b.jpg', '/media/d.jpg']);
});

it('are eight at most', async () => {
  const files = [...'abcdefghijkl'].map((letter) => `/media/${letter}.jpg`);
  expect(await othersIn(MAIN + gallery(...files) + HEADING)).toEqual(files.slice(1, 9));
});

it.each([
  ['/m/side-300x300.jpg', '/m/side.jpg'],
  ['/m/side_200x.jpg?v=1', '/m/side_1200x.webp?v=1'],
  ['/m/side.jpg?w=300', '/m/side.jpg?w=900'],
  ['/m/thumbs/side.jpg', '/m/side.jpg'],
  ['/g/Ab1/s-l300.jpg', '/g/Ab1/s-l1600.jpg'],
  ['/_next/image?url=%2Fm%2Fside.jpg&w=256', '/m/side.jpg'],
])('%s and %s are one picture, and the larger is given', async (small, large) => {
  expect(await othersIn(MAIN + gallery('/media/a.jpg', small, large) + HEADING)).toEqual([large]);
});

it.each([
  ['<a href="/big/b.jpg"><img src="/tiny/77.jpg"></a>', ['/big/b.jpg']],
  ['<img src="/cdn/shop/files/b.jpg?width=80">', ['/cdn/shop/files/b.jpg?width=800']],
  ['<img src="/wp-content/uploads/b-100x100.jpg">', ['/wp-content/uploads/b.jpg']],
  ['<img src="/s-l85bz/stencil/128w/b.jpg">', ['/s-l85bz/stencil/1280x1280/b.jpg']],
  ['<img src="/50x50/b.jpg">', []],
])('a thumbnail stands for its full picture, or for none: %s', async (thumbnail, others) => {
  const html = `${MAIN}<div><img src="/media/a.jpg">${thumbnail}</div>${HEADING}`;
  expect(await othersIn(html)).toEqual(others);
});

it('are not taken for one because they share a stand-in', async () => {
  const late = [...'abc'].map((file) => `<img src="/white.png" data-src="/media/${file}.jpg">`);
  expect(await othersIn(`${MAIN}<div>${late.join('')}</div>${HEADING}`)).toEqual([
    '/media/b.jpg',
    '/media/c.jpg',
  ]);
});

it("come from the script of Amazon's gallery", async () => {
  const picture = (id: string) => ({ hiRes: `https://pine.test/${id}._SL1500_.jpg`, large: null });
  const pictures = JSON.stringify(['71frontA', '71sideBb'].map(picture));
  const html = `${HEADING}<img id="landingImage" src="https://pine.test/71frontA._SX300_.jpg">
    <script>data = { 'colorImages': { 'initial': ${pictures} } }</script>`;
  expect(await othersIn(html, 'https://www.amazon.de/dp/A1')).toEqual(['/71sideBb._SL1500_.jpg']);
});
