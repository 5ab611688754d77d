import { countGraphemes } from 'unicode-segmenter/grapheme';

import { formatCount } from '~/global/formatCount';
import { translateText } from '~/global/locale';

/** Returns the sentence for a `text` that exceeds the `maxLength` of one of a tool's `textFields`, or null. */
export function findLengthError(text, { label, maxLength }) {
    const excessCount = countGraphemes(text) - maxLength;
    if (excessCount <= 0) {
        return null;
    }
    return `${translateText(label)}: ${formatCount(excessCount, 'character')} too many.`;
}

/** Returns the sentence for the first of `textFields` whose parameter is too long or missing, or null. */
export function findTextError(textFields, params) {
    for (const [name, field] of Object.entries(textFields)) {
        const isMissing = field.isRequired && params[name].trim() === '';
        const error = isMissing ? `${translateText(field.label)} can’t be empty.` : findLengthError(params[name], field);
        if (error) {
            return error;
        }
    }
    return null;
}
