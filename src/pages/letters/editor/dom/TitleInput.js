import { useEffect, useId, useRef, useState } from 'react';

// Far above MAX_TITLE_LENGTH, so that the user can shorten a long title. Only a very large paste is rejected.
const MAX_INPUT_LENGTH = 2000;

/** The title on the first page. It wraps like the reader's heading, and Return moves on to the text. */
export default function TitleInput({ label, initialTitle, errorMessage, submitCount, onChange, onSizeLimit, onSubmit }) {
    const [title, setTitle] = useState(initialTitle);
    const errorId = useId();
    const errorRef = useRef(null);
    const hasError = Boolean(errorMessage);

    // Each rejected Send or Keep private brings the error back into view.
    useEffect(() => {
        errorRef.current?.scrollIntoView({ block: 'end' });
    }, [hasError, submitCount]);

    function handleChange({ target, nativeEvent }) {
        // An Android keyboard's keydown does not identify the key, so Return is detected from the input.
        if (nativeEvent.inputType === 'insertLineBreak') {
            onSubmit();
        } else if (target.value.length > MAX_INPUT_LENGTH) {
            onSizeLimit();
        } else {
            const singleLineTitle = target.value.replaceAll('\n', ' ');
            setTitle(singleLineTitle);
            onChange(singleLineTitle);
        }
    }

    return (
        <>
            <div className="letter-title title-field" data-title={title}>
                <textarea
                    rows={1}
                    dir="auto"
                    enterKeyHint="next"
                    placeholder={label}
                    aria-label={label}
                    aria-invalid={hasError}
                    aria-describedby={hasError ? errorId : undefined}
                    value={title}
                    onChange={handleChange}
                />
            </div>
            {hasError && (
                <p ref={errorRef} id={errorId} role="alert" className="title-error">
                    {errorMessage}
                </p>
            )}
        </>
    );
}
