import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '@/components/planner/AmountField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { ErrorText, Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatShortDay } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import {
  canTake,
  describeFound,
  describeMove,
  priceMove,
  strandedComfort,
  type FoundPrices,
} from '@/domain/priceCheck';
import { priceHistoryOf } from '@/domain/priceHistory';
import type { Money } from '@/domain/types';
import { usePriceHistories } from '@/hooks/useLibrary';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSpoken } from '@/hooks/useSpoken';
import { useToday } from '@/hooks/useToday';
import { comfortFormSchema } from '@/schemas/planForms';
import { deviceLocale } from '@/services/device/locale';
import { saveFailureText } from '@/stores/screen/messageStore';
import { takePrices } from '@/stores/actions/planActions';
import { spacing, tones } from '@/theme';

const written = ({ amount, currency }: Money): string =>
  formatMoney(amount, currency, deviceLocale());

/** A page's price beside the saved one, to take or leave. */
export function FoundPrice({
  found: { wish, prices },
  onClose,
}: {
  found: FoundPrices;
  onClose: () => void;
}): ReactElement {
  const locale = deviceLocale();
  const [price, setPrice] = useState(prices[0]);
  const [[saved]] = useState(priceHistoryOf(wish, usePriceHistories().get(wish.id)).slice(-1));
  const today = useToday();
  const [saving, run] = useSingleRun();
  const move = priceMove(wish, price);
  const takeable = canTake(wish, price);
  const stranded = takeable ? strandedComfort(wish, price) : null;
  const { control, handleSubmit, setError, formState, reset } = useForm({
    resolver: zodResolver(comfortFormSchema(locale, price.currency)),
    defaultValues: { amount: '' },
  });

  const take = handleSubmit(({ amount: comfort }) =>
    takePrices([{ wish, price, comfort }]).then(onClose, (error: unknown) =>
      setError('root', { message: saveFailureText(error) })
    )
  );
  const choose = (other: Money): void => {
    if (other.currency !== price.currency) reset();
    setPrice(other);
  };

  const since = saved ? formatShortDay(saved.day, today, locale) : null;
  const outcome = describeFound(wish, price, since, locale);
  const change = describeMove(wish, price, locale);
  useSpoken(outcome);
  return (
    <>
      <View role="status" style={styles.outcome}>
        <Text variant="subheading">{outcome}</Text>
        {change !== null && (
          <Text variant="small" style={move === 'fell' ? styles.fell : styles.rose}>
            {change}
          </Text>
        )}
      </View>
      {prices.length > 1 && (
        <Field label="Prices on the page">
          <ChipRow role="radiogroup" label="Prices on the page">
            {prices.map((one) => (
              <Chip
                key={written(one)}
                role="radio"
                label={written(one)}
                chosen={one === price}
                onPress={() => choose(one)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {stranded && (
        <>
          <Notice
            text={`Your price comfort is ${written(stranded)}, and nothing is converted. Give it in ${price.currency}, or leave it empty to clear it.`}
          />
          <AmountField
            control={control}
            label="Price comfort"
            beside={<Text quiet>{price.currency}</Text>}
          />
        </>
      )}
      <ErrorText>{formState.errors.root?.message}</ErrorText>
      {takeable && <Button label="Use new price" busy={saving} onPress={() => run(take)} />}
      <Button kind="outlined" label={takeable ? 'Keep as it is' : 'Done'} onPress={onClose} />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: spacing.xs },
  fell: { color: tones.green.text },
  rose: { color: tones.amber.text },
});
