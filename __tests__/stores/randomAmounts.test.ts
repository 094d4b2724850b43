// A random walk, with stops and a full disk, beside a model that is written apart from the app.
import fc from 'fast-check';
import { STATUSES, type Money, type Status } from '@/domain/types';
import { sampleWish } from '../../scripts/samples/records';
import { device } from '../support/device';
import {
  expectExactImages,
  NOW,
  start,
  startWith,
  subjectOf,
  withHeldClock,
  type App,
} from '../support/storedApp';
import { DESK } from './library';

interface Plain {
  price: number | null;
  currency: string;
  quantity: number;
  status: Status;
  paid: Money | null;
  picture: string | null;
  /** "2027-03-01 40 EUR" */
  points: string[];
}

type Model = Record<string, Plain>;

const today = () => new Date().toLocaleDateString('sv');

function repriced(wish: Plain, price: number | null, currency: string, typed: boolean): Plain {
  if (price === wish.price && (price === null || currency === wish.currency)) {
    return { ...wish, currency };
  }
  const points = [...wish.points];
  if (typed && points.at(-1)?.startsWith(today())) points.pop();
  const written = ` ${price} ${currency}`;
  if (price !== null && !points.at(-1)?.endsWith(written)) points.push(today() + written);
  return { ...wish, price, currency, points };
}

function withStatus(wish: Plain, status: Status): Plain {
  if (status === wish.status) return wish;
  const { price, currency, quantity } = wish;
  const bought = status === 'purchased' && price !== null;
  return { ...wish, status, paid: bought ? { amount: price * quantity, currency } : null };
}

function seen(app: App): Model {
  const entries = app.allWishes().map(({ id, imagePath, ...wish }): [string, Plain] => {
    const { price, currency, quantity, status, paid } = wish;
    const points = app.pointsOf(id).map((point) => Object.values(point).join(' '));
    return [id, { price, currency, quantity, status, paid, picture: subjectOf(imagePath), points }];
  });
  return Object.fromEntries(entries);
}

const price = fc.constantFrom(10, 20, 30.5);
const currency = fc.constantFrom('EUR', 'EUR', 'USD');

const anyStep = fc.record({
  at: fc.nat(99),
  action: fc.oneof(
    fc.record({ kind: fc.constant('type'), price: fc.option(price) }),
    fc.record({ kind: fc.constant('take'), price, currency }),
    fc.record({ kind: fc.constant('status'), status: fc.constantFrom(...STATUSES) }),
    fc.record({ kind: fc.constant('quantity'), quantity: fc.integer({ min: 1, max: 6 }) }),
    fc.record({
      kind: fc.constant('pay'),
      paid: fc.option(fc.record({ amount: price, currency })),
    }),
    fc.record({ kind: fc.constantFrom('photo', 'undo', 'undo', 'sleep') }),
    fc.record({ kind: fc.constantFrom('delete', 'undo', 'undo', 'sleep') })
  ),
  fault: fc.option(
    fc.tuple(fc.constantFrom('stopAtWrite', 'fillDiskAtWrite'), fc.integer({ min: 1, max: 4 })),
    { freq: 2 }
  ),
});

type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

/** What the step does in the app, and what that makes of the model. */
function planOf(app: App, model: Model, { at, action }: Step, beforeUndoable: Model) {
  const all = Object.keys(model).sort();
  const id = all[at % all.length]!;
  const some = [id, all[(at + 1) % all.length]!];
  const changing = (ids: string[], change: (wish: Plain) => Plain): Model => ({
    ...model,
    ...Object.fromEntries(ids.map((one) => [one, change(model[one]!)])),
  });
  const undoably = (ids: string[], changes: object) => () =>
    app.offerUndo(app.changeWishes(ids, changes), { describe: String });
  const saving = (edit: () => Promise<void>) => () => edit().then(() => app.save(id));

  switch (action.kind) {
    case 'type':
      return {
        run: saving(() => app.type(id, { price: String(action.price ?? '') })),
        next: changing([id], (wish) => repriced(wish, action.price, wish.currency, true)),
      };
    case 'take':
      return {
        run: undoably(some, { price: action.price, currency: action.currency }),
        next: changing(some, (wish) => repriced(wish, action.price, action.currency, false)),
      };
    case 'status':
      return {
        run: undoably(some, { status: action.status }),
        next: changing(some, (wish) => withStatus(wish, action.status)),
      };
    case 'quantity':
      return {
        run: saving(() => app.type(id, { quantity: String(action.quantity) })),
        next: changing([id], (wish) => ({ ...wish, quantity: action.quantity })),
      };
    case 'pay':
      return {
        run: undoably([id], { paid: action.paid }),
        next: changing([id], (wish) =>
          wish.status === 'purchased' ? { ...wish, paid: action.paid && { ...action.paid } } : wish
        ),
      };
    case 'photo':
      return {
        run: saving(() => app.choosePhoto(id, `photo ${at}`)),
        next: changing([id], (wish) => ({ ...wish, picture: `photo ${at}` })),
      };
    case 'delete': {
      const gone = all.length > 3 ? [id] : [];
      const left = Object.entries(model).filter(([one]) => !gone.includes(one));
      return { run: () => app.deleteWishes(gone), next: Object.fromEntries(left) };
    }
    case 'undo': {
      const undo = app.useMessageStore.getState().message?.actions.at(-1);
      return { run: async () => undo?.onPress(), next: undo ? beforeUndoable : model };
    }
    default:
      return { run: async () => jest.setSystemTime(Date.now() + 86_400_000), next: model };
  }
}

async function walk(steps: Step[]): Promise<void> {
  jest.setSystemTime(NOW);
  const wishes = Array.from({ length: 8 }, (_, at) =>
    sampleWish(at, { price: at % 3 ? 20 : null, imagePath: at % 2 ? `${at}.webp` : null })
  );
  let app = await startWith({ lists: [DESK], wishes });
  let model = seen(app);
  let beforeUndoable = model;
  for (const step of steps) {
    if (step.action.kind !== 'undo') app.hideMessage();
    const { run, next } = planOf(app, model, step, beforeUndoable);
    if (step.fault) device[step.fault[0]](step.fault[1]);
    await run().catch((error: unknown) => {
      if (!step.fault) throw error;
    });
    await app.settle();

    const failed = device.stopped || device.diskFull;
    device.freeDisk();
    device.restart();
    beforeUndoable = model;
    if (failed) {
      app = await start();
      for (const { id } of app.allDrafts()) await app.discardEdit(id);
      const found = seen(app);
      for (const id in model) expect([model[id], next[id]]).toContainEqual(found[id]);
      model = found;
    } else {
      model = next;
      expect(seen(app)).toEqual(model);
    }
    expectExactImages(app);
  }
  expect(seen(await start())).toEqual(model);
}

withHeldClock();

test('each wish, its picture and its price history are whole after every step', () =>
  fc.assert(fc.asyncProperty(fc.array(anyStep, { minLength: 300, maxLength: 300 }), walk), {
    seed: 20270301,
    numRuns: 2,
    endOnFailure: true,
  }));
