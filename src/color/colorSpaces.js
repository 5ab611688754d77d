// Metro does not tree-shake, so 'culori/fn' would bundle 150 modules, twice the size of this single-file build.
// Each converter takes a hex string or a culori colour.
export {
    clampChroma,
    differenceCiede2000 as createCiede2000Metric,
    dlab as convertToDin99,
    formatHex as formatLowerCaseHex,
    hsl as convertToHsl,
    interpolate as createInterpolator,
    oklab as convertToOklab,
    oklch as convertToOklch,
    rgb as convertToRgb,
    wcagContrast as getWcagContrast,
} from 'culori/require';
