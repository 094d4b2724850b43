import type { ReactElement } from 'react';
import { LoadingLine } from '@/components/ui/LoadingLine';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { shopOf } from '@/domain/links';
import { CHECK_FAILURES, type Linked } from '@/domain/priceCheck';
import { usePriceChecks } from '@/hooks/usePriceChecks';
import { FoundPrice } from './FoundPrice';

interface Props {
  wish: Linked;
  onOpenLink: () => void;
  onClose: () => void;
}

/** Loads the wish's page as it opens, so only a tap may open it. */
export function CheckPriceSheet({ wish, onOpenLink, onClose }: Props): ReactElement {
  const check = usePriceChecks([wish]).checks?.[0];
  return (
    <Sheet title="Check price" onClose={onClose}>
      {!check && <LoadingLine shop={shopOf(wish.url)} onCancel={onClose} />}
      {check?.prices && <FoundPrice found={check} onClose={onClose} />}
      {check?.failure && (
        <>
          <Notice text={`${CHECK_FAILURES[check.failure]}. Nothing has changed.`} />
          {check.failure !== 'offline' && (
            <Button kind="outlined" icon="open-outline" label="Open link" onPress={onOpenLink} />
          )}
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
