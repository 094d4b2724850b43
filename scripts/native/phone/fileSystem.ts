import type { Phone, Realm } from './state';
import { SilentEmitter } from './stubs';

export const APP_FOLDERS = {
  documentDirectory: 'file:///documents/',
  cacheDirectory: 'file:///cache/',
};
/** The folder that the user chooses in every folder picker. */
export const PICKED_FOLDER = 'file:///drive/';

export function readFile({ files }: Phone, uri: string): Buffer {
  const bytes = files.get(uri);
  if (!bytes) throw new Error(`${uri} does not exist`);
  return bytes;
}

export function listFolder({ files }: Phone, folderUri: string): string[] {
  return [...files.keys()].filter((uri) => uri.startsWith(folderUri));
}

/** The native half of expo-file-system, in memory. The library's own classes extend these. */
export function fileSystemModule(phone: Phone, realm: Realm): object {
  const { files } = phone;

  /** A folder exists for as long as it holds a file. */
  class Directory {
    readonly uri: string;
    constructor(uri: string) {
      this.uri = uri.replace(/\/?$/, '/');
    }
    get exists(): boolean {
      return listFolder(phone, this.uri).length > 0;
    }
    validatePath(): void {}
    create(): void {}
    delete(): void {
      for (const uri of listFolder(phone, this.uri)) files.delete(uri);
    }
    listAsRecords(): object[] {
      return listFolder(phone, this.uri).map((uri) => ({ uri, isDirectory: false }));
    }
  }

  class FileHandle {
    offset = 0;
    constructor(private readonly uri: string) {}
    readBytes(length: number): Uint8Array {
      const bytes = readFile(phone, this.uri).subarray(this.offset, this.offset + length);
      this.offset += bytes.length;
      return new realm.Uint8Array(bytes);
    }
    writeBytes(bytes: Uint8Array): void {
      files.set(this.uri, Buffer.concat([readFile(phone, this.uri), bytes]));
    }
    close(): void {}
  }

  class File {
    constructor(public uri: string) {}
    get exists(): boolean {
      return files.has(this.uri);
    }
    get size(): number {
      return files.get(this.uri)?.length ?? 0;
    }
    validatePath(): void {}
    create(): void {
      this.write('');
    }
    delete(): void {
      files.delete(this.uri);
    }
    open(): FileHandle {
      return new FileHandle(this.uri);
    }
    write(content: string | Uint8Array): void {
      files.set(this.uri, Buffer.from(content));
    }
    async bytes(): Promise<Uint8Array> {
      return new realm.Uint8Array(readFile(phone, this.uri));
    }
    async text(): Promise<string> {
      return readFile(phone, this.uri).toString();
    }
    async copy(to: File | Directory): Promise<void> {
      const uri = to instanceof Directory ? to.uri + this.uri.split('/').pop() : to.uri;
      files.set(uri, readFile(phone, this.uri));
    }
    async move(to: File): Promise<void> {
      this.rename(to.uri);
    }
    rename(name: string): void {
      const bytes = readFile(phone, this.uri);
      this.delete();
      this.uri = new URL(name, this.uri).href;
      this.write(bytes);
    }
  }

  return {
    ...APP_FOLDERS,
    FileSystemFile: File,
    FileSystemDirectory: Directory,
    FileSystemUploadTask: SilentEmitter,
    FileSystemDownloadTask: SilentEmitter,
    pickDirectoryAsync: async () => ({ uri: PICKED_FOLDER }),
  };
}
