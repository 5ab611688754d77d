/** The storage methods through which an export writes, as `methodNamesByService`. */
export const STORAGE_WRITE_METHODS = {
    keyValueStore: ['setItems', 'removeItems'],
    mediaStore: ['saveFile', 'deleteFile'],
    cacheStore: ['deleteFile'],
};

/** Returns `services` on the same state, where each call of a listed method runs `interceptCall(callIndex, runCall)`. */
export function interceptCalls(services, methodNamesByService, interceptCall) {
    const interceptedServices = { ...services };
    let callCount = 0;

    for (const [serviceName, methodNames] of Object.entries(methodNamesByService)) {
        const service = services[serviceName];
        interceptedServices[serviceName] = { ...service };
        for (const methodName of methodNames) {
            interceptedServices[serviceName][methodName] = (...args) =>
                interceptCall(callCount++, () => service[methodName](...args));
        }
    }
    return interceptedServices;
}

/**
 * Runs `task(services)` as if the process were killed before call `killIndex` of the listed methods: that call and the
 * later ones neither run nor return. Resolves with true at the kill, and with false when `task` ends first.
 */
export function killAtCall(services, methodNamesByService, killIndex, task) {
    return new Promise((resolve, reject) => {
        function runUnlessKilled(callIndex, runCall) {
            if (callIndex < killIndex) {
                return runCall();
            }
            resolve(true);
            return new Promise(() => {});
        }

        task(interceptCalls(services, methodNamesByService, runUnlessKilled)).then(() => resolve(false), reject);
    });
}
