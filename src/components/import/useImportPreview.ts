import { useCallback, useEffect, useMemo, useState } from 'react';
import { currentDay } from '@/domain/dates/dates';
import { readRows } from '@/domain/import/reading';
import type {
  ImportChoices,
  ListReading,
  ListTable,
  ParsedList,
  ReadRow,
} from '@/domain/import/types';
import { linkKey } from '@/domain/links/links';
import type { Steps } from '@/domain/utils/steps';
import { fold } from '@/domain/text/text';
import type { Correction } from '@/schemas/importForm';
import { deviceLocale } from '@/services/device/locale';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { allWishes } from '@/stores/library/libraryStore';
import { useSettingsStore } from '@/stores/preferences/settingsStore';

export const ALREADY_SAVED = 'Already saved';

interface Outcome extends ListReading {
  tables: ListTable[];
  choices: ImportChoices;
}

export interface ImportPreview extends Outcome {
  /** After a change the rows stay the old ones until this is true. */
  fresh: boolean;
  ticked: ReadRow[];
  isTicked: (row: ReadRow) => boolean;
  setTicked: (rows: ReadRow[], ticked: boolean) => void;
  correct: (row: ReadRow, correction: Correction) => void;
  choose: (changes: Partial<ImportChoices>) => void;
  setTables: (tables: ListTable[]) => void;
}

/** A row is saved already if its link is, or, where it has none, its name. */
function* readPreview(tables: ListTable[], choices: ImportChoices): Steps<Outcome> {
  const reading = yield* readRows(tables, choices);
  const [links, names] = [new Set<string>(), new Set<string>()];
  for (const { url, name } of allWishes()) {
    if (url !== null) links.add(linkKey(url));
    names.add(fold(name));
    yield;
  }
  for (const row of names.size > 0 ? reading.rows : []) {
    const { url, name } = row.fields;
    if (url === null ? names.has(fold(name)) : links.has(linkKey(url)))
      row.reason ??= ALREADY_SAVED;
    yield;
  }
  return { ...reading, tables, choices };
}

function corrected(row: ReadRow, correction?: Correction): ReadRow {
  if (!correction) return row;
  const namedFromLink = row.namedFromLink && correction.name === row.fields.name;
  return { ...row, fields: { ...row.fields, ...correction }, namedFromLink, remarks: [] };
}

/** Reads the list again, in slices, whenever the user changes a column or answers a question. */
export function useImportPreview(list: ParsedList): ImportPreview {
  const [tables, setTables] = useState(list.tables);
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    locale: deviceLocale(),
    today: currentDay(),
    currency: useSettingsStore.getState().defaultCurrency,
    keepExtras: true,
    answers: {},
  }));
  const [outcome, setOutcome] = useState<Outcome>({ rows: [], questions: [], tables: [], choices });
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [corrections, setCorrections] = useState<Record<string, Correction>>({});

  useEffect(() => {
    const stop = new AbortController();
    runInSlices(readPreview(tables, choices), stop.signal).then(setOutcome, (error: unknown) => {
      // Thrown while rendering, a fault reaches the error boundary.
      if (!stop.signal.aborted)
        setOutcome(() => {
          throw error;
        });
    });
    return () => stop.abort();
  }, [tables, choices]);

  const rows = useMemo(
    () => outcome.rows.map((row) => corrected(row, corrections[row.key])),
    [outcome, corrections]
  );
  const isTicked = useCallback(({ key, reason }: ReadRow) => ticks.get(key) ?? !reason, [ticks]);
  const setTicked = useCallback((some: ReadRow[], ticked: boolean) => {
    setTicks((before) => some.reduce((next, { key }) => next.set(key, ticked), new Map(before)));
  }, []);

  return {
    tables,
    choices,
    rows,
    questions: outcome.questions,
    fresh: outcome.tables === tables && outcome.choices === choices,
    ticked: useMemo(() => rows.filter(isTicked), [rows, isTicked]),
    isTicked,
    setTicked,
    correct: (row, correction) => {
      setCorrections((before) => ({ ...before, [row.key]: { ...before[row.key], ...correction } }));
      setTicked([row], true);
    },
    choose: (changes) => setChoices((before) => ({ ...before, ...changes })),
    setTables,
  };
}
