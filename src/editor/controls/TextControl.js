import { countGraphemes } from 'unicode-segmenter/grapheme';

import TextField from '~/components/forms/TextField';
import { useEditor } from '~/editor/session/editorContext';

import { findLengthError } from './textLimits';
import { useTextParam } from './useTextParam';

/** An input for one of the tool's `textFields`. Text over the limit is kept, with an error beside it. */
export default function TextControl({ name, ...inputProps }) {
    const field = useEditor().tool.textFields[name];
    const { inputKey, shouldFocus, value, changeText, startTyping, endTyping } = useTextParam(name);

    return (
        <TextField
            key={inputKey}
            label={field.label}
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
