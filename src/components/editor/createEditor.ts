// An open editor: the view of its draft, the errors on show and the inputs that can take the focus.
// It holds no values of its own. Change a field with `editFields`.
import { createStore, type StoreApi } from 'zustand';
import { differences, PRICED_FIELDS, type WishForm } from '@/domain/draft/drafts';
import { hasUnsavedWork, type DraftView } from '@/domain/draft/draftView';
import type { WishFields } from '@/domain/wish/wishes';
import { wishFormSchema } from '@/schemas/forms';
import { openEdit } from '@/stores/actions/editActions';
import { findDraft, getDraftView, useDraftStore } from '@/stores/edit';
import { useLibraryStore } from '@/stores/library/libraryStore';

type FieldName = keyof WishForm;
type Errors = Partial<Record<FieldName, string>>;

export interface Focusable {
  focus: () => void;
}

/** Stays the same object while the editor is open, so passing it down re-renders nothing. */
export interface Editor {
  id: string;
  isNew: boolean;
  /** It opened on unsaved changes to a saved wish. */
  resumed: boolean;
  store: StoreApi<{ view: DraftView; errors: Errors }>;
  /** Follows the draft until the returned function is called. */
  open: () => () => void;
  /** Shows or clears the errors of these fields. */
  validate: (...names: FieldName[]) => void;
  showError: (name: FieldName, message: string) => void;
  /** The checked form. If it has errors, shows them all, focuses the first and returns null. */
  submit: () => WishFields | null;
  register: (name: FieldName, input: Focusable | null) => void;
  focus: (name: FieldName) => void;
}

function checkForm({ form, locale }: DraftView): { fields: WishFields | null; errors: Errors } {
  const { data = null, error } = wishFormSchema(locale).safeParse(form);
  const errors: Errors = {};
  for (const { path, message } of error?.issues ?? []) errors[path[0] as FieldName] ??= message;
  return { fields: data, errors };
}

/** An error is checked again as its field changes, and a new currency may mend or cause one. */
function fieldsToRecheck(changed: Partial<WishForm>, errors: Errors): FieldName[] {
  const names = Object.keys(changed) as FieldName[];
  if ('currency' in changed) names.push('price');
  if ('paidCurrency' in changed) names.push('amountPaid');
  const withErrors = names.filter((name) => errors[name] !== undefined);
  return 'currency' in changed ? [...withErrors, 'priceComfort'] : withErrors;
}

export function createEditor(id: string): Editor {
  const first = getDraftView(id);
  const { isNew } = first.draft;
  const resumed = !isNew && hasUnsavedWork(first);
  const store: Editor['store'] = createStore(() => ({ view: first, errors: {} }));
  /** In the order in which they mount, which is their order on the screen. */
  const inputs = new Map<FieldName, Focusable | null>();

  const setErrors = (errors: Errors): void =>
    store.setState((state) => ({ errors: { ...state.errors, ...errors } }));

  function validate(...names: FieldName[]): void {
    if (names.length === 0) return;
    const { errors } = checkForm(store.getState().view);
    setErrors(Object.fromEntries(names.map((name) => [name, errors[name]])));
  }

  function refresh(): void {
    // Once the draft is saved or discarded, the closing screen keeps what it showed.
    if (!findDraft(id)) return;
    const { view: before, errors } = store.getState();
    const view = getDraftView(id);
    store.setState({ view });
    validate(...fieldsToRecheck(differences(view.form, before.form), errors));
  }

  function open(): () => void {
    const stops = [
      openEdit(id),
      useDraftStore.subscribe((now, before) => now.drafts !== before.drafts && refresh()),
      useLibraryStore.subscribe(refresh),
    ];
    refresh();
    // The wish's currency may have changed since the draft was left.
    if (resumed) validate(...PRICED_FIELDS);
    return () => stops.forEach((stop) => stop());
  }

  function submit(): WishFields | null {
    const { fields, errors } = checkForm(store.getState().view);
    store.setState({ errors });
    const [, firstInError] = [...inputs].find(([name, input]) => input && errors[name]) ?? [];
    firstInError?.focus();
    return fields;
  }

  return {
    id,
    isNew,
    resumed,
    store,
    open,
    validate,
    showError: (name, message) => setErrors({ [name]: message }),
    submit,
    register: (name, input) => void inputs.set(name, input),
    focus: (name) => inputs.get(name)?.focus(),
  };
}
