const locksByStore = new WeakMap();

/** Returns a thunk that runs `thunk` after every earlier thunk with the same `lockName` has settled. It is not reentrant. */
export function runExclusively(lockName, thunk) {
    return (dispatch, getState) => {
        const locks = locksByStore.get(getState) ?? {};
        const result = Promise.allSettled([locks[lockName]]).then(() => dispatch(thunk));
        locksByStore.set(getState, { ...locks, [lockName]: result });
        return result;
    };
}
