import { tables } from '@/services/storage/tables';
import { sampleId, sampleList, sampleWish, type Library } from '../../scripts/samples/records';

export const DESK = sampleList(0, { name: 'Desk' });
export const TRIPS = sampleList(1, { name: 'Trips' });

export const LAMP = sampleWish(1, {
  name: 'Lamp',
  price: 40,
  imagePath: 'lamp.webp',
  decisionDate: '2027-03-10',
});
export const CHAIR = sampleWish(2, { name: 'Chair', imagePath: 'chair.webp' });
export const PEN = sampleWish(3, { name: 'Pen', notes: 'Two\nlines' });
/** Stored under the same key as the lamp. */
export const TENT = sampleWish(4, {
  id: LAMP.id.slice(0, 2) + sampleId(4).slice(2),
  name: 'Tent',
  wishlistId: TRIPS.id,
  imagePath: 'tent.webp',
});

export const WISHES = [TENT, PEN, CHAIR, LAMP];
export const LIBRARY: Library = { lists: [DESK, TRIPS], wishes: WISHES };

/** For a wish that is still to be added. */
export const NEW_ID = sampleId(5);
export const LAMP_KEY = tables.wishes.layout.getKey(LAMP.id);

/** As many wishes in Desk, under just so many keys. */
export function manyWishes(count: number, keys: number) {
  return Array.from({ length: count }, (_, at) =>
    sampleWish(at, { id: (at % keys).toString(16).padStart(2, '0') + sampleId(at).slice(2) })
  );
}
