import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { fitToBudget, type Spending } from '@/domain/planning/budget';
import { describeFit, describeUncounted } from '@/domain/planning/budgetText';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { spacing } from '@/theme';
import { SheetList } from '@/components/ui/SheetList';
import { WishLine } from './WishLine';

interface Props {
  spending: Spending;
  onEdit: () => void;
  onClose: () => void;
}

export function InBudgetSheet({ spending, onEdit, onClose }: Props): ReactElement {
  const today = useToday();
  const fit = useMemo(() => fitToBudget(spending, today), [spending, today]);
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
        ['An alternative counts instead', fit.outranked],
      ]}
      keyOf={({ id }) => id}
      renderItem={(wish) => <WishLine wish={wish} />}
      footer={<Button kind="outlined" label="Change budget" onPress={onEdit} style={styles.fill} />}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xs }, fill: { flex: 1 } });
