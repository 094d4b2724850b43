import { LIMITS } from '../limits';
import { toAsciiDigits } from '../text/text';

/** A typed quantity, in any script's digits. Null unless it is a whole number within the limit. */
export function readQuantity(typed: string): number | null {
  const digits = toAsciiDigits(typed).trim();
  const quantity = Number(digits);
  return /^\d+$/.test(digits) && quantity >= 1 && quantity <= LIMITS.quantity ? quantity : null;
}
