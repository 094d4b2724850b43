import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OrderSheet } from '@/components/lists/OrderSheet';
import { PrioritySheet } from '@/components/planner/PrioritySheet';
import { Picture } from '@/components/ui/Picture';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { listInMyOrder } from '@/domain/browse/pipeline';
import { nameVariant } from '@/domain/page/variants';
import { PRIORITY_NAMES, quickSteps } from '@/domain/wish/status';
import type { Wish } from '@/domain/types';
import type { Browsing } from './useBrowse';
import { moveBeside, moveToTop } from '@/stores/actions/orderActions';
import { changeStatus } from '@/stores/actions/planActions';
import { selectOnly } from '@/stores/screen/selectionStore';
import { outline, radius, sizes } from '@/theme';
import { STATUS_ICONS } from './statusIcons';

interface Props {
  wish: Wish;
  view: Browsing;
  onClose: () => void;
}

interface MenuProps extends Props {
  /** Scrolls the view to a wish. */
  onReveal: (id: string) => void;
}

const renderThumbnail = ({ name, imagePath }: Wish): ReactElement => (
  <Picture small name={name} imagePath={imagePath} style={styles.thumbnail} />
);

const getLabel = (wish: Wish): string => [wish.name, nameVariant(wish)].filter(Boolean).join(', ');

/** What a long press offers, one sheet at a time. */
export function WishMenu({ wish, view, onReveal, onClose }: MenuProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'priority' | 'reorder'>('menu');
  const closing = (act: () => unknown) => () => {
    onClose();
    act();
  };

  if (step === 'priority') return <PrioritySheet wishes={[wish]} onClose={onClose} />;
  if (step === 'reorder') return <MyOrderSheet wish={wish} view={view} onClose={onClose} />;
  return (
    <Sheet title={wish.name} onClose={onClose}>
      <RowGroup>
        {quickSteps(wish.status).map(({ label, to }) => (
          <Row
            key={to}
            label={label}
            icon={STATUS_ICONS[to]}
            onPress={closing(() => changeStatus(wish, to))}
          />
        ))}
        <Row
          label="Priority"
          icon="flame-outline"
          value={PRIORITY_NAMES[wish.priority]}
          onPress={() => setStep('priority')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          label="Move to top"
          icon="push-outline"
          onPress={closing(() => moveToTop(wish, view.viewId, () => onReveal(wish.id)))}
        />
        {view.tabWishes.length > 1 && (
          <Row label="Reorder" icon="swap-vertical" onPress={() => setStep('reorder')} />
        )}
        <Row
          label="Select"
          icon="checkmark-circle-outline"
          onPress={closing(() => selectOnly([wish.id]))}
        />
      </RowGroup>
    </Sheet>
  );
}

function MyOrderSheet({ wish, view: { entries, query, viewId }, onClose }: Props): ReactElement {
  const wishes = useMemo(() => listInMyOrder(entries, query), [entries, query]);
  return (
    <OrderSheet
      title="My order"
      noun="wish"
      items={wishes}
      initialId={wish.id}
      getLabel={getLabel}
      renderLeading={renderThumbnail}
      onMove={({ moved, side, other }) => moveBeside(moved.id, side, other.id, viewId)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...outline, width: sizes.field, height: sizes.field, borderRadius: radius.sm },
});
