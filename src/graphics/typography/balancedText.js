import { insetRect } from '../geometry';
import { layoutText } from './text';

// Insets as shares of the box's width, from the narrowest box to the widest.
const INSET_RATIOS = [0.2, 0.15, 0.1, 0.05];

/** Narrows the box of a centred text that wraps, so that its lines are of similar length and no word is left on its own. */
export function balanceTextRect(text, rect, style) {
    const { baselines, fontSize } = layoutText(text, rect, style);
    if (baselines.length <= 1) {
        return rect;
    }
    function hasSameLines({ width }) {
        const metrics = layoutText(text, { width }, { ...style, fontSize });
        return metrics.baselines.length === baselines.length && metrics.fontSize === fontSize;
    }
    return INSET_RATIOS.map(ratio => insetRect(rect, ratio * rect.width, 0)).find(hasSameLines) ?? rect;
}
