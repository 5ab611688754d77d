import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import { Icon, useTheme } from 'react-native-paper';

import AppIconButton from '~/components/controls/AppIconButton';
import { ICON_SIZES, MIN_TARGET_SIZE, RADII, SPACING } from '~/global/theme';

/** The search box. It is uncontrolled, because a controlled value breaks composing keyboards such as pinyin. */
export default function SearchField({ label, hasText, onChangeText, style }) {
    const { t } = useLingui();
    const { colors, fonts, dark } = useTheme();
    const inputRef = useRef(null);

    function clearText() {
        inputRef.current.clear();
        inputRef.current.blur();
        onChangeText('');
    }

    return (
        <View style={[styles.field, { backgroundColor: colors.surfaceVariant }, style]}>
            <Icon source="magnify" size={ICON_SIZES.md} color={colors.onSurfaceVariant} />
            <TextInput
                ref={inputRef}
                role="searchbox"
                aria-label={label ?? t`Search letters`}
                placeholder={t`Search`}
                placeholderTextColor={colors.onSurfaceVariant}
                cursorColor={colors.primary}
                keyboardAppearance={dark ? 'dark' : 'light'}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                onChangeText={onChangeText}
                style={[styles.input, { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize }]}
            />
            {hasText && <AppIconButton icon="close" label={t`Clear search`} onPress={clearText} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md, borderRadius: RADII.md },
    input: {
        flex: 1,
        width: 0,
        minHeight: MIN_TARGET_SIZE,
        paddingHorizontal: SPACING.sm,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});
