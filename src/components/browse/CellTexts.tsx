// These are the same on a tile and in a row, so a switch between them leaves them alone.
import { memo, type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import type { Signal } from '@/domain/types';
import { sizes } from '@/theme';
import { FACT_SCALE, NAME_SCALE } from './cellSize';
import { SIGNAL_STYLES, styles } from './cellStyles';

interface NameProps {
  name: string;
  small: boolean;
  besideTick: boolean;
}

export const Name = memo(function Name({ name, small, besideTick }: NameProps): ReactElement {
  return (
    <Text
      variant={small ? 'label' : 'strong'}
      numberOfLines={small ? 1 : 2}
      maxFontSizeMultiplier={small ? FACT_SCALE : NAME_SCALE}
      style={[styles.name, besideTick && { paddingEnd: small ? sizes.smallIcon : sizes.icon }]}
    >
      {name}
    </Text>
  );
});

interface FactProps {
  text: string;
  /** The signal that the text names, if any. */
  signal: Signal | null;
}

export const Fact = memo(function Fact({ text, signal }: FactProps): ReactElement {
  return (
    <Text
      variant="caption"
      quiet
      numberOfLines={1}
      maxFontSizeMultiplier={FACT_SCALE}
      style={[styles.fact, signal && SIGNAL_STYLES[signal]]}
    >
      {text}
    </Text>
  );
});
