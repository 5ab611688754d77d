import { useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

// React Native's Button warns under Jest on Android, where its ripple finds no native view.
function DialogButton({ title, onPress }) {
    return (
        <Pressable role="button" onPress={onPress}>
            <Text>{title}</Text>
        </Pressable>
    );
}

function DatePickerDialog({ isoDate, onConfirm, onDismiss }) {
    const [selectedIsoDate, setSelectedIsoDate] = useState(isoDate);

    return (
        <View>
            <TextInput accessibilityLabel="Selected date" value={selectedIsoDate} onChangeText={setSelectedIsoDate} />
            <DialogButton title="Cancel" onPress={() => onDismiss()} />
            <DialogButton title="OK" onPress={() => onConfirm(selectedIsoDate)} />
        </View>
    );
}

/** Creates a date picker whose dialog is a YYYY-MM-DD field labelled "Selected date", with OK and Cancel. */
export function createFakeDatePicker() {
    return { DatePickerDialog };
}
