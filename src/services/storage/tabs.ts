// On a phone the app is its storage's only user.

export function withTabLock<Result>(
  _subject: string,
  task: () => Promise<Result>
): Promise<Result> {
  return task();
}

export function withStorageLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return task();
}

export function watchOtherTabs(_listener: (key: string) => void): () => void {
  return () => undefined;
}

export async function isOnlyTab(): Promise<boolean> {
  return true;
}
