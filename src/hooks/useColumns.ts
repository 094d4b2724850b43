import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '@/theme';

/** Two columns, and up to four where each gets a tile's width. */
export function useColumns(): number {
  const { width } = useWindowDimensions();
  const fitting = Math.floor((width - spacing.md) / (sizes.tile + spacing.md));
  return Math.min(4, Math.max(2, fitting));
}
