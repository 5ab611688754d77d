/** Formats a fraction as a whole percentage. */
export function formatPercent(fraction) {
    return `${Math.round(fraction * 100)}%`;
}
