import type { IconName } from '@/components/ui/Icon';
import type { Status } from '@/domain/types';

export const STATUS_ICONS: Record<Status, IconName> = {
  wanted: 'heart-outline',
  considering: 'help-circle-outline',
  purchased: 'bag-check-outline',
  paused: 'pause-outline',
};
