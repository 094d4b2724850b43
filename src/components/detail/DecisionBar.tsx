import { router, useFocusEffect } from 'expo-router';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { dueWishes, nextDue, WAIT_DAYS, type Answer } from '@/domain/planning/decisions';
import { isDue } from '@/domain/wish/status';
import type { Wish } from '@/domain/types';
import { useWishes } from '@/hooks/library/useLibrary';
import { useSingleRun } from '@/hooks/async/useSingleRun';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { goHome, openWish, wishRoute } from '@/services/navigation';
import { answerQuestion } from '@/stores/actions/planActions';
import { row, spacing } from '@/theme';

const ANSWERS: (readonly [Answer, string])[][] = [
  [
    ['keep', 'Still want it'],
    ['buy', 'Bought it'],
    ['letGo', 'Let it go'],
  ],
  WAIT_DAYS.map((days) => [days, `Wait ${days} days`]),
];

/** The wishes whose question is on the focused screen. There are two only during a transition. */
const focusedIds = new Set<string>();

/** After an Undo, this wish replaces the next question, so that Back still leaves all of them. */
function returnTo(id: string): void {
  if (focusedIds.size === 0) openWish(id);
  else if (!focusedIds.has(id)) router.replace(wishRoute(id));
}

/**
 * Asks about a wish that is due, and then opens the next one. It stands at the foot of the screen, so
 * that the answers stay in view while the page scrolls.
 */
export function DecisionBar({ wish }: { wish: Wish }): ReactElement {
  const { id } = wish;
  const locale = deviceLocale();
  const today = useToday();
  const wishes = useWishes();
  const due = useMemo(() => dueWishes(wishes, today), [wishes, today]);
  const [, runOnce] = useSingleRun();
  useFocusEffect(
    useCallback(() => {
      focusedIds.add(id);
      return () => void focusedIds.delete(id);
    }, [id])
  );

  const open = isDue(wish, today);
  const others = due.length - (open ? 1 : 0);
  const next = nextDue(due, id);
  const openNext = next && ((): void => router.replace(wishRoute(next.id)));
  const answer = (given: Answer): void => {
    // What was paid shows on this screen, which the next question is about to replace.
    const correct = { label: 'Correct the amount', onPress: () => openWish(id) };
    const actions = given === 'buy' && next ? [correct] : [];
    runOnce(async () => {
      if (await answerQuestion(wish, given, actions, () => returnTo(id))) openNext?.();
    });
  };

  return (
    <View style={styles.bar}>
      <View style={styles.heading}>
        <Text variant="subheading" role="heading" maxFontSizeMultiplier={1.4}>
          {open ? 'Time to decide' : 'Decided'}
        </Text>
        {others > 0 && (
          <View>
            <Badge tone="amber" label={`${others.toLocaleString(locale)} more`} />
          </View>
        )}
      </View>
      {open &&
        ANSWERS.map((line, at) => (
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
      {!open && !openNext && (
        <Text variant="small" maxFontSizeMultiplier={1.4}>
          Nothing else is waiting for a decision.
        </Text>
      )}
      {!open && (
        <Button
          kind="outlined"
          label={openNext ? 'Next to decide' : 'Back to lists'}
          onPress={openNext ?? goHome}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingBottom: spacing.sm },
  heading: { ...row, justifyContent: 'space-between', gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  answer: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
