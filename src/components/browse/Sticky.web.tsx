import type { CSSProperties, ReactElement } from 'react';
import type { StickyProps } from './Sticky.types';

const TRACK: CSSProperties = { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' };
const STUCK: CSSProperties = { position: 'sticky', top: 0, zIndex: 1, pointerEvents: 'auto' };

export function Sticky({ top, height, travel, children }: StickyProps): ReactElement {
  return (
    <div style={{ ...TRACK, top, height: height + travel }}>
      <div style={{ ...STUCK, height }}>{children}</div>
    </div>
  );
}
