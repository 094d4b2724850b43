const HYPERLINK = /^\s*HYPERLINK\(\s*"((?:[^"]|"")*)"\s*(?:(?:[,;]\s*"(.*)"\s*)?\)$|([,;)]))/i;

interface HyperlinkFormula {
  url: string;
  /** Empty if there is none, and null if only a spreadsheet can work it out. */
  label: string | null;
}

/** In a formula, as in a CSV, a quote inside quotes is written twice. */
export const unescapeQuotes = (text: string): string => text.replace(/""/g, '"');

/** Reads a HYPERLINK formula that spells out its address. `formula` has no leading "=". */
export function parseHyperlinkFormula(formula: string): HyperlinkFormula | undefined {
  const [, url, label = '', computed] = HYPERLINK.exec(formula) ?? [];
  if (url === undefined) return undefined;
  return { url: unescapeQuotes(url), label: computed ? null : unescapeQuotes(label) };
}
