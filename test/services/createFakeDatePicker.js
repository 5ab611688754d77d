import { useState } from 'react';
import { Button, TextInput, View } from 'react-native';

function DatePickerDialog({ isoDate, onConfirm, onDismiss }) {
    const [selectedIsoDate, setSelectedIsoDate] = useState(isoDate);

    return (
        <View>
            <TextInput accessibilityLabel="Selected date" value={selectedIsoDate} onChangeText={setSelectedIsoDate} />
            <Button title="Cancel" onPress={() => onDismiss()} />
            <Button title="OK" onPress={() => onConfirm(selectedIsoDate)} />
        </View>
    );
}

/** Creates a date picker whose dialog is a YYYY-MM-DD field labelled "Selected date", with OK and Cancel. */
export function createFakeDatePicker() {
    return { DatePickerDialog };
}
