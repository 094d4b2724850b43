/**
 * Android runs a scroll command before the mounts of its frame, and stops it at the old height.
 * Two frames on, the content has its new one. Returns what cancels the wait.
 */
export function afterNativeMount(callback: () => void): () => void {
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(callback)));
  return () => cancelAnimationFrame(frame);
}
