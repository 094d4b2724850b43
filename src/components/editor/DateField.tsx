import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field } from '@/components/ui/Field';
import { addDays } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import type { Editor } from '@/hooks/useWishForm';
import { editFields } from '@/stores/edit';
import { spacing } from '@/theme';

const SHORTCUTS = Object.entries({ 'In a week': 7, 'In 30 days': 30 });

interface Props {
  editor: Editor;
  name: 'decisionDate' | 'targetDate';
  label: string;
}

export function DateField({ editor, name, label }: Props): ReactElement {
  const { field, fieldState } = useController({ control: editor.form.control, name });
  const today = useToday();
  const verb = name === 'decisionDate' ? 'decide' : 'buy';
  const setDay = (day: string): boolean => editFields(editor.id, { [name]: day });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View style={styles.parts}>
        <DateTimeInput
          ref={field.ref}
          mode="date"
          label={label}
          placeholder={`When to ${verb} by`}
          value={field.value || null}
          onChange={(day) => setDay(day ?? '')}
        />
        <ChipRow>
          {SHORTCUTS.map(([words, days]) => (
            <Chip
              key={days}
              label={words}
              spokenLabel={`${words}, to ${verb}`}
              onPress={() => setDay(addDays(today, days))}
            />
          ))}
          {field.value !== '' && (
            <Chip
              label="Clear"
              spokenLabel={`Clear the day to ${verb}`}
              onPress={() => setDay('')}
            />
          )}
        </ChipRow>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ parts: { gap: spacing.sm } });
