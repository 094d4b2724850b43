import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { CurrencyButton } from '@/components/ui/CurrencyCode';
import { CurrencySheet } from '@/components/ui/CurrencySheet';
import { readTypedAmount } from '@/domain/money/typedAmount';
import { deviceLocale } from '@/services/device/locale';
import { editFields } from '@/stores/edit';
import { ownCurrencies } from '@/stores/preferences/ownCurrencies';
import { sizes, spacing } from '@/theme';
import { DraftField, type DraftFieldProps } from './DraftField';
import { Offers } from './Offers';
import { useFieldValue } from './useEditor';

const MAX_OFFERED = 3;

const CURRENCY_FIELDS = {
  price: { field: 'currency', label: 'Currency' },
  amountPaid: { field: 'paidCurrency', label: 'Paid in' },
} as const;

interface Props extends DraftFieldProps {
  name: keyof typeof CURRENCY_FIELDS;
  /** A field on the same line, where both fit. */
  neighbour?: ReactNode;
}

/** An amount with its own currency, which is picked or typed as a sign. */
export function MoneyField({ neighbour, ...props }: Props): ReactElement {
  const { editor, name } = props;
  const { field, label } = CURRENCY_FIELDS[name];
  const currency = useFieldValue(editor, field);
  const typed = readTypedAmount(useFieldValue(editor, name), deviceLocale());
  const meant = typed.ok ? typed.currencies : [];
  const [choosing, setChoosing] = useState(false);
  const choose = (code: string): boolean => editFields(editor.id, { [field]: code });

  return (
    <>
      <View style={styles.line}>
        <View style={styles.amount}>
          <DraftField
            {...props}
            inputMode="decimal"
            // Once the field is left, a typed sign's currency stays even if the text is replaced.
            onLeave={() => typed.ok && typed.currency === currency && choose(currency)}
            trailing={<CurrencyButton label={label} code={currency} onOpen={setChoosing} />}
          />
        </View>
        {neighbour}
      </View>
      {meant.length > 0 && !meant.includes(currency) && (
        <Offers caption={meant.length > 1 ? 'Which currency is that?' : 'Which currency is right?'}>
          {sortByLikelihood(meant, currency).map((code) => (
            <Chip key={code} label={code} onPress={() => choose(code)} />
          ))}
          {meant.length > MAX_OFFERED && <Chip label="Other" onPress={() => setChoosing(true)} />}
        </Offers>
      )}
      {choosing && (
        <CurrencySheet
          title={label}
          value={currency}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/** The currencies to offer for an ambiguous amount, with those that the user already has first. */
function sortByLikelihood(meant: string[], current: string): string[] {
  if (meant.length === 1) return [...meant, current];
  const own = ownCurrencies().filter((code) => meant.includes(code));
  return [...new Set([...own, ...meant])].slice(0, MAX_OFFERED);
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  amount: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.tile + spacing.md },
});
