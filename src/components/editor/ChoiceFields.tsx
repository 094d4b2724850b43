import { useState, type ReactElement } from 'react';
import { ListPicker } from '@/components/lists/ListPicker';
import { Choices } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { SelectBox } from '@/components/ui/SelectBox';
import { Text } from '@/components/ui/Text';
import { FIRST_LIST_NAME } from '@/domain/draft/drafts';
import { formatMoney } from '@/domain/money/money';
import { PRIORITIES, STATUSES } from '@/domain/types';
import { PRIORITY_NAMES, STATUS_NAMES } from '@/domain/wish/status';
import { useList, useWish } from '@/hooks/library/useLibrary';
import { deviceLocale } from '@/services/device/locale';
import { editFields } from '@/stores/edit';
import { MoneyField } from './MoneyField';
import { useFieldValue, type Editor } from './useEditor';

export function ListField({ editor }: { editor: Editor }): ReactElement {
  const value = useFieldValue(editor, 'wishlistId');
  const list = useList(value);
  const [choosing, setChoosing] = useState(false);
  return (
    <Field label="List">
      <SelectBox
        label="List"
        value={list?.name ?? FIRST_LIST_NAME}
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
  const paid = useWish(editor.id)?.paid;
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
        <MoneyField editor={editor} name="amountPaid" label="Amount paid" placeholder="Not given" />
      )}
      {value !== 'purchased' && paid && (
        <Text variant="small" quiet>
          {`Saving removes the ${formatMoney(paid.amount, paid.currency, deviceLocale())} you paid.`}
        </Text>
      )}
    </>
  );
}
