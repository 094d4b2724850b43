import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { amountIn, typedTotal } from '@/domain/draft/formAmounts';
import {
  currentOffer,
  isFromWebsite,
  pricesToOffer,
  type DraftView,
} from '@/domain/draft/draftView';
import { offeredPrices } from '@/domain/draft/pageFields';
import { formatMoney } from '@/domain/money/money';
import { readQuantity } from '@/domain/wish/quantity';
import { deviceLocale } from '@/services/device/locale';
import { editFields, takePagePrice } from '@/stores/edit';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { spacing } from '@/theme';
import { MoneyField } from './MoneyField';
import { Offers } from './Offers';
import { QuantityField } from './QuantityField';
import { SoldOutNotice } from './SoldOutNotice';
import { useDraftView, useFieldValue, type Editor } from './useEditor';
import { VariantChoices } from './VariantChoices';

export function PriceField({ editor }: { editor: Editor }): ReactElement {
  const locale = deviceLocale();
  const price = useFieldValue(editor, 'price');
  const currency = useFieldValue(editor, 'currency');
  const quantity = useFieldValue(editor, 'quantity');
  const currencyRemark = useDraftView(editor, describeCurrencySource);
  const givenInOther = useDraftView(
    editor,
    ({ draft }) => (draft.givenIn.price ?? currency) !== currency
  );
  const count = readQuantity(quantity) ?? 1;
  const total = count > 1 ? typedTotal({ price, currency, quantity }, locale) : null;
  const amount = amountIn(currency, price, locale);

  return (
    <View style={styles.field}>
      <MoneyField
        editor={editor}
        name="price"
        label="Price"
        next="size"
        neighbour={<QuantityField editor={editor} />}
      />
      {currencyRemark !== null && (
        <Text variant="caption" quiet>
          {currencyRemark}
        </Text>
      )}
      {givenInOther && amount === null && <KeepSavedPrice editor={editor} />}
      {total && (
        <Text variant="small" aria-live="polite">
          {`${formatMoney(total.amount, currency, locale)} for ${count}`}
        </Text>
      )}
      <VariantChoices editor={editor} />
      <SoldOutNotice editor={editor} />
      <OtherPrices editor={editor} />
    </View>
  );
}

/** The price's "from website" covers its currency too, unless only one of them is the page's. */
function describeCurrencySource(view: DraftView): string | null {
  const { form, saved } = view;
  const offer = currentOffer(view);
  if (!offer || form.price === '') return null;
  const isOnPage = offeredPrices(offer).some(({ currency }) => currency === form.currency);
  if (isFromWebsite(view, 'price'))
    return isOnPage ? null : 'The currency is not from the website.';
  const usual = saved.currency || useSettingsStore.getState().defaultCurrency;
  return isOnPage && form.currency !== usual ? 'The currency is from the website.' : null;
}

/** For a typed price whose wish has since been given another currency by a price check. */
function KeepSavedPrice({ editor }: { editor: Editor }): ReactElement | null {
  const amount = useDraftView(editor, ({ wish }) => wish?.price ?? null);
  const { price, currency } = useDraftView(editor, ({ saved }) => saved);
  if (amount === null) return null;
  return (
    <ChipRow>
      <Chip
        label={`Keep the saved ${formatMoney(amount, currency, deviceLocale())}`}
        onPress={() => editFields(editor.id, { price, currency })}
      />
    </ChipRow>
  );
}

function OtherPrices({ editor }: { editor: Editor }): ReactElement | null {
  const own = useFieldValue(editor, 'currency');
  const others = useDraftView(editor, useShallow(pricesToOffer));
  if (others.length === 0) return null;
  return (
    <Offers caption="Also on the page">
      {others.map((other) => {
        const label = formatMoney(other.price, other.currency ?? own, deviceLocale());
        return (
          <Chip
            key={`${other.price} ${other.currency}`}
            label={label}
            spokenLabel={`Use ${label}`}
            onPress={() => takePagePrice(editor.id, other)}
          />
        );
      })}
    </Offers>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
