import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export default function FormTextField({ control, name, ...textFieldProps }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });

    return (
        <TextField
            ref={ref}
            initialValue={value}
            onChangeText={onChange}
            onBlur={onBlur}
            errorMessage={fieldState.error?.message}
            {...textFieldProps}
        />
    );
}
