import { layoutText } from '~/graphics/typography/text';

// Writing sits slightly above its rule.
const RULE_OFFSET_EM = 0.12;

/** Returns the y of each rule in `rect`: one under each of a text's `baselines`, then blank ones at the same pitch. */
export function listRulePositions(rect, { baselines, fontSize }, lineHeight) {
    const pitch = fontSize * lineHeight;
    const offsets = baselines.length > 0 ? [...baselines] : [fontSize];
    while (offsets.at(-1) + pitch < rect.height) {
        offsets.push(offsets.at(-1) + pitch);
    }
    return offsets.map(offset => rect.y + offset + RULE_OFFSET_EM * fontSize);
}

/** Returns the y of each rule under the result of layoutColumns, whose columns share their lines. */
export function listColumnRulePositions([{ text, rect, style }]) {
    return listRulePositions(rect, layoutText(text, rect, style), style.lineHeight);
}
