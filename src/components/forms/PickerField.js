import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { ICON_SIZES, SPACING } from '~/global/theme';

import FieldFrame from './FieldFrame';

/** A field that shows `valueText` and opens the dialog of `renderDialog({ onConfirm, onDismiss })`. */
export default function PickerField({ label, valueText, icon, errorMessage, renderDialog, onChange, style }) {
    const { colors } = useTheme();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    function handleConfirm(value) {
        setIsPickerOpen(false);
        onChange(value);
    }

    return (
        <FieldFrame label={label} errorMessage={errorMessage} isFocused={isPickerOpen} style={style}>
            <Touchable aria-label={`${label}, ${valueText}`} onPress={() => setIsPickerOpen(true)} style={styles.button}>
                <Text variant="bodyLarge" style={styles.value}>
                    {valueText}
                </Text>
                <Icon source={icon} size={ICON_SIZES.md} color={colors.onSurfaceVariant} />
            </Touchable>
            {isPickerOpen && renderDialog({ onConfirm: handleConfirm, onDismiss: () => setIsPickerOpen(false) })}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
    value: { flex: 1 },
});
