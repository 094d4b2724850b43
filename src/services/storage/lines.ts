// A stored value has one line of JSON for each record, so that a damaged line costs only one record.

export const splitLines = (value: string | null): string[] => (value ? value.split('\n') : []);

export function parseLine(line: string): Record<string, unknown> | null {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** Returns a function that reads a line's id. Most lines begin with it and need no parsing. */
export function idReader(idField: string): (line: string) => unknown {
  const opening = `{"${idField}":"`;
  return (line) =>
    line.startsWith(opening)
      ? line.slice(opening.length, line.indexOf('"', opening.length))
      : parseLine(line)?.[idField];
}
