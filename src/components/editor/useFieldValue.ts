import { useWatch } from 'react-hook-form';
import type { WishForm } from '@/domain/drafts';
import type { Editor } from '@/hooks/useWishForm';

export function useFieldValue<Name extends keyof WishForm>(
  { form }: Editor,
  name: Name
): WishForm[Name] {
  return useWatch({ control: form.control, name, exact: true }) as WishForm[Name];
}
