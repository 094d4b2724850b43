import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/theme';

export type TickState = boolean | 'mixed';

/** The mark on a cell or a heading while the user selects. */
export function Tick({ state }: { state: TickState }): ReactElement {
  if (state === false) return <Icon name="ellipse-outline" color={colors.quiet} />;
  return <Icon name={state === 'mixed' ? 'remove-circle' : 'checkmark-circle'} />;
}
