import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import type { ReadRow } from '@/domain/import/types';
import { LIMITS } from '@/domain/limits';
import { amountAsText } from '@/domain/money/money';
import { capCombiningMarks } from '@/domain/text/text';
import type { ImportPreview } from './useImportPreview';
import { correctionSchema } from '@/schemas/importForm';

interface Props {
  row: ReadRow;
  preview: ImportPreview;
  onClose: () => void;
}

const MOST_JOINED_LINES = 30;

const excerpt = (text: string): string => capCombiningMarks(text.slice(0, LIMITS.note));

export function CorrectionSheet({ row, preview, onClose }: Props): ReactElement {
  const { locale } = preview.choices;
  const { name, url, price, quantity, priceComfort } = row.fields;
  const [separatedLines, setSeparatedLines] = useState(preview.choices.separatedLines);
  const currency = row.fields.currency ?? preview.currency;
  const form = useForm({
    resolver: zodResolver(correctionSchema(locale, currency, priceComfort !== null)),
    defaultValues: {
      name,
      url: url ?? '',
      price: amountAsText(price, locale),
      quantity: String(quantity),
    },
  });
  const { control } = form;
  const toggleLine = (id: string): void =>
    setSeparatedLines((ids = []) =>
      ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]
    );
  return (
    <FormSheet
      title="Correct this wish"
      form={form}
      store={async (typed) => {
        preview.correct(row, typed);
        if (separatedLines !== preview.choices.separatedLines) preview.choose({ separatedLines });
      }}
      onClose={onClose}
    >
      {() => (
        <>
          <Text variant="small" quiet selectable>
            Line {row.line}: {excerpt(row.written)}
          </Text>
          {row.joinedLines && (
            <Field label="Make a line its own row">
              {row.joinedLines.slice(0, MOST_JOINED_LINES).map(({ id, written }, at) => (
                <TickRow
                  key={at}
                  label={excerpt(written)}
                  ticked={separatedLines?.includes(id) ?? false}
                  onToggle={() => toggleLine(id)}
                >
                  <Text numberOfLines={2}>{excerpt(written)}</Text>
                </TickRow>
              ))}
            </Field>
          )}
          <FormField control={control} name="name" label="Name" limit={LIMITS.name} />
          <FormField
            control={control}
            name="price"
            label={`Price for one (${currency})`}
            inputMode="decimal"
          />
          <FormField control={control} name="quantity" label="Quantity" inputMode="numeric" />
          <FormField
            control={control}
            name="url"
            label="Link"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </FormSheet>
  );
}
