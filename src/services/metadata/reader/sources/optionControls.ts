// Reads the menus and radio buttons with which a shopper picks a variant. It searches the page's
// text, because the parser skips menus and may stop before the form.
import { findOffsets } from '../page/search';
import { isOptionLabel } from '../values/options';

const MAX_MENTIONS = 4;
const MAX_MENU_LENGTH = 40_000;
const TAG_REACH = 600;
const MENU_ITEM = /<option\s[^<>]{0,300}?value=["']([^"']{1,200})["'][^<>]{0,300}>([^<]{1,400})/g;
const NAMING_ATTRIBUTE =
  /\s(?:name|aria-label|data-(?:option-)?(?:name|label)|data-option)=["']([^"']{1,40})["']/g;
const CAPTION = /<(?:legend|label)\b[^<>]*>\s*(?:<\w[^<>]*>\s*){0,2}([^<>\s][^<>\n]{0,30})/g;
const NAME_BEFORE_VALUES = /"name":"([^"]{1,40})",(?:"position":\d,)?"$/;

/** The values of the `<select>` with this name, each with the text that a shopper sees. */
export function readMenu(html: string, name: string, from: number): Map<string, string> {
  const start = html.indexOf(` name="${name}"`, from);
  if (start < 0) return new Map();
  const [menu = ''] = html.slice(start, start + MAX_MENU_LENGTH).split(/<\/?select/, 1);
  return new Map([...menu.matchAll(MENU_ITEM)].map(([, value = '', text = '']) => [value, text]));
}

/** The text of the `<label>` for the control with this id. */
export function readControlLabel(html: string, id: string, from: number): string {
  const at = html.indexOf(`for="${id}"`, from);
  return at < 0 ? '' : (/^[^>]*>([^<]+)/.exec(html.slice(at, at + TAG_REACH))?.[1] ?? '');
}

/** The label in JSON such as `{"name":"Color","position":1,"values":["Red",…`. */
function findLabelInJson(html: string, value: string): string {
  const at = html.indexOf(`values":["${value}"`);
  return at < 0 ? '' : (NAME_BEFORE_VALUES.exec(html.slice(Math.max(0, at - 100), at))?.[1] ?? '');
}

/** What the page calls the option whose first choice is `value`. Empty if that is not found. */
export function findLabelByValue(html: string, value: string): string {
  for (const at of findOffsets(html, `value="${value}"`, MAX_MENTIONS)) {
    const around = html.slice(Math.max(0, at - 2 * TAG_REACH), at);
    const before = around.split(/<\/(?:select|fieldset)/).at(-1) ?? '';
    const tag = before.lastIndexOf('<');
    const control = before.startsWith('<option', tag) ? before.lastIndexOf('<select') : tag;
    if (control < 0) continue;
    const [after = ''] = html.slice(at, at + TAG_REACH).split('>', 1);
    const names = [...(before.slice(control) + after).matchAll(NAMING_ATTRIBUTE)];
    const caption = [...before.slice(0, control).matchAll(CAPTION)].slice(-1);
    const label = [...names, ...caption].map(([, text = '']) => text).find(isOptionLabel);
    if (label) return label;
  }
  return findLabelInJson(html, value);
}
