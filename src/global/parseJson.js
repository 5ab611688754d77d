/** Returns the value of `json`, or null when it is not valid JSON. */
export function parseJson(json) {
    try {
        return JSON.parse(json);
    } catch {
        return null;
    }
}
