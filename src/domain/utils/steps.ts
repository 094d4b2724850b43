/** Work written as a generator, which yields wherever it may be put aside for a moment. */
export type Steps<Result = void> = Generator<void, Result, void>;
