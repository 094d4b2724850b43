import { fold } from '../text/text';
import type { FetchedMetadata, Variant } from '../types';
import { memoizeWeakly } from '../utils/memoize';

export const VARIANT_FIELDS = ['size', 'color'] as const;
export type VariantField = (typeof VARIANT_FIELDS)[number];

/** A size and a colour, chosen or typed. */
export type VariantChoice = Pick<Variant, VariantField>;

export interface VariantMatch {
  /** The one variant that is meant, where that can be told. */
  variant: Variant | null;
  /** Every variant that could be meant. None if the choice is not listed. */
  candidates: readonly Variant[];
  /** The fields whose value no variant has. Both, if each is listed but not with the other. */
  unlisted: VariantField[];
}

/** "39, Red". Empty where it has neither. */
export function nameVariant({ size, color }: VariantChoice): string {
  return [size, color].filter(Boolean).join(', ');
}

/** Equal for values that differ only in case, accents, spacing or decimal sign. Empty for none. */
export const optionKey = (value: string | null): string =>
  fold(value ?? '')
    .replace(/\s+/g, '')
    .replace(/,/g, '.');

/** Whether a size or a colour has given way to another. Filling in an empty one does not count. */
export function isOtherVariant(before: VariantChoice, after: VariantChoice): boolean {
  return VARIANT_FIELDS.some(
    (field) =>
      before[field] &&
      before[field] !== after[field] &&
      optionKey(before[field]) !== optionKey(after[field])
  );
}

const optionKeys = memoizeWeakly((variant: Variant): Record<VariantField, string> => ({
  size: optionKey(variant.size),
  color: optionKey(variant.color),
}));

/** Whether the page has this size or colour, in a variant or as its own. */
export function listsOption(page: FetchedMetadata, field: VariantField, value: string): boolean {
  const key = optionKey(value);
  return [page, ...page.variants].some((one) => optionKeys(one)[field] === key);
}

/** The fields in which the variants differ. Only those are compared, or offered as a choice. */
export const varyingFields = memoizeWeakly((variants: readonly Variant[]): VariantField[] =>
  VARIANT_FIELDS.filter((field) => new Set(variants.map((one) => optionKeys(one)[field])).size > 1)
);

/** The value that all the variants have in a field, or null if they differ. */
export function sharedValue<Field extends keyof Variant>(
  variants: readonly Variant[],
  field: Field
): Variant[Field] | null {
  const value = variants[0]?.[field] ?? null;
  return variants.every((variant) => variant[field] === value) ? value : null;
}

/** Finds the variant that a size and a colour name. Failing that, the link's, or the only one. */
export function matchVariant(
  choice: VariantChoice,
  { variants, linkedVariant }: Pick<FetchedMetadata, 'variants' | 'linkedVariant'>
): VariantMatch {
  const compared = varyingFields(variants).filter((field) => optionKey(choice[field]) !== '');
  const narrow = (among: readonly Variant[], field: VariantField): readonly Variant[] => {
    const key = optionKey(choice[field]);
    return among.filter((variant) => optionKeys(variant)[field] === key);
  };

  const named = compared.reduce(narrow, variants);
  if (named.length === 0) {
    const missing = compared.filter((field) => narrow(variants, field).length === 0);
    return { variant: null, candidates: [], unlisted: missing.length > 0 ? missing : compared };
  }

  const linked = linkedVariant === null ? undefined : variants[linkedVariant];
  const variant = named.length === 1 ? named[0] : named.find((one) => one === linked);
  return { variant: variant ?? null, candidates: variant ? [variant] : named, unlisted: [] };
}
