import { timeSlices } from '../timeSlices';

/** Long work that the user watches and may cancel. */
export interface Job {
  signal: AbortSignal;
  onProgress(done: number, total: number): void;
}

/** Awaited between small steps. It shares the thread, and throws once the job is cancelled. */
export type Pause = () => Promise<void>;

export function pausesOf({ signal }: Job): Pause {
  const slices = timeSlices();
  return async () => {
    if (slices.due()) await slices.rest();
    if (signal.aborted) throw new Error('Cancelled');
  };
}
