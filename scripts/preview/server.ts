import { existsSync } from 'node:fs';
import { join } from 'node:path';
import sirv from 'sirv';
import { RELAY_PATH } from '@/services/http/relayProtocol';
import { namesThisServer } from './guards';
import { listenOnLoopback, type Listening } from './listen';
import { relay } from './relay';

export interface PreviewSettings {
  /** The folder of a web export. */
  dist: string;
  port: number;
  loopbackOnly: boolean;
}

export interface Preview extends Listening {
  /** A product page to paste when there is no internet. */
  sampleUrl: string;
}

export function readPreviewSettings(env: Record<string, string | undefined>): PreviewSettings {
  return {
    dist: env.PREVIEW_DIST || 'dist',
    port: Number(env.PORT || 8080),
    loopbackOnly: env.PREVIEW_LOOPBACK_ONLY === '1',
  };
}

export async function startPreview({
  dist,
  port,
  loopbackOnly,
}: PreviewSettings): Promise<Preview> {
  if (!existsSync(join(dist, 'index.html'))) {
    throw new Error(`There is no web build in ${dist}. Run "npm run build:web" first.`);
  }
  // `dev` reads the folder on each request, so a new export needs no restart.
  const serveApp = sirv(dist, { dev: true, single: true });
  const serveSample = sirv(join(__dirname, 'public'));

  const server = await listenOnLoopback((request, response) => {
    if (!namesThisServer(request)) response.writeHead(403).end();
    else if (request.url === RELAY_PATH) void relay(request, response, loopbackOnly);
    else serveSample(request, response, () => serveApp(request, response));
  }, port);
  return { ...server, sampleUrl: `${server.origin}/sample-shop/desk-lamp` };
}
