/** Waits until no other tab is at work on the same subject. */
export async function withoutOtherTabs<Result>(
  subject: string,
  task: () => Promise<Result>
): Promise<Result> {
  return await navigator.locks.request(`wishlist:${subject}`, task);
}

/** Calls back with each key that another tab changes. */
export function watchOtherTabs(listener: (key: string) => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key !== null) listener(key);
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}

const PRESENCE = 'wishlist:tab';

// Each tab holds a share of this lock until it closes.
const present = new Promise<void>((granted) => {
  void navigator.locks.request(PRESENCE, { mode: 'shared' }, () => {
    granted();
    return new Promise(() => undefined);
  });
});

export async function isOnlyTab(): Promise<boolean> {
  await present;
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === PRESENCE).length === 1;
}
