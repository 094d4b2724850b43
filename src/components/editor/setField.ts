import type { WishForm } from '@/domain/drafts';
import type { Editor } from '@/hooks/useWishForm';

/** Sets a field on the user's behalf, and checks it again if it was showing an error. */
export function setField<Name extends keyof WishForm>(
  { form }: Editor,
  name: Name,
  value: WishForm[Name]
): void {
  form.setValue(name, value as never, { shouldValidate: form.getFieldState(name).invalid });
}
