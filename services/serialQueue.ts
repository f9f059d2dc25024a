export type SerialQueue = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in the order of the calls. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = Promise.allSettled([result]);
    return result;
  };
}
