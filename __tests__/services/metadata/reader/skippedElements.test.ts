import { runText } from '@/services/metadata/reader/page/elements';
import { createPageParser } from '@/services/metadata/reader/page/parse';
import { read } from './pages';

const LINKS = '<li><a href="/c">Chairs</a></li>'.repeat(30);

function textsIn(html: string): string[] {
  const parser = createPageParser(html);
  while (parser.step());
  return [...new Set(parser.outline.runs.map((run) => runText(parser.outline, run)))];
}

it.each([
  `<nav><ul>${LINKS}</ul></nav>`,
  `<div class="mega-menu"><div><ul>${LINKS}</ul></div><div></div></div>`,
  `<header>${LINKS}</header>`,
  '<script>document.write("<script src=a><\\/script><b>")</script>',
  '<script>a</SCRIPT>',
  '<svg><svg><text>a</text></svg></svg>',
  '<svg/>',
  '<select><option>a</select>',
  '<link rel="stylesheet" href="/a.css">',
  '<!-- <nav> -->',
])('what follows case %# is read, wherever a step of the parser ends', (skipped) => {
  for (let padding = 8176; padding < 8196; padding += 1) {
    const html = `${' '.repeat(padding)}${skipped}<h1>Stool</h1><script></script><svg></svg><p>Oak`;
    expect(textsIn(html)).toEqual(['Stool', 'Oak']);
  }
});

it.each([
  `<header>${LINKS}<h1>Stool</h1></header>`,
  `<div class="has-menu">${LINKS}<h1>Stool</h1></div>`,
  `<div class="nav-closed">${LINKS}</div><h1>Stool</h1>`,
  `<nav>${LINKS}<h1>Stool</h1>`,
  `<nav>${LINKS}<p class="breadcrumb"></p></nav><h1>Stool</h1>`,
])('a menu that holds the heading or the trail is read: case %#', (html) => {
  expect(textsIn(html)).toEqual(['Chairs', 'Stool']);
});

it('a skipped menu still gives brands, and shows that the page is no block page', async () => {
  const html = `<title>Alder seat</title><script src="/recaptcha.js"></script>
    <nav>${LINKS}<a href="/brands/alder">Alder</a></nav><h1>Alder seat</h1>`;
  expect((await read(html)).brand).toBe('Alder');
});
