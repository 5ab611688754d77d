import { useEffect, useEffectEvent } from 'react';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';

import { formatIsoDate } from '~/global/dates';

/** Shows Android's date dialog while it is mounted. */
export default function AndroidDatePickerDialog({ isoDate, onConfirm, onDismiss }) {
    const confirmDate = useEffectEvent(date => onConfirm(formatIsoDate(date)));
    const dismissDialog = useEffectEvent(() => onDismiss());

    // The library's component reopens the dialog, and resets the selection, whenever a callback prop changes.
    useEffect(() => {
        DateTimePickerAndroid.open({
            value: parseISO(isoDate),
            onValueChange: (event, date) => confirmDate(date),
            onDismiss: () => dismissDialog(),
            onError: () => dismissDialog(),
        });
        return () => {
            DateTimePickerAndroid.dismiss('date');
        };
    }, [isoDate]);

    return null;
}
