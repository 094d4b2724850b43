/** A browser kills no page behind its file chooser. */
export async function recoverPhoto(): Promise<string | null> {
  return null;
}
