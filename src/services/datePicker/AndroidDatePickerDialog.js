import { useEffect, useEffectEvent } from 'react';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

/** Shows Android's dialog for `mode`, 'date' or 'time', while it is mounted. */
export default function AndroidDatePickerDialog({ mode, initialDate, onConfirm, onDismiss }) {
    const confirmDate = useEffectEvent(date => onConfirm(date));
    const dismissDialog = useEffectEvent(() => onDismiss());
    const initialTimeMs = initialDate.getTime();

    // The library's component reopens the dialog, and resets the selection, whenever a callback prop changes.
    useEffect(() => {
        DateTimePickerAndroid.open({
            mode,
            value: new Date(initialTimeMs),
            onValueChange: (event, date) => confirmDate(date),
            onDismiss: () => dismissDialog(),
            onError: () => dismissDialog(),
        });
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode, initialTimeMs]);

    return null;
}
