const SLICE_MS = 12;

/**
 * Shares the thread during long work. Call `due` between small steps, and await `rest` when it
 * says so; touches and drawing get their turn meanwhile.
 */
export function timeSlices(): { due: () => boolean; rest: () => Promise<void> } {
  let started = Date.now();
  return {
    due: () => Date.now() - started >= SLICE_MS,
    rest: async () => {
      await new Promise((resolve) => setTimeout(resolve, 0));
      started = Date.now();
    },
  };
}
