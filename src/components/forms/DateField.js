import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import Touchable from '~/components/controls/Touchable';
import { formatDisplayDate, formatIsoDate } from '~/global/dates';
import { useServices } from '~/global/ServicesContext';
import { ICON_SIZES, SPACING } from '~/global/theme';

import FieldFrame from './FieldFrame';

/** A field that opens the system's date picker. `isoDate` is YYYY-MM-DD, or null when no date is set. */
export default function DateField({ label, isoDate, errorMessage, onChange, style }) {
    const { DatePickerDialog } = useServices().datePicker;
    const { colors } = useTheme();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const dateText = isoDate ? formatDisplayDate(isoDate) : 'Choose a date';

    function handleConfirm(selectedIsoDate) {
        setIsPickerOpen(false);
        onChange(selectedIsoDate);
    }

    return (
        <FieldFrame label={label} errorMessage={errorMessage} isFocused={isPickerOpen} style={style}>
            <Touchable aria-label={`${label}, ${dateText}`} onPress={() => setIsPickerOpen(true)} style={styles.button}>
                <Text variant="bodyLarge" style={styles.date}>
                    {dateText}
                </Text>
                <Icon source="calendar-blank-outline" size={ICON_SIZES.md} color={colors.onSurfaceVariant} />
            </Touchable>
            {isPickerOpen && (
                <DatePickerDialog
                    isoDate={isoDate ?? formatIsoDate(new Date())}
                    onConfirm={handleConfirm}
                    onDismiss={() => setIsPickerOpen(false)}
                />
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.md },
    date: { flex: 1 },
});
