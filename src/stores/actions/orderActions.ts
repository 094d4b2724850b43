import { indexWish, indexWishes, cachedOrderKey } from '@/domain/browse/keys';
import { orderKeyBeside, getOrderKey, type Side } from '@/domain/browse/myOrder';
import type { Change } from '@/domain/library/changes';
import type { Order, Wish } from '@/domain/types';
import { allWishes, findWish, useLibraryStore } from '../library/libraryStore';
import { changeView, useViewStore } from '../preferences/viewStore';
import { useSettingsStore } from '../preferences/settingsStore';
import { showErrorOnFailure } from '../screen/messageStore';
import { offerUndo } from './undo';
import { changeWishes } from './wishActions';

/** The top wish is either a moved one, or the newest of those that were never moved. */
function firstOrderKey(): string {
  const newestUnmoved = allWishes().find(({ orderKey }) => orderKey === null);
  return allWishes()
    .filter((wish) => wish.orderKey !== null || wish === newestUnmoved)
    .map((wish) => cachedOrderKey(indexWish(wish)))
    .reduce((first, key) => (key < first ? key : first));
}

/** Called when a move, or its Undo, gives the view another sort. */
type OnSortSwitched = () => void;

/** Switches a view to My order. Returns what switches it back, unless it has been sorted since. */
function showMyOrder(viewId: string, onSortSwitched?: OnSortSwitched): (() => void) | undefined {
  const getOrder = (): Order | null => useViewStore.getState()[viewId]?.order ?? null;
  const setOrder = (order: Order | null): void => {
    void showErrorOnFailure(changeView(viewId, { order }));
    onSortSwitched?.();
  };
  const previous = getOrder();
  const { sort = useSettingsStore.getState().defaultSort, reversed = false } = previous ?? {};
  if (sort === 'myOrder' && !reversed) return undefined;
  const myOrder: Order = { sort: 'myOrder', reversed: false };
  setOrder(myOrder);
  return () => getOrder() === myOrder && setOrder(previous);
}

interface Move {
  changing: Promise<Change>;
  restoreSort: () => void;
}

/** Stores a wish's new key. The view switches to My order in the render that shows the move. */
function move(
  id: string,
  viewId: string,
  newKey: () => string | undefined,
  onSortSwitched?: OnSortSwitched
): Move {
  let switchBack: (() => void) | undefined;
  let unsubscribe: (() => void) | undefined;
  const changing = changeWishes([id], () => {
    const orderKey = newKey();
    if (orderKey === undefined) return null;
    unsubscribe = useLibraryStore.subscribe(
      () => (switchBack ??= showMyOrder(viewId, onSortSwitched))
    );
    return { orderKey };
  }).finally(() => unsubscribe?.());
  return { changing, restoreSort: () => switchBack?.() };
}

/** Puts a wish right above or below another in My order. Only the moved one is written. */
export function moveBeside(
  id: string,
  side: Side,
  otherId: string,
  viewId: string
): Promise<Change> {
  return move(id, viewId, () => {
    const other = findWish(otherId);
    const orderKeys = indexWishes(allWishes()).map(cachedOrderKey);
    return other && orderKeyBeside(getOrderKey(other), side, orderKeys);
  }).changing;
}

/** Puts a wish above every other, so that it is on top in each view. Undo also restores the sort. */
export function moveToTop(
  { id }: Wish,
  viewId: string,
  onSortSwitched?: OnSortSwitched
): Promise<boolean> {
  const topKey = (): string => orderKeyBeside(firstOrderKey(), 'above', []);
  const { changing, restoreSort } = move(id, viewId, topKey, onSortSwitched);
  return offerUndo(changing, {
    describe: (what) => `${what} moved to the top of My order`,
    onUndone: restoreSort,
  });
}
