import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TARGET_SIZE, SPACING } from '~/global/theme';

import FieldFrame from './FieldFrame';

/**
 * A labelled text input. It is uncontrolled and has no maxLength, because both break composing keyboards such as pinyin.
 * `initialValue` is read once: change the `key` to replace the text. `accessory` is drawn after the text.
 */
export default function TextField({
    label,
    initialValue,
    counterText,
    errorMessage,
    accessory,
    onFocus,
    onBlur,
    style,
    ...inputProps
}) {
    const { colors, fonts, dark } = useTheme();
    const [defaultValue] = useState(initialValue);
    const [isFocused, setIsFocused] = useState(false);

    function handleFocus() {
        setIsFocused(true);
        onFocus?.();
    }

    function handleBlur() {
        setIsFocused(false);
        onBlur?.();
    }

    return (
        <FieldFrame label={label} counterText={counterText} errorMessage={errorMessage} isFocused={isFocused} style={style}>
            <TextInput
                aria-label={label}
                defaultValue={defaultValue}
                onFocus={handleFocus}
                onBlur={handleBlur}
                keyboardAppearance={dark ? 'dark' : 'light'}
                placeholderTextColor={colors.onSurfaceVariant}
                cursorColor={colors.primary}
                style={[
                    styles.input,
                    inputProps.multiline && styles.multilineInput,
                    { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize },
                ]}
                {...inputProps}
            />
            {accessory}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: MIN_TARGET_SIZE,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.sm,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    multilineInput: { minHeight: 2 * MIN_TARGET_SIZE, maxHeight: 4 * MIN_TARGET_SIZE, textAlignVertical: 'top' },
});
