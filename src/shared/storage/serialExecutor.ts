export type SerialExecutor = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs each task after the previous one has settled, so that writes land in the order made. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
