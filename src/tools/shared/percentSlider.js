import { formatPercent } from '~/editor/controls/valueFormats';

/** The props of a SliderControl for a fraction from 0 to 1. */
export const PERCENT_SLIDER_PROPS = { min: 0, max: 1, step: 0.01, formatValue: formatPercent };
