import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';

const TITLES_BY_MODE = { date: 'Choose a date', time: 'Choose a time' };

/** Shows iOS's wheels in a dialog while it is mounted. The inline calendar is wider than a small phone's dialog. */
export default function IosDatePickerDialog({ mode, initialDate, onConfirm, onDismiss }) {
    const theme = useTheme();
    const [selectedDate, setSelectedDate] = useState(initialDate);

    const actions = (
        <>
            <AppButton mode="tonal" label="Cancel" onPress={() => onDismiss()} />
            <AppButton label="Done" onPress={() => onConfirm(selectedDate)} />
        </>
    );

    return (
        <AppDialog title={TITLES_BY_MODE[mode]} actions={actions} onDismiss={onDismiss}>
            <DateTimePicker
                mode={mode}
                display="spinner"
                value={selectedDate}
                themeVariant={theme.dark ? 'dark' : 'light'}
                onValueChange={(event, date) => setSelectedDate(date)}
                style={styles.picker}
            />
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
