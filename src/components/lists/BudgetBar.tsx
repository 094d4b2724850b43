import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BudgetMeter, spendingAccessibilityLabel } from '@/components/planner/BudgetMeter';
import { InBudgetSheet } from '@/components/planner/InBudgetSheet';
import { Touchable } from '@/components/ui/Touchable';
import { useList } from '@/hooks/library/useLibrary';
import { useSpending } from '@/hooks/library/useSpending';
import { spacing } from '@/theme';
import { ListEditor } from './ListEditor';

/** A view's budget, if it is a list that has one. A tap shows what is in budget. */
export const BudgetBar = memo(function BudgetBar({
  listId,
}: {
  listId: string;
}): ReactElement | null {
  const list = useList(listId);
  const spending = useSpending(list);
  const [sheet, setSheet] = useState<'fit' | 'edit' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      {spending && (
        <Touchable
          aria-label={`Budget: ${spendingAccessibilityLabel(spending)}`}
          onPress={() => setSheet('fit')}
          style={styles.bar}
        >
          <BudgetMeter opens spending={spending} />
        </Touchable>
      )}
      {spending && sheet === 'fit' && (
        <InBudgetSheet spending={spending} onEdit={() => setSheet('edit')} onClose={close} />
      )}
      {list && sheet === 'edit' && <ListEditor forBudget list={list} onClose={close} />}
    </>
  );
});

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
