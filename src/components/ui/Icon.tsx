import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, sizes } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the control around an icon carries the name. */
export function Icon({ name, size = sizes.icon, color = colors.ink }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
