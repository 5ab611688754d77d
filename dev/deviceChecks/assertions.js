/** Throws unless both values have the same JSON. */
export function assertEqual(valueName, actual, expected) {
    if (JSON.stringify(actual) !== JSON.stringify(expected)) {
        throw new Error(`${valueName} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`);
    }
}

/** Throws unless each number of `actual` is within `tolerance` of its counterpart in `expected`. */
export function assertClose(valueName, actual, expected, tolerance) {
    if (!expected.every((value, index) => Math.abs(actual[index] - value) <= tolerance)) {
        throw new Error(`${valueName} is ${actual.join(', ')}, expected ${expected.join(', ')} ± ${tolerance}`);
    }
}

/** Throws unless `promise` rejects with `expectedCode`. */
export async function assertRejects(promise, expectedCode) {
    const [{ reason }] = await Promise.allSettled([promise]);
    assertEqual('error code', reason?.code, expectedCode);
}
