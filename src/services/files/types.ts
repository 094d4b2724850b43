/** Long work that the user watches and may cancel. */
export interface WatchedJob {
  signal: AbortSignal;
  onProgress(done: number, total: number): void;
}

export interface ReadableFile {
  /** In bytes. */
  size: number;
  /** Fewer bytes come back where the file ends. */
  read(start: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ReadableFile {
  name: string;
  /** Drops the app's working copy. The user's own file is never touched. */
  release(): void;
}

/** A file on its way out of the app. Append its content, close it, then hand it over. */
export interface OutgoingFile {
  readonly name: string;
  append(bytes: Uint8Array): void;
  close(): void;
  /** Opens the share sheet, or starts a download. Neither tells whether the file was kept. */
  share(): Promise<void>;
  /**
   * Asks for a folder and copies the file there. True means that it is known to be saved, and
   * false that the user chose no folder. A browser has no such thing.
   */
  saveToFolder?(): Promise<boolean>;
  /** Not after `share`: the app that took the file may still be reading it. */
  discard(): void;
}
