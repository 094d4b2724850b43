import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TickRow } from '@/components/ui/TickRow';
import { shopOf } from '@/domain/links';
import {
  canTake,
  CHECK_FAILURES,
  describeDoubt,
  describeFound,
  type PriceCheck,
} from '@/domain/priceCheck';
import { deviceLocale } from '@/services/device/locale';
import { spacing, tones } from '@/theme';

interface Props {
  check: PriceCheck;
  ticked: boolean;
  onToggle: () => void;
}

/** One wish's outcome. It has a tick if there is a new price to take. */
export function CheckedRow({ check, ticked, onToggle }: Props): ReactElement {
  const locale = deviceLocale();
  const { wish, prices, failure } = check;
  const outcome = prices
    ? describeFound(wish, prices[0], null, locale)
    : `${shopOf(wish.url)}: ${CHECK_FAILURES[failure]}`;
  const doubt = prices ? describeDoubt(check, locale) : null;
  const takeable = prices !== undefined && canTake(wish, prices[0]);
  const words = (
    <>
      <Text variant="strong" numberOfLines={2}>
        {wish.name}
      </Text>
      <Text variant="small" quiet={!takeable}>
        {outcome}
      </Text>
      {doubt !== null && (
        <Text variant="caption" style={styles.doubt}>
          {doubt}
        </Text>
      )}
    </>
  );
  if (!takeable) {
    return (
      <View accessible style={styles.plain}>
        {words}
      </View>
    );
  }
  const label = [wish.name, outcome, doubt].filter(Boolean).join(', ');
  return (
    <TickRow label={label} ticked={ticked} onToggle={onToggle}>
      {words}
    </TickRow>
  );
}

const styles = StyleSheet.create({
  plain: { paddingVertical: spacing.sm },
  doubt: { color: tones.amber.text },
});
