import { isDue } from '../wish/status';
import { SIGNALS, type Day, type Signal, type Wish } from '../types';

export const SIGNAL_NAMES: Record<Signal, string> = {
  soldOut: 'Sold out',
  due: 'Ready to decide',
  dropped: 'Price dropped',
  underComfort: 'Under comfort',
};

const HOLDS: Record<Signal, (wish: Wish, today: Day, priceDropped: boolean) => boolean> = {
  soldOut: ({ soldOutOn }) => soldOutOn !== null,
  due: isDue,
  dropped: (_wish, _today, priceDropped) => priceDropped,
  underComfort: ({ price, priceComfort }) =>
    price !== null && priceComfort !== null && price < priceComfort,
};

/** The first of `among` that holds for a wish. Nothing presses once it is purchased. */
export function mostPressingSignal(
  wish: Wish,
  today: Day,
  priceDropped: boolean,
  among: readonly Signal[] = SIGNALS
): Signal | null {
  if (wish.status === 'purchased') return null;
  for (let at = 0; at < among.length; at += 1) {
    const signal = among[at] as Signal;
    if (HOLDS[signal](wish, today, priceDropped)) return signal;
  }
  return null;
}

/** The signal that a cell was filtered by, or else its most pressing. A compact cell adds only Sold out. */
export function chooseCellSignal(
  wish: Wish,
  today: Day,
  priceDropped: boolean,
  filteredBy: readonly Signal[],
  compact: boolean
): Signal | null {
  return (
    mostPressingSignal(wish, today, priceDropped, filteredBy) ??
    mostPressingSignal(wish, today, priceDropped, compact ? ['soldOut'] : SIGNALS)
  );
}
