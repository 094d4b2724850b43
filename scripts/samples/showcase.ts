import type { Page } from 'playwright-core';
import { addDays } from '@/domain/dates/dates';
import type { Day, Wish } from '@/domain/types';
import { sampleList, sampleWish, type Library } from './records';

// By file name: the emoji that stands in for a photo, its background colour, width and height.
const PICTURES: Record<string, [string, string, number, number]> = {
  'chair.png': ['🪑', '#FFFFFF', 500, 700],
  'headphones.png': ['🎧', '#E4ECF2', 600, 600],
  'teapot.png': ['🫖', '#F6E7D8', 600, 600],
  'bike.png': ['🚲', '#FFFFFF', 900, 500],
  'plant.png': ['🪴', '#EEF2E2', 450, 800],
  'shoe.png': ['👟', '#F3E3E0', 800, 600],
  'camera.png': ['📷', '#F1EEE6', 600, 600],
};

/** A small, realistic library for screenshots. Its pictures come from `drawPictures`. */
export function showcase(today: Day): Required<Omit<Library, 'histories'>> {
  const [office, birthday, outdoors] = [
    sampleList(0, { name: 'Home office', tag: '💻' }),
    sampleList(1, { name: 'Birthday', tag: '🎂' }),
    sampleList(2, { name: 'Running gear', tag: '#22C55E' }),
  ];
  const wishes: Partial<Wish>[] = [
    {
      name: 'Oak chair',
      price: 120,
      priceComfort: 100,
      priority: 3,
      decisionDate: addDays(today, 3),
      imagePath: 'chair.png',
      url: 'https://pine.test/oak-chair',
      brand: 'Pine',
      category: 'Furniture',
      whyIWantIt: 'The kitchen stool is no place to spend eight hours a day.',
    },
    {
      name: 'Wireless studio headphones',
      price: 249,
      priceComfort: 250,
      decisionDate: today,
      status: 'considering',
      imagePath: 'headphones.png',
      category: 'Tech',
    },
    { name: 'Rubber plant', price: 34.5, priority: 1, imagePath: 'plant.png' },
    { name: 'Pottery weekend', priority: 3, wishlistId: birthday.id },
    {
      name: 'Stoneware teapot',
      price: 48,
      priceComfort: 50,
      imagePath: 'teapot.png',
      wishlistId: birthday.id,
    },
    {
      name: 'Gravel bike',
      price: 1299,
      priceComfort: 900,
      decisionDate: addDays(today, 45),
      status: 'considering',
      imagePath: 'bike.png',
      wishlistId: outdoors.id,
    },
    {
      name: 'Trail shoes',
      price: 110,
      currency: 'GBP',
      decisionDate: addDays(today, -2),
      imagePath: 'shoe.png',
      wishlistId: outdoors.id,
    },
    {
      name: 'Film camera',
      price: 42000,
      currency: 'JPY',
      status: 'paused',
      imagePath: 'camera.png',
    },
    { name: 'Desk mat', price: 29, status: 'purchased' },
  ];
  return {
    lists: [office, birthday, outdoors],
    wishes: wishes.map((fields, at) => sampleWish(wishes.length - at, fields)),
    settings: { defaultCurrency: 'EUR' },
  };
}

/** Puts the showcase's pictures where the browser build keeps its image files, and reloads. */
export async function drawPictures(page: Page): Promise<void> {
  await page.evaluate(async (pictures) => {
    const opening = indexedDB.open('wishlist-images');
    opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('images'));
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    for (const [name, [emoji, ground, width, height]] of Object.entries(pictures)) {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
      pen.fillStyle = ground;
      pen.fillRect(0, 0, width, height);
      pen.font = `${0.6 * Math.min(width, height)}px sans-serif`;
      pen.textAlign = 'center';
      pen.textBaseline = 'middle';
      pen.fillText(emoji, width / 2, height * 0.56);
      const picture = await canvas.convertToBlob();
      const writing = opening.result.transaction('images', 'readwrite');
      writing.objectStore('images').put(picture, name);
      await new Promise((resolve) => writing.addEventListener('complete', resolve));
    }
  }, PICTURES);
  await page.reload();
}
