import type { Source } from '../../findings';
import { ancestry, attribute, hintsOf, runCount, runText } from '../../page/elements';
import type { Run } from '../../page/outline';
import type { Page } from '../../page/page';
import { isShopName } from '../../values/shop';
import { anyWord, keyOf, spaced } from '../../values/words';
import { anchorsOf } from './heading';
import { branchOf, isElsewhere } from './surroundings';

const RUNS_AROUND = 8;
const RUNS_NEAR = 400;
const RUNS_AFTER = 1500;
const LONGEST_ROW = 300;
const LONGEST_BRAND = 40;
const LABEL =
  /^(?:brand(?: name)?|manufacturer|vendor|designer|marke|hersteller|marque|fabricant|marca|fabricante|produttore|merk|marka|producent|značka|výrobce|výrobca|varumärke|mærke|merke|tuotemerkki|kaubamärk|бренд|производитель|виробник|торговая марка|ブランド|メーカー|品牌|브랜드|מותג|יצרן)\s*(?:[:：]\s*(.*))?$/i;
const BRAND_HINT = anyWord('brand(?:name)?|vendor|manufacturer|designer');
const SHOP_HINT = anyWord('navbar|site|logo|header');
const BRAND_LINK = /\/(?:brands?|designers?|manufacturers?|marken?|marques?|marcas?|vendors)[/?]./i;

function isBrandElement(page: Page, { parent }: Run): boolean {
  return ancestry(parent, 3, (element) => runCount(page, element) <= 2).some(
    (element) =>
      (BRAND_HINT.test(hintsOf(page, element)) && !SHOP_HINT.test(hintsOf(page, element))) ||
      BRAND_LINK.test(attribute(page, element, 'href') ?? '')
  );
}

/** The value of a row such as "Brand: Pine", which may be in the same run or the next. */
function labelled(page: Page, index: number): string {
  const match = LABEL.exec(runText(page, page.runs[index]));
  // A link that says "Brand" is a menu entry.
  if (!match || page.runs[index]?.parent.tag === 'a') return '';
  const next = runText(page, page.runs[index + 1]);
  return (
    match[1] || (next === ':' ? runText(page, page.runs[index + 2]) : next.replace(/^: ?/, ''))
  );
}

function isPlausible(brand: string, name: string): boolean {
  return (
    brand.length > 1 &&
    brand.length <= LONGEST_BRAND &&
    !/^(?:by|from)$/i.test(brand) &&
    keyOf(brand) !== keyOf(name)
  );
}

/** A brand that stands by the heading, or in the table of details below it. */
export const shownBrand: Source = {
  gives: ['brand'],
  *read(page, name) {
    const anchors = yield* anchorsOf(page, name);
    const start = anchors[0]?.firstRun ?? Infinity;
    const end = Math.min(page.runs.length, start + RUNS_AFTER);
    for (let index = Math.max(0, start - RUNS_AROUND); index < end; index += 1) {
      if (index % 20 === 0) yield;
      const run = page.runs[index];
      if (!run || run.end - run.start > LONGEST_ROW) continue;
      const isMarked = index <= start + RUNS_AROUND && isBrandElement(page, run);
      const brand = labelled(page, index) || (isMarked ? runText(page, run) : '');
      // Far down the page, a table may be about another product.
      const belongs =
        index < start + RUNS_NEAR || (brand !== '' && spaced(name).includes(spaced(brand)));
      if (
        belongs &&
        isPlausible(brand, name) &&
        !isElsewhere(page, branchOf(run.parent, anchors))
      ) {
        return { brands: [brand] };
      }
    }
    return {};
  },
};

/** A shop that starts a product's name with its own is selling what it makes. */
export const ownBrand: Source = {
  gives: ['brand'],
  read(page, name) {
    const words = name.split(' ');
    const starts = [1, 2, 3].map((count) => words.slice(0, count).join(' '));
    return {
      brands: starts.filter((start) => spaced(start) !== spaced(name) && isShopName(page, start)),
    };
  },
};
