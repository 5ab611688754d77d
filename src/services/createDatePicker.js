import { Platform } from 'react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatIsoDate } from '~/global/dates';

import AndroidDatePickerDialog from './datePicker/AndroidDatePickerDialog';
import IosDatePickerDialog from './datePicker/IosDatePickerDialog';

/** Creates the date picker. Its dialogs take and return a local calendar date as YYYY-MM-DD, or a time of day as HH:mm. */
export function createDatePicker() {
    const PlatformDialog = Platform.OS === 'ios' ? IosDatePickerDialog : AndroidDatePickerDialog;

    function DatePickerDialog({ isoDate, onConfirm, onDismiss }) {
        const confirmDate = date => onConfirm(formatIsoDate(date));
        return <PlatformDialog mode="date" initialDate={parseISO(isoDate)} onConfirm={confirmDate} onDismiss={onDismiss} />;
    }

    function TimePickerDialog({ isoTime, onConfirm, onDismiss }) {
        const initialDate = parseISO(`${formatIsoDate(new Date())}T${isoTime}`);
        const confirmTime = date => onConfirm(format(date, 'HH:mm'));
        return <PlatformDialog mode="time" initialDate={initialDate} onConfirm={confirmTime} onDismiss={onDismiss} />;
    }

    return { DatePickerDialog, TimePickerDialog };
}
