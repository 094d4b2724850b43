/** Other apps cannot share to a web page. */
export function takeSharedText(): string | null {
  return null;
}
