// A stored value is one line of JSON for each record, so that damage to one spares the others.

export const splitLines = (value: string | null): string[] => (value ? value.split('\n') : []);

export function parseLine(line: string): Record<string, unknown> | null {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** Most lines begin with their id, which spares parsing them. */
export function idReader(idField: string): (line: string) => unknown {
  const opening = `{"${idField}":"`;
  return (line) =>
    line.startsWith(opening)
      ? line.slice(opening.length, line.indexOf('"', opening.length))
      : parseLine(line)?.[idField];
}
