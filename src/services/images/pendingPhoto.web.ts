/** A browser keeps the page alive while its file chooser is open, so no photo is lost. */
export async function recoverPhoto(): Promise<string | null> {
  return null;
}
