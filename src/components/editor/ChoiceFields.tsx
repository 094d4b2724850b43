import { useState, type ReactElement } from 'react';
import { ListPicker } from '@/components/lists/ListPicker';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { SelectBox } from '@/components/ui/SelectBox';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/status';
import { PRIORITIES, STATUSES } from '@/domain/types';
import { useList } from '@/hooks/useLibrary';
import type { Editor } from '@/hooks/useWishForm';
import { editFields } from '@/stores/edit';
import { AmountField } from './AmountField';
import { useFieldValue } from './useFieldValue';

export function ListField({ editor }: { editor: Editor }): ReactElement {
  const value = useFieldValue(editor, 'wishlistId');
  const list = useList(value);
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
          value={value}
          onChoose={(wishlistId) => editFields(editor.id, { wishlistId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}

export function PriorityField({ editor }: { editor: Editor }): ReactElement {
  const value = useFieldValue(editor, 'priority');
  return (
    <Choices
      label="Priority"
      values={PRIORITIES}
      names={PRIORITY_NAMES}
      value={value}
      onChange={(priority) => editFields(editor.id, { priority })}
    />
  );
}

export function StatusField({ editor }: { editor: Editor }): ReactElement {
  const value = useFieldValue(editor, 'status');
  return (
    <>
      <Choices
        label="Status"
        values={STATUSES}
        names={STATUS_NAMES}
        value={value}
        onChange={(status) => editFields(editor.id, { status })}
      />
      {value === 'purchased' && (
        <AmountField
          editor={editor}
          name="amountPaid"
          label="Amount paid"
          placeholder="The price"
        />
      )}
    </>
  );
}
