import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface KeyboardPageProps {
  /** The room to keep between the focused field and the keyboard. */
  clearance: number;
  contentStyle: StyleProp<ViewStyle>;
  foot: ReactNode;
  children: ReactNode;
}
