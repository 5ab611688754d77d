import { useState } from 'react';
import { Button, Dialog, Portal, useTheme } from 'react-native-paper';

/** The date dialog of the preview, on the browser's date input. */
export default function BrowserDatePickerDialog({ isoDate, onConfirm, onDismiss }) {
    const theme = useTheme();
    const [selectedIsoDate, setSelectedIsoDate] = useState(isoDate ?? '');

    return (
        <Portal>
            <Dialog visible onDismiss={onDismiss}>
                <Dialog.Title>Choose a date</Dialog.Title>
                <Dialog.Content>
                    <input
                        type="date"
                        aria-label="Selected date"
                        value={selectedIsoDate}
                        onChange={event => setSelectedIsoDate(event.target.value)}
                        style={{ font: '1.1rem system-ui', padding: '0.6em', colorScheme: theme.dark ? 'dark' : 'light' }}
                    />
                </Dialog.Content>
                <Dialog.Actions>
                    <Button onPress={() => onDismiss()}>Cancel</Button>
                    <Button disabled={!selectedIsoDate} onPress={() => onConfirm(selectedIsoDate)}>
                        OK
                    </Button>
                </Dialog.Actions>
            </Dialog>
        </Portal>
    );
}
