import { useState, type ReactElement } from 'react';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { Progress } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { shopHost } from '@/domain/links/links';
import { wishesToCheck } from '@/domain/prices/priceCheck';
import { describeNothingToCheck } from '@/domain/prices/priceCheckWords';
import type { Wish } from '@/domain/types';
import { usePriceChecks } from './usePriceChecks';
import { deviceLocale } from '@/services/device/locale';
import { CheckedPrices } from './CheckedPrices';

interface Props {
  wishes: readonly Wish[];
  onClose: () => void;
}

/** Checks the price of one wish or of many as it opens, so only a tap may open it. */
export function CheckPricesSheet({ wishes, onClose }: Props): ReactElement {
  const locale = deviceLocale();
  const [linked] = useState(() => wishesToCheck(wishes));
  const [leftOut] = useState(wishes.length - linked.length);
  const { done, checks, cancel } = usePriceChecks(linked);
  const [first, second] = linked;

  if (first && checks) {
    return (
      <CheckedPrices checks={checks} asked={linked.length} leftOut={leftOut} onClose={onClose} />
    );
  }
  return (
    <Sheet
      title={wishes.length === 1 ? 'Check price' : 'Check prices'}
      holdsWork={second !== undefined}
      onClose={onClose}
    >
      {!first && <Text>{describeNothingToCheck(wishes, locale)}</Text>}
      {first && !second && <LoadingLine shop={shopHost(first.url)} onCancel={onClose} />}
      {second && (
        <Progress
          label={`Checked ${done.toLocaleString(locale)} of ${linked.length.toLocaleString(locale)}`}
          done={done}
          total={linked.length}
          onCancel={done === 0 ? onClose : cancel}
        />
      )}
    </Sheet>
  );
}
