import { after, test } from 'node:test';
import { startBrowser, type App, type AppBrowser, type AppOptions } from '../../scripts/browser';
import { startShop, type Shop } from './shop';

let started: Promise<AppBrowser> | undefined;

after(async () => {
  const browser = await started;
  await browser?.close();
});

/**
 * A test with a fresh install of the app and an empty shop of its own. It also fails if the app
 * throws or contacts another host.
 */
export function appTest(
  name: string,
  body: (app: App & { shop: Shop }) => Promise<void>,
  options?: AppOptions
): void {
  test(name, async (context) => {
    const shop = await startShop();
    context.after(shop.close);
    started ??= startBrowser();
    const app = await (await started).openApp(options);
    // An error in the app replaces the test's own, since it is the likelier cause.
    await body({ ...app, shop }).finally(app.close);
  });
}
