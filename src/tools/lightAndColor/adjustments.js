import { msg } from '@lingui/core/macro';

export const MAX_PERCENT = 100;

/** Formats an amount with its sign, unless it rounds to zero. */
export function formatSigned(amount, decimalCount = 0) {
    const digits = Math.abs(amount).toFixed(decimalCount);
    if (Number(digits) === 0) {
        return digits;
    }
    return `${amount > 0 ? '+' : '−'}${digits}`;
}

/**
 * The parameter `id` is an adjustment's overall amount, and its curve adds up to `maxAmount` either way at each tone.
 * `increase` and `decrease` label the two directions on the graph.
 */
export const ADJUSTMENTS = [
    {
        id: 'exposure',
        curveParamName: 'exposureCurve',
        title: msg`Exposure`,
        icon: 'brightness-6',
        maxAmount: 2,
        step: 0.05,
        formatAmount: stops => `${formatSigned(stops, 2)} EV`,
        increase: { title: msg`Brighter`, color: '#FFFFFF' },
        decrease: { title: msg`Darker`, color: '#000000' },
    },
    {
        id: 'temperature',
        curveParamName: 'temperatureCurve',
        title: msg`Temperature`,
        icon: 'thermometer',
        maxAmount: 100,
        step: 1,
        formatAmount: formatSigned,
        increase: { title: msg`Warmer`, color: '#F59E2B' },
        decrease: { title: msg`Cooler`, color: '#3B8BEB' },
    },
    {
        id: 'tint',
        curveParamName: 'tintCurve',
        title: msg`Tint`,
        icon: 'invert-colors',
        maxAmount: 100,
        step: 1,
        formatAmount: formatSigned,
        increase: { title: msg`Magenta`, color: '#DB4FC4' },
        decrease: { title: msg`Green`, color: '#3FB456' },
    },
];
