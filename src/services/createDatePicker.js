import { Platform } from 'react-native';

import AndroidDatePickerDialog from './datePicker/AndroidDatePickerDialog';
import IosDatePickerDialog from './datePicker/IosDatePickerDialog';

/** Creates the date picker. Its dialog takes and returns a local calendar date as YYYY-MM-DD. */
export function createDatePicker() {
    return { DatePickerDialog: Platform.OS === 'ios' ? IosDatePickerDialog : AndroidDatePickerDialog };
}
