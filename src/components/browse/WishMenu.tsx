import type { ReactElement } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { quickSteps, type StatusStep } from '@/domain/status';
import type { Wish } from '@/domain/types';
import { changeStatus } from './changeStatus';

export const STEP_ICONS: Record<StatusStep['to'], IconName> = {
  paused: 'pause-outline',
  wanted: 'play-outline',
  purchased: 'bag-check-outline',
};

/** What a long press offers. */
export function WishMenu({ wish, onClose }: { wish: Wish; onClose: () => void }): ReactElement {
  return (
    <Sheet title={wish.name} onClose={onClose}>
      <RowGroup>
        {quickSteps(wish.status).map(({ label, to }) => (
          <Row
            key={to}
            label={label}
            icon={STEP_ICONS[to]}
            onPress={() => {
              onClose();
              void changeStatus(wish, to);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
