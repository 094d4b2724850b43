import type { RequestListener } from 'node:http';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import type { Shop } from '../../../e2e/support/shop';

const HTML = { 'content-type': 'text/html' };

export const status =
  (code: number, body = ''): RequestListener =>
  (_, response) =>
    response.writeHead(code, HTML).end(body);

/** Never idle and never done, so only a deadline on the whole load ends it. */
export const slowDrip: RequestListener = (_, response) => {
  response.writeHead(200, HTML).write(' ');
  const drip = setInterval(() => response.write(' '), 10);
  response.on('close', () => clearInterval(drip));
};

export const endless =
  (start = ''): RequestListener =>
  (_, response) => {
    response.writeHead(200, HTML).write(start);
    new Readable({
      read() {
        this.push(Buffer.alloc(65_536, ' '));
      },
    }).pipe(response);
  };

/** A megabyte on the wire, a gigabyte unpacked. */
export const compressedGiant =
  (start = ''): RequestListener =>
  (_, response) => {
    const megabyte = gzipSync(Buffer.alloc(1 << 20, ' '));
    response.writeHead(200, { ...HTML, 'content-encoding': 'gzip' });
    response.end(Buffer.concat([gzipSync(start), ...Array(1024).fill(megabyte)]));
  };

export const droppedAtOnce: RequestListener = (request) => request.socket.destroy();

export const droppedMidway: RequestListener = (request, response) => {
  response.writeHead(200, { ...HTML, 'content-length': 5000 });
  response.write('<title>Half', () => request.socket.destroy());
};

/** Adds a page, and tells when it has been asked for. */
export function watched(shop: Shop, handler: RequestListener) {
  let url = '';
  const asked = new Promise<void>((resolve) => {
    url = shop.route('/watched', (request, response) => {
      handler(request, response);
      resolve();
    });
  });
  return { url, asked };
}
