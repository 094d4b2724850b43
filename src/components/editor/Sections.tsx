import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';
import { useAfterPaint } from '@/hooks/useAfterPaint';
import type { Editor } from '@/hooks/useWishForm';
import { spacing } from '@/theme';
import { AmountField } from './AmountField';
import { ListField, PriorityField, StatusField } from './ChoiceFields';
import { DateField } from './DateField';
import { LinkField } from './LinkField';
import { PictureField } from './PictureField';
import { PriceField } from './PriceField';
import { SuggestingField } from './SuggestingField';
import { TextField } from './TextField';

/** Every field, in the order that people think of them. Save moves to the first error in it. */
export function Sections({ editor }: { editor: Editor }): ReactElement {
  const { name, url } = editor.form.getValues();
  // A tap is answered with the top of the form, and the rest follows. A loaded link shows it all.
  const whole = useAfterPaint() || (editor.isNew && url !== '');
  return (
    <>
      <Section>
        <PictureField editor={editor} />
        <TextField
          editor={editor}
          wraps
          name="name"
          label="Name"
          placeholder="What do you wish for?"
          limit={LIMITS.name}
          autoFocus={!name && !url}
          next="price"
        />
        <PriceField editor={editor} />
      </Section>
      {whole && <LaterSections editor={editor} />}
    </>
  );
}

function LaterSections({ editor }: { editor: Editor }): ReactElement {
  return (
    <>
      <Section>
        <ListField editor={editor} />
        <PriorityField editor={editor} />
        <StatusField editor={editor} />
      </Section>
      <Section title="Your plan">
        <TextField
          multiline
          editor={editor}
          name="whyIWantIt"
          label="Why I want it"
          limit={LIMITS.note}
        />
        <AmountField
          editor={editor}
          name="priceComfort"
          label="Price comfort"
          placeholder="What feels right to pay"
          next="url"
        />
        <DateField editor={editor} name="decisionDate" label="Decision date" />
      </Section>
      <Section title="Details">
        <LinkField editor={editor} />
        <SuggestingField editor={editor} name="brand" label="Brand" next="size" />
        <View style={styles.pair}>
          <View style={styles.half}>
            <TextField
              editor={editor}
              name="size"
              label="Size"
              limit={LIMITS.detail}
              next="color"
            />
          </View>
          <View style={styles.half}>
            <TextField
              editor={editor}
              name="color"
              label="Colour"
              limit={LIMITS.detail}
              next="category"
            />
          </View>
        </View>
        <SuggestingField editor={editor} name="category" label="Category" next="notes" />
        <DateField editor={editor} name="targetDate" label="Target date" />
        <TextField multiline editor={editor} name="notes" label="Notes" limit={LIMITS.note} />
      </Section>
    </>
  );
}

function Section({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text variant="heading" role="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginBottom: spacing.md },
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
