import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { WebsiteMark } from '@/components/ui/Field';
import { SelectBox } from '@/components/ui/SelectBox';
import { Text } from '@/components/ui/Text';
import { readTypedAmount } from '@/domain/typedAmount';
import { useDraft } from '@/hooks/useDraft';
import type { Editor } from '@/hooks/useWishForm';
import { deviceLocale } from '@/services/device/locale';
import { editFields } from '@/stores/edit';
import { centered, sizes } from '@/theme';
import { TextField } from './TextField';

const useCurrency = ({ form }: Editor): string =>
  useWatch({ control: form.control, name: 'currency', exact: true });

export function PriceField({ editor }: { editor: Editor }): ReactElement {
  const currency = useCurrency(editor);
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

export function ComfortField({ editor }: { editor: Editor }): ReactElement {
  return (
    <TextField
      editor={editor}
      name="priceComfort"
      label="Price comfort"
      placeholder="What feels right to pay"
      inputMode="decimal"
      next="url"
      beside={
        <View style={styles.code}>
          <Text quiet>{useCurrency(editor)}</Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ code: { ...centered, minWidth: sizes.touch } });
