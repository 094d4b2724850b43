// The real stores and services on the fake phone, without screens. Each start loads them afresh.
import { draftFiles } from '@/domain/draft/draftPicture';
import type { WishForm } from '@/domain/draft/drafts';
import { getPriceHistory } from '@/domain/prices/priceHistory';
import type { Wish } from '@/domain/types';
import { asStored, type Library } from '../../scripts/samples/records';
import { device } from './device';

function loadModules() {
  return {
    ...(require('@/schemas/forms') as typeof import('@/schemas/forms')),
    ...(require('@/services/storage/queue') as typeof import('@/services/storage/queue')),
    ...(require('@/stores/library/changeLibrary') as typeof import('@/stores/library/changeLibrary')),
    ...(require('@/stores/edit') as typeof import('@/stores/edit')),
    ...(require('@/stores/actions/editActions') as typeof import('@/stores/actions/editActions')),
    ...(require('@/stores/subscriptions/subscribeToChanges') as typeof import('@/stores/subscriptions/subscribeToChanges')),
    ...(require('@/stores/library/libraryStore') as typeof import('@/stores/library/libraryStore')),
    ...(require('@/stores/actions/listActions') as typeof import('@/stores/actions/listActions')),
    ...(require('@/stores/library/loadStore') as typeof import('@/stores/library/loadStore')),
    ...(require('@/stores/screen/messageStore') as typeof import('@/stores/screen/messageStore')),
    ...(require('@/stores/startup/openLibrary') as typeof import('@/stores/startup/openLibrary')),
    ...(require('@/stores/subscriptions/reminderSync') as typeof import('@/stores/subscriptions/reminderSync')),
    ...(require('@/stores/preferences/settingsStore') as typeof import('@/stores/preferences/settingsStore')),
    ...(require('@/stores/actions/undo') as typeof import('@/stores/actions/undo')),
    ...(require('@/stores/preferences/viewStore') as typeof import('@/stores/preferences/viewStore')),
    ...(require('@/stores/actions/wishActions') as typeof import('@/stores/actions/wishActions')),
  };
}

// These keep no state of the app's, and are most of the time that a fresh load takes.
for (const name of ['axios', 'react', 'react-native', 'zod', 'zustand']) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

export type App = ReturnType<typeof load>;

/** The app as a phone loads it, before it opens its storage. */
export function load() {
  jest.resetModules();
  device.restart();
  const stores = loadModules();
  const messages: string[] = [];
  stores.useMessageStore.subscribe(({ message }) => message && messages.push(message.text));
  stores.subscribeToChanges();

  /** Waits for all work that is under way, other than on the network. The fakes answer at once. */
  async function settle(): Promise<void> {
    await new Promise((resolve) => setImmediate(resolve));
    await stores.enqueue(async () => undefined);
    await new Promise((resolve) => setImmediate(resolve));
  }

  /** Types into a wish's editor, opening it if need be. */
  async function type(id: string, typed: Partial<WishForm>): Promise<void> {
    stores.openEdit(id);
    stores.editFields(id, typed);
    await stores.storeDrafts();
  }

  async function choosePhoto(id: string, subject: string): Promise<void> {
    await type(id, {});
    device.nextPhoto = { width: 800, height: 600, subject };
    await stores.addPhoto(id, 'library');
    await settle();
  }

  const getFormFields = (id: string): WishForm => stores.getDraftView(id).form;
  /** The picture that Save would give the wish. */
  const draftPicture = (id: string) => stores.getDraftView(id).picture;

  function save(id: string): Promise<Wish> {
    return stores.saveEdit(id, stores.wishFormSchema('en-US').parse(getFormFields(id)));
  }

  function pointsOf(id: string) {
    const { wishById, histories } = stores.useLibraryStore.getState();
    return getPriceHistory(wishById.get(id) as Wish, histories.get(id));
  }

  return {
    ...stores,
    getFormFields,
    draftPicture,
    pointsOf,
    messages,
    settle,
    type,
    choosePhoto,
    save,
  };
}

export async function start(): Promise<App> {
  const app = load();
  await app.openLibrary();
  await app.settle();
  return app;
}

export async function restart(app: App): Promise<App> {
  await app.settle();
  return start();
}

/** A fresh phone that holds the library. Each picture's subject is its file name. */
export function install(library: Library): void {
  device.reset();
  const settings = { defaultCurrency: 'USD', ...library.settings };
  device.storage = new Map(Object.entries(asStored({ ...library, settings })));
  for (const { imagePath } of library.wishes ?? []) {
    if (imagePath) device.putImage(imagePath, { width: 800, height: 600, subject: imagePath });
  }
}

export function startWith(library: Library): Promise<App> {
  install(library);
  return start();
}

export const NOW = new Date(2027, 2, 1, 12);

/** Holds the date at noon on 1 March 2027 until a test sets it. Timers stay real. */
export function withHeldClock(): void {
  const timers = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] as const;
  const ticks = ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] as const;
  beforeEach(() => {
    jest.useFakeTimers({ now: NOW, doNotFake: [...timers, ...ticks, 'performance', 'hrtime'] });
  });
  afterEach(() => void jest.useRealTimers());
}

/** What a picture shows: null for none, and 'missing' when its file has gone. */
export function subjectOf(imagePath: string | null | undefined): string | null {
  return imagePath ? (device.image(imagePath)?.subject ?? 'missing') : null;
}

/** Every picture that a wish or a draft names has its file, and there is no other file. */
export function expectExactImages(app: App): void {
  const held = [
    ...app.allWishes().flatMap((wish) => wish.imagePath ?? []),
    ...app.allDrafts().flatMap(draftFiles),
  ];
  expect(device.imageNames().sort()).toEqual([...new Set(held)].sort());
}

export function expectEveryWishListed(app: App): void {
  const lists = app.allLists().filter(({ name }) => name !== 'Recovered wishes');
  const unlisted = app
    .allWishes()
    .filter((wish) => !lists.some(({ id }) => id === wish.wishlistId));
  expect(unlisted).toEqual([]);
}
