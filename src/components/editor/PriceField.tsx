import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { amountIn, typedTotal } from '@/domain/draft/draftFields';
import { formatMoney } from '@/domain/money/money';
import { readQuantity } from '@/domain/wish/quantity';
import { useDraft, usePageOf } from './useDraft';
import { useWish } from '@/hooks/library/useLibrary';
import type { Editor } from './useWishForm';
import { deviceLocale } from '@/services/device/locale';
import { editFields, getSavedFields, takePagePrice } from '@/stores/edit';
import { spacing } from '@/theme';
import { MoneyField } from './MoneyField';
import { Offers } from './Offers';
import { QuantityField } from './QuantityField';
import { SoldOutNotice } from './SoldOutNotice';
import { useFieldValue } from './useFieldValue';

const MOST_OFFERED = 3;

export function PriceField({ editor }: { editor: Editor }): ReactElement {
  const { id } = editor;
  const locale = deviceLocale();
  const price = useFieldValue(editor, 'price');
  const currency = useFieldValue(editor, 'currency');
  const quantity = useFieldValue(editor, 'quantity');
  const priceLoaded = usePageOf(id, ({ loaded }) => 'price' in loaded);
  const currencyLoaded = usePageOf(id, ({ loaded }) => loaded.currency === currency);
  const overtaken = useDraft(id, ({ givenIn }) => (givenIn.price ?? currency) !== currency);
  const count = readQuantity(quantity) ?? 1;
  const total = count > 1 ? typedTotal({ price, currency, quantity }, locale) : null;
  const amount = amountIn(currency, price, locale);

  return (
    <View style={styles.field}>
      <MoneyField
        editor={editor}
        name="price"
        label="Price"
        next="whyIWantIt"
        neighbour={<QuantityField editor={editor} />}
      />
      {/* The price's mark speaks for its currency too, unless only one of them is the page's. */}
      {priceLoaded !== currencyLoaded && (
        <Text variant="caption" quiet>
          {`The currency is ${currencyLoaded ? 'from' : 'not from'} the website.`}
        </Text>
      )}
      {overtaken && amount === null && <SavedPrice id={id} />}
      {total && (
        <Text variant="small" aria-live="polite">
          {`${formatMoney(total.amount, currency, locale)} for ${count}`}
        </Text>
      )}
      <SoldOutNotice id={id} />
      <OtherPrices id={id} amount={amount} currency={currency} />
    </View>
  );
}

/** The way out of a draft whose price a check has overtaken in another currency. */
function SavedPrice({ id }: { id: string }): ReactElement | null {
  const wish = useWish(id);
  if (!wish || wish.price === null) return null;
  const { price, currency } = getSavedFields(id);
  return (
    <ChipRow>
      <Chip
        label={`Keep the saved ${formatMoney(wish.price, currency, deviceLocale())}`}
        onPress={() => editFields(id, { price, currency })}
      />
    </ChipRow>
  );
}

interface OthersProps {
  id: string;
  /** What stands in the field. */
  amount: number | null;
  currency: string;
}

function OtherPrices({ id, amount, currency: own }: OthersProps): ReactElement | null {
  const others = usePageOf(id, (draft) => draft.pagePrices)?.filter(
    ({ price, currency }) => price !== amount || (currency ?? own) !== own
  );
  if (!others?.length) return null;
  return (
    <Offers caption="Also on the page">
      {others.slice(0, MOST_OFFERED).map((other) => {
        const label = formatMoney(other.price, other.currency ?? own, deviceLocale());
        return (
          <Chip
            key={`${other.price} ${other.currency}`}
            label={label}
            spokenLabel={`Use ${label}`}
            onPress={() => takePagePrice(id, other)}
          />
        );
      })}
    </Offers>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
