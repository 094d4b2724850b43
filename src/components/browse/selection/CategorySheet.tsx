import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Counter } from '@/components/ui/Counter';
import { Field } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { TextBox } from '@/components/ui/TextBox';
import { LIMITS } from '@/domain/limits';
import { suggest, valuesInUse } from '@/domain/suggestions';
import { countWishes } from '@/domain/text';
import type { Wish } from '@/domain/types';
import { useWishes } from '@/hooks/useLibrary';
import { detailSchema } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { setCategories } from './batches';

const MOST_SUGGESTIONS = 8;

const schema = z.object({
  category: detailSchema.refine((category) => category !== null, 'Enter or choose a category'),
});

interface Props {
  wishes: readonly Wish[];
  onClose: () => void;
}

export function CategorySheet({ wishes, onClose }: Props): ReactElement {
  const known = valuesInUse(useWishes(), 'category');
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { category: '' } });
  const choose = (category: string | null): void => {
    onClose();
    void setCategories(wishes, category);
  };
  return (
    <FormSheet
      title={`Category of ${countWishes(wishes.length, deviceLocale())}`}
      form={form}
      store={({ category }) => setCategories(wishes, category)}
      onClose={onClose}
    >
      {(save) => (
        <Controller
          control={form.control}
          name="category"
          render={({ field, fieldState: { error } }) => (
            <>
              <Field
                label="Category"
                error={error?.message}
                aside={<Counter text={field.value} limit={LIMITS.detail} />}
              >
                <TextBox
                  ref={field.ref}
                  label="Category"
                  autoCapitalize="words"
                  returnKeyType="done"
                  invalid={error !== undefined}
                  value={field.value}
                  onChangeText={field.onChange}
                  onSubmitEditing={save}
                />
              </Field>
              <ChipRow>
                {suggest(known, field.value, MOST_SUGGESTIONS).map((category) => (
                  <Chip
                    key={category}
                    label={category}
                    spokenLabel={`Use ${category}`}
                    onPress={() => field.onChange(category)}
                  />
                ))}
              </ChipRow>
              {wishes.some(({ category }) => category !== null) && (
                <Button kind="plain" label="Remove category" onPress={() => choose(null)} />
              )}
            </>
          )}
        />
      )}
    </FormSheet>
  );
}
