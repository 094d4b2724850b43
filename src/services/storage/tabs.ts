// A phone has no other tabs, so these do nothing. See tabs.web.ts for the browser.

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
