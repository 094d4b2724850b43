import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Rows';
import { SheetList } from '@/components/ui/SheetList';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/domain/money/money';
import { nameVariant } from '@/domain/page/variants';
import { quoted } from '@/domain/text/text';
import type { Variant } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import type { CheckResult } from './useCheckResults';

interface Props {
  result: CheckResult;
  onPick: (variant: Variant) => void;
  onClose: () => void;
}

export function PickVariantSheet({
  result: { check, choices },
  onPick,
  onClose,
}: Props): ReactElement {
  const renderVariant = (variant: Variant): ReactElement => {
    const currency = variant.currency ?? check.page?.currency ?? check.wish.currency;
    return (
      <Row
        label={nameVariant(variant) || 'No size or colour'}
        hint={variant.inStock === false ? 'Sold out' : undefined}
        value={
          variant.price === null ? 'No price' : formatMoney(variant.price, currency, deviceLocale())
        }
        onPress={() => onPick(variant)}
      />
    );
  };
  return (
    <SheetList
      title="Which one do you want?"
      header={
        <Text
          variant="small"
          quiet
        >{`Your choice is saved with ${quoted(check.wish.name)}, for later checks too.`}</Text>
      }
      groups={[['On the page', choices]]}
      keyOf={(variant) => String(choices.indexOf(variant))}
      renderItem={renderVariant}
      footer={null}
      onClose={onClose}
    />
  );
}
