/** Runs the task once no other tab holds the lock of that name. */
export async function withTabLock<Result>(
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

async function locksHeld(prefix: string): Promise<string[]> {
  const { held = [] } = await navigator.locks.query();
  return held.flatMap(({ name }) => (name?.startsWith(prefix) ? name : []));
}

/** Takes a shared lock, and resolves to a function that releases it. Closing the tab also does. */
function hold(name: string): Promise<() => void> {
  return new Promise((granted) => {
    const holding = (): Promise<void> => new Promise((release) => granted(release));
    void navigator.locks.request(name, { mode: 'shared' }, holding);
  });
}

const PRESENCE = 'wishlist:tab';
const present = hold(PRESENCE);

export async function isOnlyTab(): Promise<boolean> {
  await present;
  return (await locksHeld(PRESENCE)).length === 1;
}

// A lock can reach the next tab before the writes that were made under it do. So a tab ends its
// turn with a mark, which it holds as a lock and sends after those writes, as a key set and removed.
const MARK = 'wishlist:turn:';
const MAX_WAIT_MS = 1000;

const marksSeen = new Set<string>();
const opened = locksHeld(MARK).then((marks) => marks.forEach((mark) => marksSeen.add(mark)));
let dropOwnMark: (() => void) | undefined;
let onMark: (() => void) | undefined;

watchOtherTabs((key) => {
  if (key.startsWith(MARK)) marksSeen.add(key);
  onMark?.();
});

async function waitForEarlierWrites(): Promise<void> {
  await opened;
  const marks = await locksHeld(MARK);
  const allSeen = (): boolean => marks.every((mark) => marksSeen.has(mark));
  if (allSeen()) return;
  await new Promise<void>((resolve) => {
    onMark = () => allSeen() && resolve();
    // The mark never arrives if storage is full.
    setTimeout(resolve, MAX_WAIT_MS);
  });
  marks.forEach((mark) => marksSeen.add(mark));
}

async function announceWrites(): Promise<void> {
  if (await isOnlyTab()) return;
  const mark = MARK + crypto.randomUUID();
  marksSeen.add(mark);
  dropOwnMark?.();
  dropOwnMark = await hold(mark);
  localStorage.setItem(mark, '');
  localStorage.removeItem(mark);
}

/** Runs the task under the storage lock, once the other tabs' writes are visible in this one. */
export function withStorageLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return withTabLock('storage', async () => {
    await waitForEarlierWrites();
    return task().finally(() => announceWrites().catch(() => undefined));
  });
}
