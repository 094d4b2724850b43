import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describePurchaseLoss } from '@/domain/wish/purchase';
import { deviceLocale } from '@/services/device/locale';
import {
  answerPurchaseQuestion,
  usePurchaseQuestionStore,
} from '@/stores/screen/purchaseQuestionStore';

const keep = (): void => answerPurchaseQuestion(false);
const remove = (): void => answerPurchaseQuestion(true);

/** Asks before a change of status removes what was paid and when. */
export function PurchaseQuestion(): ReactElement | null {
  const purchases = usePurchaseQuestionStore(({ question }) => question?.purchases);
  if (!purchases) return null;
  const locale = deviceLocale();
  const what =
    purchases.length > 1 ? `${purchases.length.toLocaleString(locale)} purchases` : 'the purchase';
  return (
    <Sheet title={`Remove ${what}?`} onClose={keep}>
      <Text>{describePurchaseLoss(purchases, locale)}</Text>
      <Button kind="danger" label={`Remove ${what}`} onPress={remove} />
      <Button kind="outlined" label="Cancel" onPress={keep} />
    </Sheet>
  );
}
