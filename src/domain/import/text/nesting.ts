import { groupBy } from '../../groupBy';
import type { NoteLine } from './outline';

/** The share of paragraphs that must each look like one wish, for all such to be taken so. */
const MOST = 0.6;

export const hasOwnPrice = ({ values }: NoteLine): boolean => values.price !== undefined;
export const hasOwnLink = ({ links }: NoteLine): boolean => links.length > 0;
export const hasLinkOrPrice = (line: NoteLine): boolean => hasOwnLink(line) || hasOwnPrice(line);

/** Among bullets that are wishes, "Console: PS5" is one too. */
export const isLabelledName = ({ form, label }: NoteLine): boolean =>
  form === 'bullet' && ['extra', 'brand', 'category'].includes(label ?? '');

const isBareLink = (line?: NoteLine): boolean =>
  line?.name === '' && !line.label && hasOwnLink(line);

/** Runs such as "Lamp / for the desk / 40 € / link", in a text that is mostly made of them. */
function wishParagraphs(lines: NoteLine[]): NoteLine[][] {
  const paragraphs = groupBy(lines, ({ form, paragraph }) =>
    form === 'heading' ? null : paragraph
  );
  const runs = [...paragraphs.values()].filter((run) => run.length > 1);
  const wishes = runs.filter(
    (run) =>
      run.every(({ form }) => form === 'plain') &&
      run.some(({ name }) => name) &&
      run.some((line) => !line.name && hasLinkOrPrice(line)) &&
      [hasOwnLink, hasOwnPrice].every((has) => run.filter(has).length <= 1)
  );
  return wishes.length > 1 && wishes.length >= MOST * runs.length ? wishes : [];
}

/** A link, a price or a labelled value belongs to the line above, however it is indented. */
function continues(line: NoteLine, above: NoteLine, linksComeSingly: boolean): boolean {
  if (line.name || !above.name || above.form === 'heading') return false;
  if (line.form === 'plain')
    return above.paragraph === line.paragraph || linksComeSingly || !isBareLink(line);
  if (line.depth !== above.depth || (isLabelledName(line) && above.label !== 'name')) return false;
  return !hasOwnLink(line) || (line.label !== undefined && !hasOwnLink(above));
}

/** Puts each line under the one that it belongs to, and returns those at the top. */
export function nest(lines: NoteLine[]): NoteLine[] {
  const taken = new Set<NoteLine>();
  for (const run of wishParagraphs(lines)) {
    const head =
      run.find(({ label }) => label === 'name') ?? (run.find(({ name }) => name) as NoteLine);
    head.children = run.filter((line) => line !== head);
    for (const child of head.children) taken.add(child);
  }
  const linksComeSingly = !lines.some((line, at) => isBareLink(line) && isBareLink(lines[at + 1]));

  const top: NoteLine[] = [];
  const open: NoteLine[] = [];
  for (const line of lines) {
    if (taken.has(line)) continue;
    const above = open.at(-1);
    if (above && continues(line, above, linksComeSingly)) {
      above.children.push(line);
      continue;
    }
    while ((open.at(-1)?.depth ?? -1) >= line.depth) open.pop();
    (open.at(-1)?.children ?? top).push(line);
    open.push(line);
  }
  return top;
}
