import type { loadBytes } from '@/services/http/loadBytes';
import { startPreview } from '../../../scripts/preview/server';
import { settingsOnLoopback } from '../../scripts/previewSettings';

export interface Platform {
  loadBytes: typeof loadBytes;
  close(): Promise<void>;
}

const node = { fetch, AbortController, Headers, Request, Response };

function loadAfresh(globals: object, close?: () => Promise<void>): Platform {
  Object.assign(globalThis, globals);
  // The build that Metro picks for phones and browsers.
  jest.doMock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));
  return {
    loadBytes: require('@/services/http/loadBytes').loadBytes,
    async close() {
      Object.assign(globalThis, node);
      jest.dontMock('@/services/http/transport');
      jest.resetModules();
      await close?.();
    },
  };
}

/** React Native's own globals: no `Response.body`, no `Request.credentials`, no abort reason. */
export async function phone(): Promise<Platform> {
  jest.doMock('expo/fetch', () => ({
    fetch(url: string, init: RequestInit) {
      // expo/fetch sends the phone's cookies unless it is told not to.
      const headers = new node.Headers(init.headers);
      if (init.credentials !== 'omit') headers.set('cookie', 'visitor=1');
      const stop = new node.AbortController();
      init.signal?.addEventListener('abort', () => stop.abort());
      return node.fetch(url, { headers, signal: stop.signal });
    },
  }));
  const { Headers, Request, Response } = require('whatwg-fetch');
  const { AbortController } = require('abort-controller/dist/abort-controller');
  return loadAfresh({ Headers, Request, Response, AbortController });
}

/** The browser's transport, posting to a real relay as a page of the preview would. */
export async function browser(): Promise<Platform> {
  const { origin, close } = await startPreview(settingsOnLoopback);
  jest.doMock('@/services/http/transport', () => require('@/services/http/transport.web'));
  const fetchFromPage = (url: string | URL, init: RequestInit) =>
    String(url).startsWith('/')
      ? node.fetch(origin + url, { ...init, headers: { origin } })
      : node.fetch(url, init);
  return loadAfresh({ fetch: fetchFromPage }, close);
}
