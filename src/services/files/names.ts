/** With four bytes to a character, this and an extension fit the 255 that file systems allow. */
const MAX_STEM_LENGTH = 60;

/** Removes the characters that a system could refuse, or read as part of a path or a URL. */
export function safeFileName(wanted: string): string {
  const dot = wanted.lastIndexOf('.');
  const stem = wanted
    .slice(0, dot)
    .replace(/[\p{Cc}\s/\\:*?"<>|#%^`[\]{}]+/gu, ' ')
    .replace(/^[ .]+/, '');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('').trimEnd() || 'Wishlist'}${wanted.slice(dot)}`;
}
