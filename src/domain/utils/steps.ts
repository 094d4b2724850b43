/** Long work written as a generator, which yields wherever it can pause to let the UI run. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** Runs the steps to their end without a pause, for work that is known to be short. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
