import { useState } from 'react';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

function InputDialog({ type, initialValue, onConfirm, onDismiss }) {
    const theme = useTheme();
    const [value, setValue] = useState(initialValue ?? '');

    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss}>
                <Dialog.Title>{`Choose a ${type}`}</Dialog.Title>
                <Dialog.Content>
                    <input
                        type={type}
                        aria-label={`Selected ${type}`}
                        value={value}
                        onChange={event => setValue(event.target.value)}
                        style={{ font: '1.1rem system-ui', padding: '0.6em', colorScheme: theme.dark ? 'dark' : 'light' }}
                    />
                </Dialog.Content>
                <Dialog.Actions>
                    <Button onPress={() => onDismiss()}>Cancel</Button>
                    <Button disabled={!value} onPress={() => onConfirm(value)}>
                        OK
                    </Button>
                </Dialog.Actions>
            </Dialog>
        </Portal>
    );
}

/** Creates the preview's date picker, on the browser's date and time inputs. */
export function createBrowserDatePicker() {
    return {
        DatePickerDialog: ({ isoDate, ...props }) => <InputDialog type="date" initialValue={isoDate} {...props} />,
        TimePickerDialog: ({ isoTime, ...props }) => <InputDialog type="time" initialValue={isoTime} {...props} />,
    };
}
