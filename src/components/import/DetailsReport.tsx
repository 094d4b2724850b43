import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ExpandableList } from '@/components/ui/ExpandableList';
import { Text } from '@/components/ui/Text';
import { shopHost } from '@/domain/links/links';
import { CHECK_FAILURES } from '@/domain/prices/priceCheckWords';
import { inSentence, quoted } from '@/domain/text/text';
import type { DetailsOutcome, OtherProduct } from '@/stores/actions/importDetailsActions';
import { cardBox, column, spacing } from '@/theme';

const FAILURES = { ...CHECK_FAILURES, empty: 'The page shows no product' };

function describeProblem(outcome: DetailsOutcome): string | null {
  if (outcome.status === 'failed') return FAILURES[outcome.failure];
  if (outcome.status !== 'loaded' || outcome.unlisted.length === 0) return null;
  const choice = outcome.unlisted.map((field) => quoted(outcome.wish[field] ?? ''));
  return `The page doesn't list ${choice.join(' in ')}`;
}

interface Props {
  outcomes: readonly DetailsOutcome[];
  onAccept: (outcome: OtherProduct) => void;
}

/** The pages of a "Load details" that need the user's attention. */
export function DetailsReport({ outcomes, onAccept }: Props): ReactElement {
  const otherProducts = outcomes.filter((outcome) => outcome.status === 'otherProduct');
  const problems = outcomes.filter(describeProblem);
  return (
    <View style={styles.report}>
      <OtherProducts pages={otherProducts} onAccept={onAccept} />
      {problems.length > 0 && (
        <View style={styles.card}>
          <ExpandableList
            items={problems}
            renderItem={(outcome) => (
              <Text key={outcome.wish.id} variant="small">
                {quoted(outcome.wish.name)} at {shopHost(outcome.wish.url)}:{' '}
                {describeProblem(outcome)}
              </Text>
            )}
          />
        </View>
      )}
    </View>
  );
}

function OtherProducts({
  pages,
  onAccept,
}: Pick<Props, 'onAccept'> & { pages: OtherProduct[] }): ReactElement {
  function renderPage(outcome: OtherProduct): ReactElement {
    const { wish, page } = outcome;
    const shown = page.title ? `“${inSentence(page.title)}”` : 'a page with no name';
    return (
      <View key={wish.id} style={styles.card}>
        <Text numberOfLines={2}>{wish.name}</Text>
        <Text variant="small" quiet>
          Its link leads to {shown}. That may be another product, so nothing was taken.
        </Text>
        <Button
          kind="outlined"
          label="Use this page"
          spokenLabel={`Use this page for ${quoted(wish.name)}`}
          onPress={() => onAccept(outcome)}
        />
      </View>
    );
  }
  return <ExpandableList items={pages} renderItem={renderPage} />;
}

const styles = StyleSheet.create({
  report: { ...column, gap: spacing.sm, marginTop: spacing.sm },
  card: { ...cardBox, gap: spacing.sm, padding: spacing.md },
});
