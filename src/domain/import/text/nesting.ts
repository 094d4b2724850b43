import type { Entry } from './outline';

/** The share of paragraphs that must each look like one wish, for all such to be taken so. */
const MOST = 0.6;

export const hasGoods = ({ links, values }: Entry): boolean =>
  links.length > 0 || values.price !== undefined;

/** Runs such as "Lamp / for the desk / 40 € / link", in a text that is mostly made of them. */
function wishParagraphs(entries: Entry[]): Entry[][] {
  const paragraphs = new Map<number, Entry[]>();
  for (const entry of entries) {
    if (entry.form !== 'heading' && !paragraphs.get(entry.paragraph)?.push(entry)) {
      paragraphs.set(entry.paragraph, [entry]);
    }
  }
  const runs = [...paragraphs.values()].filter((run) => run.length > 1);
  const wishes = runs.filter(
    (run) =>
      run.every(({ form }) => form === 'plain') &&
      run.some(({ name }) => name) &&
      run.some((entry) => !entry.name && hasGoods(entry)) &&
      run.filter(({ links }) => links.length > 0).length <= 1 &&
      run.filter(({ values }) => values.price).length <= 1
  );
  return wishes.length > 1 && wishes.length >= MOST * runs.length ? wishes : [];
}

/** Puts each entry under the one that it belongs to, and returns those at the top. */
export function nest(entries: Entry[]): Entry[] {
  const taken = new Set<Entry>();
  for (const run of wishParagraphs(entries)) {
    const head =
      run.find(({ label }) => label === 'name') ?? (run.find(({ name }) => name) as Entry);
    head.children = run.filter((entry) => entry !== head);
    for (const child of head.children) taken.add(child);
  }
  const isBareLink = (entry?: Entry): boolean =>
    entry?.name === '' && !entry.label && entry.links.length > 0;
  const linksComeSingly = !entries.some(
    (entry, at) => isBareLink(entry) && isBareLink(entries[at + 1])
  );

  const top: Entry[] = [];
  const open: Entry[] = [];
  for (const entry of entries) {
    if (taken.has(entry)) continue;
    // A link or a price on a line of its own tells of the line above, however it is indented.
    const above = open.at(-1);
    const tellsOfAbove =
      entry.name === '' &&
      above !== undefined &&
      above.form !== 'heading' &&
      above.name !== '' &&
      entry.form === 'plain' &&
      (above.paragraph === entry.paragraph || linksComeSingly || !isBareLink(entry));
    if (tellsOfAbove) {
      above.children.push(entry);
      continue;
    }
    while ((open.at(-1)?.depth ?? -1) >= entry.depth) open.pop();
    (open.at(-1)?.children ?? top).push(entry);
    open.push(entry);
  }
  return top;
}
