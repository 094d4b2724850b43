/** Pictures are known by file name only, because iOS moves the app's folder on update. */
export interface ImageFiles {
  /** Copies a picture in and returns its new file name. */
  add(sourceUri: string, extension: string): Promise<string>;
  /** The name of a new copy, or null when the file is missing. */
  copy(name: string): Promise<string | null>;
  /** The file as it is stored, or null when it is missing. */
  read(name: string): Promise<Uint8Array | null>;
  /** Stores a picture from a backup as it is, under a name that no file has. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** A missing file is not an error. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** The address to draw from, where it is known without reading anything. */
  peekUri(name: string): string | null;
  /** The address to draw from, or null when the file is missing. */
  loadUri(name: string): Promise<string | null>;
}
