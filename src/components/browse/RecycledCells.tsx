import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import type { WishOrDivider } from '@/domain/browse/sections';
import { useRecyclingKeys } from './useRecyclingKeys';

type Draw = (index: number, slot: number) => ReactElement[];

interface Props {
  rows: readonly WishOrDivider[];
  /** The indexes of the rows to draw. */
  drawn: number[];
  draw: Draw;
}

/** Gives each drawn row a slot to key its cell by. */
export function RecycledCells({ rows, drawn, draw }: Props): ReactElement {
  const slots = useRecyclingKeys(drawn.map((index) => (rows[index] as WishOrDivider).id));
  const cells = drawn.map((index, at) => ({ index, slot: slots[at] as number }));
  // A browser reads cells in the order given. A phone goes by position, and moves no view this way.
  if (Platform.OS !== 'web') cells.sort((a, b) => a.slot - b.slot);
  return <Cells cells={cells} draw={draw} />;
}

interface CellsProps {
  cells: { index: number; slot: number }[];
  draw: Draw;
}

/** Apart, since React repeats the render in which the slots change. */
function Cells({ cells, draw }: CellsProps): ReactNode {
  return cells.flatMap(({ index, slot }) => draw(index, slot));
}
