import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ComfortText } from '@/components/detail/ComfortText';
import { Text } from '@/components/ui/Text';
import { isDay } from '@/domain/dates';
import { wishScore } from '@/domain/score';
import { readTypedAmount } from '@/domain/typedAmount';
import { useToday } from '@/hooks/useToday';
import type { Editor } from '@/hooks/useWishForm';
import { deviceLocale } from '@/services/device/locale';

const dayOrNone = (text: string): string | null => (isDay(text) ? text : null);

function amountOf(text: string): number | null {
  const typed = readTypedAmount(text, deviceLocale());
  return typed.ok ? typed.amount : null;
}

/** The score and the distance from comfort, as they are typed. */
export function PlanLine({ editor }: { editor: Editor }): ReactElement {
  const [priority, status, currency, priceText, comfortText, decisionDate, targetDate] = useWatch({
    control: editor.form.control,
    name: ['priority', 'status', 'currency', 'price', 'priceComfort', 'decisionDate', 'targetDate'],
    exact: true,
  });
  const today = useToday();
  const price = amountOf(priceText);
  const priceComfort = amountOf(comfortText);
  const dates = { decisionDate: dayOrNone(decisionDate), targetDate: dayOrNone(targetDate) };
  const score = wishScore({ priority, price, priceComfort, ...dates }, today);
  return (
    <View style={styles.line}>
      <Text variant="strong" maxFontSizeMultiplier={1.3}>
        {status === 'purchased' ? 'No score once purchased' : `Wish score ${score}`}
      </Text>
      <ComfortText
        variant="caption"
        price={price}
        priceComfort={priceComfort}
        currency={currency}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
});
