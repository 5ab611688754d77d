/** Formats a fraction as a whole percentage. */
export function formatPercent(fraction) {
    return `${Math.round(fraction * 100)}%`;
}

/** Formats an angle to a tenth of a degree. */
export function formatDegrees(degrees) {
    return `${degrees.toFixed(1).replace('-', '−')}°`;
}
