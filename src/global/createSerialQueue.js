/** Returns `enqueueTask(task)`, which runs `task` after every earlier task has settled and resolves with its result. */
export function createSerialQueue() {
    let lastSettlement = Promise.resolve();

    return function enqueueTask(task) {
        const result = lastSettlement.then(() => task());
        lastSettlement = Promise.allSettled([result]);
        return result;
    };
}
