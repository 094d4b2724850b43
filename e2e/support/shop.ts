import type { IncomingHttpHeaders, RequestListener } from 'node:http';
import { PNG } from 'pngjs';
import { listenOnLoopback, type Listening } from '../../scripts/preview/listen';

export interface Picture {
  width?: number;
  height?: number;
  /** #RRGGBB, or #RRGGBBAA. */
  color?: string;
}

export interface ShopRequest {
  /** With its query. */
  path: string;
  headers: IncomingHttpHeaders;
  /** Resolves once the reply has ended or the client has hung up. */
  closed: Promise<void>;
}

/** Each method adds a path, which answers whatever the query, and returns its full address. */
export interface Shop extends Listening {
  page(path: string, body: string | Uint8Array, contentType?: string): string;
  picture(path: string, picture?: Picture): string;
  redirect(path: string, location: string): string;
  /** For any other reply: an error status, a slow one, or none at all. */
  route(path: string, handler: RequestListener): string;
  requests: ShopRequest[];
}

export function pngOf({ width = 600, height = 600, color = '#B5651D' }: Picture = {}): Buffer {
  const png = new PNG({ width, height });
  png.data.fill(color.slice(1).padEnd(8, 'F'), 'hex');
  return PNG.sync.write(png);
}

export async function startShop(): Promise<Shop> {
  const routes = new Map<string, RequestListener>();
  const requests: ShopRequest[] = [];

  const server = await listenOnLoopback((request, response) => {
    const path = request.url ?? '/';
    const closed = new Promise<void>((resolve) => response.on('close', resolve));
    requests.push({ path, headers: request.headers, closed });
    const handler = routes.get(new URL(path, server.origin).pathname);
    if (handler) handler(request, response);
    else response.writeHead(404).end();
  });

  const route: Shop['route'] = (path, handler) => {
    routes.set(new URL(path, server.origin).pathname, handler);
    return server.origin + path;
  };
  const page: Shop['page'] = (path, body, contentType = 'text/html; charset=utf-8') =>
    route(path, (_, response) =>
      response.writeHead(200, { 'content-type': contentType }).end(body)
    );

  return {
    ...server,
    requests,
    route,
    page,
    picture: (path, picture) => page(path, pngOf(picture), 'image/png'),
    redirect: (path, location) =>
      route(path, (_, response) => response.writeHead(302, { location }).end()),
  };
}
