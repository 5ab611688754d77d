import { createSerialQueue } from '../createSerialQueue';

test('a task starts after the earlier one has finished', async () => {
    const enqueueTask = createSerialQueue();
    const finishedTasks = [];

    enqueueTask(() => new Promise(setImmediate).then(() => finishedTasks.push('first')));
    await enqueueTask(() => finishedTasks.push('second'));

    expect(finishedTasks).toEqual(['first', 'second']);
});

test('a failed task rejects only its own result', async () => {
    const enqueueTask = createSerialQueue();

    const results = await Promise.allSettled([enqueueTask(() => Promise.reject(new Error('failed'))), enqueueTask(() => 2)]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 2 }]);
});
