import { jsonLd, product, read, tags } from './pages';

const page = (head: string, title: number[]): Buffer =>
  Buffer.concat([Buffer.from(`${head}<title>`), Buffer.from(title), Buffer.from('</title>')]);

describe.each([
  ['Shift_JIS', [0x96, 0xd8, 0x82, 0xcc, 0x88, 0xd6, 0x8e, 0x71], '木の椅子'],
  ['windows-1252', [0x4b, 0xe4, 0x73, 0x65, 0x20, 0x80], 'Käse €'],
])('a page in %s', (charset, letters, title) => {
  it('has its true letters when the header names the charset', async () => {
    const contentType = `text/html; charset="${charset}"`;
    expect(await read('', { bytes: page('', letters), contentType })).toMatchObject({ title });
  });

  it('has its true letters when only a meta tag does', async () => {
    const bytes = page(`<meta charset="${charset}">`, letters);
    expect(await read('', { bytes })).toMatchObject({ title });
  });

  it('has its true letters when that tag follows a long comment', async () => {
    const bytes = page(`<!-- ${'filler '.repeat(1000)}--><meta charset="${charset}">`, letters);
    expect(await read('', { bytes })).toMatchObject({ title });
  });
});

it('reads UTF-8 by default, also where a letter spans two steps of the decoder', async () => {
  const html = `${' '.repeat(2048 - '<title>'.length - 1)}<title>木の椅子</title>`;
  expect((await read(html, { contentType: null })).title).toBe('木の椅子');
});

it('puts a byte order mark before the header, and a meta tag before an unknown charset', async () => {
  const marked = { contentType: 'text/html; charset=windows-1252' };
  expect((await read('\ufeff<title>Théière</title>', marked)).title).toBe('Théière');

  const bytes = Buffer.from('<meta charset="windows-1252"><title>Théière</title>', 'latin1');
  expect((await read('', { bytes, contentType: 'text/html; charset=none' })).title).toBe('Théière');
});

it('takes no charset from a fragment far down the page', async () => {
  const html = `<title>Théière</title>${' '.repeat(30_000)}<meta charset="iso-8859-1">`;
  expect((await read(html)).title).toBe('Théière');
});

it('uses the start of a page that is too slow to decode', async () => {
  const rareLetters = Buffer.alloc(2_000_000, Buffer.from([0x84, 0x31, 0xa4, 0x30]));
  const start = Buffer.from('<meta charset="gb18030"><title>Oak stool</title>');
  expect((await read('', { bytes: Buffer.concat([start, rareLetters]) })).title).toBe('Oak stool');
});

it('fails on an encoding that browsers refuse', async () => {
  const reading = read('<title>Stool</title>', { contentType: 'text/html; charset=iso-2022-kr' });
  await expect(reading).rejects.toMatchObject({ reason: 'failed' });
});

it.each([
  ['a tag', tags({ 'og:title': 'K&auml;se &amp; Brot' })],
  ['a tag, escaped twice', tags({ 'og:title': 'K&amp;auml;se &amp;amp; Brot' })],
  ['the title', '<title>K&auml;se &amp; Brot</title>'],
  ['JSON-LD', jsonLd(product({ name: 'K&auml;se &amp; Brot' }))],
])('decodes entities in %s', async (_, html) => {
  expect((await read(html)).title).toBe('Käse & Brot');
});
