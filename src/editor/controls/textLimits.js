import { plural, t } from '@lingui/core/macro';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { translateText } from '~/global/locale';

/** Returns the error message for a `text` that exceeds the `maxLength` of one of a tool's `textFields`, or null. */
export function findLengthError(text, { label, maxLength }) {
    const excessCount = countGraphemes(text) - maxLength;
    if (excessCount <= 0) {
        return null;
    }
    const fieldName = translateText(label);
    return t`${plural(excessCount, { one: `${fieldName}: # character too many.`, other: `${fieldName}: # characters too many.` })}`;
}

/** Returns the error message for the first of `textFields` whose parameter is too long or missing, or null. */
export function findTextError(textFields, params) {
    for (const [name, field] of Object.entries(textFields)) {
        const isMissing = field.isRequired && params[name].trim() === '';
        const fieldName = translateText(field.label);
        const error = isMissing ? t`${fieldName} can’t be empty.` : findLengthError(params[name], field);
        if (error) {
            return error;
        }
    }
    return null;
}
