import { concatenateBytes } from '~/global/concatenateBytes';

/** Joins `fields`. Each is a Uint8Array, an array of bytes, or a string, which is written as UTF-8. */
export function joinFields(...fields) {
    const parts = fields.map(field => (typeof field === 'string' ? new TextEncoder().encode(field) : field));
    return concatenateBytes(parts);
}

/** Returns the big-endian bytes of 16-bit integers. */
export function encodeInt16(...values) {
    return values.flatMap(value => [(value >> 8) & 0xff, value & 0xff]);
}

/** Returns the big-endian bytes of 32-bit integers. */
export function encodeInt32(...values) {
    return values.flatMap(value => encodeInt16(value >> 16, value));
}
