import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import {
  briefReason,
  describeWait,
  dueWishes,
  nextDue,
  WAITS,
  type Answer,
} from '@/domain/planning/decisions';
import { isDue } from '@/domain/wish/status';
import type { Wish } from '@/domain/types';
import { useWishes } from '@/hooks/library/useLibrary';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { goHome, openWish, wishRoute } from '@/services/navigation';
import { answerQuestion } from '@/stores/actions/planActions';
import { cardBox, cardShadow, row, spacing } from '@/theme';

const ANSWERS: (readonly [Answer, string])[][] = [
  [
    ['keep', 'Still want it'],
    ['buy', 'Bought it'],
    ['letGo', 'Let it go'],
  ],
  WAITS.map((days) => [days, `Wait ${days} days`]),
];

/** The wishes whose card is on the screen in front: one, but for the moment of leading on. */
const inFront = new Set<string>();

/** Takes the place of the question that followed, so that Back still leaves them all. */
function returnTo(id: string): void {
  if (inFront.size === 0) openWish(id);
  else if (!inFront.has(id)) router.replace(wishRoute(id));
}

/**
 * Asks about a wish that is due, and leads on to the next. Once the wish is decided the card keeps
 * its size, so that nothing under it moves.
 */
export function DecisionCard({ wish }: { wish: Wish }): ReactElement {
  const { id } = wish;
  const locale = deviceLocale();
  const today = useToday();
  const wishes = useWishes();
  const due = useMemo(() => dueWishes(wishes, today), [wishes, today]);
  const [, runOnce] = useSingleRun();
  useFocusEffect(
    useCallback(() => {
      inFront.add(id);
      return () => void inFront.delete(id);
    }, [id])
  );

  const open = isDue(wish, today);
  const others = due.length - (open ? 1 : 0);
  const reason = briefReason(wish);
  const next = nextDue(due, id);
  const leadOn = next && ((): void => router.replace(wishRoute(next.id)));
  const answer = (given: Answer): void => {
    // What was paid shows on this screen, which the next question is about to replace.
    const correct = { label: 'Correct the amount', onPress: () => openWish(id) };
    const actions = given === 'buy' && next ? [correct] : [];
    runOnce(async () => {
      if (await answerQuestion(wish, given, actions, () => returnTo(id))) leadOn?.();
    });
  };

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text
          variant="heading"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.fill}
        >
          {open ? 'Time to decide' : 'Decided'}
        </Text>
        {others > 0 && (
          <View>
            <Badge tone="amber" label={`${others.toLocaleString(locale)} more`} />
          </View>
        )}
      </View>
      <View>
        <Text variant="small" quiet>
          {describeWait(wish, today, locale) + (reason === null ? '.' : '. Your reason:')}
        </Text>
        {reason !== null && <Text>{reason}</Text>}
      </View>
      <View>
        <View
          aria-hidden={!open}
          {...{ inert: !open }}
          style={[styles.answers, !open && styles.gone]}
        >
          {ANSWERS.map((line, at) => (
            <View key={at} style={styles.line}>
              {line.map(([given, label]) => (
                <Button
                  key={given}
                  kind="outlined"
                  label={label}
                  onPress={() => answer(given)}
                  style={styles.answer}
                />
              ))}
            </View>
          ))}
        </View>
        {!open && (
          <View style={styles.after}>
            <Text variant="small" style={styles.afterWords}>
              {leadOn ? 'That one is settled.' : 'Nothing else is waiting for a decision.'}
            </Text>
            <Button
              kind="outlined"
              label={leadOn ? 'Next to decide' : 'Back to lists'}
              onPress={leadOn ?? goHome}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardBox, ...cardShadow, gap: spacing.sm, padding: spacing.md },
  heading: { ...row, gap: spacing.sm },
  answers: { gap: spacing.sm, paddingTop: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1, paddingHorizontal: spacing.xs },
  gone: { opacity: 0, pointerEvents: 'none' },
  after: { ...StyleSheet.absoluteFill, justifyContent: 'center', gap: spacing.sm },
  afterWords: { textAlign: 'center' },
  fill: { flex: 1 },
});
