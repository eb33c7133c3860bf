import createTaskQueue from '../createTaskQueue';

test('a task starts only after the previous one has settled', async () => {
  const enqueue = createTaskQueue();
  const events = [];

  enqueue(async () => {
    await new Promise(resolve => setTimeout(resolve));
    events.push('first ended');
  });
  await enqueue(async () => events.push('second started'));

  expect(events).toEqual(['first ended', 'second started']);
});

test('a failure rejects only its own task', async () => {
  const enqueue = createTaskQueue();
  const reason = new Error('Task failure');

  const outcomes = await Promise.allSettled([
    enqueue(() => Promise.reject(reason)),
    enqueue(async () => 'second'),
  ]);

  expect(outcomes).toEqual([
    { status: 'rejected', reason },
    { status: 'fulfilled', value: 'second' },
  ]);
});
