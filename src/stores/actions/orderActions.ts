import { indexOf, placeKey } from '@/domain/browse/keys';
import { placeBeside, placeInMyOrder, type Side } from '@/domain/browse/myOrder';
import type { Change } from '@/domain/library/changes';
import type { Wish } from '@/domain/types';
import { allWishes, findWish } from '../library/libraryStore';
import { offerUndo } from './undo';
import { changeWishes } from './wishActions';

const everyPlace = (): string[] => indexOf(allWishes()).map(placeKey);

/** Puts a wish right above or below another in My order. Only the moved one is written. */
export function moveBeside(id: string, side: Side, otherId: string): Promise<Change> {
  return changeWishes([id], () => {
    const other = findWish(otherId);
    return other ? { place: placeBeside(placeInMyOrder(other), side, everyPlace()) } : null;
  });
}

/** Above every wish, so that it is on top in each view. */
export function moveToTop({ id }: Wish): Promise<boolean> {
  const changing = changeWishes([id], () => {
    const top = everyPlace().reduce((least, place) => (place < least ? place : least));
    return { place: placeBeside(top, 'above', []) };
  });
  return offerUndo(changing, { describe: (what) => `${what} moved to the top of My order` });
}
