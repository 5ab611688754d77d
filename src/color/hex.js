import { convertToRgb, formatLowerCaseHex } from './colorSpaces';

const MAX_CHANNEL_VALUE = 255;
const TYPED_HEX_PATTERN = /^(?:#*|0x)([0-9a-f]{3}|[0-9a-f]{6})$/i;
const IGNORED_CHARACTERS = /[\s'"‘’“”;,.]/g;

/** Formats a culori or CSS colour as upper-case `#RRGGBB`, clipping channels that are out of gamut. */
export function formatHex(color) {
    return formatLowerCaseHex(color).toUpperCase();
}

/** Converts 8-bit channel values to a culori sRGB colour. */
export function convertBytesToRgb(red, green, blue) {
    return { mode: 'rgb', r: red / MAX_CHANNEL_VALUE, g: green / MAX_CHANNEL_VALUE, b: blue / MAX_CHANNEL_VALUE };
}

/** Returns the 8-bit `[red, green, blue]` values of `hex`. */
export function convertHexToBytes(hex) {
    const { r, g, b } = convertToRgb(hex);
    return [r, g, b].map(channel => Math.round(channel * MAX_CHANNEL_VALUE));
}

/** Parses a typed or pasted value such as `f80`, `#FF8800;` or `0xff8800` to `#RRGGBB`, or returns null. */
export function parseTypedHex(text) {
    // NFKC maps the full-width characters of East Asian keyboards to ASCII.
    const match = TYPED_HEX_PATTERN.exec(text.normalize('NFKC').replace(IGNORED_CHARACTERS, ''));
    return match && formatHex(`#${match[1]}`);
}
