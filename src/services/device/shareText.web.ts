export async function shareText(title: string, text: string): Promise<boolean> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return true;
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    // The user closed the share sheet, which is not an error.
    if (error.name !== 'AbortError') throw error;
  });
  return false;
}
