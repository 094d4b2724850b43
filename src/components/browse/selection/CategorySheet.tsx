import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { FormSheet } from '@/components/ui/FormSheet';
import { LIMITS } from '@/domain/limits';
import { suggest, valuesInUse } from '@/domain/wish/suggestions';
import { countWishes } from '@/domain/text/text';
import type { Wish } from '@/domain/types';
import { useWishes } from '@/hooks/library/useLibrary';
import { detailSchema } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { setCategories } from '@/stores/actions/batchActions';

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
  const typed = useWatch({ control: form.control, name: 'category' });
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
        <>
          <FormField
            control={form.control}
            name="category"
            label="Category"
            limit={LIMITS.detail}
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={save}
          />
          <ChipRow>
            {suggest(known, typed, MOST_SUGGESTIONS).map((category) => (
              <Chip
                key={category}
                label={category}
                spokenLabel={`Use ${category}`}
                onPress={() =>
                  form.setValue('category', category, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </ChipRow>
          {wishes.some(({ category }) => category !== null) && (
            <Button kind="plain" label="Remove category" onPress={() => choose(null)} />
          )}
        </>
      )}
    </FormSheet>
  );
}
