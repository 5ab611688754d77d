import { createSerialQueue } from '~/global/createSerialQueue';

const queuesByStore = new WeakMap();

/** Returns a thunk that runs `thunk` after every earlier thunk with the same `lockName` has settled. It is not reentrant. */
export function runExclusively(lockName, thunk) {
    return (dispatch, getState) => {
        const queuesByLockName = queuesByStore.get(getState) ?? {};
        queuesByLockName[lockName] ??= createSerialQueue();
        queuesByStore.set(getState, queuesByLockName);

        const enqueueTask = queuesByLockName[lockName];
        return enqueueTask(() => dispatch(thunk));
    };
}
