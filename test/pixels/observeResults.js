function wrapMethod([owner, methodName], results) {
    const method = owner[methodName];
    owner[methodName] = function observedMethod(...args) {
        const result = method.apply(this, args);
        results.push(result);
        return result;
    };
    return () => (owner[methodName] = method);
}

/** Records what each call of `methods`, a list of `[owner, methodName]`, returns during `task`. It needs no Jest. */
export async function observeResults(methods, task) {
    const results = [];
    const restoreFunctions = methods.map(method => wrapMethod(method, results));
    try {
        await task();
        return results;
    } finally {
        restoreFunctions.reverse().forEach(restoreMethod => restoreMethod());
    }
}
