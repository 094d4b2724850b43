import { validateAlternatives, withTheirAlternatives } from '@/domain/planning/alternatives';
import type { Wish } from '@/domain/types';
import { changedWish } from '@/domain/wish/wishes';
import { StorageError } from '@/services/storage/errors';
import { newId } from '@/services/storage/ids';
import { changeLibrary } from '../library/changeLibrary';
import { offerUndo } from './undo';
import { changeWish } from './wishActions';

/** "Only one of these". Resolves to whether it was stored; if not, a message says why. */
export function makeAlternatives(chosen: readonly Wish[]): Promise<boolean> {
  const changing = changeLibrary(({ wishes, wishById }, now) => {
    const current = chosen.flatMap(({ id }) => wishById.get(id) ?? []);
    const refusal = validateAlternatives(current);
    if (refusal !== null) throw new StorageError(`${refusal}.`);
    const joined = { alternativeGroup: newId() };
    return {
      putWishes: withTheirAlternatives(current, wishes).map((wish) =>
        changedWish(wish, joined, now)
      ),
    };
  });
  return offerUndo(changing, {
    describe: (what) => `${what} are alternatives, and count as one`,
    verb: 'changed',
  });
}

export function leaveAlternatives(wish: Wish): Promise<boolean> {
  return offerUndo(changeWish(wish.id, { alternativeGroup: null }), {
    describe: (what) => `${what} counts on its own`,
  });
}
