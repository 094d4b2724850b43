import type { Source } from '../findings';
import { unescaped } from '../page/looseJson';
import { offsetsOf } from '../page/search';
import { plainText, spaced } from '../values/words';

const MOST_MENTIONS = 150;
// Follows "brand" in `"brand":"Pine"`, `brandName: 'Pine'`, `data-brand="Pine"` and
// `"brand":{"name":"Pine"}`, also where the quotes are escaped.
const STATED =
  /^(?:_?name)?(?:\\?["']|&quot;)?\s?[:=]\s?(?:\[|\{(?:\\?"|&quot;)name(?:\\?"|&quot;):)?(\\?["']|&quot;)([^"<>{}]{2,120}?)\1/i;

/** A brand that a script or an attribute mentions anywhere. It counts only if the name has it too. */
export const scriptBrand: Source = {
  gives: ['brand'],
  *read(page, name) {
    const words = spaced(name);
    for (const at of offsetsOf(page.html, 'rand', MOST_MENTIONS)) {
      if (!/b/i.test(page.html.charAt(at - 1))) continue;
      const brand = plainText(unescaped(STATED.exec(page.html.slice(at + 4, at + 170))?.[2] ?? ''));
      if (brand && words !== spaced(brand) && words.includes(spaced(brand)))
        return { brands: [brand] };
      yield;
    }
    return {};
  },
};
