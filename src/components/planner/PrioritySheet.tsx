import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { PRIORITY_NAMES } from '@/domain/wish/status';
import { countWishes } from '@/domain/text/text';
import { PRIORITIES, type Wish } from '@/domain/types';
import { deviceLocale } from '@/services/device/locale';
import { setPriorities } from '@/stores/actions/batchActions';

const HIGH_TO_LOW = [...PRIORITIES].reverse();

interface Props {
  wishes: readonly Wish[];
  onClose: () => void;
}

/** Sets the priority of one wish or many, with Undo. */
export function PrioritySheet({ wishes, onClose }: Props): ReactElement {
  const whose = wishes.length > 1 ? ` of ${countWishes(wishes.length, deviceLocale())}` : '';
  return (
    <Sheet title={`Priority${whose}`} onClose={onClose}>
      <RowGroup>
        {HIGH_TO_LOW.map((priority) => {
          const chosen = wishes.every((wish) => wish.priority === priority);
          return (
            <Row
              key={priority}
              label={PRIORITY_NAMES[priority]}
              chosen={chosen}
              onPress={() => {
                onClose();
                if (!chosen) void setPriorities(wishes, priority);
              }}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
