import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { flatPng } from '../scripts/samples/flatPng';
import { appTest } from './support/appTest';
import {
  addByHand,
  choosePhoto,
  countImageFiles,
  field,
  onDesk,
  pictureSize,
  save,
  sees,
  settles,
  tap,
} from './support/steps';

async function addPhoto(page: Page, photo: Buffer): Promise<void> {
  await addByHand(page);
  await field(page, 'Name').fill('Lamp');
  await tap(page, 'Add picture');
  await choosePhoto(page, photo);
}

async function savedSize(page: Page): Promise<number[]> {
  await settles(() => countImageFiles(page), 1);
  await save(page);
  return pictureSize(page, 'Picture of Lamp');
}

/** The top right corner of the picture on show, as grey and alpha from 0 to 1. */
function topRight(page: Page): Promise<number[]> {
  return page
    .getByAltText('Picture of Lamp')
    .last()
    .evaluate((image: HTMLImageElement) => {
      const context = new OffscreenCanvas(4, 4).getContext('2d');
      context.drawImage(image, 0, 0, 4, 4);
      const [grey, , , alpha] = context.getImageData(3, 0, 1, 1).data;
      return [grey, alpha].map((level) => Math.round(level / 255));
    });
}

/** A wide black JPEG whose left half is white, marked to be turned clockwise by a quarter. */
async function sidewaysJpeg(page: Page): Promise<Buffer> {
  const bytes = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(2400, 1200);
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, 1200, 1200);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return [...new Uint8Array(await blob.arrayBuffer())];
  });
  const exif = 'ffd8ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';
  return Buffer.concat([Buffer.from(exif, 'hex'), Buffer.from(bytes.slice(2))]);
}

appTest(
  'a picture of 100 megapixels is stored small, and not blank',
  async ({ page }) => {
    await addPhoto(page, flatPng(10_000));
    assert.deepEqual(await savedSize(page), [1200, 1200]);
    assert.deepEqual(await topRight(page), [0, 1]);
  },
  onDesk()
);

appTest(
  'a picture of 400 megapixels is refused, and says why',
  async ({ page }) => {
    await addPhoto(page, flatPng(20_000));
    await sees(page, /more than 250 megapixels/);
    assert.equal(await countImageFiles(page), 0);
  },
  onDesk()
);

appTest(
  'a photo taken sideways is stored upright',
  async ({ page }) => {
    await addPhoto(page, await sidewaysJpeg(page));
    assert.deepEqual(await savedSize(page), [600, 1200]);
    assert.deepEqual(await topRight(page), [1, 1]);
  },
  onDesk()
);
