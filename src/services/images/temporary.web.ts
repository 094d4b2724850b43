export function discardTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A blob without a type is decoded by its content, and never as SVG. */
export function writeTemporary(bytes: Uint8Array): string {
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
}
