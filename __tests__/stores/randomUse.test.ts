import fc from 'fast-check';
import { STATUSES, type Wish } from '@/domain/types';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  expectEveryWishListed,
  expectExactImages,
  NOW,
  restart,
  startWith,
  withHeldClock,
  type App,
} from '../support/storedApp';
import { DESK, TRIPS } from './library';

type Step = (app: App) => Promise<unknown>;

const HOUR = 3_600_000;

const inMarch = (day: number): string => `2027-03-${String(day).padStart(2, '0')}`;
const place = fc.nat(999);
const name = fc.constantFrom('Lamp', 'Mug', 'Tent');
const day = fc.option(fc.integer({ min: 1, max: 12 }).map(inMarch), { nil: '' });

const pick = <Item>(items: readonly Item[], at: number): Item | undefined =>
  items[at % items.length];

/** A step that prints as its label and inputs when a run fails. */
function step<Inputs extends unknown[]>(
  label: string,
  inputs: { [At in keyof Inputs]: fc.Arbitrary<Inputs[At]> },
  run: (app: App, ...values: Inputs) => unknown
): fc.Arbitrary<Step> {
  return fc.tuple<Inputs>(...inputs).map((values) =>
    Object.assign(async (app: App) => run(app, ...values), {
      [fc.toStringMethod]: () => `${label} ${JSON.stringify(values)}`,
    })
  );
}

/** Acts on one of the items, if there are any. */
function on<Item extends { id: string }>(items: (app: App) => readonly Item[]) {
  return <Rest extends unknown[]>(act: (app: App, id: string, ...rest: Rest) => unknown) =>
    (app: App, at: number, ...rest: Rest) => {
      const item = pick(items(app), at);
      return item && act(app, item.id, ...rest);
    };
}
const onWish = on((app) => app.allWishes());
const onDraft = on((app) => app.allDrafts());
const onList = on((app) => app.allLists());

async function save(app: App, id: string): Promise<unknown> {
  return app.allLists().length > 0 && app.save(id);
}

async function edit(app: App, id: string, text: string, date: string, saved: boolean) {
  await app.type(id, { name: text, decisionDate: date });
  if (saved) await save(app, id);
}

function passTime(app: App, hours: number): Promise<void> {
  jest.setSystemTime(Date.now() + hours * HOUR);
  for (const [id, { fireAt }] of device.notifications) {
    if (fireAt <= Date.now()) device.notifications.delete(id);
  }
  return app.syncReminders();
}

const RESTART = 'restart';

const anyStep = fc.oneof(
  fc.constant(RESTART),
  step('add', [name, day, fc.boolean()], (app, ...typed) => edit(app, app.beginWish(), ...typed)),
  step('edit', [place, name, day, fc.boolean()], onWish(edit)),
  step(
    'photo for a wish',
    [place],
    onWish((app, id) => app.choosePhoto(id, 'photo'))
  ),
  step(
    'photo for a draft',
    [place],
    onDraft((app, id) => app.choosePhoto(id, 'photo'))
  ),
  step(
    'remove a picture',
    [place],
    onDraft((app, id) => app.removePicture(id))
  ),
  step('save', [place], onDraft(save)),
  step(
    'discard',
    [place],
    onDraft((app, id) => app.discardEdit(id))
  ),
  step(
    'status',
    [place, fc.constantFrom(...STATUSES)],
    onWish((app, id, status: Wish['status']) => app.changeWish(id, { status }))
  ),
  step(
    'duplicate',
    [place],
    onWish((app, id) => app.duplicateWish(id))
  ),
  step(
    'delete',
    [place],
    onWish((app, id) => app.deleteWishes([id]))
  ),
  step('create a list', [name], (app, text) => app.createList({ name: text, tag: null })),
  step(
    'delete a list',
    [place, fc.boolean()],
    onList((app, id, move: boolean) => {
      const other = app.allLists().find((list) => list.id !== id);
      return app.deleteList(id, move && other ? other.id : null);
    })
  ),
  step('switch', [fc.boolean()], (app, wanted) => app.setRemindersEnabled(wanted)),
  step('time', [fc.constantFrom('00:00', '09:00', '12:00', '23:59')], (app, time) =>
    app.changeSetting('reminderTime', time)
  ),
  step('pass hours', [fc.integer({ min: -24, max: 48 })], passTime)
);

/** The rule, written plainly and apart from the app's own. Ties go to the newest wish. */
function expectedReminders(app: App): string[] {
  const { remindersOn, reminderTime } = app.useSettingsStore.getState();
  return app
    .allWishes()
    .filter(({ decisionDate, status }) => remindersOn && decisionDate && status !== 'purchased')
    .map((wish) => ({ wish, at: new Date(`${wish.decisionDate}T${reminderTime}`).getTime() }))
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, 50)
    .map(({ wish, at }) => `${wish.id} ${at} Do you still want ${wish.name}?`);
}

function startingWishes(count: number): Wish[] {
  return Array.from({ length: count }, (_, at) =>
    sampleWish(at, {
      wishlistId: at % 4 === 0 ? TRIPS.id : DESK.id,
      decisionDate: inMarch(1 + (at % 12)),
      imagePath: at % 2 === 0 ? `${at}.webp` : null,
    })
  );
}

async function use(count: number, steps: (Step | typeof RESTART)[]): Promise<void> {
  jest.setSystemTime(NOW);
  const wishes = startingWishes(count);
  let app = await startWith({ lists: [DESK, TRIPS], wishes, settings: { remindersOn: true } });
  for (const next of [...steps, RESTART] as const) {
    const shown = [app.allWishes(), app.allLists(), app.useSettingsStore.getState()];
    if (next === RESTART) {
      app = await restart(app);
      expect([app.allWishes(), app.allLists(), app.useSettingsStore.getState()]).toEqual(shown);
    } else await next(app);
    await app.settle();

    const pending = [...device.notifications.values()].map(
      ({ data, fireAt, body }) => `${data?.wishId} ${fireAt} ${body}`
    );
    expect(pending.sort()).toEqual(expectedReminders(app).sort());
    expect(app.messages).toEqual([]);
    expectEveryWishListed(app);
    expectExactImages(app);
  }
}

withHeldClock();

test('after each random step the reminders, lists and picture files are exactly right', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 4, 60),
      fc.array(anyStep, { minLength: 1, maxLength: 40, size: 'max' }),
      use
    ),
    { seed: 20270301, numRuns: 30 }
  ));
