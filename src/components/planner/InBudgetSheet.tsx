import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openWish } from '@/services/navigation';
import { Button } from '@/components/ui/Button';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeFit, describeUncounted, fitOf, type Spending } from '@/domain/budget';
import { formatMoney } from '@/domain/money';
import type { Wish } from '@/domain/types';
import { useWishes } from '@/hooks/useLibrary';
import { useToday } from '@/hooks/useToday';
import { deviceLocale } from '@/services/device/locale';
import { outline, radius, row, sizes, spacing } from '@/theme';
import { SheetList } from '@/components/ui/SheetList';

interface Props {
  listId: string;
  spending: Spending;
  onEdit: () => void;
  onClose: () => void;
}

export function InBudgetSheet({ listId, spending, onEdit, onClose }: Props): ReactElement {
  const wishes = useWishes();
  const today = useToday();
  const fit = useMemo(
    () => fitOf(listId, spending, wishes, today),
    [listId, spending, wishes, today]
  );
  const locale = deviceLocale();
  const uncounted = describeUncounted(fit.uncounted, locale);
  return (
    <SheetList
      title="What fits"
      header={
        <View style={styles.header}>
          <Text variant="subheading">{describeFit(fit, spending, locale)}</Text>
          <Text variant="small" quiet>
            Wanted wishes, from the highest score down.
          </Text>
          {uncounted !== null && <Text variant="small">{uncounted}</Text>}
        </View>
      }
      groups={[
        ['In budget', fit.fitting],
        ['Beyond it', fit.beyond],
      ]}
      keyOf={({ id }) => id}
      renderItem={(wish) => <PricedRow wish={wish} />}
      footer={<Button kind="outlined" label="Change budget" onPress={onEdit} style={styles.fill} />}
      onClose={onClose}
    />
  );
}

function PricedRow({ wish }: { wish: Wish }): ReactElement {
  const price = formatMoney(wish.price ?? 0, wish.currency, deviceLocale());
  return (
    <Touchable
      aria-label={`${wish.name}, ${price}`}
      onPress={() => openWish(wish.id)}
      style={styles.row}
    >
      <Picture small imagePath={wish.imagePath} name={wish.name} style={styles.picture} />
      <Text numberOfLines={2} style={styles.fill}>
        {wish.name}
      </Text>
      <Text variant="small" style={styles.price}>
        {price}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  row: { ...row, gap: spacing.sm, paddingVertical: spacing.xs },
  picture: { ...outline, width: sizes.field + spacing.sm, aspectRatio: 1, borderRadius: radius.sm },
  price: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
  fill: { flex: 1 },
});
