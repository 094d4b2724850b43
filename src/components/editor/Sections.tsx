import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/domain/limits';
import { spacing } from '@/theme';
import { ListField, PriorityField, StatusField } from './ChoiceFields';
import { ComfortField } from './ComfortField';
import { DateField } from './DateField';
import { DraftField } from './DraftField';
import { LinkField } from './LinkField';
import { NameField } from './NameField';
import { PictureField } from './PictureField';
import { PriceField } from './PriceField';
import { ScoreLine } from './ScoreLine';
import { SuggestingField } from './SuggestingField';
import type { Editor } from './useEditor';

/** The width of screen that two fields need in one row, at the usual size of text. */
const ROOM_FOR_TWO = 300;

/** Every field, in the order that people think of them. Save moves to the first error in it. */
export function Sections({ editor }: { editor: Editor }): ReactElement {
  const detail = { editor, limit: LIMITS.detail, narrow: true };
  return (
    <>
      <Section>
        <PictureField editor={editor} />
        <NameField editor={editor} />
        <PriceField editor={editor} />
        <Pair>
          <DraftField {...detail} name="size" label="Size" next="color" />
          <DraftField {...detail} name="color" label="Colour" next="brand" />
        </Pair>
        <Pair>
          <SuggestingField {...detail} name="brand" label="Brand or author" next="category" />
          <SuggestingField {...detail} name="category" label="Category" next="whyIWantIt" />
        </Pair>
        <ListField editor={editor} />
        <PriorityField editor={editor} />
      </Section>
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
        <DraftField multiline editor={editor} name="notes" label="Notes" limit={LIMITS.note} />
      </Section>
    </>
  );
}

function Pair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const inRow = width / fontScale >= ROOM_FOR_TWO;
  return (
    <View style={[styles.pair, inRow && styles.row]}>
      <View style={inRow && styles.half}>{children[0]}</View>
      <View style={inRow && styles.half}>{children[1]}</View>
    </View>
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
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
});
