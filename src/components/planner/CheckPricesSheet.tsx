import { useState, type ReactElement } from 'react';
import { Progress } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { worthChecking } from '@/domain/priceCheck';
import type { Wish } from '@/domain/types';
import { usePriceChecks } from '@/hooks/usePriceChecks';
import { deviceLocale } from '@/services/device/locale';
import { CheckedPrices } from './CheckedPrices';

interface Props {
  wishes: readonly Wish[];
  onClose: () => void;
}

/** Checks the prices of these wishes as it opens, so only a tap may open it. */
export function CheckPricesSheet({ wishes, onClose }: Props): ReactElement {
  const [linked] = useState(() => worthChecking(wishes));
  const [leftOut] = useState(wishes.length - linked.length);
  const { done, checks, cancel } = usePriceChecks(linked);
  const [sofar, all] = [done, linked.length].map((n) => n.toLocaleString(deviceLocale()));

  if (linked.length > 0 && checks) {
    return (
      <CheckedPrices checks={checks} asked={linked.length} leftOut={leftOut} onClose={onClose} />
    );
  }
  return (
    <Sheet title="Check prices" holdsWork={linked.length > 0} onClose={onClose}>
      {linked.length === 0 ? (
        <Text>No wish here has a link. Add the shop’s link to a wish to check its price.</Text>
      ) : (
        <Progress
          label={`Checked ${sofar} of ${all}`}
          done={done}
          total={linked.length}
          onCancel={done === 0 ? onClose : cancel}
        />
      )}
    </Sheet>
  );
}
