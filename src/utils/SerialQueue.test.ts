import { SerialQueue } from './SerialQueue';

it('starts a task only after the previous one has finished', async () => {
  const queue = new SerialQueue();
  const finishedTasks = [];

  void queue.runTask(() => new Promise(setImmediate).then(() => finishedTasks.push('slow')));
  await queue.runTask(async () => finishedTasks.push('fast'));

  expect(finishedTasks).toEqual(['slow', 'fast']);
});

it('rejects only the task that failed', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.runTask(() => Promise.reject(new Error('ENOSPC'))),
    queue.runTask(async () => 'written'),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
