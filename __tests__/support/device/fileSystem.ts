import { Platform } from 'react-native';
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

  static async pickDirectoryAsync(): Promise<Directory> {
    const answer = state.nextFolder;
    state.nextFolder = null;
    if (answer instanceof Error) throw answer;
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    if (answer === null) throw Object.assign(new Error('Cancelled by the user'), { code });
    const folder = new Directory(answer);
    folder.create({ idempotent: true });
    return folder;
  }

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

  delete(): void {
    this.list().forEach((file) => file.delete());
    state.folders.delete(this.uri);
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class FileHandle {
  offset = 0;
  private closed = false;

  constructor(
    private readonly file: File,
    private readonly mode: string
  ) {}

  private expectOpenFor(mode: string): void {
    if (this.closed || this.mode !== mode) throw new Error(`The handle is not open as "${mode}"`);
  }

  readBytes(length: number): Uint8Array {
    this.expectOpenFor(FileMode.ReadOnly);
    const bytes = new Uint8Array(this.file.bytesSync().subarray(this.offset, this.offset + length));
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    this.expectOpenFor(FileMode.WriteOnly);
    beginWrite('writeFile', this.file.uri);
    const end = this.offset + bytes.length;
    // The buffer grows in large steps, or appending would copy the file each time.
    let room = new Uint8Array(this.file.bytesSync().buffer);
    if (room.length < end) {
      room = new Uint8Array(Math.max(2 * end, state.roomPerFile));
      room.set(this.file.bytesSync());
    }
    room.set(bytes, this.offset);
    state.files.set(this.file.uri, room.subarray(0, end));
    this.offset = end;
  }

  close(): void {
    this.closed = true;
  }
}

export class File {
  uri: string;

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
    if (state.unreadableFiles.has(this.uri)) throw new Error(`Cannot read ${this.uri}`);
    return bytes;
  }

  async bytes(): Promise<Uint8Array> {
    return new Uint8Array(this.bytesSync());
  }

  async text(): Promise<string> {
    return Buffer.from(this.bytesSync()).toString();
  }

  create(): void {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    beginWrite('writeFile', this.uri);
    state.files.set(this.uri, new Uint8Array());
  }

  open(mode: string): FileHandle {
    this.bytesSync();
    return new FileHandle(this, mode);
  }

  write(content: Uint8Array | string): void {
    const bytes = typeof content === 'string' ? Buffer.from(content) : content;
    const folder = new Directory(this.uri.slice(0, -this.name.length));
    if (!folder.exists) throw new Error(`${folder.uri} does not exist`);
    // A full disk or a stop still lets the file be made, and fails on its content.
    if (!state.stopped) state.files.set(this.uri, new Uint8Array());
    beginWrite('writeFile', this.uri);
    state.files.set(this.uri, bytes);
  }

  rename(name: string): void {
    const uri = this.uri.slice(0, -this.name.length) + name;
    if (state.files.has(uri)) throw new Error(`${uri} already exists`);
    beginWrite('renameFile', uri);
    state.files.set(uri, this.bytesSync());
    state.files.delete(this.uri);
    this.uri = uri;
  }

  async copy(to: File | Directory): Promise<void> {
    const destination = to instanceof Directory ? new File(to, this.name) : to;
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    if (state.driveStreams && this.uri.startsWith('content:')) return destination.write('');
    if (state.slowCopy && this.uri.startsWith('content:')) {
      destination.write(this.bytesSync().subarray(0, this.size / 2));
      await state.slowCopy;
    }
    destination.write(this.bytesSync());
  }

  async move(to: File): Promise<void> {
    if (to.exists) throw new Error(`${to.uri} already exists`);
    state.files.set(to.uri, this.bytesSync());
    state.files.delete(this.uri);
    this.uri = to.uri;
  }

  delete(): void {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    beginWrite('deleteFile', this.uri);
    state.files.delete(this.uri);
  }
}

export async function copyAsync({ from, to }: { from: string; to: string }): Promise<void> {
  new File(to).write(new File(from).bytesSync());
}

export const Paths = { document: new Directory(DOCUMENTS), cache: new Directory(CACHE), join };
