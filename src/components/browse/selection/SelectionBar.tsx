import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListPicker } from '@/components/lists/ListPicker';
import { CheckPricesSheet } from '@/components/planner/CheckPricesSheet';
import { PrioritySheet } from '@/components/planner/PrioritySheet';
import { shareWishes } from '@/components/send/send';
import { BarButton } from '@/components/ui/BarButton';
import type { IconName } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Rows';
import { FootBar } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatTotal, sumSelection } from '@/domain/planning/totals';
import { validateAlternatives } from '@/domain/planning/alternatives';
import { STATUS_NAMES } from '@/domain/wish/status';
import { countWishes } from '@/domain/text/text';
import { STATUSES } from '@/domain/types';
import type { Browsing } from '../useBrowse';
import { useToday } from '@/hooks/device/useToday';
import { deviceLocale } from '@/services/device/locale';
import { row, sizes, spacing, tones } from '@/theme';
import { STATUS_ICONS } from '../statusIcons';
import { moveWishes, setAlternatives, setStatuses } from '@/stores/actions/batchActions';
import { CategorySheet } from './CategorySheet';
import { DeleteSheet } from './DeleteSheet';
import { useSelected } from './useSelected';

type Step = 'status' | 'move' | 'category' | 'delete' | 'more' | 'prices' | 'priority';

const BUTTONS: { step: Step; label: string; icon: IconName; color?: string }[] = [
  { step: 'status', label: 'Status', icon: 'flag-outline' },
  { step: 'move', label: 'Move', icon: 'albums-outline' },
  { step: 'category', label: 'Category', icon: 'pricetag-outline' },
  { step: 'delete', label: 'Delete', icon: 'trash-outline', color: tones.red.text },
  { step: 'more', label: 'More', icon: 'ellipsis-horizontal' },
];

/** What can be done to the ticked wishes. It stands where the bottom bar does. */
export function SelectionBar({ view }: { view: Browsing }): ReactElement {
  const selected = useSelected(view.wishes);
  const shown = useSelected(view.tabWishes);
  const [step, setStep] = useState<Step | null>(null);
  const close = (): void => setStep(null);
  const closing = (act: () => unknown) => () => {
    close();
    act();
  };
  const count = countWishes(selected.length, deviceLocale());
  const today = useToday();
  const sum = useMemo(
    () => formatTotal(sumSelection(selected, today), deviceLocale()),
    [selected, today]
  );
  const inOneList = selected.every(({ wishlistId }) => wishlistId === selected[0]?.wishlistId);

  return (
    <FootBar>
      {sum !== '' && (
        <Text variant="strong" maxFontSizeMultiplier={1.2} style={styles.sum}>
          {sum}
        </Text>
      )}
      <View style={styles.bar}>
        {BUTTONS.map(({ step: opened, ...button }) => (
          <BarButton
            key={opened}
            {...button}
            disabled={selected.length === 0}
            onPress={() => setStep(opened)}
          />
        ))}
      </View>
      {step === 'status' && (
        <Sheet title={`Status of ${count}`} onClose={close}>
          <RowGroup>
            {STATUSES.map((status) => (
              <Row
                key={status}
                icon={STATUS_ICONS[status]}
                label={STATUS_NAMES[status]}
                onPress={closing(() => setStatuses(selected, status))}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {step === 'move' && (
        <ListPicker
          title={`Move ${count} to`}
          except={inOneList ? selected[0]?.wishlistId : undefined}
          reason="Name the list to move them to."
          onChoose={(listId) => moveWishes(selected, listId)}
          onClose={close}
        />
      )}
      {step === 'category' && <CategorySheet wishes={selected} onClose={close} />}
      {step === 'delete' && (
        <DeleteSheet wishes={selected} hidden={selected.length - shown.length} onClose={close} />
      )}
      {step === 'more' && (
        <Sheet title={count} onClose={close}>
          <RowGroup>
            <Row icon="flame-outline" label="Priority" onPress={() => setStep('priority')} />
            {selected.length > 1 && (
              <Row
                icon="git-compare-outline"
                label="Only one of these"
                hint={validateAlternatives(selected) ?? 'They count once in totals and the budget'}
                onPress={closing(() => setAlternatives(selected))}
              />
            )}
            <Row icon="refresh-outline" label="Check prices" onPress={() => setStep('prices')} />
            <Row
              icon="share-outline"
              label="Share as text"
              onPress={closing(() => shareWishes([...new Set([...shown, ...selected])]))}
            />
          </RowGroup>
        </Sheet>
      )}
      {step === 'priority' && <PrioritySheet wishes={selected} onClose={close} />}
      {step === 'prices' && <CheckPricesSheet wishes={selected} onClose={close} />}
    </FootBar>
  );
}

const styles = StyleSheet.create({
  sum: { marginBottom: spacing.xs, textAlign: 'center' },
  bar: { ...row, minHeight: sizes.field },
});
