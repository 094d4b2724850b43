import { useCallback, useEffect, useMemo, useState } from 'react';
import { currentDay } from '@/domain/dates/dates';
import { tableId } from '@/domain/import/columnFields';
import { applyCorrection, changedFields, type Correction } from '@/domain/import/corrections';
import { untickSaved } from '@/domain/import/duplicates';
import { readRows } from '@/domain/import/reading';
import type {
  ImportChoices,
  ListColumn,
  ListReading,
  ListTable,
  ParsedList,
  ReadRow,
} from '@/domain/import/types';
import type { Steps } from '@/domain/utils/steps';
import { deviceLocale } from '@/services/device/locale';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { allWishes } from '@/stores/library/libraryStore';
import { useSettingsStore } from '@/stores/preferences/settingsStore';
import { useImportEditsStore } from '@/stores/screen/importEditsStore';

interface Reading extends ListReading {
  tables: ListTable[];
  choices: ImportChoices;
}

export interface ImportPreview extends Reading {
  /** After a change the rows stay the old ones until this is true. */
  upToDate: boolean;
  ticked: ReadRow[];
  isTicked: (row: ReadRow) => boolean;
  setTicked: (rows: ReadRow[], ticked: boolean) => void;
  correct: (row: ReadRow, typed: Correction) => void;
  choose: (changes: Partial<ImportChoices>) => void;
  setColumns: (table: number, columns: ListColumn[]) => void;
}

function* readPreview(tables: ListTable[], choices: ImportChoices): Steps<Reading> {
  const reading = yield* readRows(tables, choices);
  yield* untickSaved(reading.rows, allWishes());
  return { ...reading, tables, choices };
}

function setTicked(rows: ReadRow[], ticked: boolean): void {
  useImportEditsStore.setState(({ ticks }) => ({
    ticks: rows.reduce((next, { key }) => next.set(key, ticked), new Map(ticks)),
  }));
}

function correct(row: ReadRow, typed: Correction): void {
  useImportEditsStore.setState(({ corrections }) => {
    const correction = { ...corrections.get(row.key), ...changedFields(row, typed) };
    return { corrections: new Map(corrections).set(row.key, correction) };
  });
  setTicked([row], true);
}

function choose(changes: Partial<ImportChoices>): void {
  useImportEditsStore.setState(({ choices }) => ({ choices: { ...choices, ...changes } }));
}

/** Reads the list again, in slices, whenever the user changes a column or answers a question. */
export function useImportPreview(list: ParsedList): ImportPreview {
  const { columns, choices: chosen, ticks, corrections } = useImportEditsStore();
  const tables = useMemo(
    () =>
      list.tables.map((table) => ({ ...table, columns: columns[tableId(table)] ?? table.columns })),
    [list, columns]
  );
  const choices = useMemo(
    (): ImportChoices => ({
      locale: deviceLocale(),
      today: currentDay(),
      currency: useSettingsStore.getState().defaultCurrency,
      keepExtras: true,
      answers: {},
      ...chosen,
    }),
    [chosen]
  );
  const [reading, setReading] = useState<Reading>(() => ({
    rows: [],
    currency: choices.currency,
    questions: [],
    settledQuestions: [],
    columnValues: new Map(),
    tables: [],
    choices,
  }));

  useEffect(() => {
    const stop = new AbortController();
    runInSlices(readPreview(tables, choices), stop.signal).then(setReading, (error: unknown) => {
      // Throwing inside the updater hands the error to the error boundary.
      if (!stop.signal.aborted)
        setReading(() => {
          throw error;
        });
    });
    return () => stop.abort();
  }, [tables, choices]);

  const rows = useMemo(
    () => reading.rows.map((row) => applyCorrection(row, corrections.get(row.key))),
    [reading, corrections]
  );
  const isTicked = useCallback(({ key, reason }: ReadRow) => ticks.get(key) ?? !reason, [ticks]);

  return {
    ...reading,
    tables,
    choices,
    rows,
    upToDate: reading.tables === tables && reading.choices === choices,
    ticked: useMemo(() => rows.filter(isTicked), [rows, isTicked]),
    isTicked,
    setTicked,
    correct,
    choose,
    setColumns: (at, changed) =>
      useImportEditsStore.setState((before) => ({
        columns: { ...before.columns, [tableId(list.tables[at] as ListTable)]: changed },
      })),
  };
}
