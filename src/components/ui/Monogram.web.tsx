import type { ReactElement } from 'react';
import { colors, type } from '@/theme';

// As generated content, the letter is not taken for a word of its control's label.
const RULE = `[data-monogram]::before {
  content: attr(data-monogram);
  color: ${colors.ink};
  font: ${type.title.fontSize}px ${type.title.fontFamily};
}`;

export function Monogram({ letter }: { letter: string }): ReactElement {
  return (
    <span aria-hidden data-monogram={letter}>
      <style href="monogram" precedence="default">
        {RULE}
      </style>
    </span>
  );
}
