import { create } from 'zustand';
import type { Correction } from '@/domain/import/corrections';
import { rowText } from '@/domain/import/sheets/rows';
import type { ImportChoices, ListColumn, ParsedList, TextForm } from '@/domain/import/types';

/** What the user changed in a preview. It outlasts the preview, so a step Back loses none of it. */
interface ImportEdits {
  /** The first rows of the list that the edits are for. */
  firstRows: readonly string[];
  readAs: TextForm | null;
  /** By `tableId`. */
  columns: Readonly<Record<string, ListColumn[]>>;
  choices: Partial<ImportChoices>;
  /** By row key, as are the corrections. */
  ticks: ReadonlyMap<string, boolean>;
  corrections: ReadonlyMap<string, Correction>;
}

const ROWS_COMPARED = 20;

export const useImportEditsStore = create<ImportEdits>(() => ({
  firstRows: [],
  readAs: null,
  columns: {},
  choices: {},
  ticks: new Map(),
  corrections: new Map(),
}));

/** Keeps the edits if this is the last list again, though its text may have changed in part. */
export function beginImportEdits({ tables }: ParsedList): void {
  const firstRows = tables.flatMap(({ rows }) =>
    rows.slice(0, ROWS_COMPARED).flatMap((row) => (row.reason ? [] : rowText(row)))
  );
  const before = useImportEditsStore.getState();
  const earlier = new Set(before.firstRows);
  const isSame = firstRows.some((row) => earlier.has(row));
  useImportEditsStore.setState({
    ...(isSame ? before : useImportEditsStore.getInitialState()),
    firstRows,
  });
}

/** The edits stay for an Undo, but the next list starts afresh, even if it is the same. */
export function endImportEdits(): void {
  useImportEditsStore.setState({ firstRows: [] });
}
