import { createConcurrencyLimit } from '#platform/concurrency-limit.ts';
import { expect, test } from 'vitest';

test('a queued task starts after the active task fails', async () => {
  const runLimited = createConcurrencyLimit({ maxActiveCount: 1, maxQueuedCount: 1 });
  const { promise, reject } = Promise.withResolvers();
  const events = [];
  const results = Promise.allSettled([
    runLimited(() => promise),
    runLimited(async () => events.push('second started')),
  ]);

  events.push('first failed');
  reject(new Error('failure'));
  await results;

  expect(events).toEqual(['first failed', 'second started']);
});

test('a task is refused when the queue is full', async () => {
  const runLimited = createConcurrencyLimit({ maxActiveCount: 1, maxQueuedCount: 0 });
  void runLimited(() => Promise.withResolvers().promise);

  await expect(runLimited(async () => {})).rejects.toMatchObject({ code: 'service_unavailable' });
});
