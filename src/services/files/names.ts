/** With four bytes to a character, this and an extension fit the 255 that file systems allow. */
const MAX_STEM_LENGTH = 60;

/** A name that every system takes for a file's, and none for a path or an address. */
export function safeFileName(wanted: string): string {
  const dot = wanted.lastIndexOf('.');
  const stem = wanted
    .slice(0, dot)
    .replace(/[\p{Cc}\s/\\:*?"<>|#%^`[\]{}]+/gu, ' ')
    .replace(/^[ .]+/, '');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('').trimEnd() || 'Wishlist'}${wanted.slice(dot)}`;
}
