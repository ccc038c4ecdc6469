import { toStorageError } from "./errors";

export type Queue = <Result>(work: () => Promise<Result>) => Promise<Result>;

// Makes a queue that runs one job at a time, and fails only with a StorageError.
export function createQueue(): Queue {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueue(work) {
    const result = tail.then(work).catch((error: unknown) => {
      throw toStorageError(error);
    });
    tail = result.catch(() => {});
    return result;
  };
}
