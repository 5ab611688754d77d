import { useLingui } from '@lingui/react/macro';

import { DATE_FORMATS, formatDisplayDate, formatIsoDate } from '~/global/dates';
import { useServices } from '~/global/ServicesContext';

import PickerField from './PickerField';

/** A field that opens the system's date picker. `isoDate` is YYYY-MM-DD, or null when no date is set. */
export default function DateField({ isoDate, ...fieldProps }) {
    const { t } = useLingui();
    const { DatePickerDialog } = useServices().datePicker;

    return (
        <PickerField
            icon="calendar-blank-outline"
            valueText={isoDate ? formatDisplayDate(isoDate, DATE_FORMATS.compact) : t`Choose a date`}
            renderDialog={dialogProps => (
                <DatePickerDialog isoDate={isoDate ?? formatIsoDate(new Date())} {...dialogProps} />
            )}
            {...fieldProps}
        />
    );
}
