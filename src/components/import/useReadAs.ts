import { useEffect, useState } from 'react';
import { parseText } from '@/domain/import/source';
import { ImportError, type ParsedList, type TextForm } from '@/domain/import/types';
import { runInSlices } from '@/services/scheduling/runInSlices';
import { useImportEditsStore } from '@/stores/screen/importEditsStore';

export interface ReadAs {
  list: ParsedList;
  /** None for a list that can be read in only one way. */
  form?: TextForm;
  setForm: (form: TextForm) => void;
  /** `list` is still the one from before the switch. */
  switching: boolean;
  /** Why the text cannot be read the other way. */
  failure?: string;
}

const setForm = (readAs: TextForm | null): void => useImportEditsStore.setState({ readAs });

/** The list as a note or as a table. The other reading is parsed once, when it is first chosen. */
export function useReadAs(first: ParsedList): ReadAs {
  const { source } = first;
  const chosen = useImportEditsStore((state) => state.readAs);
  const form = source && (chosen ?? source.readAs);
  const [other, setOther] = useState<ParsedList | null>(null);
  const [failure, setFailure] = useState<string>();
  const list = form === source?.readAs ? first : other;

  useEffect(() => {
    if (list || !source) return;
    const stop = new AbortController();
    const refuse = (error: unknown): void => {
      if (stop.signal.aborted) return;
      setFailure(error instanceof ImportError ? error.message : `Couldn't read it as a ${form}.`);
      setForm(null);
    };
    runInSlices(parseText(source.text, source.fileName, form), stop.signal).then(setOther, refuse);
    return () => stop.abort();
  }, [list, source, form]);

  return { list: list ?? first, form, setForm, switching: !list, failure };
}
