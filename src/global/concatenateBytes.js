/** Joins `parts`, each a Uint8Array or an array of bytes, into one Uint8Array. */
export function concatenateBytes(parts) {
    const bytes = new Uint8Array(parts.reduce((sizeBytes, part) => sizeBytes + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }
    return bytes;
}
