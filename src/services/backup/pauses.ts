import type { WatchedJob } from '../files/types';
import { timeSlices } from '../scheduling/timeSlices';

/** Awaited between small steps. It shares the thread, and throws once the job is cancelled. */
export type Pause = () => Promise<void>;

export function pausesOf({ signal }: WatchedJob): Pause {
  const slices = timeSlices();
  return async () => {
    if (slices.due()) await slices.rest();
    if (signal.aborted) throw new Error('Cancelled');
  };
}
