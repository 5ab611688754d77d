import { countGraphemes } from 'unicode-segmenter/grapheme';

import TextField from '~/components/forms/TextField';
import { useTranslateText } from '~/components/hooks/useTranslateText';
import { useEditor } from '~/editor/session/editorContext';

import { findLengthError } from './textLimits';
import { useTextParam } from './useTextParam';

/** An input for one of the tool's `textFields`, or for a `field` of its own. Text over the limit is kept, with an error. */
export default function TextControl({ name, field: ownField, placeholder, selectValue, onChange, ...inputProps }) {
    const translateText = useTranslateText();
    const { tool } = useEditor();
    const field = ownField ?? tool.textFields[name];
    const { inputKey, shouldFocus, value, changeText, startTyping, endTyping } = useTextParam(name, {
        selectValue,
        onChange,
    });

    return (
        <TextField
            key={inputKey}
            label={translateText(field.label)}
            placeholder={translateText(placeholder)}
            initialValue={value}
            counterText={`${countGraphemes(value)} / ${field.maxLength}`}
            errorMessage={findLengthError(value, field)}
            enterKeyHint={inputProps.multiline ? 'enter' : 'done'}
            onChangeText={changeText}
            autoFocus={shouldFocus}
            onFocus={startTyping}
            onBlur={endTyping}
            {...inputProps}
        />
    );
}
