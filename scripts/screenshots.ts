// Takes the README's pictures from the browser build.
import type { Page } from 'playwright-core';
import { dateToDay } from '@/domain/dates/dates';
import { startBrowser } from './browser';
import { asStored } from './samples/records';
import { drawPictures, showcase } from './samples/showcase';

const tap = (page: Page, name: RegExp): Promise<void> => page.getByRole('button', { name }).click();

async function takeScreenshot(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1000);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

async function main(): Promise<void> {
  const browser = await startBrowser();
  try {
    const localStorage = asStored(showcase(dateToDay(new Date())));
    const { page, sampleUrl } = await browser.openApp({ localStorage, deviceScaleFactor: 1.5 });
    await page.getByText('Home office').waitFor();
    await drawPictures(page);
    await takeScreenshot(page, 'lists');
    await tap(page, /^All wishes/);
    await takeScreenshot(page, 'grid');
    await tap(page, /^Show as list/);
    await tap(page, /^Sort:/);
    await page.getByRole('radio', { name: 'Category' }).click();
    await takeScreenshot(page, 'list');
    await tap(page, /^Add wish/);
    await page.getByRole('textbox', { name: 'Link or name' }).fill(sampleUrl);
    await tap(page, /^Load details/);
    await page.getByRole('radio', { name: '60 cm' }).click();
    await takeScreenshot(page, 'editor');
  } finally {
    await browser.close();
  }
}

void main();
