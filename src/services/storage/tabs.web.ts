export async function withoutOtherTabs<Result>(task: () => Promise<Result>): Promise<Result> {
  return await navigator.locks.request('wishlist:storage', task);
}

/** Calls back with each key that another tab changes. */
export function watchOtherTabs(listener: (key: string) => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key !== null) listener(key);
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
