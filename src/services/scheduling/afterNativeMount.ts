/**
 * Waits two frames, until the native views have their new size. Android runs a scroll command
 * before it mounts the same frame, and would clamp it to the old height. Returns a cancel function.
 */
export function afterNativeMount(callback: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(callback)));
  return () => cancelAnimationFrame(frame);
}
