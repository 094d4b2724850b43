import { indexWishes, cachedOrderKey } from '@/domain/browse/keys';
import { orderKeyBeside, getOrderKey, type Side } from '@/domain/browse/myOrder';
import type { Change } from '@/domain/library/changes';
import type { Wish } from '@/domain/types';
import { allWishes, findWish } from '../library/libraryStore';
import { offerUndo } from './undo';
import { changeWishes } from './wishActions';

const allOrderKeys = (): string[] => indexWishes(allWishes()).map(cachedOrderKey);

/** Puts a wish right above or below another in My order. Only the moved one is written. */
export function moveBeside(id: string, side: Side, otherId: string): Promise<Change> {
  return changeWishes([id], () => {
    const other = findWish(otherId);
    return other ? { orderKey: orderKeyBeside(getOrderKey(other), side, allOrderKeys()) } : null;
  });
}

/** Above every wish, so that it is on top in each view. */
export function moveToTop({ id }: Wish): Promise<boolean> {
  const changing = changeWishes([id], () => {
    const top = allOrderKeys().reduce((least, orderKey) => (orderKey < least ? orderKey : least));
    return { orderKey: orderKeyBeside(top, 'above', []) };
  });
  return offerUndo(changing, { describe: (what) => `${what} moved to the top of My order` });
}
