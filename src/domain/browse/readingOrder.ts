import { fold, toAsciiDigits } from '../text/text';

const OPENING_MARKS = /^[^\p{L}\p{N}]+(?=[\p{L}\p{N}])/u;
// A plain space may stand between two numbers, so only these join one.
const GROUPING_SPACE = /(\d)[\u00a0\u2009\u202f](?=\d{3})/g;
const NON_DIGIT = /\D/;
const FIGURE = /\d+(?:[.,']\d+)*/g;

/**
 * The ways to write a whole part and its decimals. A name may come from any country, whatever the
 * device's own: "1.500" is grouped, since decimals seldom end in 0, and "1.125" is not.
 */
const NUMBER_FORMS = [
  /^([1-9]\d{0,2}(?:[,']\d{2,3})*[,']\d{3})(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:(?:\.\d{3}){2,}|\.\d\d0|\.\d{3}(?=,)))(?:,(\d+))?$/,
  /^(\d+)[.,](\d+)$/,
];

/** Led by its length and closed by the lowest character, so that text order is number order. */
function numberKey(whole: string, decimals = ''): string {
  const digits = whole.replace(/^0+|\D/g, '');
  return `0${String.fromCharCode(digits.length)}${digits}${decimals && decimals.replace(/0+$/, '')}\0`;
}

function figureKey(figure: string): string {
  if (!NON_DIGIT.test(figure)) return numberKey(figure);
  for (const form of NUMBER_FORMS) {
    const [, whole, decimals] = form.exec(figure) ?? [];
    if (whole !== undefined) return numberKey(whole, decimals);
  }
  // Several whole numbers, as in "1.2.10".
  return figure.replace(/\d+/g, (whole) => numberKey(whole));
}

/** Plain text order of these keys puts "Lamp 2" before "Lamp 10", and "1.25 m" before "1.5 m". */
export function readingOrderKey(name: string): string {
  return fold(toAsciiDigits(name).replace(GROUPING_SPACE, '$1'))
    .replace(OPENING_MARKS, '')
    .replace(FIGURE, figureKey);
}

const LETTER = /^\p{L}/u;

/** The letter that a name is sorted under, or "#" if it begins with anything else. */
export function indexLetter(name: string): string {
  return LETTER.exec(readingOrderKey(name))?.[0].toUpperCase() ?? '#';
}
