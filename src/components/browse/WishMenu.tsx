import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { quickSteps } from '@/domain/status';
import type { Wish } from '@/domain/types';
import { changeStatus } from '@/stores/actions/planActions';
import { selectOnly } from '@/stores/screen/selectionStore';
import { STATUS_ICONS } from './statusIcons';

/** What a long press offers. */
export function WishMenu({ wish, onClose }: { wish: Wish; onClose: () => void }): ReactElement {
  return (
    <Sheet title={wish.name} onClose={onClose}>
      <RowGroup>
        {quickSteps(wish.status).map(({ label, to }) => (
          <Row
            key={to}
            label={label}
            icon={STATUS_ICONS[to]}
            onPress={() => {
              onClose();
              void changeStatus(wish, to);
            }}
          />
        ))}
        <Row
          label="Select"
          icon="checkmark-circle-outline"
          onPress={() => {
            onClose();
            selectOnly([wish.id]);
          }}
        />
      </RowGroup>
    </Sheet>
  );
}
