import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';
import { formatIsoDate } from '~/global/dates';

/** Shows iOS's date wheels in a dialog while it is mounted. The inline calendar is wider than a small phone's dialog. */
export default function IosDatePickerDialog({ isoDate, onConfirm, onDismiss }) {
    const theme = useTheme();
    const [selectedDate, setSelectedDate] = useState(() => parseISO(isoDate));

    const actions = (
        <>
            <AppButton mode="tonal" label="Cancel" onPress={() => onDismiss()} />
            <AppButton label="Done" onPress={() => onConfirm(formatIsoDate(selectedDate))} />
        </>
    );

    return (
        <AppDialog title="Choose a date" actions={actions} onDismiss={onDismiss}>
            <DateTimePicker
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
