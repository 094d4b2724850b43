import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { describeDue } from '@/domain/dates/dates';
import { SCORE_MAXIMUMS, scoreParts, wishScore } from '@/domain/wish/score';
import { isDue } from '@/domain/wish/status';
import type { Wish } from '@/domain/types';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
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
      <View style={styles.top}>
        <Text variant="subheading" role="heading" aria-label={`Wish score ${score} of 100`}>
          {`Wish score ${score}`}
        </Text>
        {wish.decisionDate !== null && (
          <View>
            <Badge
              label={
                isDue(wish, today)
                  ? 'Ready to decide'
                  : `Decide: ${describeDue(wish.decisionDate, today, deviceLocale())}`
              }
            />
          </View>
        )}
      </View>
      <View style={styles.parts}>
        {PARTS.map(([part, name]) => (
          <View key={part} accessible style={styles.part}>
            <Meter share={parts[part] / SCORE_MAXIMUMS[part]} />
            <View>
              <Text variant="caption" maxFontSizeMultiplier={1.6}>
                {name}
              </Text>
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.6}
                quiet
              >{`${parts[part]} of ${SCORE_MAXIMUMS[part]}`}</Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardBox, gap: spacing.sm, padding: spacing.md },
  top: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  parts: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 1, gap: spacing.xs },
});
