import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';
import type { Editor } from './useWishForm';
import { spacing } from '@/theme';
import { ListField, PriorityField, StatusField } from './ChoiceFields';
import { ComfortField } from './ComfortField';
import { DateField } from './DateField';
import { LinkField } from './LinkField';
import { NameField } from './NameField';
import { PictureField } from './PictureField';
import { PriceField } from './PriceField';
import { ScoreLine } from './ScoreLine';
import { SuggestingField } from './SuggestingField';
import { DraftField } from './DraftField';

/** Every field, in the order that people think of them. Save moves to the first error in it. */
export function Sections({ editor, whole }: { editor: Editor; whole: boolean }): ReactElement {
  return (
    <>
      <Section>
        <PictureField editor={editor} />
        <NameField editor={editor} />
        {whole && (
          <>
            <PriceField editor={editor} />
            <ListField editor={editor} />
            <PriorityField editor={editor} />
          </>
        )}
      </Section>
      {whole && <LaterSections editor={editor} />}
    </>
  );
}

function LaterSections({ editor }: { editor: Editor }): ReactElement {
  return (
    <>
      <Section title="Your plan" aside={<ScoreLine editor={editor} />}>
        <DraftField
          multiline
          editor={editor}
          name="whyIWantIt"
          label="Why I want it"
          limit={LIMITS.note}
        />
        <ComfortField editor={editor} />
        <DateField editor={editor} name="decisionDate" />
        <DateField editor={editor} name="targetDate" />
        <StatusField editor={editor} />
      </Section>
      <Section title="Details">
        <LinkField editor={editor} />
        <SuggestingField editor={editor} name="brand" label="Brand" next="size" />
        <View style={styles.pair}>
          <View style={styles.half}>
            <DraftField
              editor={editor}
              name="size"
              label="Size"
              limit={LIMITS.detail}
              next="color"
            />
          </View>
          <View style={styles.half}>
            <DraftField
              editor={editor}
              name="color"
              label="Colour"
              limit={LIMITS.detail}
              next="category"
            />
          </View>
        </View>
        <SuggestingField editor={editor} name="category" label="Category" next="notes" />
        <DraftField multiline editor={editor} name="notes" label="Notes" limit={LIMITS.note} />
      </Section>
    </>
  );
}

interface SectionProps {
  title?: string;
  /** At the far end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

function Section({ title, aside, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <View style={styles.titleLine}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginBottom: spacing.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
