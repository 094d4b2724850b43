import { readFileSync } from 'node:fs';
import { listenOnLoopback, type Listening } from '../preview/listen';

const SAMPLES = 'scripts/preview/public/sample-shop';

export interface Product {
  path: string;
  name: string;
  /** As the editor's field shows it. */
  price: string;
}

export const LAMP: Product = { path: '/desk-lamp.html', name: 'Heron Desk Lamp', price: '89' };
export const TEAPOT: Product = { path: '/teapot', name: 'Théière à thé vert', price: '120' };
export const LAMP_PICTURE = readFileSync(`${SAMPLES}/desk-lamp.png`);

/** Its encoding and its entity need tables that the libraries load only on demand. */
const TEAPOT_PAGE = `<meta charset="windows-1252">
  <meta property="og:title" content="Théière &agrave; thé vert">
  <meta property="product:price:amount" content="120">
  <meta property="product:price:currency" content="EUR">`;

const FILES: Record<string, [contentType: string, body: Buffer]> = {
  [LAMP.path]: ['text/html', readFileSync(SAMPLES + LAMP.path)],
  '/desk-lamp.png': ['image/png', LAMP_PICTURE],
  [TEAPOT.path]: ['text/html', Buffer.from(TEAPOT_PAGE, 'latin1')],
};

export function startShop(): Promise<Listening> {
  return listenOnLoopback(({ url = '' }, response) => {
    const [contentType, body] = FILES[url] ?? [];
    if (body) response.writeHead(200, { 'content-type': contentType }).end(body);
    else response.writeHead(404).end();
  });
}
