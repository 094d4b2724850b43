export interface Share {
  /** Its link and words. Empty with none. */
  text: string;
  /** A temporary copy of its picture, for the taker to store or discard. */
  picture: string | null;
  /** What else came: a picture that could not be read, or another kind of file. */
  skipped: 'picture' | 'file' | null;
}
