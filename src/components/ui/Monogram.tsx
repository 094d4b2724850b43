import type { ReactElement } from 'react';
import { Text } from './Text';

/** A letter that stands in for a picture. It is decoration, and no part of any name. */
export function Monogram({ letter }: { letter: string }): ReactElement {
  return (
    <Text aria-hidden variant="title" allowFontScaling={false}>
      {letter}
    </Text>
  );
}
