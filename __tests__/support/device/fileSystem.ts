import { beginWrite } from './faults';
import { state } from './state';

type Part = string | { uri: string };

const DOCUMENTS = 'file:///app/Documents/';
const CACHE = 'file:///app/Caches/';

const join = (...parts: Part[]): string =>
  parts.map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, '')).join('/');

export const filesIn = (folder: string): string[] =>
  [...state.files.keys()].filter((uri) => uri.startsWith(folder));

export class Directory {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = `${join(...parts)}/`;
  }

  get exists(): boolean {
    const known = [DOCUMENTS, CACHE, ...state.folders].includes(this.uri);
    return known || filesIn(this.uri).length > 0;
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    state.folders.add(this.uri);
  }

  list(): File[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return filesIn(this.uri).map((uri) => new File(uri));
  }
}

export class File {
  readonly uri: string;

  constructor(...parts: Part[]) {
    this.uri = join(...parts);
  }

  get name(): string {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get exists(): boolean {
    return state.files.has(this.uri);
  }

  get size(): number {
    return state.files.get(this.uri)?.length ?? 0;
  }

  bytesSync(): Uint8Array {
    const bytes = state.files.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }

  write(bytes: Uint8Array): void {
    const folder = new Directory(this.uri.slice(0, -this.name.length));
    if (!folder.exists) throw new Error(`${folder.uri} does not exist`);
    // A full disk or a stop still lets the file be made, and fails on its content.
    if (!state.stopped) state.files.set(this.uri, new Uint8Array());
    beginWrite('writeFile', this.uri);
    state.files.set(this.uri, bytes);
  }

  async copy(destination: File): Promise<void> {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(this.bytesSync());
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    beginWrite('deleteFile', this.uri);
    state.files.delete(this.uri);
  }
}

export const Paths = { document: new Directory(DOCUMENTS), cache: new Directory(CACHE), join };
