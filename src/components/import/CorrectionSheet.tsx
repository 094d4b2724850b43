import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import type { ReadRow } from '@/domain/import/types';
import { LIMITS } from '@/domain/limits';
import { amountAsText } from '@/domain/money/money';
import { withoutPiledMarks } from '@/domain/text/text';
import type { ImportPreview } from './useImportPreview';
import { correctionSchema } from '@/schemas/importForm';

interface Props {
  row: ReadRow;
  preview: ImportPreview;
  onClose: () => void;
}

export function CorrectionSheet({ row, preview, onClose }: Props): ReactElement {
  const { locale } = preview.choices;
  const { name, price, quantity, priceComfort } = row.fields;
  const currency = row.fields.currency ?? preview.choices.currency;
  const form = useForm({
    resolver: zodResolver(correctionSchema(locale, currency, priceComfort !== null)),
    defaultValues: { name, price: amountAsText(price, locale), quantity: String(quantity) },
  });
  const { control } = form;
  return (
    <FormSheet
      title="Correct this wish"
      form={form}
      store={async (typed) => preview.correct(row, typed)}
      onClose={onClose}
    >
      {() => (
        <>
          <Text variant="small" quiet selectable>
            Line {row.line}: {withoutPiledMarks(row.written.slice(0, LIMITS.note))}
          </Text>
          <FormField control={control} name="name" label="Name" limit={LIMITS.name} />
          <FormField
            control={control}
            name="price"
            label={`Price for one (${currency})`}
            inputMode="decimal"
          />
          <FormField control={control} name="quantity" label="Quantity" inputMode="numeric" />
        </>
      )}
    </FormSheet>
  );
}
