import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { isSection, type ViewRow } from '@/domain/browse/sections';
import { useRecyclingKeys } from './useRecyclingKeys';

type RenderRow = (index: number, key: number) => ReactElement[];

interface KeyedRow {
  index: number;
  key: number;
}

interface Props {
  rows: readonly ViewRow[];
  /** The indexes of the rows to draw. */
  drawn: number[];
  renderRow: RenderRow;
}

/** Gives each drawn row a key that a row of its kind has had before. Headings get negative keys. */
export function RecycledCells({ rows, drawn, renderRow }: Props): ReactElement {
  const getId = (index: number): string => (rows[index] as ViewRow).id;
  const headings = drawn.filter((index) => isSection(rows[index] as ViewRow));
  const cells = drawn.filter((index) => !isSection(rows[index] as ViewRow));
  const headingKeys = useRecyclingKeys(headings.map(getId));
  const cellKeys = useRecyclingKeys(cells.map(getId));
  const keyed = [
    ...headings.map((index, at) => ({ index, key: -1 - (headingKeys[at] as number) })),
    ...cells.map((index, at) => ({ index, key: cellKeys[at] as number })),
  ];
  // A browser reads rows in the order given. A phone reads them by position, and in the order of
  // their keys it has no view to move.
  keyed.sort((a, b) => (Platform.OS === 'web' ? a.index - b.index : a.key - b.key));
  return <KeyedRows keyed={keyed} renderRow={renderRow} />;
}

/** A component of its own, because React repeats the render in which the keys change. */
function KeyedRows({ keyed, renderRow }: { keyed: KeyedRow[]; renderRow: RenderRow }): ReactNode {
  return keyed.flatMap(({ index, key }) => renderRow(index, key));
}
