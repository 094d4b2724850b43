import { useCallback, useEffect, useMemo, useState } from 'react';
import { readWishes } from '@/domain/import/reading';
import type { Choices, Field, Reading, ReadWish, Source } from '@/domain/import/types';
import { linkKey } from '@/domain/links';
import type { Steps } from '@/domain/steps';
import { deviceLocale } from '@/services/device/locale';
import { runInSlices } from '@/services/runInSlices';
import { allWishes } from '@/stores/library/libraryStore';
import { useSettingsStore } from '@/stores/preferences/settingsStore';

interface Outcome extends Reading {
  source: Source;
  choices: Choices;
  /** The keys of wishes whose link is already saved. */
  saved: ReadonlySet<number>;
}

export interface ImportPreview {
  source: Source;
  choices: Choices;
  /** Null at first. After a change it stays the old one until `fresh`. */
  outcome: Outcome | null;
  fresh: boolean;
  ticked: ReadWish[];
  isTicked: (key: number) => boolean;
  setTicked: (keys: number[], ticked: boolean) => void;
  choose: (changes: Partial<Choices>) => void;
  /** Gives each column the field that `fieldOf` returns for it. */
  setFields: (fieldOf: (field: Field, table: number, column: number) => Field) => void;
}

function* outcomeOf(source: Source, choices: Choices): Steps<Outcome> {
  const reading = yield* readWishes(source, choices);
  const links = new Set<string>();
  for (const { url } of allWishes()) {
    if (url !== null) links.add(linkKey(url));
    yield;
  }
  const saved = new Set<number>();
  for (const { key, fields } of links.size > 0 ? reading.wishes : []) {
    if (fields.url !== null && links.has(linkKey(fields.url))) saved.add(key);
    yield;
  }
  return { ...reading, source, choices, saved };
}

/** Reads the source again, in slices, whenever the user changes a column or answers a question. */
export function useImportPreview(found: Source): ImportPreview {
  const [source, setSource] = useState(found);
  const [choices, setChoices] = useState<Choices>(() => ({
    locale: deviceLocale(),
    currency: useSettingsStore.getState().defaultCurrency,
    keepExtras: true,
    answers: {},
  }));
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [ticks, setTicks] = useState<ReadonlyMap<number, boolean>>(new Map());

  useEffect(() => {
    const stop = new AbortController();
    runInSlices(outcomeOf(source, choices), stop.signal).then(setOutcome, (error: unknown) => {
      // Thrown while rendering, a fault reaches the error boundary.
      if (!stop.signal.aborted)
        setOutcome(() => {
          throw error;
        });
    });
    return () => stop.abort();
  }, [source, choices]);

  const isTicked = useCallback(
    (key: number) => ticks.get(key) ?? !outcome?.saved.has(key),
    [ticks, outcome]
  );
  const setTicked = useCallback((keys: number[], ticked: boolean) => {
    setTicks((before) => keys.reduce((next, key) => next.set(key, ticked), new Map(before)));
  }, []);

  return {
    source,
    choices,
    outcome,
    fresh: outcome?.source === source && outcome.choices === choices,
    ticked: useMemo(
      () => outcome?.wishes.filter(({ key }) => isTicked(key)) ?? [],
      [outcome, isTicked]
    ),
    isTicked,
    setTicked,
    choose: (changes) => setChoices((before) => ({ ...before, ...changes })),
    setFields: (fieldOf) =>
      setSource((before) => ({
        ...before,
        tables: before.tables.map((table, at) => ({
          ...table,
          columns: table.columns.map(({ heading, field }, column) => ({
            heading,
            field: fieldOf(field, at, column),
          })),
        })),
      })),
  };
}
