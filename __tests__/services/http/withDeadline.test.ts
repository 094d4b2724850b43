import { withDeadline } from '@/services/http/withDeadline';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects at the deadline even if the work ignores its signal', async () => {
  const work = jest.fn((_signal: AbortSignal) => new Promise(() => {}));
  const running = withDeadline(1000, undefined, work);
  jest.advanceTimersByTime(1000);

  await expect(running).rejects.toThrow('too long');
  expect(work.mock.calls[0]?.[0].aborted).toBe(true);
});

it('leaves no timer behind once the work is done', async () => {
  expect(await withDeadline(1000, undefined, async () => 'done')).toBe('done');
  expect(jest.getTimerCount()).toBe(0);
});
