import { useServices } from '~/global/ServicesContext';

import PickerField from './PickerField';

/** A field that opens the system's time picker. `isoTime` is HH:mm. */
export default function TimeField({ isoTime, ...fieldProps }) {
    const { TimePickerDialog } = useServices().datePicker;

    return (
        <PickerField
            icon="clock-outline"
            valueText={isoTime}
            renderDialog={dialogProps => <TimePickerDialog isoTime={isoTime} {...dialogProps} />}
            {...fieldProps}
        />
    );
}
