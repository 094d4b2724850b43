// The sizes and colours that the editor offers, from the variants of a draft's page.
import {
  matchVariant,
  optionKey,
  varyingFields,
  type VariantChoice,
  type VariantField,
} from '../page/variants';
import type { Variant } from '../types';
import { groupBy } from '../utils/groupBy';
import type { DraftView } from './draftView';
import { ownChoice } from './pageFields';

export const OTHER_FIELD = { size: 'color', color: 'size' } as const;

export interface VariantOption {
  value: string;
  /** Together with what is chosen in the other field. */
  availability: 'available' | 'soldOut' | 'unlisted';
}

/**
 * The size and the colour that each stay when the other is changed: the user's own, or else the
 * link's. One that only follows from the other, as the only size of a colour does, is not held.
 */
export function heldChoice({ draft, saved, form, match }: DraftView): VariantChoice {
  const { variants = [], linkedVariant = null } = draft.page?.details ?? {};
  const showsLinked = linkedVariant !== null && match?.variant === variants[linkedVariant];
  return showsLinked ? { size: form.size, color: form.color } : ownChoice(draft, saved);
}

/** In the page's order. None for a field in which the variants do not differ. */
export function variantOptions(
  variants: Variant[],
  field: VariantField,
  otherValue: string | null
): VariantOption[] {
  if (!varyingFields(variants).includes(field)) return [];
  const byOption = (some: readonly Variant[]): Map<string, Variant[]> =>
    groupBy(some, (variant) => optionKey(variant[field]) || null);
  const choice = { size: null, color: null, [OTHER_FIELD[field]]: otherValue };
  const { candidates } = matchVariant(choice, { variants, linkedVariant: null });
  const fitting = byOption(candidates.length > 0 ? candidates : variants);

  return [...byOption(variants)].map(([key, [first]]) => {
    const value = first?.[field] as string;
    const listed = fitting.get(key);
    if (!listed) return { value, availability: 'unlisted' };
    const soldOut = listed.every(({ inStock }) => inStock === false);
    return { value, availability: soldOut ? 'soldOut' : 'available' };
  });
}
