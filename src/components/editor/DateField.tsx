import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateTimeInput } from '@/components/ui/DateTimeInput';
import { Field } from '@/components/ui/Field';
import { addDays } from '@/domain/dates/dates';
import { useToday } from '@/hooks/device/useToday';
import { editFields } from '@/stores/edit';
import { spacing } from '@/theme';
import { useInput, type Editor } from './useEditor';

const DATES = {
  decisionDate: {
    label: 'Decision date',
    hint: 'On this day the app asks whether you still want it.',
    verb: 'decide',
    shortcuts: { 'In a week': 7, 'In 30 days': 30 },
  },
  targetDate: {
    label: 'Target date',
    hint: 'When you want it by. A near day raises the score.',
    verb: 'buy',
    shortcuts: {},
  },
};

interface Props {
  editor: Editor;
  name: keyof typeof DATES;
}

export function DateField({ editor, name }: Props): ReactElement {
  const { value, error, register } = useInput(editor, name);
  const today = useToday();
  const { label, hint, verb, shortcuts } = DATES[name];
  const offered = Object.entries<number>(shortcuts);
  const setDay = (day: string): boolean => editFields(editor.id, { [name]: day });
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.parts}>
        <DateTimeInput
          ref={register}
          mode="date"
          label={label}
          placeholder={`When to ${verb} by`}
          value={value || null}
          onChange={(day) => setDay(day ?? '')}
        />
        {(offered.length > 0 || value !== '') && (
          <ChipRow>
            {offered.map(([words, days]) => (
              <Chip
                key={days}
                label={words}
                spokenLabel={`${words}, to ${verb}`}
                onPress={() => setDay(addDays(today, days))}
              />
            ))}
            {value !== '' && (
              <Chip
                label="Clear"
                spokenLabel={`Clear the day to ${verb}`}
                onPress={() => setDay('')}
              />
            )}
          </ChipRow>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ parts: { gap: spacing.sm } });
