import { groupBy } from '../../utils/groupBy';
import type { Steps } from '../../utils/steps';
import type { NoteLine } from './outline';
import { isSentence } from './wording';

export const hasOwnPrice = ({ values }: NoteLine): boolean => values.price !== undefined;
export const hasOwnLink = ({ links }: NoteLine): boolean => links.length > 0;
export const hasLinkOrPrice = (line: NoteLine): boolean => hasOwnLink(line) || hasOwnPrice(line);

/** Among bullets that are wishes, "Console: PS5" is one too. */
const isLabelledName = ({ form, label }: NoteLine): boolean =>
  form === 'bullet' && ['extra', 'brand', 'category'].includes(label ?? '');

export const isNameless = (line: NoteLine): boolean =>
  !line.name && !hasOwnLink(line) && !isLabelledName(line);

/** "$130 total" or "= $130". */
export const isBareSum = (line: NoteLine): boolean =>
  !line.name &&
  hasOwnPrice(line) &&
  !hasOwnLink(line) &&
  !line.values.quantity &&
  (line.basis === 'all' || line.written.startsWith('='));

const isBareLink = (line?: NoteLine): boolean =>
  line?.name === '' && !line.label && hasOwnLink(line);

/** Runs such as "Lamp / for the desk / 40 € / link", in a text that is mostly made of them. */
function wishParagraphs(lines: NoteLine[]): NoteLine[][] {
  const body = lines.filter(({ form }) => form !== 'heading');
  const runs = [...groupBy(body, (line) => line.paragraph).values()].filter((run) => run[1]);
  const wishes = runs.filter(
    (run) =>
      run.every(({ form }) => form === 'plain') &&
      run.some(({ name }) => name) &&
      run.some((line) => !line.name && hasLinkOrPrice(line)) &&
      [hasOwnLink, hasOwnPrice].every((has) => run.filter(has).length <= 1)
  );
  return wishes.length > 1 && 2 * wishes.length > runs.length ? wishes : [];
}

/** In "Kettle / 40 € / Toaster / 25 €", all at one depth, each price is the name's above it. */
const alternates = (lines: NoteLine[], at: number): boolean =>
  [-1, 1].some((step) => {
    const [price, name, other] = [0, 1, 2].map((far) => lines[at + far * step]);
    const isLevel = name?.depth === price?.depth && other?.depth === price?.depth;
    return isLevel && name?.name && other?.name === '' && hasOwnPrice(other);
  });

const mayBeWish = ({ name, form, written }: NoteLine): boolean =>
  form !== 'heading' && !written.endsWith(':') && !isSentence(name);

/** "Paid: $130" is about the whole list after several wishes and an empty line. A sum needs no gap. */
function* markClosingLines(lines: NoteLine[]): Steps {
  // Those of the latest paragraph that has any.
  let wishes: NoteLine[] = [];
  // After "6x Chair", "354 € total" is the chairs' own price.
  let awaitsTotal = false;
  for (const line of lines) {
    yield;
    const [first, second] = wishes;
    const followsGap = line.paragraph !== first?.paragraph;
    if (line.name) {
      if (followsGap || line.form === 'heading') wishes = [];
      if (mayBeWish(line)) wishes.push(line);
      awaitsTotal = false;
    } else if (first && line.depth <= first.depth + 1) {
      line.closesList = (followsGap && second !== undefined) || (isBareSum(line) && !awaitsTotal);
      // A bullet would otherwise fall under the last of some plain lines.
      if (line.closesList) line.depth = Math.min(line.depth, first.depth);
    }
    awaitsTotal = !hasOwnPrice(line) && (awaitsTotal || line.values.quantity !== undefined);
  }
}

/** A link, a price or a labelled value belongs to the line above, however it is indented. */
function continues(
  line: NoteLine,
  open: NoteLine[],
  linksComeSingly: boolean,
  alternating: boolean
): boolean {
  const [above, parent] = [open.at(-1), open.at(-2)];
  if (line.name || line.closesList || !above?.name || above.form === 'heading') return false;
  if (line.form === 'plain')
    return above.paragraph === line.paragraph || linksComeSingly || !isBareLink(line);
  const isOwn =
    isLabelledName(line) || (parent?.form === 'bullet' && !hasOwnLink(line) && !alternating);
  if (line.depth !== above.depth || (isOwn && above.label !== 'name')) return false;
  return !hasOwnLink(line) || (line.label !== undefined && !hasOwnLink(above));
}

/** Puts each line under the one that it belongs to, and returns those at the top. */
export function* nest(lines: NoteLine[]): Steps<NoteLine[]> {
  const taken = new Set<NoteLine>();
  for (const run of wishParagraphs(lines)) {
    const head = run.find(({ name }) => name) as NoteLine;
    head.children = run.filter((line) => line !== head);
    for (const child of head.children) taken.add(child);
  }
  const linksComeSingly = !lines.some((line, at) => isBareLink(line) && isBareLink(lines[at + 1]));
  yield* markClosingLines(lines);

  const top: NoteLine[] = [];
  const open: NoteLine[] = [];
  for (const [at, line] of lines.entries()) {
    yield;
    if (taken.has(line)) continue;
    if (
      continues(
        line,
        open,
        linksComeSingly,
        !line.name && hasOwnPrice(line) && alternates(lines, at)
      )
    ) {
      open.at(-1)?.children.push(line);
      continue;
    }
    while ((open.at(-1)?.depth ?? -1) >= line.depth) open.pop();
    (open.at(-1)?.children ?? top).push(line);
    open.push(line);
  }
  return top;
}
