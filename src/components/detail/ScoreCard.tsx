import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { SCORE_MAXIMUMS, scoreParts, wishScore } from '@/domain/score';
import type { Wish } from '@/domain/types';
import { useToday } from '@/hooks/useToday';
import { cardBox, row, spacing } from '@/theme';

const PARTS = [
  ['priority', 'Priority'],
  ['time', 'Time'],
  ['price', 'Price'],
] as const;

export function ScoreCard({ wish }: { wish: Wish }): ReactElement {
  const today = useToday();
  const score = wishScore(wish, today);
  const parts = scoreParts(wish, today);
  return (
    <View style={styles.card}>
      <View accessible role="heading" aria-label={`Wish score ${score} of 100`} style={styles.line}>
        <Text variant="subheading">Wish score</Text>
        <Text variant="display">{score}</Text>
      </View>
      {PARTS.map(([part, name]) => (
        <View key={part} accessible style={styles.part}>
          <View style={styles.line}>
            <Text variant="small">{name}</Text>
            <Text variant="small" quiet>{`${parts[part]} of ${SCORE_MAXIMUMS[part]}`}</Text>
          </View>
          <Meter share={parts[part] / SCORE_MAXIMUMS[part]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardBox, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  line: { ...row, justifyContent: 'space-between' },
  part: { gap: spacing.xs },
});
