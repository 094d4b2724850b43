import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { LIMITS } from '@/domain/limits';
import { nameToOffer } from '@/domain/links/offeredName';
import { inSentence } from '@/domain/text/text';
import { useDraft } from './useDraft';
import type { Editor } from './useWishForm';
import { editFields } from '@/stores/edit';
import { DraftField } from './DraftField';
import { useFieldValue } from './useFieldValue';

export function NameField({ editor }: { editor: Editor }): ReactElement {
  const { name, url } = editor.form.getValues();
  return (
    <DraftField
      editor={editor}
      wraps
      name="name"
      label="Name"
      placeholder="What do you wish for?"
      limit={LIMITS.name}
      autoFocus={!name && !url}
      next="price"
      below={(typed) => typed.trim() === '' && <NameOffer editor={editor} />}
    />
  );
}

/** A guess, so it is offered and never filled in. */
function NameOffer({ editor }: { editor: Editor }): ReactElement | null {
  const link = useFieldValue(editor, 'url');
  const shared = useDraft(editor.id, (draft) => draft.sharedName);
  const name = shared ?? (link === '' ? null : nameToOffer(link));
  if (name === null) return null;
  return (
    <ChipRow>
      <Chip label={`Use "${inSentence(name)}"`} onPress={() => editFields(editor.id, { name })} />
    </ChipRow>
  );
}
