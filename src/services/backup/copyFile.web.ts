import { createStore, get, set } from 'idb-keyval';

const store = createStore('wishlist-records', 'records');

export async function readCopyFile(): Promise<string> {
  return (await get<string>('copy', store)) ?? '';
}

export function replaceCopyFile(text: string): Promise<void> {
  return set('copy', text, store);
}
