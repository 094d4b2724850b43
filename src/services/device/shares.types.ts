export interface Share {
  /** The shared link and words, or an empty string. */
  text: string;
  /** A temporary copy of the shared picture. The caller stores or discards it. */
  picture: string | null;
  /** Set if a part was left out: a picture that could not be read, or another kind of file. */
  skipped: 'picture' | 'file' | null;
}
