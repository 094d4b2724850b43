import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { goHome, openWish, wishRoute } from '@/services/navigation';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { describeWait, dueWishes, nextDue, WAITS, type Answer } from '@/domain/decisions';
import { isDue } from '@/domain/status';
import type { Wish } from '@/domain/types';
import { useWishes } from '@/hooks/useLibrary';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useToday } from '@/hooks/useToday';
import { deviceLocale } from '@/services/device/locale';
import { answerQuestion } from '@/stores/actions/planActions';
import { cardBox, cardShadow, row, spacing } from '@/theme';
import { DeleteWishSheet } from './DeleteWishSheet';

interface Props {
  wish: Wish;
  /** Deletes the wish, then leaves the screen by `leave`, or else by going back. */
  onDelete: (leave?: () => void) => void;
}

/**
 * Asks about a wish that is due, and leads on to the next. Once the wish is decided the card keeps
 * its size, so that nothing under it moves.
 */
export function Question({ wish, onDelete }: Props): ReactElement {
  const locale = deviceLocale();
  const today = useToday();
  const wishes = useWishes();
  const due = useMemo(() => dueWishes(wishes, today), [wishes, today]);
  const [lettingGo, setLettingGo] = useState(false);
  const [, runOnce] = useSingleRun();

  const open = isDue(wish, today);
  const others = due.length - (open ? 1 : 0);
  const next = nextDue(due, wish.id);
  const leadOn = next && ((): void => router.replace(wishRoute(next.id)));
  const answer = (given: Answer) => (): void => {
    // What was paid shows on this screen, which the next question is about to replace.
    const correct = { label: 'Correct the amount paid', onPress: () => openWish(wish.id) };
    const actions = given === 'buy' && next ? [correct] : [];
    runOnce(async () => (await answerQuestion(wish, given, actions)) && leadOn?.());
  };

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Text variant="heading" role="heading" numberOfLines={1} style={styles.fill}>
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
          {describeWait(wish, today, locale) + (wish.whyIWantIt ? '. Your reason:' : '.')}
        </Text>
        {wish.whyIWantIt !== null && <Text numberOfLines={4}>{wish.whyIWantIt}</Text>}
      </View>
      <View>
        <View
          aria-hidden={!open}
          {...{ inert: !open }}
          style={[styles.answers, !open && styles.gone]}
        >
          <Button label="Still want it" onPress={answer('keep')} />
          <View style={styles.pair}>
            {WAITS.map((days) => (
              <Button
                key={days}
                kind="outlined"
                label={`Wait ${days} days`}
                onPress={answer(days)}
                style={styles.half}
              />
            ))}
          </View>
          <View style={styles.pair}>
            <Button kind="outlined" label="Bought it" onPress={answer('buy')} style={styles.half} />
            <Button
              kind="outlined"
              label="Let it go"
              onPress={() => setLettingGo(true)}
              style={styles.half}
            />
          </View>
        </View>
        {!open && (
          <View style={styles.after}>
            <Text style={styles.afterWords}>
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
      {lettingGo && (
        <DeleteWishSheet
          wish={wish}
          onPause={answer('shelve')}
          onDelete={() => onDelete(leadOn)}
          onClose={() => setLettingGo(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardBox, ...cardShadow, gap: spacing.sm, padding: spacing.md },
  heading: { ...row, gap: spacing.sm },
  answers: { gap: spacing.sm, paddingTop: spacing.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  half: { flexGrow: 1, minWidth: '45%' },
  gone: { opacity: 0, pointerEvents: 'none' },
  after: { ...StyleSheet.absoluteFill, justifyContent: 'center', gap: spacing.md },
  afterWords: { textAlign: 'center' },
  fill: { flex: 1 },
});
