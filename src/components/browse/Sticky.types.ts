import type { ReactNode } from 'react';
import type { Animated } from 'react-native';

export interface StickyProps {
  /** Where it rests in its parent. */
  top: number;
  height: number;
  /** How far it can follow the scroll before the end of its section takes it away. */
  travel: number;
  /** Where its parent begins in the scroll view's content. */
  parentTop: number;
  scrollY: Animated.Value;
  children: ReactNode;
}
