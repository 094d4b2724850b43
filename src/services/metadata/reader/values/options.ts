import { DETAIL_WORDS } from '@/domain/text/detailWords';
import type { VariantOption } from '../findings';
import { anyWord, toKey, paddedWords } from './words';

const COLOR_LABEL = anyWord(
  ...[...DETAIL_WORDS.color, 'szín', 'culoare', 'χρώμα', 'warna', '색상', 'צבע'].map(toKey),
  'colou?rs|colou?rways?|shade|farben|couleurs|colores|colori|teinte|[a-z]+(?:farbe|kleur|colou?r)'
);
const SIZE_LABEL = anyWord(...DETAIL_WORDS.size.map(toKey));
const COLOR_NAME = anyWord(
  'black|white|gr[ae]y|red|blue|green|yellow|pink|purple|brown|beige|navy|olive|khaki|ivory|charcoal',
  'burgundy|teal|tan|taupe|turquoise|silver|gold|ecru|indigo|lilac|maroon|violet|anthracite',
  '[a-z]*(?:schwarz|weiss|grau|blau|grun|braun)|rot|gelb|noire?|blanc(?:he|o|a)?|gris|rouge|bleue?|verte?|jaune',
  'negr[oa]|roj[oa]|azul|verde|amarillo|rosa|marron|ner[oa]|bianc[oa]|ross[oa]|blu|grigio|pret[oa]|branc[oa]',
  'zwart|wit|grijs|rood|blauw|groen|svart|hvid|vit|czarny|bialy|черныи|белыи|серыи|красныи|синии'
);
const VAGUE_LABEL = /^(?:title|options?|variante?s?|variations?)?$/i;
const MAX_SAMPLES = 12;

/** Whether a label such as "Frame colour" or "options[Size]" names a colour or a size. */
export function isOptionLabel(label: string): boolean {
  const words = paddedWords(label);
  return COLOR_LABEL.test(words) !== SIZE_LABEL.test(words);
}

/** Goes by the option's label. Without one, half of its values must hold a colour's name. */
export function isColorOption({ label, values }: VariantOption): boolean {
  if (!VAGUE_LABEL.test(label)) return isOptionLabel(label) && COLOR_LABEL.test(paddedWords(label));
  const samples = [...new Set(values)].slice(0, MAX_SAMPLES).map(paddedWords);
  const colors = samples.filter((words) => COLOR_NAME.test(words) && !/\d/.test(words));
  return 2 * colors.length >= samples.length;
}
