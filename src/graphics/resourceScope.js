// Drawing is synchronous, so one module-level stack serves every draw.
const scopeStack = [];

function getCurrentScope() {
    if (scopeStack.length === 0) {
        throw new Error('A Skia object was created outside runInResourceScope');
    }
    return scopeStack.at(-1);
}

/** Runs the synchronous `task`, then disposes every Skia object that it tracked, also when it throws. */
export function runInResourceScope(task) {
    const resources = new Set();
    scopeStack.push(resources);
    try {
        return task();
    } finally {
        scopeStack.pop();
        // The native MaskFilter and ParagraphBuilder have no dispose method; the garbage collector frees them.
        resources.forEach(resource => resource.dispose?.());
    }
}

/** Returns `resource`, which is disposed when the current scope ends. */
export function trackResource(resource) {
    getCurrentScope().add(resource);
    return resource;
}

/** Removes `resource` from the current scope and returns it. The caller must dispose it. */
export function untrackResource(resource) {
    if (!getCurrentScope().delete(resource)) {
        throw new Error('resource was not created in the current scope');
    }
    return resource;
}

/** Keeps the Skia object that `createResource` returns until the asynchronous `task(resource)` has settled. */
export async function runWithResource(createResource, task) {
    const resource = runInResourceScope(() => untrackResource(createResource()));
    try {
        return await task(resource);
    } finally {
        resource.dispose();
    }
}
