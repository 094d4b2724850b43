import { useWatch } from 'react-hook-form';
import type { WishForm } from '@/domain/draft/drafts';
import type { Editor } from './useWishForm';

export function useFieldValue<Name extends keyof WishForm>(
  { form }: Editor,
  name: Name
): WishForm[Name] {
  return useWatch({ control: form.control, name, exact: true }) as WishForm[Name];
}
