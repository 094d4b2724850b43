import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { WebsiteMark } from '@/components/ui/Field';
import { SelectBox } from '@/components/ui/SelectBox';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money';
import { readTypedAmount } from '@/domain/typedAmount';
import { useDraft } from '@/hooks/useDraft';
import type { Editor } from '@/hooks/useWishForm';
import { amountOf } from '@/schemas/forms';
import { deviceLocale } from '@/services/device/locale';
import { ownCurrencies } from '@/stores/preferences/ownCurrencies';
import { editFields, takePagePrice } from '@/stores/edit';
import { Offers } from './Offers';
import { TextField } from './TextField';
import { useFieldValue } from './useFieldValue';

const MOST_OFFERED = 3;

export function PriceField({ editor }: { editor: Editor }): ReactElement {
  const currency = useFieldValue(editor, 'currency');
  const currencyLoaded = useDraft(editor.id, (draft) => 'currency' in draft.loaded);
  const [choosing, setChoosing] = useState(false);

  const choose = (code: string): boolean => editFields(editor.id, { currency: code });
  const followTypedCurrency = (text: string): void => {
    const typed = readTypedAmount(text, deviceLocale());
    if (typed.ok && typed.currency !== null && typed.currency !== currency) choose(typed.currency);
  };

  return (
    <>
      <TextField
        editor={editor}
        name="price"
        label="Price"
        inputMode="decimal"
        next="whyIWantIt"
        onChangeText={followTypedCurrency}
        aside={currencyLoaded ? <WebsiteMark /> : <Text variant="small">Currency</Text>}
        beside={<SelectBox label="Currency" value={currency} onPress={() => setChoosing(true)} />}
      />
      <WhichCurrency editor={editor} onChoose={choose} onOther={() => setChoosing(true)} />
      <OtherPrices editor={editor} />
      {choosing && (
        <CurrencySheet
          title="Currency"
          value={currency}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

interface WhichProps {
  editor: Editor;
  onChoose: (code: string) => void;
  onOther: () => void;
}

/** Asks about a sign, such as $ in a EUR wish, that several other currencies share. */
function WhichCurrency({ editor, onChoose, onOther }: WhichProps): ReactElement | null {
  const currency = useFieldValue(editor, 'currency');
  const typed = readTypedAmount(useFieldValue(editor, 'price'), deviceLocale());
  const meant = typed.ok ? typed.currencies : [];
  if (meant.length === 0 || meant.includes(currency)) return null;
  const likeliest = new Set([...ownCurrencies().filter((code) => meant.includes(code)), ...meant]);
  return (
    <Offers caption="Which currency is that?">
      {[...likeliest].slice(0, MOST_OFFERED).map((code) => (
        <Chip key={code} label={code} onPress={() => onChoose(code)} />
      ))}
      {meant.length > MOST_OFFERED && <Chip label="Other" onPress={onOther} />}
    </Offers>
  );
}

function OtherPrices({ editor }: { editor: Editor }): ReactElement | null {
  const locale = deviceLocale();
  const own = useFieldValue(editor, 'currency');
  const shown = amountOf(useFieldValue(editor, 'price'), locale);
  const others = useDraft(editor.id, (draft) => draft.pagePrices)?.filter(
    ({ price, currency }) => price !== shown || (currency ?? own) !== own
  );
  if (!others?.length) return null;
  return (
    <Offers caption="Also on the page">
      {others.slice(0, MOST_OFFERED).map((other) => {
        const label = formatMoney(other.price, other.currency ?? own, locale);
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
