/** Returns whether two JSON values are equal. */
export function areValuesEqual(first, second) {
    return first === second || JSON.stringify(first) === JSON.stringify(second);
}

/** Returns the entries of `params` for which `predicate(name, value)` holds. */
function filterParams(params, predicate) {
    return Object.fromEntries(Object.entries(params).filter(([name, value]) => predicate(name, value)));
}

/** Returns the entries of `params` that `names` lists. */
export function pickParams(params, names = []) {
    return filterParams(params, name => names.includes(name));
}

/** Returns the entries of `params` that `names` does not list. */
export function omitParams(params, names = []) {
    return filterParams(params, name => !names.includes(name));
}

/** Returns the entries of `params` whose value differs in `baseParams`. */
export function diffParams(params, baseParams) {
    return filterParams(params, (name, value) => !areValuesEqual(value, baseParams[name]));
}
