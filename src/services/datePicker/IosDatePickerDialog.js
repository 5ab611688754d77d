import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useTheme } from 'react-native-paper';

import AppButton from '~/components/controls/AppButton';
import AppDialog from '~/components/overlays/AppDialog';
import { getAppLocale } from '~/global/locale';

const TITLES_BY_MODE = { date: msg`Choose a date`, time: msg`Choose a time` };

/** Shows iOS's wheels in a dialog while it is mounted. The inline calendar is wider than a small phone's dialog. */
export default function IosDatePickerDialog({ mode, initialDate, onConfirm, onDismiss }) {
    const { t } = useLingui();
    const theme = useTheme();
    const [selectedDate, setSelectedDate] = useState(initialDate);

    const actions = (
        <>
            <AppButton mode="tonal" label={t`Cancel`} onPress={() => onDismiss()} />
            <AppButton label={t`Done`} onPress={() => onConfirm(selectedDate)} />
        </>
    );

    return (
        <AppDialog title={t(TITLES_BY_MODE[mode])} actions={actions} onDismiss={onDismiss}>
            <DateTimePicker
                mode={mode}
                display="spinner"
                locale={getAppLocale()}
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
