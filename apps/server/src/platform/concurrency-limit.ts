import { ApiError } from '@company-manager/contract';

interface ConcurrencyOptions {
  maxActiveCount: number;
  maxQueuedCount: number;
}

/** Returns a function that runs tasks in order of arrival, and throws `service_unavailable` if its queue is full. */
export function createConcurrencyLimit({ maxActiveCount, maxQueuedCount }: ConcurrencyOptions) {
  let activeCount = 0;
  const queue: (() => void)[] = [];

  return async function runLimited<Result>(task: () => Promise<Result>): Promise<Result> {
    if (activeCount < maxActiveCount) {
      activeCount++;
    } else if (queue.length < maxQueuedCount) {
      await new Promise<void>((resolve) => queue.push(resolve));
    } else {
      throw new ApiError('service_unavailable');
    }

    try {
      return await task();
    } finally {
      const startNextTask = queue.shift();
      if (startNextTask) {
        startNextTask();
      } else {
        activeCount--;
      }
    }
  };
}
