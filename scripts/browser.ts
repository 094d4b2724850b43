import assert from 'node:assert/strict';
import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import { RELAY_PATH, type RelayRequest } from '@/services/http/relayProtocol';
import { findChromium } from './findChromium';
import { readPreviewSettings, startPreview, type Preview } from './preview/server';

/** Playwright's own options pass through: viewport, hasTouch, locale, timezoneId, reducedMotion… */
export interface AppOptions extends BrowserContextOptions {
  /** The route to open first. */
  path?: string;
  /** Stored before the first load only, so a reload shows what the app has saved since. */
  localStorage?: Record<string, string>;
  /** For what must be in place before the app starts, such as `page.clock`. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

export interface App {
  page: Page;
  context: BrowserContext;
  origin: string;
  sampleUrl: string;
  /** Every address that the app's tabs requested. */
  requests: string[];
  /** Every address that the app asked the relay for, whether or not it was allowed. */
  relayed: string[];
  newTab(path?: string): Promise<Page>;
  /** Rejects if a tab threw an error, or requested anything that is not the preview's. */
  close(): Promise<void>;
}

export interface AppBrowser {
  openApp(options?: AppOptions): Promise<App>;
  close(): Promise<void>;
}

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'UTC',
  permissions: ['clipboard-read', 'clipboard-write'],
};

const LOOPBACK_ONLY_FLAGS = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--no-proxy-server',
  '--disable-quic',
];

/**
 * Playwright's `storageState` closes the page that it writes from at once, and on a busy machine
 * Chromium then drops the last writes. Here that page stays until another one sees them all.
 */
async function fillStorage(context: BrowserContext, entries: [string, string][]): Promise<void> {
  if (entries.length === 0) return;
  const openBlank = async (): Promise<Page> => {
    const page = await context.newPage();
    await page.route('**/*', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
    await page.goto('/');
    return page;
  };
  const [writer, reader] = await Promise.all([openBlank(), openBlank()]);
  await writer.evaluate((json) => {
    for (const [key, value] of JSON.parse(json)) localStorage.setItem(key, value);
  }, JSON.stringify(entries));
  await reader.waitForFunction((count) => localStorage.length === count, entries.length, {
    polling: 10,
  });
  await Promise.all([writer.close(), reader.close()]);
}

async function openApp(browser: Browser, preview: Preview, options: AppOptions): Promise<App> {
  const { origin, sampleUrl } = preview;
  const { path, localStorage = {}, beforeLoad, ...contextOptions } = options;
  const context = await browser.newContext({
    ...PHONE,
    baseURL: origin,
    ...contextOptions,
  });
  context.setDefaultTimeout(15_000);
  await fillStorage(context, Object.entries(localStorage));

  const requests: string[] = [];
  const relayed: string[] = [];
  const errors: string[] = [];

  async function newTab(route = '/'): Promise<Page> {
    const page = await context.newPage();
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (!/^(blob|data):/.test(url)) requests.push(url);
      if (url === origin + RELAY_PATH) relayed.push((request.postDataJSON() as RelayRequest).url);
    });
    await beforeLoad?.(page);
    await page.goto(route);
    return page;
  }

  async function close(): Promise<void> {
    await context.close();
    const foreignRequests = requests.filter((url) => new URL(url).origin !== origin);
    assert.ok(
      foreignRequests.length === 0,
      `The app contacted another host:\n${foreignRequests.join('\n')}`
    );
    assert.ok(errors.length === 0, `The app threw:\n${errors.join('\n')}`);
  }

  return { page: await newTab(path), context, origin, sampleUrl, requests, relayed, newTab, close };
}

/** Starts the preview on a free port, and a Chromium. Neither can reach any host but loopback. */
export async function startBrowser(
  dist = readPreviewSettings(process.env).dist
): Promise<AppBrowser> {
  const executablePath = findChromium(process.env);
  const preview = await startPreview({ dist, port: 0, loopbackOnly: true });
  const browser = await chromium
    .launch({ executablePath, args: LOOPBACK_ONLY_FLAGS })
    .catch(async (error: unknown) => {
      await preview.close();
      throw error;
    });
  return {
    openApp: (options = {}) => openApp(browser, preview, options),
    async close() {
      await browser.close();
      await preview.close();
    },
  };
}
