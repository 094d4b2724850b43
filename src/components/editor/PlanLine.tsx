import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View, type ViewStyle } from 'react-native';
import { ComfortText } from '@/components/ui/ComfortText';
import { Text } from '@/components/ui/Text';
import { isDay } from '@/domain/dates';
import { wishScore } from '@/domain/score';
import { useToday } from '@/hooks/useToday';
import type { Editor } from '@/hooks/useWishForm';
import { amountFault, amountOf } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';

const dayOrNone = (text: string): string | null => (isDay(text) ? text : null);

/** An amount in another currency counts as none, since currencies are never compared. */
function amountIn(currency: string, text: string): number | null {
  const locale = deviceLocale();
  return amountFault(text, currency, locale) === null ? amountOf(text, locale) : null;
}

/** The score and the distance from comfort, as they are typed. */
export function PlanLine({ editor, style }: { editor: Editor; style: ViewStyle }): ReactElement {
  const [priority, status, currency, priceText, comfortText, decisionDate, targetDate] = useWatch({
    control: editor.form.control,
    name: ['priority', 'status', 'currency', 'price', 'priceComfort', 'decisionDate', 'targetDate'],
    exact: true,
  });
  const today = useToday();
  const price = amountIn(currency, priceText);
  const priceComfort = amountIn(currency, comfortText);
  const dates = { decisionDate: dayOrNone(decisionDate), targetDate: dayOrNone(targetDate) };
  const score = wishScore({ priority, price, priceComfort, ...dates }, today);
  return (
    <View style={style}>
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
