import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ListPicker } from '@/components/lists/ListPicker';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { SelectBox } from '@/components/ui/SelectBox';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/status';
import { PRIORITIES, STATUSES } from '@/domain/types';
import { useList } from '@/hooks/useLibrary';
import type { Editor } from '@/hooks/useWishForm';

export function ListField({ editor }: { editor: Editor }): ReactElement {
  const { field } = useController({ control: editor.form.control, name: 'wishlistId' });
  const list = useList(field.value);
  const [choosing, setChoosing] = useState(false);
  return (
    <Field label="List">
      <SelectBox
        label="List"
        value={list?.name ?? 'Make a list'}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ListPicker
          title="List"
          value={field.value}
          onChoose={field.onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

export function PriorityField({ editor }: { editor: Editor }): ReactElement {
  const { value, onChange } = useController({
    control: editor.form.control,
    name: 'priority',
  }).field;
  return (
    <Choices
      label="Priority"
      values={PRIORITIES}
      names={PRIORITY_NAMES}
      value={value}
      onChange={onChange}
    />
  );
}

export function StatusField({ editor }: { editor: Editor }): ReactElement {
  const { value, onChange } = useController({ control: editor.form.control, name: 'status' }).field;
  return (
    <Choices
      label="Status"
      values={STATUSES}
      names={STATUS_NAMES}
      value={value}
      onChange={onChange}
    />
  );
}
