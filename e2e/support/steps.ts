import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from 'playwright-core';
import type { Settings, Wish } from '@/domain/types';
import { asStored, sampleList, sampleWish } from '../../scripts/samples/records';
import type { AppOptions } from '../../scripts/browser';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

export const DESK = sampleList(0, { name: 'Desk' });
const GIFTS = sampleList(1, { name: 'Gifts' });

/** An install with the lists Desk and Gifts, opened on Desk. Later wishes are newer. */
export function onDesk(wishes: Partial<Wish>[] = [], settings?: Partial<Settings>): AppOptions {
  return {
    path: `/list/${DESK.id}`,
    localStorage: asStored({
      lists: [DESK, GIFTS],
      wishes: wishes.map((fields, at) => sampleWish(at, fields)),
      settings,
    }),
  };
}

/** While a sheet is open, only its controls count. */
export const control = (page: Page, name: Name, role: Role = 'button'): Locator =>
  page.getByRole(role, { name, exact: true });

export const tap = (page: Page, name: Name, role?: Role) => control(page, name, role).click();

/** Both taps land on the same spot, whatever stands there by then. */
export async function doubleTap(
  page: Page,
  name: Name,
  position?: { x: number; y: number }
): Promise<void> {
  await control(page, name).hover({ position });
  for (let count = 0; count < 2; count += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(100);
  }
}

export const field = (page: Page, name: string) => control(page, name, 'textbox');

const text = (page: Page, words: Name) =>
  page.getByText(words, { exact: true }).filter({ visible: true }).first();

export const sees = (page: Page, words: Name) => text(page, words).waitFor();

export const seesNo = (page: Page, words: Name) => text(page, words).waitFor({ state: 'hidden' });

/** Asserts that a reading comes to equal `expected`. */
export async function settles(read: () => unknown, expected: unknown): Promise<void> {
  for (let tries = 200; ; tries -= 1) {
    try {
      return assert.deepEqual(await read(), expected);
    } catch (error) {
      if (tries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
  }
}

export const CELLS = '[data-testid=wish-tile], [data-testid=wish-row]';

/** The names of the wishes in or below the visible part of the list, as the eye reads them. */
export function shownNames(page: Page): Promise<string[]> {
  return page.locator(CELLS).evaluateAll((cells) => {
    const edge = document.querySelector('[data-testid=wishes]')?.getBoundingClientRect().top ?? 0;
    const stuckHeading = [...document.querySelectorAll('[data-testid=section]')]
      .map((heading) => heading.getBoundingClientRect())
      .find((box) => box.top === edge);
    const top = stuckHeading?.bottom ?? edge;
    return cells
      .map((cell) => ({ box: cell.getBoundingClientRect(), name: cell.ariaLabel.split(', ')[0] }))
      .filter(({ box }) => box.height > 0 && box.bottom > top + 1)
      .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
      .map(({ name }) => name);
  });
}

export const shows = (page: Page, names: string[]) => settles(() => shownNames(page), names);

export async function addByHand(page: Page): Promise<void> {
  await tap(page, 'Add wish');
  await tap(page, 'Enter manually');
}

export async function loadLink(page: Page, link: string): Promise<void> {
  await tap(page, 'Add wish');
  await field(page, 'Link or name').fill(link);
  await tap(page, 'Load details');
}

/** Saves the editor and waits for Wish detail. */
export async function save(page: Page): Promise<void> {
  await tap(page, 'Save');
  await control(page, 'Edit').waitFor();
}

export async function sortBy(page: Page, name: string): Promise<void> {
  await tap(page, /^Sort:/);
  await tap(page, new RegExp(`^${name},`), 'radio');
}

interface NamedFile {
  name: string;
  buffer: Buffer;
}

/** Taps a button that opens a file chooser, and picks this file there. */
export async function upload(
  page: Page,
  button: Name,
  file: NamedFile & { mimeType: string }
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (await chooser).setFiles(file);
}

/** Taps a button that starts a download, and gives its file. */
export async function download(page: Page, button: Name): Promise<NamedFile> {
  const started = page.waitForEvent('download');
  await tap(page, button);
  const file = await started;
  return { name: file.suggestedFilename(), buffer: await readFile(await file.path()) };
}

export const choosePhoto = (page: Page, buffer: Buffer) =>
  upload(page, 'Choose photo', { name: 'photo.png', mimeType: 'image/png', buffer });

/** The size of the picture with that description, once it has loaded. */
export async function pictureSize(page: Page, description: Name): Promise<number[]> {
  return page
    .getByAltText(description)
    .filter({ visible: true })
    .last()
    .evaluate((image: HTMLImageElement) =>
      image.decode().then(() => [image.naturalWidth, image.naturalHeight])
    );
}

export function storedRecords(page: Page, table = 'wishes'): Promise<Wish[]> {
  return page.evaluate(
    (prefix) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .flatMap((key) => localStorage[key].split('\n').filter(Boolean))
        .map((line) => JSON.parse(line)),
    `wishlist:${table}`
  );
}

export function countImageFiles(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const opening = indexedDB.open('wishlist-images');
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const counting = opening.result.transaction('images').objectStore('images').count();
    await new Promise((resolve) => counting.addEventListener('success', resolve));
    return counting.result;
  });
}

export function productPage({
  title = 'Oak Chair',
  image = '/oak.png',
  price = '120',
  currency = '',
} = {}): string {
  const tags = {
    'og:title': title,
    'og:image': image,
    'product:price:amount': price,
    'product:price:currency': currency,
  };
  const metas = Object.entries(tags).map(([name, value]) =>
    value ? `<meta property="${name}" content="${value}">` : ''
  );
  return `<!doctype html><html><head>${metas.join('')}</head><body></body></html>`;
}

export async function swipe(page: Page, name: string): Promise<void> {
  const row = control(page, new RegExp(`^${name},`));
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

/** Leaves the app as a fresh install. */
export async function wipe(page: Page): Promise<void> {
  const origin = new URL(page.url()).origin;
  const browser = await page.context().newCDPSession(page);
  await page.goto('about:blank');
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/');
  await sees(page, 'No wishlists yet');
}
