import { firstCharacters, fitsWithin } from './text';

/** Cuts text to `limit` characters, at a word where there is one near the end. */
export function cutAtWord(text: string, limit: number): string {
  if (fitsWithin(text, limit)) return text;
  const head = firstCharacters(text, limit);
  const space = text[head.length] === ' ' ? head.length : head.lastIndexOf(' ');
  return (space > head.length / 2 ? head.slice(0, space) : head).replace(/[\s,;:|/(–—-]+$/, '');
}
